import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '#core/durations.js';
import { isLoopback } from '../config.js';

const REMEMBERED_CALLERS = 50_000;

// One IPv6 subscriber has a whole /64, which counts as one address.
export const addressKey = (ip) => rateLimit.normalizeIP(ip);

// A proxy on this machine adds the last entry of X-Forwarded-For. The caller may have written the others.
export const trustLocalProxy = (address, hop) => hop === 0 && isLoopback(address);

// A carrier puts thousands of phones behind one address, so whoever is signed in is counted alone.
// Each process counts for itself.
export async function limitCalls(api, { requestsPerMinute }) {
  await api.register(rateLimit, {
    global: false,
    max: requestsPerMinute,
    timeWindow: MINUTE,
    cache: REMEMBERED_CALLERS,
    keyGenerator: ({ user, ip }) => user?.id ?? addressKey(ip),
  });
  api.addHook('onRequest', api.rateLimit());

  let hasWarned = false;
  api.addHook('onRequest', (request, reply, done) => {
    if (!hasWarned && request.headers['x-forwarded-for'] && request.ips.length === 1) {
      hasWarned = true;
      api.log.warn(
        'Everyone behind your proxy shares one address. Set TRUSTED_PROXIES to that of the proxy.',
      );
    }
    done();
  });
}
