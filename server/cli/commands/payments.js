import { paymentRoutes } from '../../bookings/payment-routes.js';
import { reviewRoutes } from '../../bookings/review-routes.js';
import { commandsFor } from '../route-command.js';

const { commandGroup, routeCommand } = commandsFor(paymentRoutes, reviewRoutes);

export function addCommands(program) {
  commandGroup(program, 'payments', 'Confirm the transfers that residents send', {
    list: ['GET /admin/payments', { hidden: ['id', 'status', 'currency', 'userId'] }],
    received: 'POST /admin/payments/:id/received',
  });

  const reviews = program.command('reviews').description("Read a provider's reviews, and remove one");
  routeCommand(reviews, 'of', 'GET /admin/users/:userId/reviews', { hidden: ['providerId', 'isReported'] });
  routeCommand(reviews, 'remove', 'POST /admin/reviews/:id/remove');
}
