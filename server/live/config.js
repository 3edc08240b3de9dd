import { resolve } from 'node:path';
import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { parseCoordinates } from '#core/geo.js';
import {
  StartupError,
  countryCode,
  isPrivateHttp,
  readConfig,
  readEnvironment,
  setting,
  urlSetting,
  wholeSetting,
} from '../config.js';
import { DEFAULT_SMS_BODY, fillSmsBody } from './sms.js';

const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];
const addressOrRange = z.union([z.enum(NAMED_RANGES), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const listed = (typed) => typed.split(/[\s,]+/).filter(Boolean);

function readProxies(typed) {
  const proxies = listed(typed).map((entry) => addressOrRange.parse(entry.toLowerCase()));
  // Trusting everyone would let any caller choose the address that is counted.
  return proxies.some((entry) => entry.endsWith('/0')) ? undefined : proxies;
}

function readSender(typed) {
  const [sender, ...others] = addressparser(typed);
  return z.regexes.html5Email.test(sender.address) && !others.length ? sender : undefined;
}

function readSmsBody(template) {
  const { content } = fillSmsBody(template, { to: 'NUMBER', text: 'MESSAGE' });
  return content.includes('NUMBER') && content.includes('MESSAGE') ? template : undefined;
}

function readCountries(typed) {
  const countries = listed(typed).map(countryCode);
  return countries.length && countries.every(Boolean) ? countries : undefined;
}

export const gatewayEnvironment = z.object({
  GATEWAY_MODULE: z
    .string()
    .transform((path) => resolve(path))
    .optional(),
});

const environment = gatewayEnvironment.extend({
  SMTP_URL: urlSetting(/^smtps?:$/, 'smtp://user:password@mail.example.org:587').optional(),
  MAIL_FROM: setting('must be one sender, such as "Greenstoop <codes@example.org>"', readSender).optional(),
  SMS_URL: setting(
    'must be an https:// address (http:// only on this machine), with any password in SMS_AUTHORIZATION',
    (typed) => (isPrivateHttp(new URL(typed)) ? typed : undefined),
  ).optional(),
  SMS_AUTHORIZATION: z
    .string()
    .regex(/^[ -~]+$/, 'must be a header value such as "Bearer KEY"')
    .optional(),
  SMS_BODY: setting(
    `must be JSON or form fields that hold {to} and {text}, such as ${DEFAULT_SMS_BODY}`,
    readSmsBody,
  ).default(DEFAULT_SMS_BODY),
  SMS_COUNTRIES: setting('must be two-letter country codes such as GB,IE', readCountries).optional(),
  MAP_CENTRE: setting(
    'must be a latitude and a longitude, such as 51.507,-0.128',
    (typed) => parseCoordinates(typed).value,
  ).optional(),
  TRUSTED_PROXIES: setting(
    "must be your proxies' addresses or ranges, such as loopback or 10.0.0.0/8",
    readProxies,
  ).optional(),
  REQUESTS_PER_MINUTE: wholeSetting(1, 1_000_000).default(3000),
  CODES_PER_ADDRESS: wholeSetting(1, 1_000_000).default(60),
});

function missingSettings(env) {
  const has = (name) => Boolean(env[name]?.trim());
  return [
    !has('SMTP_URL') &&
      !has('SMS_URL') &&
      'SMTP_URL or SMS_URL is needed to deliver sign-in codes. Set at least one, as in ' +
        'SMTP_URL=smtp://user:password@mail.example.org:587, or try "greenstoop demo".',
    has('SMTP_URL') &&
      !has('MAIL_FROM') &&
      'MAIL_FROM is needed with SMTP_URL. Set it, as in MAIL_FROM=codes@example.org.',
    has('SMS_URL') &&
      !has('PHONE_COUNTRY') &&
      'PHONE_COUNTRY is needed with SMS_URL, to read local numbers. Set it, as in PHONE_COUNTRY=GB.',
  ].filter(Boolean);
}

export function readLiveConfig(env) {
  const problems = [];
  const [shared, live] = [
    () => readConfig(env, { isDemo: false }),
    () => readEnvironment(environment, env),
  ].map((read) => {
    try {
      return read();
    } catch (error) {
      problems.push(error.message);
    }
  });
  problems.push(...missingSettings(env));
  if (problems.length) throw new StartupError(problems.join('\n'));

  return {
    ...shared,
    mail: live.SMTP_URL && { url: live.SMTP_URL, from: live.MAIL_FROM },
    sms: live.SMS_URL && {
      url: live.SMS_URL,
      authorization: live.SMS_AUTHORIZATION,
      bodyTemplate: live.SMS_BODY,
      countries: live.SMS_COUNTRIES ?? [shared.phoneCountry],
    },
    gatewayModule: live.GATEWAY_MODULE,
    centre: live.MAP_CENTRE,
    trustedProxies: live.TRUSTED_PROXIES,
    requestsPerMinute: live.REQUESTS_PER_MINUTE,
    codesPerAddress: live.CODES_PER_ADDRESS,
  };
}
