import { existsSync } from 'node:fs';
import { basename, extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';

export const WEB_BUILD_DIR = fileURLToPath(new URL('../../web', import.meta.url));

const HAS_CONTENT_HASH = /[.-][0-9a-f]{16,}[.@]/;

export const hasWebBuild = () => existsSync(join(WEB_BUILD_DIR, 'index.html'));

export function serveWebApp(app) {
  app.register(fastifyStatic, {
    root: WEB_BUILD_DIR,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const isImmutable = HAS_CONTENT_HASH.test(basename(path));
      response.setHeader('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
    },
  });
}

// Any such path is a screen, which the app's own router draws.
export const isScreenRequest = ({ method, url }) =>
  method === 'GET' && !/^\/api(\/|\?|$)/.test(url) && !extname(url.split('?')[0]);
