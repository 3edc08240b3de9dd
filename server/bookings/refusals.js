import { EARLIEST_START, PAYMENT_LIFETIME } from '#core/booking-states.js';
import { HOUR, MINUTE } from '#core/durations.js';
import { refuse as ofRequests } from '../quotes/refusals.js';
import { defineRefusals } from '../refusals.js';

const own = defineRefusals({
  quote_changed: [
    409,
    'The provider has revised this quote. Check the new terms before you pay.',
    'عدّل مقدّم الخدمة هذا العرض. راجع الشروط الجديدة قبل الدفع.',
  ],
  quote_withdrawn: [409, 'This quote has been withdrawn.', 'تم سحب هذا العرض.'],
  quote_lapsed: [409, 'The arrival window of this quote has passed.', 'انقضت فترة الوصول في هذا العرض.'],
  provider_unavailable: [
    409,
    'This provider is no longer taking bookings.',
    'لم يعد مقدّم الخدمة هذا يقبل الحجوزات.',
  ],

  payments_not_set_up: [
    422,
    'Payments are not set up in this city yet.',
    'لم يتم إعداد الدفع في هذه المدينة بعد.',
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
    'You started another payment in place of this one. Anything charged is refunded.',
    'بدأت عملية دفع أخرى بدلًا من هذه. سيُرد أي مبلغ خُصم.',
  ],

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
    ({ priceMinor }) => `The provider's share must be less than the quote of ${priceMinor} minor units.`,
    ({ priceMinor }) => `يجب أن تقل حصة مقدّم الخدمة عن قيمة العرض (${priceMinor} بالوحدة الصغرى).`,
  ],
  not_completed: [409, 'You can review a job once it is completed.', 'يمكنك تقييم العمل بعد اكتماله.'],
  already_reviewed: [409, 'You have already reviewed this job.', 'سبق أن قيّمت هذا العمل.'],
});

export const refuse = { ...ofRequests, ...own };
