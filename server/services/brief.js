import { z } from 'zod';
import { bookingAnswer, ownRequestAnswer } from './answers.js';
import { listBookings } from './booking-views.js';
import { listOwnRequests } from './resident-views.js';

const FIRST_FEW = { scope: 'active', limit: 3 };

export const servicesBriefAnswer = z.object({
  requests: z.array(ownRequestAnswer),
  bookings: z.array(bookingAnswer),
});

// A resident's newest open requests and soonest active bookings, in two queries, for Home.
export const servicesInBrief = async (ctx, user) => ({
  requests: (await listOwnRequests(ctx, user, FIRST_FEW)).items,
  bookings: (await listBookings(ctx, user, FIRST_FEW)).items,
});
