import feature from '../../pickups/index.js';
import { commandsFor } from '../route-command.js';

const { routeCommand } = commandsFor(feature.routes);

export function addCommands(program) {
  const pickups = program.command('pickups').description('Read a pickup and correct its weights');
  routeCommand(pickups, 'show', 'GET /pickups/:id', {
    summary: 'A pickup with its receipt and who has held it',
  });
  routeCommand(pickups, 'correct', 'POST /admin/pickups/:id/correct');
}
