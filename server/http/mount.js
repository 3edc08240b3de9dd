import { z } from 'zod';
import { parseInput } from '../input.js';
import { admit } from './access.js';
import { EMPTY, passAnswers, refusalAnswer } from './answers.js';
import { languageOf } from './errors.js';
import { id } from './fields.js';
import { withUpload } from './upload.js';
import { performWrite } from './write.js';

// `?type=` is how a form says that it has no filter.
const withoutBlanks = (query) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

export function validatorCompiler({ schema, httpPart }) {
  return (given) => {
    try {
      return { value: parseInput(schema, httpPart === 'querystring' ? withoutBlanks(given) : (given ?? {})) };
    } catch (error) {
      return { error };
    }
  };
}

function schemaOf(route) {
  const names = [...route.url.matchAll(/:(\w+)/g)].map((match) => match[1]);
  const takesJson = ['POST', 'PUT', 'PATCH'].includes(route.method) && !route.takesFile;
  const who = Array.isArray(route.access) ? route.access.join(', ') : route.access;
  return {
    summary: route.summary,
    description: `Access: ${who}.`,
    tags: [route.url.split('/')[1]],
    security: route.access === 'anyone' ? [] : [{ bearer: [] }],
    ...(names.length && { params: z.object(Object.fromEntries(names.map((name) => [name, id]))) }),
    ...(route.query && { querystring: route.query }),
    ...(takesJson && { body: route.body ?? EMPTY }),
    response: { ...(!route.sendsFile && { 200: route.answer ?? EMPTY }), '4xx': refusalAnswer },
  };
}

export const isSignedInWrite = ({ method, access }) => method !== 'GET' && access !== 'anyone';

export function mountRoute(api, ctx, declared) {
  // A compiled schema parses five times as fast. Compiling waits for the first call, to keep the start short.
  let compiled;
  const route = passAnswers(declared, (answer, schema) => (compiled ??= z.compile(schema)).parse(answer));
  api.route({
    method: route.method,
    url: route.url,
    schema: schemaOf(route),
    config: { route },
    // Before the body is read, so that a stranger learns nothing and costs little.
    async onRequest({ user }, reply) {
      reply.header('cache-control', 'no-store');
      admit(route, user);
    },
    async handler(request, reply) {
      const { user, params, query, body, ip } = request;
      const call = { user, params, query, body, ip, language: languageOf(request) };
      const key = request.headers['idempotency-key'];
      if (route.takesFile)
        return withUpload(request, (file) => performWrite(ctx, route, { file, ...call }, key));
      if (isSignedInWrite(route)) return performWrite(ctx, route, call, key);

      const answer = await route.handle(ctx, call);
      return route.sendsFile ? reply.headers(answer.headers).send(answer.content) : answer;
    },
  });
}
