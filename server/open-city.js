import pino from 'pino';
import { stampCity } from './city/stamp.js';
import { isoWriter } from './city/time.js';
import { migrate } from './db/migrate.js';
import { openDatabase } from './db/open.js';
import { assembleFeatures } from './features.js';

// Gives the ctx that every operation takes. The demo and live modes each add a gateway and sign-in codes.
export async function openCity(config, { clock = Date } = {}) {
  const log = pino({ level: config.logLevel });
  const database = openDatabase(config, log);
  try {
    await migrate(database);
    const city = await stampCity(database, config);
    return {
      ...database,
      config,
      log,
      city,
      clock,
      iso: isoWriter(city.timeZone),
      features: assembleFeatures(city),
    };
  } catch (error) {
    await database.db.destroy();
    throw error;
  }
}
