import { writeFile } from 'node:fs/promises';
import { z } from 'zod';
import { limits } from '#core/limits.js';
import { accountAdminRoutes } from '../../accounts/admin-routes.js';
import { StartupError } from '../../config.js';
import { text } from '../../http/fields.js';
import { parseInput } from '../../input.js';
import { lookUpRoutes } from '../../operator/look-up-routes.js';
import { createOperator } from '../../operator/operators.js';
import { atDesk } from '../desk.js';
import { recordText } from '../output.js';
import { commandsFor, userIdOf } from '../route-command.js';

const { commandGroup } = commandsFor(accountAdminRoutes, lookUpRoutes);

const newOperator = z.object({ contact: z.string().max(limits.contact), name: text(limits.name) });

// Photos can show an identity document, so only this user may read the file.
async function savePhoto(desk, urlOrId, file) {
  const { content } = await desk.call('GET /photos/:id', { params: { id: urlOrId.split('/').pop() } });
  await writeFile(file, content, { flag: 'wx', mode: 0o600 });
  return { saved: file };
}

async function saveIdPhoto(desk, user, file) {
  const { profile } = await desk.call('GET /admin/users/:userId', {
    params: { userId: await userIdOf(desk, user) },
  });
  if (!profile) throw new StartupError('This user has not applied.');
  return savePhoto(desk, profile.idPhotoUrl, file);
}

async function findReceipts(desk, words) {
  const found = await desk.call('GET /admin/receipts', { input: { number: words.join(' ') } });
  if (!found.items.length) throw new StartupError('No receipt has that number.');
  return found;
}

export function addCommands(program) {
  const notYetKnown = ['vetStatus', 'rejectionReason', 'backgroundCheckedAt', 'ratingAvg', 'reviewCount'];
  commandGroup(program, 'applications', 'Vet collectors and providers', {
    list: ['GET /admin/applications', { hidden: [...notYetKnown, 'idPhotoUrl', 'lat', 'lng'] }],
    approve: 'POST /admin/applications/:userId/approve',
    reject: 'POST /admin/applications/:userId/reject',
  })
    .command('photo <user> <file>')
    .description("Save an applicant's ID photo as a JPEG")
    .action(atDesk(saveIdPhoto));

  commandGroup(program, 'users', 'Find, suspend and rescue accounts', {
    list: 'GET /admin/users',
    show: 'GET /admin/users/:userId',
    suspend: 'POST /admin/users/:userId/suspend',
    reinstate: 'POST /admin/users/:userId/reinstate',
    'sign-out': 'POST /admin/users/:userId/sign-out',
    contact: ['POST /admin/users/:userId/contact', { sendsMessages: true }],
  });
  program
    .command('receipt <number...>')
    .description('Find the pickup or booking that a receipt is for')
    .action(
      atDesk(findReceipts, ({ items }, city) => items.map((item) => recordText(item, city)).join('\n\n')),
    );

  const listOperators = { summary: 'Operators, newest first', fixed: { role: 'admin' } };
  commandGroup(program, 'operators', 'Add and list operators', { list: ['GET /admin/users', listOperators] })
    .command('add <contact>')
    .description('Make an operator of a contact that has no role yet')
    .requiredOption('--name <text>', 'Shown in the action log (required)')
    .action(
      atDesk(({ ctx }, contact, { name }) => createOperator(ctx, parseInput(newOperator, { contact, name }))),
    );

  program
    .command('photo <url> <file>')
    .description('Save a photo that a case names, as a JPEG')
    .action(atDesk(savePhoto));
}
