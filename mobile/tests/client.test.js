import { people } from './support/server';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { api, newRequestKey } from '../services/api/client';
import { storeRecord } from '../services/api/queries';
import { queryClient, serializeBounded } from '../services/cache';
import { endSession, session, startSession } from '../services/session';
import { userKey } from '../services/storage';

const ADDRESS = { label: 'Work', line: '2 Test Street', lat: 1, lng: 1 };

async function signInAsResident() {
  const resident = await people.resident();
  await startSession({ token: resident.token, userId: resident.id });
  return resident;
}

afterEach(async () => {
  await endSession();
  queryClient.clear();
});

test('a stored key replays its answer, and a settled write gets a new key', async () => {
  await signInAsResident();
  const key = newRequestKey();
  const first = await api.post('/addresses', ADDRESS, { key });
  expect(await api.post('/addresses', ADDRESS, { key })).toEqual(first);
  const second = await api.post('/addresses', ADDRESS);
  expect((await api.post('/addresses', ADDRESS)).id).not.toBe(second.id);
});

test('a refusal is final and carries the server’s code', async () => {
  await signInAsResident();
  await expect(api.get('/admin/applications')).rejects.toMatchObject({
    kind: 'refused',
    isTemporary: false,
    status: 403,
    code: 'wrong_role',
  });
});

test('one user’s queued work is never sent as another', async () => {
  const other = await people.resident();
  const resident = await signInAsResident();
  await expect(api.post('/addresses', ADDRESS, { asUser: other.id })).rejects.toMatchObject({
    kind: 'signedOut',
    isTemporary: true,
  });
  expect((await resident.get('/addresses')).items).toHaveLength(1);
});

test('a 401 signs out and removes the stored cache, which held only what opted in', async () => {
  const resident = await signInAsResident();
  const stored = () => AsyncStorage.getItem(userKey(resident.id, 'cache'));
  storeRecord({ path: '/passing' }, { word: 'fleeting' });
  storeRecord({ path: '/kept', persist: true }, { word: 'lasting' });
  await waitFor(async () => expect(await stored()).toContain('lasting'));
  expect(await stored()).not.toContain('fleeting');

  await resident.delete('/me/session');
  await expect(api.get('/me')).rejects.toMatchObject({ kind: 'signedOut' });
  expect(session.get()).toBeNull();
  expect(await stored()).toBeNull();
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test('the stored cache keeps the newest answers that fit, and one page of a list', () => {
  const query = (name, dataUpdatedAt, data) => ({ queryKey: [name], state: { data, dataUpdatedAt } });
  const large = 'x'.repeat(400_000);
  const queries = [
    query('old', 1, large),
    query('new', 3, large),
    query('list', 2, { pages: ['a', 'b'], pageParams: [null, 'c'] }),
  ];
  const kept = JSON.parse(serializeBounded({ clientState: { queries } })).clientState.queries;
  expect(kept.map(({ queryKey }) => queryKey[0])).toEqual(['new', 'list']);
  expect(kept[1].state.data).toEqual({ pages: ['a'], pageParams: [null] });
});
