// Mode, currency and zone are fixed when the database is created: every stored amount and date rests on them.
import currencies from 'currency-codes';
import { StartupError } from '../config.js';
import { readStamp } from '../db/connect.js';
import { storeOnce } from './stored-values.js';

const FIXED_SETTINGS = {
  CURRENCY: { field: 'currency', example: 'USD' },
  TIME_ZONE: { field: 'timeZone', example: 'America/New_York' },
};

const START_COMMAND = { demo: 'greenstoop demo', live: 'greenstoop serve' };
const ELSEWHERE = 'or point DATA_DIR or DATABASE_URL at a new database';

// A live city cannot change these later, so it gets no defaults.
export function requireFixedSettings(config) {
  const advice = Object.entries(FIXED_SETTINGS)
    .filter(([, { field }]) => !config.isDemo && !config[field])
    .map(
      ([name, { example }]) =>
        `${name} is needed to create a live database, and cannot change later. Set it, as in ${name}=${example}.`,
    );
  if (advice.length) throw new StartupError(advice.join('\n'));
}

export function requireSameCity(city, config) {
  if (city.isDemo !== config.isDemo) {
    const mode = city.isDemo ? 'demo' : 'live';
    throw new StartupError(
      `This is a ${mode} database. Start it with "${START_COMMAND[mode]}", ${ELSEWHERE}.`,
    );
  }
  for (const [name, { field }] of Object.entries(FIXED_SETTINGS)) {
    if (config[field] && config[field] !== city[field]) {
      throw new StartupError(
        `This database was created with ${name}=${city[field]}. Set that, ${ELSEWHERE}.`,
      );
    }
  }
}

// Of two processes that start together, one stamps and the other is held to that stamp.
export async function stampCity(database, config) {
  const { isDemo, currency = 'USD', timeZone = 'America/New_York' } = config;
  const minorDigits = currencies.code(currency).digits;
  await storeOnce(database, 'city', { isDemo, currency, minorDigits, timeZone });
  const city = await readStamp(database);
  requireSameCity(city, config);
  return city;
}
