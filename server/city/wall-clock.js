// The app picks times on the city's clock and cannot do zone arithmetic, so it asks which instants they are.
import { z } from 'zod';
import { instant } from '../http/answers.js';
import { cityTime } from './time.js';

const wallClock = z.iso
  .datetime({ local: true })
  .regex(/^2\d{3}-\d\d-\d\dT\d\d:\d\d$/)
  .describe('As 2027-11-07T08:00');

function instantOf(ctx, text) {
  const [date, time] = text.split('T');
  return ctx.iso(cityTime(ctx, date, ...time.split(':').map(Number)));
}

export const windowRoute = {
  method: 'GET',
  url: '/calendar/window',
  summary: "The instants of a window that is given by the city's clock",
  access: ['resident', 'provider'],
  query: z.object({ windowStart: wallClock, windowEnd: wallClock }),
  answer: z.object({ windowStart: instant, windowEnd: instant }),
  handle: (ctx, { query }) => ({
    windowStart: instantOf(ctx, query.windowStart),
    windowEnd: instantOf(ctx, query.windowEnd),
  }),
};
