import { resolve } from 'node:path';
import currencies from 'currency-codes';
import { getCountries } from 'libphonenumber-js';
import { z } from 'zod';

// Stops the start with a message for the operator and no stack trace.
export class StartupError extends Error {}

const upperCase = (error) => z.string({ error }).toUpperCase();

const zoneName = (name, check) => {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    check.addIssue('must be an IANA zone such as Europe/London');
  }
};

const environment = z.object({
  PORT: z.coerce.number({ error: 'must be a port from 0 to 65535' }).int().min(0).max(65535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
  CURRENCY: upperCase('must be an ISO 4217 code such as USD')
    .refine((code) => currencies.code(code), 'must be an ISO 4217 code such as USD')
    .optional(),
  TIME_ZONE: z.string().transform(zoneName).optional(),
  PHONE_COUNTRY: upperCase()
    .refine((code) => getCountries().includes(code), 'must be a two-letter country code such as GB')
    .default('US'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
});

export function readConfig(env, { isDemo }) {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    throw new StartupError(error.issues.map(({ path, message }) => `${path[0]} ${message}.`).join('\n'));
  }
  return {
    isDemo,
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR ?? (isDemo ? 'data/demo' : 'data/live')),
    databaseUrl: data.DATABASE_URL,
    currency: data.CURRENCY,
    timeZone: data.TIME_ZONE,
    phoneCountry: data.PHONE_COUNTRY,
    logLevel: data.LOG_LEVEL,
  };
}
