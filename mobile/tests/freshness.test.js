import { people } from './support/server';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { homeRecord } from '../services/api/home';
import { queueNear } from '../services/api/jobs';
import {
  activePickups,
  bookPickup,
  cancelPickup,
  pastPickups,
  pickupRecord,
  storePickup,
} from '../services/api/pickups';
import { postList } from '../services/api/posts';
import { listQuery, recordQuery } from '../services/api/queries';
import { redeemOffer, voucherList } from '../services/api/rewards';
import * as sockets from '../services/api/socket';
import { queryClient } from '../services/cache';
import { followChanges } from '../services/changes';
import { endSession, session, startSession } from '../services/session';
import { userKey } from '../services/storage';
import { forgetMemory, line } from './support/line';

const PIN = { lat: 51.5072, lng: -0.1276 };
const [HOME, ACTIVE, PAST] = [recordQuery(homeRecord), listQuery(activePickups), listQuery(pastPickups)];

let resident;
let stops;
const resume = () => startSession({ token: resident.token, userId: resident.id });
const order = () => ({
  addressId: resident.address.id,
  mode: 'now',
  estItems: [{ materialCode: 'paper', kg: 3 }],
});
const detailOf = ({ id }) => recordQuery(pickupRecord(id));
const load = (query) =>
  query.getNextPageParam
    ? queryClient.fetchInfiniteQuery(query)
    : queryClient.fetchQuery({ ...query, staleTime: 0 });
const saved = ({ queryKey }) => queryClient.getQueryData(queryKey);
const idsIn = (list) => saved(list).pages.flatMap(({ items }) => items.map(({ id }) => id));

const pushed = () => new Promise((resolve) => setTimeout(resolve, 300));

async function show(query) {
  await load(query);
  const { options } = queryClient.getQueryCache().find(query);
  stops.push(new QueryObserver(queryClient, { ...options, refetchOnMount: false }).subscribe(() => {}));
}

// Connecting reloads what is shown, which tells that it has happened.
async function follow() {
  line.tried = [];
  stops.push(followChanges(session.get()));
  await waitFor(() => expect(line.tried.length > 0 && !queryClient.isFetching()).toBe(true));
}

async function reopenOfflineOnceStored(text) {
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(userKey(resident.id, 'cache'))).toContain(text),
  );
  await forgetMemory();
  line.isDown = true;
  await resume();
}

async function takeTo(steps, { id }) {
  const collector = await people.collector();
  for (const step of steps) await collector.post(`/pickups/${id}/${step}`, PIN);
  return collector;
}

beforeEach(async () => {
  stops = [];
  resident = await people.resident();
  await resume();
});

afterEach(async () => {
  stops.forEach((stop) => stop());
  jest.restoreAllMocks();
  await endSession();
  queryClient.clear();
});

describe('saved copies', () => {
  test('Home and the lists follow a booking and a cancellation, through a restart offline', async () => {
    await Promise.all([HOME, ACTIVE, PAST].map(load));
    const [first, second] = [await bookPickup(order()), await bookPickup(order())];
    expect(saved(HOME)).toMatchObject({ nextPickup: { id: first.id }, lastPickup: { id: second.id } });
    await cancelPickup(first.id);

    await reopenOfflineOnceStored('resident_cancelled');
    expect(saved(HOME).nextPickup).toMatchObject({ id: second.id, handoverCode: second.handoverCode });
    expect([idsIn(ACTIVE), idsIn(PAST)]).toEqual([[second.id], [first.id]]);
  });

  test('a pickup opens as its list last had it, and Home leads with the one at the door', async () => {
    await Promise.all([HOME, ACTIVE].map(load));
    const [, pickup] = [await bookPickup(order()), await bookPickup(order())];
    const collector = await takeTo(['accept', 'en-route', 'arrive'], pickup);
    await load(detailOf(pickup));
    expect(saved(HOME).nextPickup).toMatchObject({ id: pickup.id, status: 'arrived' });

    const items = [{ materialCode: 'paper', verifiedKg: 3 }];
    await collector.post('/collections', { pickupId: pickup.id, code: pickup.handoverCode, items });
    await load(PAST);
    expect(saved(detailOf(pickup))).toMatchObject({ status: 'completed', receipt: { kg: 3 } });
    expect(saved(HOME).nextPickup.status).toBe('requested');
  });

  test('an answer that was overtaken on its way does not undo a newer one', async () => {
    const pickup = await bookPickup(order());
    line.intercept('GET /home', (pass) => pass().finally(() => cancelPickup(pickup.id)));
    expect(await load(HOME)).toMatchObject({ nextPickup: null, lastPickup: { status: 'cancelled' } });
    expect(saved(detailOf(pickup)).status).toBe('cancelled');
  });

  test('storing a copy again does not undo the read that is under way', async () => {
    const pickup = await bookPickup(order());
    await takeTo(['accept'], pickup);
    line.intercept('GET /pickups', (pass) => pass().finally(() => storePickup({ ...pickup })));
    await load(ACTIVE);
    expect(saved(detailOf(pickup)).status).toBe('accepted');
  });

  test('a pickup that ended while the app was closed is put right by the list that lacks it', async () => {
    await load(HOME);
    const pickup = await bookPickup(order());
    await resident.post(`/pickups/${pickup.id}/cancel`);
    await load(ACTIVE);
    await waitFor(() => expect(saved(detailOf(pickup)).status).toBe('cancelled'));
    expect(saved(HOME).nextPickup).toBeNull();
  });

  test('a record that the server no longer shows is not kept', async () => {
    const gone = { ...(await bookPickup(order())), id: crypto.randomUUID() };
    storePickup(gone);
    await load(ACTIVE);
    await waitFor(() => expect(queryClient.getQueryState(detailOf(gone).queryKey).status).toBe('error'));
    await reopenOfflineOnceStored((await bookPickup(order())).id);
    expect(saved(detailOf(gone))).toBeUndefined();
  });

  test('a voucher that was just bought is there offline', async () => {
    resident = await people.signIn('resident@example.com');
    await resume();
    const offers = (await resident.get('/rewards/offers')).items.filter(({ stock }) => stock !== 0);
    const voucher = await redeemOffer(offers.sort((a, b) => a.pointsCost - b.pointsCost)[0]);
    await reopenOfflineOnceStored(voucher.code);
    expect(idsIn(listQuery(voucherList))).toContain(voucher.id);
  });
});

