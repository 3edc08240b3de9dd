// Every file under mobile/app: who may open it, the key of a string that belongs on it, and for a route with
// blanks, its paths among the demo's records.
const WORKERS = ['collector', 'provider'];
const EVERYONE = ['resident', ...WORKERS];

const itemsOf = async (person, list) => (await person.get(list)).items;

const first = (list, toPath) => async (person) => [toPath((await itemsOf(person, list))[0])];

// One record of each status that the list holds.
const oneOfEach = (list, folder) => async (person) => [
  ...new Map((await itemsOf(person, list)).map(({ id, status }) => [status, `${folder}/${id}`])).values(),
];

const ofOpenRequest = (toPath) => async (resident) => {
  const request = (await itemsOf(resident, '/service-requests?scope=active')).find(
    ({ status }) => status !== 'booked',
  );
  return [toPath(request, (await itemsOf(resident, `/service-requests/${request.id}/quotes`))[0])];
};

const ofBooking = (status, ending) => async (person) => {
  const booking = (await itemsOf(person, '/bookings')).find((one) => one.status === status);
  return [`/bookings/${booking.id}/${ending}`];
};

export const ROUTES = [
  ['index', ['resident'], 'home.services', () => ['/']],
  ['+not-found', EVERYONE, 'common.notFound.hint', () => ['/nowhere']],
  ['(tabs)/home', ['resident'], 'home.services'],
  ['(tabs)/activity', ['resident'], 'home.activity.upcoming'],
  ['(tabs)/queue', ['collector'], 'collector.queue.accept'],
  ['(tabs)/inbox', ['provider'], 'provider.inbox.requests'],
  ['(tabs)/jobs', ['collector'], 'collector.jobs.later'],
  ['(tabs)/jobs', ['provider'], 'bookings.status.confirmed'],
  ['(tabs)/wallet', EVERYONE, 'wallet.transactions'],
  ['(tabs)/profile', EVERYONE, 'profile.deletion.title'],
  ['(resident)/addresses/index', ['resident'], 'addresses.privacy'],
  [
    '(resident)/addresses/[id]',
    ['resident'],
    'device.pin.myLocation',
    first('/addresses', ({ id }) => `/addresses/${id}`),
  ],
  ['(resident)/book-pickup', ['resident'], 'pickupForm.what'],
  ['(resident)/book-service', ['resident'], 'requests.form.description'],
  ['(resident)/challenges', ['resident'], 'challenges.badges.title'],
  [
    '(resident)/charities/[id]',
    ['resident'],
    'rewards.donate.all',
    first('/rewards/charities', ({ id }) => `/charities/${id}`),
  ],
  [
    '(resident)/checkout/[id]',
    ['resident'],
    'checkout.held',
    ofOpenRequest((_, { id, version }) => `/checkout/${id}?version=${version}`),
  ],
  [
    '(resident)/edit-request/[id]',
    ['resident'],
    'requests.form.description',
    ofOpenRequest(({ id }) => `/edit-request/${id}`),
  ],
  ['(resident)/impact', ['resident'], 'impact.byMaterial'],
  ['(resident)/pickups/[id]', ['resident'], 'pickup.yourCollector', oneOfEach('/pickups', '/pickups')],
  ['(resident)/rewards', ['resident'], 'rewards.tabs.offers'],
  ['(resident)/vouchers', ['resident'], 'rewards.vouchers.redeemed'],
  [
    '(resident)/vouchers/[id]',
    ['resident'],
    'rewards.vouchers.redeemed',
    first('/rewards/vouchers', ({ id }) => `/vouchers/${id}`),
  ],
  [
    '(collector)/job/[id]',
    ['collector'],
    'collector.travel.navigate',
    first('/pickups?scope=active', ({ id }) => `/job/${id}`),
  ],
  [
    '(collector)/job/[id]',
    ['collector'],
    'pickup.receipt.title',
    first('/pickups?scope=past', ({ id }) => `/job/${id}`),
  ],
  ['application', ['applicant'], 'account.application.idHint'],
  ['bookings/[id]', ['resident', 'provider'], 'bookings.detail.payment', oneOfEach('/bookings', '/bookings')],
  ['bookings/[id]/extra', ['provider'], 'bookings.extra.price', ofBooking('confirmed', 'extra')],
  ['bookings/[id]/issue', ['resident'], 'bookings.issue.field', ofBooking('completed', 'issue')],
  ['bookings/[id]/time', ['provider'], 'bookings.window.field', ofBooking('confirmed', 'time')],
  ['feed/index', EVERYONE, 'feed.like'],
  ['feed/new', EVERYONE, 'feed.new.text'],
  ['help', EVERYONE, 'help.answers'],
  [
    'messages/pickup/[pickupId]',
    ['resident', 'collector'],
    'messages.write',
    first('/pickups?scope=active', ({ id }) => `/messages/pickup/${id}`),
  ],
  [
    'messages/request/[requestId]/[providerId]',
    ['resident', 'provider'],
    'messages.write',
    first('/bookings', ({ requestId, provider }) => `/messages/request/${requestId}/${provider.id}`),
  ],
  ['notices', EVERYONE, 'inbox.title'],
  ['payout-account', EVERYONE, 'wallet.account.holder'],
  [
    'providers/[id]',
    ['resident'],
    'reputation.paidOnly',
    ofOpenRequest((_, { providerId }) => `/providers/${providerId}`),
  ],
  ['ranking', ['resident', 'provider'], 'quotes.ranking.groups'],
  ['requests/[id]', ['resident'], 'quotes.sorts.best', ofOpenRequest(({ id }) => `/requests/${id}`)],
  ['requests/[id]', ['provider'], 'provider.wanted', oneOfEach('/service-requests/inbox', '/requests')],
  ['settings/contact', EVERYONE, 'profile.signIn.kept'],
  ['settings/deletion', EVERYONE, 'profile.deletion.whatHappens'],
  ['settings/notices', EVERYONE, 'inbox.choices.groups.money.title'],
  ['settings/profile', EVERYONE, 'profile.edit.audience'],
  ['settings/sign-in', EVERYONE, 'profile.devices.signOut'],
  ['settings/work-area', WORKERS, 'device.pin.coordinates'],
].map(([file, roles, key, pathsFor = () => [`/${file.replace(/\(\w+\)\/|\/index$/g, '')}`]]) => ({
  file,
  roles,
  key,
  pathsFor,
}));
