import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import helmet from 'helmet';
import { commonRefusals } from '../refusals.js';
import { identify } from './access.js';
import { answerError } from './errors.js';
import { mountRoute, validatorCompiler } from './mount.js';
import { swaggerOptions } from './openapi.js';
import { limitCalls, trustLocalProxy } from './rate-limit.js';
import { attachSockets } from './sockets.js';
import { uploadLimits } from './upload.js';
import { isScreenRequest, serveWebApp } from './web-app.js';

const MAX_JSON_BYTES = 64 * 1024;
// A smaller answer fits one packet anyway.
const GZIP_FROM_BYTES = 1400;
// Up to here, compressing takes about a millisecond. Handing it to another thread waits several busy turns.
const GZIP_AT_ONCE_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

const contentSecurityPolicy = {
  directives: {
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    fontSrc: ["'self'", 'data:'],
    imgSrc: ["'self'", 'data:', 'blob:'],
    connectSrc: ["'self'", 'data:', 'blob:'],
    // TLS ends at the operator's proxy, and the demo has none.
    upgradeInsecureRequests: null,
  },
};

// Many clients send a JSON content type with no body on DELETE.
function acceptEmptyJson(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    parse(request, body || '{}', done),
  );
}

// Closing waits for every connection, and a kept-alive one would idle on after its last answer.
function hangUpWhenClosing(app) {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', (request, reply, payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}

export function buildApp(ctx, { servesWebApp = false } = {}) {
  const app = Fastify({
    loggerInstance: ctx.log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: answerError,
    trustProxy: ctx.config.trustedProxies ?? trustLocalProxy,
    return503OnClosing: false,
  });
  app.decorateRequest('user', null);
  app.setValidatorCompiler(validatorCompiler);
  // mountRoute has already put each answer through its schema.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) =>
    servesWebApp && isScreenRequest(request)
      ? reply.sendFile('index.html')
      : answerError(commonRefusals.not_found(), request, reply),
  );
  acceptEmptyJson(app);
  hangUpWhenClosing(app);
  attachSockets(app, ctx);

  // Fastify's own helmet plugin would build all the headers again for every request.
  const secure = helmet({ contentSecurityPolicy });
  app.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, done));
  app.register(multipart, { limits: uploadLimits });
  app.register(swagger, swaggerOptions);
  app.register(
    async (api) => {
      api.addHook('onRequest', async (request) => {
        request.user = await identify(ctx, request.headers.authorization);
      });
      if (!ctx.city.isDemo) await limitCalls(api, ctx.config);
      await api.register(compress, {
        encodings: ['gzip'],
        threshold: GZIP_FROM_BYTES,
        syncThreshold: GZIP_AT_ONCE_BYTES,
        zlibOptions: { level: 1 },
        globalDecompression: false,
      });
      for (const route of ctx.features.routes) mountRoute(api, ctx, route);
      api.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
    },
    { prefix: '/api' },
  );
  if (servesWebApp) serveWebApp(app);
  return app;
}
