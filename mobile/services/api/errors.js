import { i18n } from '../../localization';

// After a temporary failure the same request may yet succeed, or may already have: keep it and its key.
const IS_TEMPORARY = {
  unreachable: true,
  timeout: true,
  server: true,
  busy: true,
  signedOut: true,
  refused: false,
};

export class ApiError extends Error {
  constructor(kind, { status, data } = {}) {
    super(data?.message ?? i18n.t(`common.errors.${kind}`));
    this.kind = kind;
    this.isTemporary = IS_TEMPORARY[kind];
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
