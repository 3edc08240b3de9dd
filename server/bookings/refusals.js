import { EARLIEST_START, MAX_PROPOSALS, PAYMENT_LIFETIME } from '#core/booking-states.js';
import { HOUR, MINUTE } from '#core/durations.js';
import { refuse as ofRequests } from '../quotes/refusals.js';
import { defineRefusals } from '../refusals.js';

const ofPayments = defineRefusals({
  payments_not_set_up: [
    422,
    'Payments are not set up in this city yet.',
    'لم يتم إعداد الدفع في هذه المدينة بعد.',
  ],
  cards_not_set_up: [
    422,
    'This city takes no cards. Pay by transfer.',
    'لا تقبل هذه المدينة البطاقات. ادفع بالتحويل.',
  ],
  transfers_not_set_up: [
    422,
    'This city takes no transfers. Pay by card.',
    'لا تقبل هذه المدينة التحويلات. ادفع بالبطاقة.',
  ],
  payment_method_missing: [
    400,
    'paymentMethod is needed to accept an extra.',
    'يلزم paymentMethod لقبول مبلغ إضافي.',
  ],
  payment_in_progress: [
    409,
    'A payment for this request is already going through.',
    'هناك عملية دفع جارية لهذا الطلب.',
  ],
  payment_failed: [
    422,
    'The payment was declined. You have not been charged.',
    'رُفضت عملية الدفع. لم يُخصم منك أي مبلغ.',
  ],
  payment_lapsed: [
    409,
    `The payment was not approved within ${PAYMENT_LIFETIME / MINUTE} minutes. Anything charged is refunded.`,
    `لم تتم الموافقة على الدفع خلال ${PAYMENT_LIFETIME / MINUTE} دقيقة. سيُرد أي مبلغ خُصم.`,
  ],
  payment_replaced: [
    409,
    'Another payment has taken the place of this one. Anything charged is refunded.',
    'حلّت عملية دفع أخرى محل هذه. سيُرد أي مبلغ خُصم.',
  ],
  payment_cancelled: [
    409,
    'You cancelled this payment. Anything that still arrives is not lost.',
    'ألغيت عملية الدفع هذه. لن يضيع أي مبلغ يصل رغم ذلك.',
  ],
  already_paid: [409, 'This has already been paid.', 'تم دفع هذا المبلغ بالفعل.'],

  too_late_for_transfer: [
    422,
    'The arrival window has begun, so a transfer would come too late.',
    'بدأت فترة الوصول، فلن يصل التحويل في الوقت المناسب.',
  ],
  transfer_unpaid: [
    409,
    'Another quote is held for a transfer of yours. Send or cancel that one first.',
    'هناك عرض آخر محجوز بانتظار تحويل منك. أرسل ذلك التحويل أو ألغه أولًا.',
  ],
  transfer_lapsed: [
    409,
    'Your transfer did not arrive in time. If you have sent it, it is not lost: our team will book it or refund it.',
    'لم يصل تحويلك في الوقت المحدد. إن كنت أرسلته فلن يضيع: سيعتمده فريقنا أو يرده.',
  ],
  not_a_transfer: [
    409,
    'This payment is by card, so the gateway decides it.',
    'هذا الدفع بالبطاقة، وبوابة الدفع هي التي تبت فيه.',
  ],
  already_received: [
    409,
    'A transfer with this bank reference is already recorded for this payment.',
    'سبق تسجيل تحويل بهذا المرجع البنكي لهذه الدفعة.',
  ],
  bank_reference_used: [
    409,
    ({ payment }) =>
      `This bank reference is already recorded for the payment ${payment}. ` +
      'If one transfer paid for both, add something to the reference, such as /2.',
    ({ payment }) =>
      `سبق تسجيل هذا المرجع البنكي للدفعة ${payment}. إن كان تحويل واحد قد سدّد الدفعتين فأضف إلى المرجع ما يميّزه، مثل /2.`,
  ],
  transfer_short: [
    422,
    'Less has arrived than is due. Record the rest, or refund it.',
    'وصل أقل من المبلغ المستحق. سجّل الباقي أو ردّه.',
  ],
  which_booking: [
    422,
    ({ bookingIds }) => `Several bookings could explain this refund. Name one of: ${bookingIds.join(', ')}.`,
    ({ bookingIds }) => `قد يخص هذا المبلغ المردود أكثر من حجز. حدّد أحدها: ${bookingIds.join('، ')}.`,
  ],
});

