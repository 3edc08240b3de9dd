// The two ways in which a sign-in ends: the user signs out, or the server says that it is over.
import { i18n } from '../../localization';
import { goToStart } from '../../utils/navigation';
import { clearPhotoCache } from '../photoCache';
import { readSecret, removeSecret, writeSecret } from '../secrets';
import { endSession, session } from '../session';
import { readStored, removeStored, removeUserData, writeStored } from '../storage';
import { toast } from '../toast';
import { askOutcome, storedIntents } from './intents';
import { newRequestKey } from './requestKey';
import { send } from './transport';

const UNREVOKED = 'unrevoked';
const INTERRUPTED = 'interruptedUser';

const unrevokedTokens = async () => JSON.parse(await readSecret(UNREVOKED)) ?? [];

// Tells the server of every sign-out that it has not heard of.
export async function revokeTokens() {
  for (const token of await unrevokedTokens()) {
    const request = { method: 'DELETE', url: '/me/session', key: newRequestKey() };
    const [{ reason: error }] = await Promise.allSettled([send({ token }, request)]);
    if (error && error.kind !== 'signedOut') return;
    const left = (await unrevokedTokens()).filter((other) => other !== token);
    await (left.length ? writeSecret(UNREVOKED, JSON.stringify(left)) : removeSecret(UNREVOKED));
  }
}

// Works offline: the token is then kept for no other use than to revoke it.
export async function signOut() {
  const { token } = session.get();
  await writeSecret(UNREVOKED, JSON.stringify([...(await unrevokedTokens()), token]));
  await endSession();
  revokeTokens();
}

async function wasDeletionMade(signIn) {
  const deletion = (await storedIntents(signIn.userId)).find(({ endsSignIn }) => endsSignIn);
  const [{ value }] = await Promise.allSettled([deletion && askOutcome(signIn, deletion)]);
  return value?.outcome === 'made';
}

// For a sign-in that the server has ended. After a deletion request, drafts and photos go too.
export async function closeSignIn({ isDeleted } = {}) {
  const signIn = session.get();
  const hasLeft = signIn && (isDeleted || (await wasDeletionMade(signIn)));
  if (!signIn || session.get() !== signIn) return;

  await endSession();
  if (!hasLeft) return writeStored(INTERRUPTED, signIn.userId);
  await Promise.allSettled([removeUserData(signIn.userId), clearPhotoCache()]);
  goToStart();
  toast.success(i18n.t('sync.deletionMade'));
}

// Whoever was signed out in the middle of something goes on from there. Anyone else must not.
export async function leaveOthersScreen(userId) {
  const interrupted = await readStored(INTERRUPTED);
  if (interrupted && interrupted !== userId) goToStart();
  await removeStored(INTERRUPTED);
}
