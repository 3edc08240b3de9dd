import { SECOND } from '@greenstoop/core/durations.js';
import { create } from 'axios';
import { i18n } from '../../localization';
import { recheckConnection } from '../connection';
import { endSession, session } from '../session';
import { API_URL } from './baseUrl';
import { ApiError, toApiError } from './errors';
import { newRequestKey } from './requestKey';

const http = create({
  timeout: 15 * SECOND,
  responseType: 'json',
  // A page of HTML from a Wi-Fi sign-in must not pass for our server's yes.
  transitional: { silentJSONParsing: false },
});

export const authorization = (signIn = session.get()) =>
  signIn ? { Authorization: `Bearer ${signIn.token}` } : {};

async function send({ asUser, headers, ...request }) {
  const signIn = session.get();
  if (asUser && asUser !== signIn?.userId) throw new ApiError('signedOut');
  let response;
  try {
    response = await http.request({
      ...request,
      baseURL: API_URL,
      headers: { ...headers, ...authorization(signIn), 'Accept-Language': i18n.language },
    });
  } catch (failure) {
    const error = toApiError(failure, Boolean(signIn));
    if (error.kind === 'signedOut' && session.get() === signIn) await endSession();
    if (!failure.response) recheckConnection();
    throw error;
  }
  // An answer that outlived its sign-in must not reach the next user's screens.
  if (signIn && session.get() !== signIn) throw new ApiError('signedOut');
  return response.data;
}

export { newRequestKey };

// The last write to each path whose outcome is unknown. Repeating it repeats its key.
const unsettled = new Map();

function keyFor(path, content) {
  if (unsettled.get(path)?.content !== content) unsettled.set(path, { content, key: newRequestKey() });
  return unsettled.get(path).key;
}

const write =
  (method) =>
  async (url, data = {}, { key, ...options } = {}) => {
    const requestKey = key ?? keyFor(url, JSON.stringify([session.get()?.userId, method, data]));
    const settle = () => unsettled.get(url)?.key === requestKey && unsettled.delete(url);
    try {
      const headers = { ...options.headers, 'Idempotency-Key': requestKey };
      const answer = await send({ ...options, method, url, data, headers });
      settle();
      return answer;
    } catch (error) {
      if (!error.isTemporary) settle();
      throw error;
    }
  };

// Writes take `{ key, asUser }` last: a stored idempotency key, and the only user who may send it.
export const api = {
  get: (url, params, options) => send({ ...options, url, params }),
  post: write('POST'),
  put: write('PUT'),
  patch: write('PATCH'),
  delete: write('DELETE'),
};
