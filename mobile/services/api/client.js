import { session } from '../session';
import { ApiError } from './errors';
import { sendIntent } from './intents';
import { newRequestKey } from './requestKey';
import { closeSignIn } from './signOut';
import { bearer, send } from './transport';

export { newRequestKey };

export const authorization = () => bearer(session.get());

async function call(sender, { asUser, ...request }) {
  const signIn = session.get();
  if (asUser && asUser !== signIn?.userId) throw new ApiError('signedOut');
  const [{ value, reason: error }] = await Promise.allSettled([sender(signIn, request)]);
  // An answer or a failure that outlived its sign-in must not reach the next user's screens.
  if (signIn && session.get() !== signIn) throw new ApiError('signedOut');
  if (error?.kind === 'signedOut') await closeSignIn();
  if (error) throw error;
  return value;
}

const write =
  (method) =>
  (url, data = {}, { key, isSilent, ...options } = {}) => {
    const isIntent = session.get() && !key && !isSilent;
    return call(isIntent ? sendIntent : send, { ...options, method, url, data, key: key ?? newRequestKey() });
  };

// Each write is one intent (see intents.js), unless its options say otherwise: `{ key, asUser }` for work that
// waits in a queue of its own, or `{ isSilent: true }` for one that is harmless to lose.
export const api = {
  get: (url, params, options) => call(send, { ...options, url, params }),
  post: write('POST'),
  put: write('PUT'),
  patch: write('PATCH'),
  delete: write('DELETE'),
};
