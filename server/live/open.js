import { createLog } from '../log.js';
import { openCity } from '../open-city.js';
import { loadGateway, recordGatewayUse } from './gateway.js';
import { mailCourier } from './mail.js';
import { randomCodes } from './sign-in-codes.js';
import { smsCourier } from './sms.js';

// Everything else is checked before the database, so that a failed start creates nothing.
export async function openLive(config, { clock } = {}) {
  const gateway = await loadGateway(config.gatewayModule);
  const email = config.mail && mailCourier(config.mail);
  const phone = config.sms && smsCourier(config.sms);
  await email?.check(createLog(config.logLevel));

  const city = await openCity(config, { clock });
  const couriers = { email, phone };
  const ctx = { ...city, centre: config.centre, gateway, couriers, signInCodes: randomCodes(couriers) };
  await recordGatewayUse(ctx);
  return ctx;
}
