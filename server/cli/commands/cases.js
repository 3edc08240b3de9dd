import { Command } from 'commander';
import cases from '../../cases/index.js';
import { atDesk } from '../desk.js';
import { inputFrom, optionsOf } from '../options.js';
import { grid, recordText } from '../output.js';
import { commandsFor } from '../route-command.js';

const { commandGroup } = commandsFor(cases.routes);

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

export function addCommands(program) {
  commandGroup(program, 'cases', 'Read and settle disputes and other cases', {
    list: ['GET /admin/cases', { hidden: ['refId', 'userId', 'status'] }],
    show: ['GET /admin/cases/:id', { asText: caseText }],
  })
    .command('settle <id> <action>')
    .description('Settle a case; "cases show" lists its actions and their options')
    .requiredOption('--note <text>', 'Why, for the action log (required)')
    .allowUnknownOption()
    .allowExcessArguments()
    .action(atDesk(settle));
}
