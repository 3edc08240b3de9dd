import accounts from './accounts/index.js';
import bookings from './bookings/index.js';
import cases from './cases/index.js';
import city from './city/index.js';
import community from './community/index.js';
import demo from './demo/index.js';
import gateways from './gateways/index.js';
import health from './health/index.js';
import home from './home/index.js';
import writes from './http/writes-feature.js';
import impact from './impact/index.js';
import live from './live/index.js';
import messages from './messages/index.js';
import notices from './notices/index.js';
import operator from './operator/index.js';
import photos from './photos/index.js';
import pickups from './pickups/index.js';
import quotes from './quotes/index.js';
import rewards from './rewards/index.js';
import wallet from './wallet/index.js';

// Deadlines and hooks run in this order: work settles before an account is erased.
const everywhere = [
  city,
  health,
  home,
  gateways,
  pickups,
  quotes,
  bookings,
  messages,
  wallet,
  rewards,
  impact,
  community,
  operator,
  cases,
  notices,
  photos,
  accounts,
  writes,
];

export function assembleFeatures({ isDemo }) {
  const features = [isDemo ? demo : live, ...everywhere];
  const listed = (part) => features.flatMap((feature) => feature[part] ?? []);
  const merged = (part) => Object.assign({}, ...listed(part));

  const hooks = {};
  for (const [event, hook] of listed('hooks').flatMap(Object.entries)) (hooks[event] ??= []).push(hook);

  return {
    routes: listed('routes'),
    deadlines: listed('deadlines'),
    caseKinds: merged('caseKinds'),
    transferPurposes: merged('transferPurposes'),
    photoPurposes: merged('photoPurposes'),
    hooks,
  };
}
