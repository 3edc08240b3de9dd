import { outageBehind } from '../db/faults.js';
import { Refusal, commonRefusals, defineRefusals } from '../refusals.js';

const refuse = defineRefusals({
  malformed_request: [400, ({ cause }) => `The request is malformed: ${cause}`, 'صيغة الطلب غير صحيحة.'],
  too_large: [413, 'That is too large to send.', 'الحجم أكبر من المسموح به.'],
  server_error: [500, 'Something went wrong on our side. Please try again.', 'حدث خطأ لدينا. حاول مجددًا.'],
});

export const languageOf = (request) => (/^\s*ar\b/i.test(request.headers['accept-language']) ? 'ar' : 'en');

function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 404) return commonRefusals.not_found();
  if (error.statusCode === 413) return refuse.too_large();
  if (error.statusCode === 429) return commonRefusals.too_many_requests();
  if (error.statusCode < 500) return refuse.malformed_request({ cause: error.message.slice(0, 200) });
  request.log.error({ err: error }, 'request failed');
  return outageBehind(error) ?? refuse.server_error();
}

export function answerError(error, request, reply) {
  const { status, code, messages, details } = asRefusal(error, request);
  return reply
    .code(status)
    .type('application/json')
    .send({ ...details, code, message: messages[languageOf(request)] });
}
