import { resolve } from 'node:path';
import { backUp, moveToPostgres, restore } from '../../backups/backups.js';
import { StartupError, postgresUrl } from '../../config.js';
import { auditBesideOthers } from '../../ledger/audit.js';
import { createLog } from '../../log.js';
import { atDesk, configFor, print } from '../desk.js';
import { recordText } from '../output.js';
import { withProgress } from '../progress.js';

const auditedText = ({ ok, problems, ...rest }) => recordText({ ...rest, audit: ok ? 'clean' : problems });

function readTarget(typed) {
  const { data, error } = postgresUrl.safeParse(typed);
  if (error) throw new StartupError(`The target ${error.issues[0].message}.`);
  return data;
}

const restoredText = ({ caseId, ...restored }) =>
  `${auditedText(restored)}\n\nEveryone is signed out, and no payout or refund leaves until you have recorded ` +
  `what the bank shows since the backup.\nStart with "greenstoop cases show ${caseId}".`;

// atDesk, for work(ctx, argument) that takes long enough to need a progress bar.
const atLength = (work, asText) =>
  atDesk(({ ctx }, argument) => withProgress((progress) => work({ ...ctx, progress }, argument)), asText);

export function addCommands(program) {
  program
    .command('audit')
    .description('Recompute every balance from the ledger')
    .action(atLength(auditBesideOthers, auditedText));

  program
    .command('backup <file>')
    .description('Copy the whole city to a file and audit the copy; the server can keep running')
    .action(atLength((ctx, file) => backUp(ctx, resolve(file)), auditedText));

  program
    .command('restore <file>')
    .description('Fill a new DATA_DIR or an empty DATABASE_URL from a backup, audit it and hold its money')
    .action(async (file, options, command) => {
      const config = configFor(command);
      const log = createLog(config.logLevel);
      print(
        command,
        await withProgress((progress) => restore(config, resolve(file), { log, progress })),
        restoredText,
      );
    });

  program
    .command('move-to-postgres <url>')
    .description('Move a stopped SQLite city to an empty PostgreSQL database, and audit both')
    .action(
      atLength(
        (ctx, url) => moveToPostgres(ctx, readTarget(url)),
        (moved) => `${recordText(moved)}\nSet DATABASE_URL to it and start the server.`,
      ),
    );
}
