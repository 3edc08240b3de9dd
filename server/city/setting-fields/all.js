import accounts from './accounts.js';
import bookings from './bookings.js';
import limits from './limits.js';
import notices from './notices.js';
import payouts from './payouts.js';
import pickups from './pickups.js';
import quotes from './quotes.js';

const SUBJECTS = [quotes, bookings, pickups, payouts, accounts, notices, limits];

const gathered = (part) => Object.assign({}, ...SUBJECTS.map((subject) => subject[part]));

// Anyone can read those that are shown. Thresholds that open a case stay with the operator.
export const shownFields = gathered('shown');
export const settingFields = { ...shownFields, ...gathered('operatorOnly') };
