import { i18n } from '../../localization';

// After one of these, a write may or may not have been made.
const DOUBTFUL = ['unreachable', 'timeout', 'server'];
// After any other, the same request may yet succeed.
const FINAL = ['refused', 'repeated'];
const OWN_WORDS = ['notMade', 'repeated'];

const wordsFor = (kind) =>
  OWN_WORDS.includes(kind) ? i18n.t(`sync.errors.${kind}`) : i18n.t(`common.errors.${kind}`);

export class ApiError extends Error {
  constructor(kind, { status, data } = {}) {
    super(data?.message ?? wordsFor(kind));
    this.kind = kind;
    this.isTemporary = !FINAL.includes(kind);
    this.isDoubtful = DOUBTFUL.includes(kind);
    this.status = status;
    this.code = data?.code;
    this.body = data;
  }
}

function kindOf({ response, code }, hadToken) {
  if (!response) return ['ECONNABORTED', 'ETIMEDOUT'].includes(code) ? 'timeout' : 'unreachable';
  if (response.status === 429) return 'busy';
  // An answer without our code came from something in between, such as a proxy or a Wi-Fi sign-in page.
  if (response.status >= 500 || !response.data?.code) return 'server';
  return response.status === 401 && hadToken ? 'signedOut' : 'refused';
}

export const toApiError = (failure, hadToken) => new ApiError(kindOf(failure, hadToken), failure.response);

export const messageOf = (error) =>
  error instanceof ApiError ? error.message : i18n.t('common.errors.unexpected');
