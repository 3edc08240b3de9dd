import pLimit from 'p-limit';

// Android keeps one listener for permission answers. A second request takes the first one's answer away,
// and Expo then holds every later request for ever. So whatever can ask waits its turn here.
export const inTurn = pLimit(1);

// Makes a function that resolves to whether the permission is held, and asks only when it is not.
// Work that no tap started passes `{ unprompted: true }`, and asks at most once while the app runs.
export function definePermission({ read, request, isGranted = ({ status }) => status === 'granted' }) {
  let wasAsked = false;
  const isHeld = async () => isGranted(await read());

  async function ask(unprompted) {
    // The request before it in line may have been for the same thing.
    if (await isHeld()) return true;
    if (unprompted && wasAsked) return false;
    wasAsked = true;
    return isGranted(await request());
  }

  return async ({ unprompted = false } = {}) => (await isHeld()) || inTurn(() => ask(unprompted));
}
