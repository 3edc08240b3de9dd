import { threadPath } from '#core/threads.js';

export const DEMO_PIN = { lat: 40.6782, lng: -73.9442 };

const NOTICES = { path: '/notices', reads: '/notices' };
const SHARED_LISTS = [
  { path: '/wallet', reads: '/wallet/transactions' },
  { path: '/feed', reads: '/posts' },
];

// Where each list is, the segment that shows it, and the API path that fills it.
export const LISTS = {
  resident: [
    { path: '/home', reads: '/home' },
    { path: '/activity', reads: '/pickups' },
    { path: '/activity', segment: 'Services', reads: '/service-requests' },
    { path: '/addresses', reads: '/addresses' },
    { path: '/rewards?tab=offers', reads: '/rewards/offers' },
    { path: '/rewards?tab=donate', reads: '/rewards/charities' },
    { path: '/vouchers', reads: '/rewards/vouchers' },
    { path: '/challenges', reads: '/challenges' },
    { path: '/impact', reads: '/impact' },
    NOTICES,
    ...SHARED_LISTS,
  ],
  collector: [
    { path: '/queue', reads: '/pickups/queue' },
    { path: '/jobs', reads: '/pickups' },
    ...SHARED_LISTS,
  ],
  provider: [
    { path: '/inbox', reads: '/service-requests/inbox' },
    { path: '/jobs', reads: '/bookings' },
    ...SHARED_LISTS,
  ],
};

const SETTINGS = ['/profile', '/payout-account', '/settings/deletion'];

const itemsOf = async (person, list) => (await person.get(list)).items;

// The screen of one record for each status that the list holds.
async function oneOfEach(person, list, folder) {
  const items = await itemsOf(person, list);
  return [...new Map(items.map(({ id, status }) => [status, `${folder}/${id}`])).values()];
}

const bookingAt = async (person, ...statuses) =>
  (await itemsOf(person, '/bookings')).find(({ status }) => statuses.includes(status));

async function pickupThread(person) {
  const { id } = (await itemsOf(person, '/pickups')).find(({ status }) => status === 'completed');
  return threadPath({ pickupId: id });
}

const OWN_SCREENS = {
  async resident(person) {
    const [request] = await itemsOf(person, '/service-requests?scope=active');
    const [quote] = await itemsOf(person, `/service-requests/${request.id}/quotes`);
    const [voucher] = await itemsOf(person, '/rewards/vouchers');
    const [charity] = await itemsOf(person, '/rewards/charities');
    const booking = await bookingAt(person, 'confirmed', 'in_progress', 'completed');
    await person.post(`/service-requests/${request.id}/messages`, {
      providerId: quote.providerId,
      text: 'Do you bring your own ladder?',
    });
    return [
      ...['/book-pickup', '/book-service', '/rewards', '/feed/new', '/addresses/new', '/ranking', '/nowhere'],
      ...['/settings/profile', '/settings/notices', '/settings/sign-in', '/settings/contact', '/help'],
      ...(await oneOfEach(person, '/pickups', '/pickups')),
      ...(await oneOfEach(person, '/bookings', '/bookings')),
      `/bookings/${booking.id}/issue`,
      `/addresses/${request.addressId}`,
      `/requests/${request.id}`,
      `/edit-request/${request.id}`,
      `/checkout/${quote.id}?version=${quote.version}`,
      `/providers/${quote.providerId}`,
      `/vouchers/${voucher.id}`,
      `/charities/${charity.id}`,
      await pickupThread(person),
      threadPath({ requestId: request.id, providerId: quote.providerId }),
    ];
  },
  collector: async (person) => [
    '/settings/work-area',
    ...(await oneOfEach(person, '/pickups', '/job')),
    await pickupThread(person),
  ],
  async provider(person) {
    const booking = await bookingAt(person, 'confirmed');
    return [
      '/settings/work-area',
      `/providers/${person.id}`,
      ...(await oneOfEach(person, '/service-requests/inbox', '/requests')),
      ...(await oneOfEach(person, '/bookings', '/bookings')),
      `/bookings/${booking.id}/time`,
      `/bookings/${booking.id}/extra`,
      threadPath({ requestId: booking.requestId, providerId: person.id }),
    ];
  },
};

// A tour is a person and the paths that they visit. This is that of the demo's fixed user.
export async function tourOf(people, role) {
  const person = await people.signIn(`${role}@example.com`);
  const lists = LISTS[role].map(({ path }) => path);
  return { person, paths: [...new Set([...lists, ...SETTINGS, ...(await OWN_SCREENS[role](person))])] };
}

export async function outsidersTours(people) {
  const [operator, suspended, leaver] = [
    await people.operator(),
    await people.resident(),
    await people.resident(),
  ];
  await operator.post(`/admin/users/${suspended.id}/suspend`, { note: 'A test' });
  await leaver.post('/me/deletion');
  return [
    { paths: ['/', '/help'] },
    { person: await people.provider({ isApproved: false }), paths: ['/inbox', '/application'] },
    ...[await people.signIn(), suspended, await people.signIn(leaver.contact), operator].map((person) => ({
      person,
      paths: ['/'],
    })),
  ];
}
