import { waitingRoutes } from '../../operator/waiting-routes.js';
import { commandsFor } from '../route-command.js';

const { routeCommand } = commandsFor(waitingRoutes);

export const addCommands = (program) => routeCommand(program, 'waiting', 'GET /admin/waiting');
