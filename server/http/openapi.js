import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { isSignedInWrite } from './mount.js';

const keyHeader = z.object({
  'Idempotency-Key': z.string().optional().describe('The same key and body replays the first answer'),
});
const upload = z.object({ file: z.string().meta({ format: 'binary' }) });

// Adds what a route takes without having it validated by its schema.
function transform({ schema, route, ...rest }) {
  const entry = route.config?.route;
  const documented = entry && {
    ...(isSignedInWrite(entry) && { headers: keyHeader }),
    ...(entry.takesFile && { consumes: ['multipart/form-data'], body: upload }),
  };
  return jsonSchemaTransform({ ...rest, route, schema: schema && { ...schema, ...documented } });
}

export const swaggerOptions = {
  openapi: {
    info: { title: 'Greenstoop API', version: '1' },
    servers: [{ url: '/api' }],
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
  },
  transform,
};
