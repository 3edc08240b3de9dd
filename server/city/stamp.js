import currencies from 'currency-codes';
import { StartupError } from '../config.js';
import { readStored, storeOnce } from './stored-values.js';

const modeName = (isDemo) => (isDemo ? 'demo' : 'live');

// Mode, currency and zone are fixed when the database is created: every stored amount and date rests on them.
export async function stampCity(database, config) {
  const { isDemo, currency = 'USD', timeZone = 'America/New_York' } = config;
  await storeOnce(database, 'city', {
    isDemo,
    currency,
    minorDigits: currencies.code(currency).digits,
    timeZone,
  });

  const city = await readStored(database, 'city');
  const elsewhere = 'or point DATA_DIR or DATABASE_URL at a new database';
  if (city.isDemo !== isDemo) {
    const stored = modeName(city.isDemo);
    throw new StartupError(`This is a ${stored} database. Start in ${stored} mode, ${elsewhere}.`);
  }
  for (const [name, field] of Object.entries({ CURRENCY: 'currency', TIME_ZONE: 'timeZone' })) {
    if (config[field] && config[field] !== city[field]) {
      throw new StartupError(
        `This database was created with ${name}=${city[field]}. Set that, ${elsewhere}.`,
      );
    }
  }
  return city;
}