const ofProposals = defineRefusals({
  window_unchanged: [
    422,
    'That is the arrival window that is already booked.',
    'هذه هي فترة الوصول المحجوزة بالفعل.',
  ],
  extra_is_providers: [
    403,
    'Only the provider can propose an extra.',
    'مقدّم الخدمة وحده يمكنه اقتراح مبلغ إضافي.',
  ],
  extra_unanswered: [
    409,
    'Your last extra is still open. Wait for the answer, or withdraw it.',
    'اقتراحك الأخير لمبلغ إضافي ما زال قائمًا. انتظر الرد أو اسحبه.',
  ],
  task_already_paid: [
    422,
    'Your fixed price already covers that task. An extra is only for work beyond the tasks.',
    'سعرك الثابت يشمل هذه المهمة. المبلغ الإضافي لعمل خارج المهام فقط.',
  ],
  too_many_proposals: [
    429,
    `You can make ${MAX_PROPOSALS} proposals on one booking.`,
    `يمكنك تقديم ${MAX_PROPOSALS} اقتراحًا في الحجز الواحد.`,
  ],
  own_proposal: [
    403,
    'Your own proposal is for the other side to answer.',
    'الرد على اقتراحك يعود للطرف الآخر.',
  ],
  not_your_proposal: [403, 'Only whoever made a proposal can withdraw it.', 'لا يسحب الاقتراح إلا من قدّمه.'],
  proposal_closed: [409, 'This proposal is no longer open.', 'لم يعد هذا الاقتراح قائمًا.'],
  extra_being_paid: [
    409,
    'The customer is already paying for this extra.',
    'بدأ العميل دفع هذا المبلغ الإضافي بالفعل.',
  ],
  extra_unpaid: [
    409,
    'The release waits for your payment of an extra. Let it arrive, or cancel it.',
    'تحويل المبلغ ينتظر دفعك لمبلغ إضافي. انتظر وصوله أو ألغه.',
  ],
});

const ofBookings = defineRefusals({
  booking_changed: [
    409,
    ({ status }) => `That cannot be done while the booking is ${status.replace('_', ' ')}.`,
    'لا يمكن تنفيذ هذا الإجراء في حالة الحجز الحالية.',
  ],
  too_early_to_start: [
    422,
    `You can start from ${EARLIEST_START / HOUR} hours before the arrival window.`,
    'يمكنك البدء قبل فترة الوصول بساعتين على الأكثر.',
  ],
  split_out_of_range: [
    422,
    ({ priceMinor }) => `The provider's share must be less than the price of ${priceMinor} minor units.`,
    ({ priceMinor }) => `يجب أن تقل حصة مقدّم الخدمة عن السعر (${priceMinor} بالوحدة الصغرى).`,
  ],
  already_answered: [
    409,
    'You have already answered. Add anything more in the messages.',
    'سبق أن رددت. أضف ما تريد في الرسائل.',
  ],
  not_a_no_show: [409, 'This booking does not count as a no-show.', 'هذا الحجز لا يُحسب تخلّفًا عن الحضور.'],
  already_contested: [409, 'You have already contested this no-show.', 'سبق أن اعترضت على هذا التخلّف.'],

  not_completed: [409, 'You can review a job once it is completed.', 'يمكنك تقييم العمل بعد اكتماله.'],
  already_reviewed: [409, 'You have already reviewed this job.', 'سبق أن قيّمت هذا العمل.'],
  already_replied: [409, 'You have already replied to this review.', 'سبق أن رددت على هذا التقييم.'],
  already_reported: [409, 'You have already reported this review.', 'سبق أن أبلغت عن هذا التقييم.'],
});

export const refuse = { ...ofRequests, ...ofPayments, ...ofProposals, ...ofBookings };
