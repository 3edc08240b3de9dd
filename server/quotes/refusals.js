import { DAY } from '#core/durations.js';
import { FURTHEST_WINDOW, LONGEST_WINDOW, windowProblem } from '#core/windows.js';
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

  too_many_quotes: [
    422,
    ({ most }) => `This request already has ${most} quotes.`,
    ({ most }) => `بلغ هذا الطلب الحد الأقصى للعروض (${most}).`,
  ],
});

export function requireUsableWindow(ctx, window) {
  const problem = windowProblem(window, ctx.clock.now());
  if (problem) throw refuse[problem]();
}

export function requireOpen({ status }) {
  if (status !== 'open') throw refuse[`request_${status}`]();
}
