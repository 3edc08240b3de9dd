import { Command } from 'commander';
import { atDesk } from './desk.js';
import { inputFrom, optionsOf } from './options.js';
import { grid, recordText } from './output.js';
import { commandGroup, routeCommand } from './route-command.js';

const optionsOfAction = ({ input }) => optionsOf({ properties: input });

function caseText({ actions, ...facts }, city) {
  if (facts.status === 'closed') return recordText(facts, city);
  const usage = (action) =>
    [action.action, ...optionsOfAction(action).map(({ option }) => option.flags)].join(' ');
  return [
    recordText(facts, city),
    `\nSettle it with "greenstoop cases settle ${facts.id} ACTION --note WHY":`,
    grid(actions.map((action) => [`  ${usage(action)}`, action.summary])),
  ].join('\n');
}

// An action's options depend on the kind of case, so they are parsed once the case has been read.
async function settle(desk, id, action, { note }, command) {
  const { actions } = await desk.call('GET /admin/cases/:id', { params: { id } });
  const chosen = actions.find((offered) => offered.action === action.toLowerCase());
  const options = chosen ? optionsOfAction(chosen) : [];
  const parser = new Command();
  for (const { option } of options) parser.addOption(option);
  if (chosen) parser.parse(command.args.slice(2), { from: 'user' });

  const input = { action, note, input: await inputFrom(desk, options, parser.opts()) };
  return desk.call('POST /admin/cases/:id/settle', { params: { id }, input });
}

export function addCaseCommands(program) {
  const list = ['GET /admin/cases', { hidden: ['refId', 'userId', 'status'] }];
  const cases = commandGroup(program, 'cases', 'Read and settle disputes and other cases', list, {});
  routeCommand(cases, 'show', 'GET /admin/cases/:id', { asText: caseText });
  cases
    .command('settle <id> <action>')
    .description('Settle a case; "cases show" lists its actions and their options')
    .requiredOption('--note <text>', 'Why, for the action log (required)')
    .allowUnknownOption()
    .allowExcessArguments()
    .action(atDesk(settle));

  const pickups = program.command('pickups').description('Read a pickup and correct its weights');
  routeCommand(pickups, 'show', 'GET /pickups/:id', { summary: 'A pickup with its receipt' });
  routeCommand(pickups, 'correct', 'POST /admin/pickups/:id/correct');
}
