import { resolve } from 'node:path';
import currencies from 'currency-codes';
import phonePlans from 'libphonenumber-js/min/metadata';
import { z } from 'zod';
import { parseDecimal } from '#core/typed-numbers.js';

// Stops the start, or a command, with a message for the operator and no stack trace.
export class StartupError extends Error {}

// A setting that `read` turns into its value. If it throws or gives undefined, `advice` is the error.
export const setting = (advice, read) =>
  z.string().transform((typed, check) => {
    try {
      const value = read(typed);
      if (value !== undefined) return value;
    } catch {
      // A library's own message could repeat a password.
    }
    check.addIssue(advice);
  });

export const wholeSetting = (min, max) =>
  setting(`must be a whole number from ${min} to ${max}`, (typed) => {
    const { value } = parseDecimal(typed, 0);
    return value >= min && value <= max ? value : undefined;
  });

export const urlSetting = (protocol, example) =>
  setting(`must be an address such as ${example}`, (typed) =>
    protocol.test(new URL(typed).protocol) ? typed : undefined,
  );

export const postgresUrl = urlSetting(/^postgres(ql)?:$/, 'postgres://user:password@host/database');

const THIS_MACHINE = /^(localhost|(::ffff:)?127(\.\d{1,3}){3}|\[?::1\]?)$/i;

export const isLoopback = (host) => THIS_MACHINE.test(host);

// Nobody can listen in: it is encrypted, or it never leaves this machine.
export const isPrivateHttp = ({ protocol, hostname, username, password }) =>
  (protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname))) && !username && !password;

function readPublicUrl(typed) {
  const url = new URL(typed.includes('://') ? typed : `https://${typed}`);
  // The address that phone builds use, which ends in /api, names the same place.
  return isPrivateHttp(url) && /^\/(api\/?)?$/.test(url.pathname) ? url.origin : undefined;
}

export const countryCode = (typed) =>
  Object.keys(phonePlans.countries).find((code) => code === typed.trim().toUpperCase());

// Blank counts as not set. Every wrong setting is reported at once.
export function readEnvironment(schema, env) {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new StartupError(error.issues.map(({ path, message }) => `${path[0]} ${message}.`).join('\n'));
  }
  return data;
}

const LOG_LEVELS = ['silent', 'error', 'warn', 'info'];

const environment = z.object({
  PORT: wholeSetting(0, 65535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: setting(
    'must be the https:// address at which people open the app, such as https://city.example.org',
    readPublicUrl,
  ).optional(),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: postgresUrl.optional(),
  CURRENCY: setting(
    'must be an ISO 4217 code such as USD',
    (typed) => currencies.code(typed)?.code,
  ).optional(),
  TIME_ZONE: setting(
    'must be an IANA zone such as Europe/London',
    (timeZone) => new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone,
  ).optional(),
  PHONE_COUNTRY: setting('must be a two-letter country code such as GB', countryCode).default('US'),
  LOG_LEVEL: setting(`must be one of ${LOG_LEVELS.join(', ')}`, (typed) =>
    LOG_LEVELS.find((level) => level === typed.toLowerCase()),
  ).default('warn'),
});

// What both modes need. The rest of live mode's settings are in live/config.js.
export function readConfig(env, { isDemo }) {
  const data = readEnvironment(environment, env);
  return {
    isDemo,
    port: data.PORT,
    host: data.HOST,
    publicUrl: data.PUBLIC_URL,
    dataDir: resolve(data.DATA_DIR ?? (isDemo ? 'data/demo' : 'data/live')),
    databaseUrl: data.DATABASE_URL,
    currency: data.CURRENCY,
    timeZone: data.TIME_ZONE,
    phoneCountry: data.PHONE_COUNTRY,
    logLevel: data.LOG_LEVEL,
  };
}
