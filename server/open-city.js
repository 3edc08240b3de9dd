import { requireFixedSettings, requireSameCity, stampCity } from './city/stamp.js';
import { readStored } from './city/stored-values.js';
import { isoWriter } from './city/time.js';
import { StartupError } from './config.js';
import { connect, isMissingFile, placeOf } from './db/connect.js';
import { LATEST_VERSION, migrate } from './db/migrate.js';
import { createLog } from './log.js';

// The ctx that every operation takes, once withFeatures has completed it.
// The demo and live modes each add a gateway and sign-in codes.
export const contextOf = ({ db, dialect, city }, { config, log, clock = Date }) => ({
  db,
  dialect,
  config,
  log,
  city,
  clock,
  iso: isoWriter(city.timeZone),
});

// Loading every feature would double the time of a command that only lists something.
export const withFeatures = async (ctx) => ({
  ...ctx,
  features: (await import('./features.js')).assembleFeatures(ctx.city),
});

// Two copies of one city would each pay out the same money.
async function requireNotMoved(database, config) {
  const movedTo = await readStored(database, 'movedTo');
  if (movedTo) {
    throw new StartupError(`The city in ${placeOf(config)} has moved to ${movedTo}. Set DATABASE_URL to it.`);
  }
}

// For a server: creates the city if there is none, and brings its schema up to date.
export function openCity(config, { clock } = {}) {
  const log = createLog(config.logLevel);
  if (isMissingFile(config)) requireFixedSettings(config);
  return connect(config, log, async (database) => {
    if (database.city) {
      requireSameCity(database.city, config);
      await requireNotMoved(database, config);
    } else requireFixedSettings(config);

    if (database.version < LATEST_VERSION) await migrate(database);
    const city = database.city ?? (await stampCity(database, config));
    return contextOf({ ...database, city }, { config, log, clock });
  }).then(withFeatures);
}

// For a command: opens the city that is there, demo or live, and creates and upgrades nothing.
export function connectToCity(config) {
  const log = createLog(config.logLevel);
  const noCity = new StartupError(
    `There is no city in ${placeOf(config)}. Set DATA_DIR or DATABASE_URL as for the server, ` +
      'add --demo for the demo, or create a city by starting "greenstoop serve".',
  );
  if (isMissingFile(config)) throw noCity;
  return connect(config, log, async (database) => {
    if (!database.city) throw noCity;
    if (config.isDemo && !database.city.isDemo) {
      throw new StartupError(
        `${placeOf(config)} is a live city. Unset DATA_DIR and DATABASE_URL for --demo.`,
      );
    }
    if (database.version < LATEST_VERSION) {
      throw new StartupError('This database is from an older release. Start the server once to upgrade it.');
    }
    await requireNotMoved(database, config);
    return contextOf(database, { config: { ...config, isDemo: database.city.isDemo }, log });
  });
}

export const openExistingCity = async (config) => withFeatures(await connectToCity(config));
