import { settingFields, shownFields } from '../city/setting-fields/all.js';

// Settings for a load that does a year's work in minutes. The checks still run, and stop nobody.
export const NO_LIMITS = Object.fromEntries(
  Object.keys(settingFields)
    .filter((name) => /^(max|heavy)/.test(name) && !(name in shownFields))
    .map((name) => [name, 1_000_000]),
);
