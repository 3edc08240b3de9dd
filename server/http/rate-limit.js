import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '#core/durations.js';

const REMEMBERED_ADDRESSES = 50_000;

// One IPv6 subscriber has a whole /64, which counts as one address.
export const addressKey = (ip) => rateLimit.normalizeIP(ip);

// Each process counts for itself. The hook runs before a route's own, so a refusal costs no query.
export async function limitByAddress(api, { requestsPerMinute, trustedProxies }) {
  await api.register(rateLimit, {
    global: false,
    max: requestsPerMinute,
    timeWindow: MINUTE,
    cache: REMEMBERED_ADDRESSES,
  });
  api.addHook('onRequest', api.rateLimit());

  let needsWarning = !trustedProxies;
  api.addHook('onRequest', (request, reply, done) => {
    if (needsWarning && request.headers['x-forwarded-for']) {
      needsWarning = false;
      api.log.warn('Everyone behind your proxy shares one rate limit. Set TRUSTED_PROXIES to its address.');
    }
    done();
  });
}
