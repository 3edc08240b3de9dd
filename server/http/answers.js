// Answer schemas document the API, and the tests hold every answer to them. Production does not run them.
import { z } from 'zod';

export const instant = z.iso.datetime({ offset: true });

export const pageOf = (item) => z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const refusalAnswer = z.looseObject({ code: z.string(), message: z.string() });
