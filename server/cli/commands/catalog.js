import { catalogRoutes } from '../../operator/catalog-routes.js';
import { commandsFor } from '../route-command.js';

const { commandGroup } = commandsFor(catalogRoutes);

export function addCommands(program) {
  commandGroup(program, 'settings', 'Fees, tax, slot hours and limits', {
    show: ['GET /admin/settings', { needsFeatures: false }],
    set: 'PATCH /admin/settings',
  });
  commandGroup(program, 'materials', 'Points, minimum weight and CO₂ of each material', {
    list: 'GET /admin/materials',
    set: 'PATCH /admin/materials/:code',
  });
  commandGroup(program, 'categories', 'Kinds of home service', {
    list: 'GET /admin/categories',
    add: 'POST /admin/categories',
    set: 'PATCH /admin/categories/:code',
  });
}
