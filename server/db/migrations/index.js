import { up as city } from './001-city.js';
import { up as accounts } from './002-accounts.js';
import { up as money } from './003-money.js';
import { up as pickups } from './004-pickups.js';
import { up as services } from './005-services.js';
import { up as rewards } from './006-rewards.js';
import { up as community } from './007-community.js';
import { up as signInCodes } from './008-sign-in-codes.js';
import { up as lookUps } from './009-look-ups.js';
import { up as changes } from './010-changes.js';
import { up as limits } from './011-limits.js';
import { up as payouts } from './012-payouts.js';
import { up as quotes } from './013-quotes.js';
import { up as bookings } from './014-bookings.js';
import { up as messages } from './015-messages.js';
import { up as rounds } from './016-rounds.js';
import { up as indexes } from './017-indexes.js';
import { up as changeLog } from './018-change-log.js';

// A released migration never changes: add the next one.
export const migrations = {
  '001-city': city,
  '002-accounts': accounts,
  '003-money': money,
  '004-pickups': pickups,
  '005-services': services,
  '006-rewards': rewards,
  '007-community': community,
  '008-sign-in-codes': signInCodes,
  '009-look-ups': lookUps,
  '010-changes': changes,
  '011-limits': limits,
  '012-payouts': payouts,
  '013-quotes': quotes,
  '014-bookings': bookings,
  '015-messages': messages,
  '016-rounds': rounds,
  '017-indexes': indexes,
  '018-change-log': changeLog,
};
