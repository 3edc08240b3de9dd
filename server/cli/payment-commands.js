import { commandGroup, routeCommand } from './route-command.js';

export function addPaymentCommands(program) {
  commandGroup(
    program,
    'payments',
    'Confirm the transfers that residents send',
    ['GET /admin/payments', { hidden: ['id', 'status', 'currency', 'userId'] }],
    { received: 'POST /admin/payments/:id/received' },
  );

  const reviews = program.command('reviews').description("Read a provider's reviews, and remove one");
  routeCommand(reviews, 'of', 'GET /admin/users/:userId/reviews', { hidden: ['providerId', 'isReported'] });
  routeCommand(reviews, 'remove', 'POST /admin/reviews/:id/remove');
}
