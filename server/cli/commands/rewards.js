import { readFile, stat } from 'node:fs/promises';
import { challengeRoutes } from '../../community/challenge-routes.js';
import { StartupError } from '../../config.js';
import { rewardAdminRoutes } from '../../rewards/admin-routes.js';
import { atDesk } from '../desk.js';
import { commandsFor } from '../route-command.js';

const MOST_MEGABYTES = 20;

const { commandGroup } = commandsFor(rewardAdminRoutes, challengeRoutes);

const listAddSet = (program, name, description, others) =>
  commandGroup(program, name, description, {
    list: `GET /admin/${name}`,
    add: `POST /admin/${name}`,
    set: `PATCH /admin/${name}/:id`,
    ...others,
  });

async function addCodes(desk, id, file, { column }) {
  if ((await stat(file)).size > MOST_MEGABYTES * 2 ** 20) {
    throw new StartupError(`A file of codes can have ${MOST_MEGABYTES} MB. Split this one.`);
  }
  const { readCodes } = await import('../codes-file.js');
  const codes = readCodes(await readFile(file), column);
  return desk.call('POST /admin/offers/:id/codes', { params: { id: id.trim() }, input: { codes } });
}

export function addCommands(program) {
  listAddSet(program, 'offers', "Partners' offers and their vouchers", {
    vouchers: 'GET /admin/offers/:id/vouchers',
  })
    .command('codes <id> <file>')
    .description("Give an offer the partner's own codes, from a list or a sheet saved as CSV")
    .option('--column <heading>', 'The column that holds them, if it is not headed "Code" or the like')
    .action(atDesk(addCodes));
  listAddSet(program, 'charities', 'Charities and what each is owed', {
    paid: 'POST /admin/charities/:id/payments',
  });
  listAddSet(program, 'challenges', 'Eco-challenges');
}
