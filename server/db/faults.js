// Tells a database that is full, busy or gone from a mistake of ours, by SQLite's and PostgreSQL's codes.
import { defineRefusals } from '../refusals.js';

const CANNOT_SAVE = /^(SQLITE_(FULL|IOERR|READONLY)|53100$|58030$|25006$)/;
const BUSY_OR_GONE = /^(SQLITE_BUSY|NO_DATABASE$|(55P03|57014|25P03|53300|57P0\d|0800\d)$)/;

export const databaseRefusals = defineRefusals({
  storage_full: [
    503,
    "Nothing can be saved just now: the city's disk is full or cannot be written. Try again later.",
    'لا يمكن الحفظ الآن لأن مساحة التخزين لدينا ممتلئة. حاول مجددًا لاحقًا.',
  ],
  database_down: [
    503,
    'The database is busy or does not answer. Try again in a moment.',
    'قاعدة البيانات مشغولة أو لا تستجيب. حاول مجددًا بعد قليل.',
  ],
});

// pg's own errors about a connection have no code.
export const noDatabase = (cause) =>
  Object.assign(new Error(cause.message || cause.code, { cause }), { code: 'NO_DATABASE' });

export const cannotSave = (error) => CANNOT_SAVE.test(error?.code);

// The refusal that names the outage behind an error, if there is one.
export function outageBehind(error) {
  if (cannotSave(error)) return databaseRefusals.storage_full();
  return BUSY_OR_GONE.test(error?.code) ? databaseRefusals.database_down() : undefined;
}
