import { defineRefusals } from '../refusals.js';

const clockOf = (iso) => iso.slice(11, 16);

export const refuse = defineRefusals({
  already_taken: [409, 'This pickup is already taken by another collector.', 'سبقك جامع آخر إلى هذا الطلب.'],
  pickup_cancelled: [409, 'This pickup was cancelled.', 'أُلغي طلب الاستلام هذا.'],
  pickup_reassigned: [409, 'This pickup has gone to another collector.', 'انتقل هذا الطلب إلى جامع آخر.'],
  pickup_moved: [
    409,
    'This pickup was changed, and has gone back to the queue.',
    'تغيّر هذا الطلب وعاد إلى قائمة الطلبات.',
  ],
  day_closed: [409, 'There are no collections on that day.', 'لا يوجد جمع في ذلك اليوم.'],
  pickup_in_review: [409, 'The operator is checking this pickup.', 'يراجع المشغّل هذا الاستلام.'],
  code_entered: [
    409,
    'The right code was entered, so complete or reject this pickup.',
    'أُدخل الرمز الصحيح، فأكمل هذا الاستلام أو ارفضه.',
  ],
  series_stopped: [409, 'This repeat was stopped. Book a new one.', 'أُوقف هذا التكرار نهائيًا. احجز من جديد.'],
  pickup_requested: [409, 'This pickup is waiting for a collector.', 'هذا الطلب ينتظر جامعًا.'],
  pickup_accepted: [409, 'The collector has not set off yet.', 'لم ينطلق الجامع بعد.'],
  pickup_en_route: [409, 'The collector is still on the way.', 'الجامع ما زال في الطريق.'],
  pickup_arrived: [409, 'The collector has already arrived.', 'وصل الجامع بالفعل.'],
  pickup_completed: [409, 'This pickup is already completed.', 'اكتمل هذا الاستلام بالفعل.'],
  pickup_rejected: [409, 'This pickup was rejected at the door.', 'رُفض هذا الاستلام عند الباب.'],
  not_en_route: [409, 'A position is shared only on the way.', 'يُشارك الموقع أثناء الطريق فقط.'],
  code_not_locked: [409, 'The current code still works.', 'الرمز الحالي ما زال صالحًا.'],
  already_rated: [409, 'You have already rated this pickup.', 'سبق أن قيّمت هذا الاستلام.'],
  already_contested: [409, 'You have already contested this pickup.', 'سبق أن اعترضت على هذا الاستلام.'],
  contest_too_late: [
    422,
    'Weights and rejections can be contested for 48 hours after the pickup.',
    'يمكن الاعتراض على الأوزان أو الرفض خلال 48 ساعة من الاستلام.',
  ],
  wrong_code: [
    422,
    ({ triesLeft }) =>
      triesLeft
        ? `That code is wrong. Tries left: ${triesLeft}.`
        : 'That code is wrong, and it was the last try. Ask the resident to issue a new code.',
    ({ triesLeft }) =>
      triesLeft
        ? `الرمز غير صحيح. المحاولات المتبقية: ${triesLeft}.`
        : 'الرمز غير صحيح، وكانت هذه آخر محاولة. اطلب من الساكن إصدار رمز جديد.',
  ],
  code_locked: [
    422,
    'The code is locked after five wrong tries. Ask the resident to issue a new one.',
    'أُقفل الرمز بعد خمس محاولات خاطئة. اطلب من الساكن إصدار رمز جديد.',
  ],
  slot_unavailable: [
    422,
    ({ isClosed }) =>
      isClosed
        ? 'There are no collections on that day. Choose another.'
        : 'That time is not a bookable slot. Choose one from tomorrow to 14 days ahead.',
    ({ isClosed }) =>
      isClosed
        ? 'لا يوجد جمع في ذلك اليوم. اختر يومًا آخر.'
        : 'هذا الموعد غير متاح للحجز. اختر موعدًا من الغد وحتى 14 يومًا.',
  ],
  slot_not_started: [
    422,
    ({ slotStart }) =>
      `The resident expects you from ${clockOf(slotStart)}. Wait until then, or give the job back.`,
    ({ slotStart }) => `ينتظرك الساكن من الساعة ${clockOf(slotStart)}. انتظر حتى ذلك الوقت أو أعِد المهمة.`,
  ],
  code_needed: [
    422,
    'Only a bag that was left outside can be sent without its code.',
    'لا يُرسل بلا رمز إلا كيس تُرك في الخارج.',
  ],
  accepting_paused: [
    422,
    ({ until }) =>
      `You left many jobs undone in one day, so you can accept new ones from ${clockOf(until)} on ${until.slice(0, 10)}.`,
    ({ until }) =>
      `تركت مهامّ كثيرة في يوم واحد، فيمكنك قبول غيرها من الساعة ${clockOf(until)} يوم ${until.slice(0, 10)}.`,
  ],
  too_many_series: [
    422,
    ({ max }) => `You can have ${max} repeating pickups. Stop one first.`,
    ({ max }) => `الحد الأقصى للطلبات المتكررة هو ${max}. أوقف أحدها أولًا.`,
  ],
  too_early: [
    422,
    'You can set off from 2 hours before the slot.',
    'يمكنك الانطلاق قبل الموعد بساعتين على الأكثر.',
  ],
  too_many_jobs: [
    422,
    ({ max }) => `You can hold ${max} jobs for one day. Finish one or give one back first.`,
    ({ max }) => `الحد الأقصى للمهام في اليوم الواحد هو ${max}. أنهِ مهمة أو أعِدها أولًا.`,
  ],
  too_many_pickups: [
    422,
    ({ max }) => `You can have ${max} pickups open at a time.`,
    ({ max }) => `الحد الأقصى لطلبات الاستلام المفتوحة هو ${max}.`,
  ],
  unknown_material: [
    422,
    ({ materialCode }) => `"${materialCode}" is not a material that we collect.`,
    ({ materialCode }) => `"${materialCode}" ليست من المواد التي نجمعها.`,
  ],
  too_heavy: [
    422,
    ({ maxKg }) => `A pickup takes at most ${maxKg} kg of one material.`,
    ({ maxKg }) => `الحد الأقصى للمادة الواحدة في الاستلام هو ${maxKg} كغ.`,
  ],
  nothing_weighed: [
    422,
    'At least one material needs a weight above zero.',
    'يجب أن يزيد وزن مادة واحدة على الأقل على صفر.',
  ],
});

export const refuseStatus = ({ status }) => refuse[`pickup_${status}`]();
