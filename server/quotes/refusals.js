import { DAY } from '#core/durations.js';
import { FURTHEST_WINDOW, LONGEST_WINDOW, windowProblem } from '#core/windows.js';
import { readSettings } from '../city/settings.js';
import { defineAllowance } from '../limits/allowance.js';
import { defineRefusals } from '../refusals.js';

export const refuse = defineRefusals({
  window_backwards: [422, 'The window must end after it starts.', 'يجب أن تنتهي الفترة بعد بدايتها.'],
  window_passed: [422, 'That window has passed. Choose a later one.', 'انقضت هذه الفترة. اختر فترة لاحقة.'],
  window_too_long: [
    422,
    `A window can be at most ${LONGEST_WINDOW / DAY} days long.`,
    `يجب ألا تزيد الفترة على ${LONGEST_WINDOW / DAY} يومًا.`,
  ],
  window_too_far: [
    422,
    `A window can start at most ${FURTHEST_WINDOW / DAY} days from now.`,
    `يجب أن تبدأ الفترة خلال ${FURTHEST_WINDOW / DAY} يومًا من الآن.`,
  ],

  too_many_open_requests: [
    422,
    ({ most }) => `You can have ${most} open requests. Book or cancel one first.`,
    ({ most }) => `الحد الأقصى للطلبات المفتوحة ${most}. احجز أحدها أو ألغه أولًا.`,
  ],
  request_booked: [409, 'This request is already booked.', 'تم حجز هذا الطلب بالفعل.'],
  request_expired: [409, 'This request has expired.', 'انتهت صلاحية هذا الطلب.'],
  request_cancelled: [409, 'This request was cancelled.', 'أُلغي هذا الطلب.'],
  request_still_open: [409, 'This request is still open.', 'هذا الطلب ما زال مفتوحًا.'],
  already_reposted: [409, 'This request has already been posted again.', 'أُعيد نشر هذا الطلب بالفعل.'],
  request_changed: [
    409,
    'The resident has changed this request. Check it, and send your quote again.',
    'عدّل الساكن هذا الطلب. راجعه ثم أرسل عرضك مجددًا.',
  ],
  category_fixed: [
    422,
    'A request keeps its category. Post a new one for another kind of job.',
    'لا يمكن تغيير فئة الطلب. انشر طلبًا جديدًا لنوع آخر من العمل.',
  ],
  address_removed: [
    409,
    'The address of this request was removed. Choose another first.',
    'حُذف عنوان هذا الطلب. اختر عنوانًا آخر أولًا.',
  ],
  provider_out_of_reach: [
    422,
    'That provider does not offer this service at this address now. You can still ask the others.',
    'لا يقدّم مقدّم الخدمة هذه الخدمة في هذا العنوان حاليًا. يمكنك أن تسأل الآخرين.',
  ],

  price_too_low: [
    422,
    ({ lowest }) => `The lowest price for a quote is ${lowest}.`,
    ({ lowest }) => `أقل سعر للعرض هو ${lowest}.`,
  ],
  no_such_task: [
    422,
    'The quote leaves out a task that the request does not have.',
    'يستثني العرض مهمة غير موجودة في الطلب.',
  ],
  quote_changed: [
    409,
    'The provider has revised this quote. Check the new terms before you pay.',
    'عدّل مقدّم الخدمة هذا العرض. راجع الشروط الجديدة قبل الدفع.',
  ],
  quote_withdrawn: [409, 'This quote has been withdrawn.', 'تم سحب هذا العرض.'],
  quote_lapsed: [409, 'The arrival window of this quote has passed.', 'انقضت فترة الوصول في هذا العرض.'],
  quote_unconfirmed: [
    409,
    'You changed the request, and the provider has not confirmed this quote yet.',
    'عدّلت الطلب، ولم يؤكد مقدّم الخدمة هذا العرض بعد.',
  ],
  quote_held: [
    409,
    'A transfer is on its way for this job, so its terms cannot change until that arrives or lapses.',
    'هناك تحويل في الطريق لهذا العمل، فلا يمكن تغيير شروطه حتى يصل أو تنقضي مهلته.',
  ],
  provider_unavailable: [
    409,
    'This provider is no longer taking bookings.',
    'لم يعد مقدّم الخدمة هذا يقبل الحجوزات.',
  ],
  provider_busy: [
    409,
    'The provider is booked for another job at that time.',
    'مقدّم الخدمة محجوز لعمل آخر في ذلك الوقت.',
  ],
  too_many_quotes: [
    422,
    ({ most }) => `This request already has ${most} quotes.`,
    ({ most }) => `بلغ هذا الطلب الحد الأقصى للعروض (${most}).`,
  ],
});

export const refuseWinner = defineRefusals({
  request_booked: [
    409,
    'Too late to change it: the resident has paid for your quote as it stood. The job is yours on those terms.',
    'فات وقت التعديل: دفع الساكن قيمة عرضك كما كان. العمل لك بتلك الشروط.',
  ],
});

// Each of these sends notices to other people.
export const postings = defineAllowance({
  code: 'too_many_requests_posted',
  max: async (ctx) => (await readSettings(ctx)).maxRequestsPerDay,
  per: DAY,
  en: (most) => `You can post ${most} requests a day, cancelled ones included.`,
  ar: (most) => `يمكنك نشر ${most} طلبًا في اليوم، بما فيها الملغاة.`,
});

export const edits = defineAllowance({
  code: 'too_many_edits',
  max: 20,
  per: DAY,
  en: (most) => `You can edit a request ${most} times a day.`,
  ar: (most) => `يمكنك تعديل الطلب ${most} مرة في اليوم.`,
});

export const revisions = defineAllowance({
  code: 'too_many_revisions',
  max: 30,
  per: DAY,
  en: (most) => `You can revise a quote ${most} times a day.`,
  ar: (most) => `يمكنك تعديل العرض ${most} مرة في اليوم.`,
});

export function requireUsableWindow(ctx, window) {
  const problem = windowProblem(window, ctx.clock.now());
  if (problem) throw refuse[problem]();
}

export function requireOpen({ status }) {
  if (status !== 'open') throw refuse[`request_${status}`]();
}