describe('pushed changes', () => {
  test('reach what is shown and the saved copies of the record, and nothing else', async () => {
    const [pickup, other] = [await bookPickup(order()), await bookPickup(order())];
    await Promise.all([show(ACTIVE), load(HOME), load(listQuery(postList))]);
    await follow();
    line.tried = [];

    await takeTo(['accept'], pickup);
    await waitFor(() => expect(line.tried).toContain(`GET /pickups/${pickup.id}`));
    await waitFor(() => expect(saved(HOME).nextPickup.status).toBe('accepted'));
    expect(line.tried.filter((request) => /posts/.test(request) || request.includes(other.id))).toEqual([]);
  });

  test('reload a collector’s queue only for a request within its reach', async () => {
    const [here, far] = [
      { lat: 10, lng: 10 },
      { lat: 10.2, lng: 10 },
    ];
    const [neighbour, outsider] = [
      await people.resident({ address: here }),
      await people.resident({ address: far }),
    ];
    const book = (person) => person.post('/pickups', { ...order(), addressId: person.address.id });
    resident = { ...resident, ...(await people.collector(here)) };
    await resume();
    const queue = listQuery(queueNear(here));
    await show(queue);
    await follow();
    line.tried = [];

    await book(outsider);
    // Another comes during the load, and is pushed before its answer.
    line.intercept('GET /pickups/queue', (pass) => pass().finally(() => book(outsider).then(pushed)));
    const { id } = await book(neighbour);
    await waitFor(() => expect(idsIn(queue)).toEqual([id]));
    await neighbour.post(`/pickups/${id}/cancel`);
    await waitFor(() => expect(idsIn(queue)).toEqual([]));
    expect(line.tried).toEqual(['GET /pickups/queue', 'GET /pickups/queue']);
  });

  test('take a deleted post out of an open feed', async () => {
    const author = await people.resident();
    const post = await author.post('/posts', { type: 'tip', text: 'Rinse jars' });
    const feed = listQuery(postList);
    await show(feed);
    await follow();
    expect(idsIn(feed)).toContain(post.id);
    await author.delete(`/posts/${post.id}`);
    await waitFor(() => expect(idsIn(feed)).not.toContain(post.id));
  });

  test('are not lost behind a load that is under way', async () => {
    await show(ACTIVE);
    await follow();
    line.intercept('GET /pickups', (pass) =>
      pass().finally(() => resident.post('/pickups', order()).then(pushed)),
    );
    await resident.post('/pickups', order());
    await waitFor(() => expect(idsIn(ACTIVE)).toHaveLength(2));
  });

  test.each([
    ['by the socket', () => {}],
    [
      'by a poll where no socket gets through',
      () =>
        jest.spyOn(sockets, 'createSocket').mockImplementation((signIn, events) => ({
          connect: () => events.connect_error(new Error('websocket error')),
          disconnect() {},
        })),
    ],
  ])('that were missed offline are caught up %s', async (name, prepare) => {
    prepare();
    await show(HOME);
    stops.push(followChanges(session.get()));
    await resident.get('/me');
    onlineManager.setOnline(false);
    const { id } = await resident.post('/pickups', order());
    onlineManager.setOnline(true);
    await waitFor(() => expect(saved(HOME).nextPickup?.id).toBe(id));
  });

  test('that were missed between two connections reload what they touch, and what had failed', async () => {
    const [feed, vouchers] = [listQuery(postList), listQuery(voucherList)];
    await Promise.all([HOME, feed, vouchers].map(show));
    await follow();
    line.loseRequest('GET /rewards/vouchers');
    await expect(load({ ...vouchers, retry: false })).rejects.toThrow();
    onlineManager.setOnline(false);
    const { id } = await resident.post('/pickups', order());
    line.tried = [];
    onlineManager.setOnline(true);
    await waitFor(() => expect(saved(HOME).nextPickup?.id).toBe(id));
    expect(line.tried).toContain('GET /rewards/vouchers');
    expect(line.tried).not.toContain('GET /posts');
  });

  test('sign the app out when its sign-in is ended elsewhere', async () => {
    await show(HOME);
    await follow();
    await resident.delete('/me/session');
    await waitFor(() => expect(session.get()).toBeNull());
  });
});
