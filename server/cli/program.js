import { existsSync, readFileSync } from 'node:fs';
import { Command } from 'commander';
import { addCaseCommands } from './case-commands.js';
import { addCatalogCommands } from './catalog-commands.js';
import { addDataCommands } from './data-commands.js';
import { addGatewayCommand } from './gateway-command.js';
import { addPaymentCommands } from './payment-commands.js';
import { addPayoutCommands } from './payout-commands.js';
import { addPeopleCommands } from './people-commands.js';
import { addReportCommand } from './report-command.js';
import { routeCommand } from './route-command.js';

const SETTINGS_FILE = '.env';

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));

// The file describes the live city, so the demo leaves it alone. The environment wins over it.
function loadSettingsFile(program, command) {
  const isDemo = program.opts().demo || command.name() === 'demo';
  if (!isDemo && existsSync(SETTINGS_FILE)) process.loadEnvFile(SETTINGS_FILE);
}

export function buildProgram() {
  const program = new Command('greenstoop')
    .description(
      `Run and operate a Greenstoop city. Settings come from the environment and ${SETTINGS_FILE}.`,
    )
    .version(version)
    .option('--json', "Print the API's own answer")
    .option('--as <contact>', 'The operator who acts; by default OPERATOR, or the only one')
    .option('--demo', "Work on the demo's database")
    .configureHelp({ showGlobalOptions: true })
    .helpCommand(false)
    .hook('preAction', loadSettingsFile);

  program.commandsGroup('Servers:');
  for (const [name, description, start] of [
    ['serve', 'Run the live city, creating its database on the first start', 'startLive'],
    ['demo', 'Run a sample neighbourhood with stand-in money', 'startDemo'],
  ]) {
    program
      .command(name)
      .description(description)
      .option('--api-only', 'Leave out the web app')
      // Loaded here, so that no other command waits for the web server and the mailer.
      .action(async (options) => (await import('./start.js'))[start](options));
  }

  program.commandsGroup('Day to day:');
  routeCommand(program, 'waiting', 'GET /admin/waiting');
  addCaseCommands(program);
  addPaymentCommands(program);
  addPayoutCommands(program);
  addPeopleCommands(program);

  program.commandsGroup('What the city offers:');
  addCatalogCommands(program);

  program.commandsGroup('Books and data:');
  addReportCommand(program);
  addDataCommands(program);
  addGatewayCommand(program);
  return program;
}
