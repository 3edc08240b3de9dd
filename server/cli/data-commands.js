import { resolve } from 'node:path';
import { StartupError, postgresUrl } from '../config.js';
import { createLog } from '../log.js';
import { backUp, moveToPostgres, restore } from '../operator/backups.js';
import { atDesk, configFor, print } from './desk.js';
import { recordText } from './output.js';
import { routeCommand } from './route-command.js';

const auditedText = ({ ok, problems, ...rest }) => recordText({ ...rest, audit: ok ? 'clean' : problems });

function readTarget(typed) {
  const { data, error } = postgresUrl.safeParse(typed);
  if (error) throw new StartupError(`The target ${error.issues[0].message}.`);
  return data;
}

export function addDataCommands(program) {
  routeCommand(program, 'audit', 'GET /admin/audit', { asText: auditedText });
  routeCommand(program, 'log', 'GET /admin/actions', { hidden: ['id', 'operatorId'] });

  program
    .command('backup <file>')
    .description('Copy the whole city to a file and audit the copy; the server can keep running')
    .action(atDesk(({ ctx }, file) => backUp(ctx, resolve(file)), auditedText));

  program
    .command('restore <file>')
    .description('Fill a new DATA_DIR or an empty DATABASE_URL from a backup, and audit it')
    .action(async (file, options, command) => {
      const config = configFor(command);
      print(command, await restore(config, resolve(file), createLog(config.logLevel)), auditedText);
    });

  program
    .command('move-to-postgres <url>')
    .description('Move a stopped SQLite city to an empty PostgreSQL database, and audit both')
    .action(
      atDesk(
        ({ ctx }, url) => moveToPostgres(ctx, readTarget(url)),
        (moved) => `${recordText(moved)}\nSet DATABASE_URL to it and start the server.`,
      ),
    );
}
