import { up as city } from './001-city.js';
import { up as accounts } from './002-accounts.js';
import { up as money } from './003-money.js';
import { up as pickups } from './004-pickups.js';
import { up as services } from './005-services.js';
import { up as rewards } from './006-rewards.js';
import { up as community } from './007-community.js';
import { up as signInCodes } from './008-sign-in-codes.js';
import { up as lookUps } from './009-look-ups.js';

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
};
