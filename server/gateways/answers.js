// A gateway's module is the operator's code. Nothing that it answers may keep a result from being stored,
// or reach a payer as a link that is not a secure page.
const FINAL_STATUSES = ['succeeded', 'failed'];
const MAX_TEXT_LENGTH = 500;

function asText(value) {
  const text = value instanceof Error ? value.message : value;
  if (!['string', 'number', 'bigint'].includes(typeof text)) return undefined;
  return String(text).replaceAll('\0', '').slice(0, MAX_TEXT_LENGTH) || undefined;
}

function asSecurePage(value) {
  const url = URL.parse(value);
  return url?.protocol === 'https:' ? url.href : undefined;
}

export const readAnswer = (answer) => ({
  status: FINAL_STATUSES.includes(answer?.status) ? answer.status : 'pending',
  ref: asText(answer?.ref),
  reason: asText(answer?.reason),
  actionUrl: asSecurePage(answer?.actionUrl),
});
