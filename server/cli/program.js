import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { parseEnv } from 'node:util';
import { Command } from 'commander';

const SETTINGS_FILE = '.env';

const SERVERS = ['serve', 'demo'];

// The files that add commands, under their headings in the help, each with the names that it adds.
export const COMMAND_FILES = {
  'Servers:': { servers: SERVERS },
  'Day to day:': {
    waiting: ['waiting'],
    cases: ['cases'],
    pickups: ['pickups'],
    payments: ['payments', 'reviews'],
    payouts: ['payouts', 'batches'],
    people: ['applications', 'users', 'receipt', 'operators', 'photo'],
  },
  'What the city offers:': {
    catalog: ['settings', 'materials', 'categories'],
    rewards: ['offers', 'charities', 'challenges'],
  },
  'Books and data:': {
    books: ['report', 'log'],
    data: ['audit', 'backup', 'restore', 'move-to-postgres'],
    gateway: ['check-gateway'],
  },
};

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));

// The file describes the live city, so the demo leaves it alone. The environment wins over it.
function loadSettingsFile(program, command) {
  const isDemo = program.opts().demo || command.name() === 'demo';
  if (isDemo || !existsSync(SETTINGS_FILE)) return;
  // Node's own loader takes a byte-order mark for part of the first setting's name.
  const settings = parseEnv(new TextDecoder().decode(readFileSync(SETTINGS_FILE)));
  for (const [name, value] of Object.entries(settings)) process.env[name] ??= value;
}

const bareProgram = () =>
  new Command('greenstoop')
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

// `require` loads the same modules as `import` in a quarter less time.
const require = createRequire(import.meta.url);

// Loading code is most of a command's time, so only its own file is loaded. The help needs them all.
function addCommands(program, wanted) {
  const isKnown = Object.values(COMMAND_FILES).flatMap(Object.values).flat().includes(wanted);
  for (const [heading, files] of Object.entries(COMMAND_FILES)) {
    program.commandsGroup(heading);
    for (const [file, names] of Object.entries(files)) {
      if (!isKnown || names.includes(wanted)) require(`./commands/${file}.js`).addCommands(program);
    }
  }
}

// Gives whether it has left a server running.
export async function runCommand(args) {
  const [wanted] = bareProgram().parseOptions(args).operands;
  const program = bareProgram();
  addCommands(program, wanted);
  await program.parseAsync(args, { from: 'user' });
  return SERVERS.includes(wanted);
}
