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

const SETTINGS = [
  '/profile',
  '/payout-account',
  '/settings/profile',
  '/settings/notices',
  '/settings/deletion',
];

// The screen of one record for each status that the list holds.
async function oneOfEach(person, list, folder) {
  const { items } = await person.get(list);
  return [...new Map(items.map(({ id, status }) => [status, `${folder}/${id}`])).values()];
}

const OWN_SCREENS = {
  async resident(person) {
    const [request] = (await person.get('/service-requests?scope=active')).items;
    const [quote] = (await person.get(`/service-requests/${request.id}/quotes`)).items;
    return [
      ...['/book-pickup', '/book-service', '/rewards', '/feed/new', '/addresses/new', '/ranking', '/nowhere'],
      ...(await oneOfEach(person, '/pickups', '/pickups')),
      ...(await oneOfEach(person, '/bookings', '/bookings')),
      `/addresses/${request.addressId}`,
      `/requests/${request.id}`,
      `/checkout/${quote.id}?version=${quote.version}`,
      `/providers/${quote.providerId}`,
    ];
  },
  collector: async (person) => ['/settings/work-area', ...(await oneOfEach(person, '/pickups', '/job'))],
  provider: async (person) => [
    '/settings/work-area',
    ...(await oneOfEach(person, '/service-requests/inbox', '/requests')),
    ...(await oneOfEach(person, '/bookings', '/bookings')),
  ],
};

// For the demo's fixed users.
export const screensOf = async (person, role) =>
  new Set([...LISTS[role].map(({ path }) => path), ...SETTINGS, ...(await OWN_SCREENS[role](person))]);
