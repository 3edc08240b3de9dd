import { commandGroup, refuseUnknownVerb, routeCommand } from './route-command.js';

const listAddSet = (program, name, description, others) =>
  commandGroup(program, name, description, [`GET /admin/${name}`], {
    add: `POST /admin/${name}`,
    set: `PATCH /admin/${name}/${name === 'categories' ? ':code' : ':id'}`,
    ...others,
  });

export function addCatalogCommands(program) {
  const settings = program.command('settings').description('Fees, tax, slot hours and limits');
  settings.hook('preSubcommand', refuseUnknownVerb);
  routeCommand(settings, 'show', 'GET /admin/settings', { isDefault: true });
  routeCommand(settings, 'set', 'PATCH /admin/settings');

  commandGroup(
    program,
    'materials',
    'Points, minimum weight and CO₂ of each material',
    ['GET /admin/materials'],
    {
      set: 'PATCH /admin/materials/:code',
    },
  );
  listAddSet(program, 'categories', 'Kinds of home service');
  listAddSet(program, 'offers', "Partners' offers and their vouchers", {
    vouchers: 'GET /admin/offers/:id/vouchers',
  });
  listAddSet(program, 'charities', 'Charities and what each is owed', {
    paid: 'POST /admin/charities/:id/payments',
  });
  listAddSet(program, 'challenges', 'Eco-challenges');
}
