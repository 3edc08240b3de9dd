import account from './account.js';
import bookings from './bookings.js';
import community from './community.js';
import messages from './messages.js';
import operator from './operator.js';
import pickups from './pickups.js';
import quotes from './quotes.js';
import wallet from './wallet.js';

export default {
  ...account,
  ...bookings,
  ...community,
  ...messages,
  ...operator,
  ...pickups,
  ...quotes,
  ...wallet,
};
