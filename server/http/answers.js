// An answer's schema documents it, and is the list of what may leave the server.
import { z } from 'zod';
import { Refusal } from '../refusals.js';

export const EMPTY = z.object({});

export const instant = z.iso.datetime({ offset: true });

export const pageOf = (item) => z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const refusalAnswer = z.looseObject({ code: z.string(), message: z.string() });

// Gives the route with its answers passed through pass(answer, schema). A write's are passed before they
// are stored, so its replay holds nothing more, and is not held to a later release's schema.
export function passAnswers(route, pass) {
  if (route.sendsFile) return route;
  const lastStep = route.finish ? 'finish' : 'handle';
  return {
    ...route,
    async [lastStep](...args) {
      const answer = await route[lastStep](...args);
      return answer instanceof Refusal ? answer : pass(answer ?? {}, route.answer ?? EMPTY);
    },
  };
}
