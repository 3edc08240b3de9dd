import { couriersOf } from './live/couriers.js';
import { loadGateway, recordGatewayUse } from './live/gateway.js';
import { randomCodes } from './live/sign-in-codes.js';
import { createLog } from './log.js';
import { openCity } from './open-city.js';

// Everything else is checked before the database, so that a failed start creates nothing.
export async function openLive(config, { clock } = {}) {
  const gateway = await loadGateway(config.gatewayModule);
  const couriers = couriersOf(config);
  await couriers.email?.check(createLog(config.logLevel));

  const city = await openCity(config, { clock });
  const ctx = { ...city, centre: config.centre, gateway, couriers, signInCodes: randomCodes(couriers) };
  await recordGatewayUse(ctx);
  return ctx;
}
