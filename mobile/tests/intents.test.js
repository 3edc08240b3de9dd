import { people } from './support/server';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useAction } from '../hooks/useAction';
import { signIn, signOut } from '../services/api/account';
import { api } from '../services/api/client';
import { lostIntents, resumeIntents, settleIntents, storedIntents } from '../services/api/intents';
import { requestDeletion } from '../services/api/profile';
import { revokeTokens } from '../services/api/signOut';
import { queryClient } from '../services/cache';
import { endSession, session, startSession } from '../services/session';
import { readStored, userKey, writeStored } from '../services/storage';
import { clearToasts, currentToast } from '../services/toast';
import { goToStart } from '../utils/navigation';
import { forgetMemory, line } from './support/line';

jest.mock('../utils/navigation', () => ({ goToStart: jest.fn() }));

const OFFLINE = { staysDown: true };

let resident;
const resume = (person) => startSession({ token: person.token, userId: person.id });
const order = () => ({
  addressId: resident.address.id,
  mode: 'now',
  estItems: [{ materialCode: 'paper', kg: 3 }],
});
const book = (options) => api.post('/pickups', order(), options);
const booked = async () => (await resident.get('/pickups')).items;
const outcomes = () => lostIntents.get().map(({ outcome = 'unknown' }) => outcome);
const untilUnknown = () => waitFor(() => expect(outcomes()).toEqual(['unknown']));

async function restart() {
  await forgetMemory();
  await resume(resident);
  await resumeIntents();
}

function reconnect() {
  line.isDown = false;
  return settleIntents();
}

beforeEach(async () => {
  resident = await people.resident();
  await resume(resident);
});

afterEach(async () => {
  await endSession();
  clearToasts();
  queryClient.clear();
  goToStart.mockClear();
  await AsyncStorage.clear();
});

test('a lost answer is found out at once, and the same again is a new write', async () => {
  line.loseAnswer('POST /pickups');
  const first = await book();
  expect(await booked()).toMatchObject([{ id: first.id, handoverCode: first.handoverCode }]);
  expect((await book()).id).not.toBe(first.id);

  const cancel = `/pickups/${first.id}/cancel`;
  line.loseAnswer(`POST ${cancel}`);
  expect(await api.post(cancel)).toMatchObject({ status: 'cancelled' });
  line.loseAnswer(`POST ${cancel}`);
  await expect(api.post(cancel)).rejects.toMatchObject({ kind: 'refused', status: 409 });
  expect(await storedIntents(resident.id)).toEqual([]);
});

test('a request that was held up fails, and cannot be made when it turns up', async () => {
  let turnUp;
  line.intercept('POST /pickups', (pass) => {
    turnUp = pass;
    return Promise.reject({ code: 'ECONNABORTED' });
  });
  await expect(book()).rejects.toMatchObject({ kind: 'timeout' });
  await expect(turnUp()).rejects.toMatchObject({ status: 409 });
  expect(await booked()).toEqual([]);
});

test.each([
  ['loseAnswer', 'made', 1, null],
  ['loseRequest', 'not_made', 0, { note: 'Typed' }],
])('after a restart (%s) the app finds out, and sends nothing again', async (lose, outcome, count, draft) => {
  const draftKey = userKey(resident.id, 'draft:pickup:new');
  await writeStored(draftKey, { note: 'Typed' });
  line[lose]('POST /pickups', OFFLINE);
  const abandoned = Promise.allSettled([book({ draftKey })]);
  await untilUnknown();

  await restart();
  await abandoned;
  expect(outcomes()).toEqual(['unknown']);
  await reconnect();
  expect(outcomes()).toEqual([outcome]);
  expect(await booked()).toHaveLength(count);
  expect(await readStored(draftKey)).toEqual(draft);

  await book({ draftKey });
  expect(await booked()).toHaveLength(count + 1);
  expect(outcomes()).toEqual([]);
});

test('a second try that is confirmed before the first is known to be made is not sent', async () => {
  line.loseAnswer('POST /pickups', OFFLINE);
  Promise.allSettled([book()]);
  await untilUnknown();
  await restart();

  await expect(book()).rejects.toMatchObject({ kind: 'unreachable' });
  line.isDown = false;
  await expect(book()).rejects.toMatchObject({ kind: 'repeated' });
  expect(await booked()).toHaveLength(1);
});

test('the key that release 0.2.0 kept beside a draft is settled like any other', async () => {
  const draftKey = userKey(resident.id, 'draft:pickup:new');
  await resident.post('/pickups', order(), { 'idempotency-key': 'old-key' });
  await AsyncStorage.multiSet([
    [draftKey, '{"step":"time"}'],
    [`${draftKey}:request`, '"old-key"'],
    [userKey(resident.id, 'intent:torn'), '{"key":'],
  ]);
  await restart();
  await reconnect();
  expect(outcomes()).toEqual(['made']);
  expect(await readStored(draftKey)).toBeNull();
});

test('an action says that it does not know, then succeeds if its screen is still there', async () => {
  const onSuccess = jest.fn();
  const { result, unmount } = renderHook(() => useAction(() => book(), { onSuccess }));
  async function loseOne() {
    line.loseAnswer('POST /pickups', OFFLINE);
    act(() => void result.current.run());
    await waitFor(() => expect(result.current.errorText).toMatch(/may or may not/));
  }

  await loseOne();
  expect(result.current.isBusy).toBe(false);
  await act(reconnect);
  await waitFor(() => expect(result.current.isDone).toBe(true));
  expect(outcomes()).toEqual([]);

  await loseOne();
  unmount();
  await reconnect();
  expect(await booked()).toHaveLength(2);
  expect(outcomes()).toEqual(['made']);
  expect(onSuccess).toHaveBeenCalledTimes(1);
});

test('every sign-out ends its token, one made offline once the server can be told', async () => {
  const [second, third] = [await people.resident(), await people.resident()];
  const isEnded = (person) => waitFor(() => expect(person.get('/me')).rejects.toThrow('401'));
  await signOut();
  await resume(second);
  await signOut();
  await Promise.all([resident, second].map(isEnded));

  await resume(third);
  line.isDown = true;
  await signOut();
  expect(session.get()).toBeNull();
  await third.get('/me');
  line.isDown = false;
  await revokeTokens();
  await isEnded(third);
});

test('a deletion request whose answer is lost still reads as made, and clears the device', async () => {
  await writeStored(userKey(resident.id, 'draft:post'), { text: 'Typed' });
  line.loseAnswer('POST /me/deletion');
  await requestDeletion();
  await expect(api.get('/me')).rejects.toMatchObject({ kind: 'signedOut' });

  expect(session.get()).toBeNull();
  expect(currentToast.get()).toMatchObject({ kind: 'success' });
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain(resident.id);
});

test('the next user gets neither the last one’s "Try again" nor their screen', async () => {
  const { result } = renderHook(() => useAction(() => book()));
  line.loseRequest('POST /pickups');
  await act(() => result.current.run());
  expect(currentToast.get().action.label).toBe('Try again');

  async function beSignedOutThenInAs({ contact }) {
    await api.delete('/me/session');
    await expect(api.get('/me')).rejects.toMatchObject({ kind: 'signedOut' });
    await signIn({ contact, code: '123456' });
  }
  await beSignedOutThenInAs(resident);
  expect(currentToast.get()).toBeNull();
  expect(goToStart).not.toHaveBeenCalled();
  await beSignedOutThenInAs(await people.resident());
  expect(goToStart).toHaveBeenCalledTimes(1);
});
