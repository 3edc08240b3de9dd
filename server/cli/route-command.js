import { InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { parseDecimal } from '#core/typed-numbers.js';
import { StartupError } from '../config.js';
import { atDesk, routeIn } from './desk.js';
import { inputFrom, optionsOf } from './options.js';
import { listText, recordText } from './output.js';

const DEFAULT_LIMIT = 100;
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

function readLimit(typed) {
  const limit = typed === 'all' ? Infinity : parseDecimal(typed, 0).value;
  if (!limit) throw new InvalidArgumentError('It must be a number above zero, or "all".');
  return limit;
}

// A name is not enough: two people can share one.
export async function userIdOf(desk, typed) {
  const id = typed.trim().toLowerCase();
  if (UUID.test(id)) return id;
  if (!typed.includes('@') && /\p{L}/u.test(typed)) {
    throw new StartupError(
      'Give the user\'s id, e-mail address or phone number. "greenstoop users --search" finds them.',
    );
  }
  const [user] = (await desk.call('GET /admin/users', { input: { search: typed } })).items;
  if (!user) throw new StartupError(`Nobody has the contact ${typed}.`);
  return user.id;
}

// Adds the command that calls one route: its path's parameters are the arguments, and its input the options.
// `hidden` names columns that only --json shows, and `fixed` is input that the command always sends.
// A list runs without the other features, as does any command with `needsFeatures: false`.
function addRouteCommand(routes, parent, name, routeName, settings = {}) {
  const { hidden, fixed, summary, asText, isDefault, sendsMessages } = settings;
  const route = routeIn(routes, routeName);
  const command = parent.command(name, { isDefault }).description(summary ?? route.summary);

  const paramNames = [...route.url.matchAll(/:(\w+)/g)].map((match) => match[1]);
  for (const param of paramNames) {
    if (param === 'userId') command.argument('<user>', 'Their id, e-mail address or phone number');
    else command.argument(`<${param}>`);
  }

  const schema = route.body ?? route.query;
  const options = schema && !fixed ? optionsOf(z.toJSONSchema(schema, { io: 'input' })) : [];
  for (const { option } of options) command.addOption(option);

  const isList = Boolean(route.answer?.shape?.nextCursor);
  if (isList && route.query)
    command.option('--limit <number|all>', 'Most rows to show', readLimit, DEFAULT_LIMIT);

  async function work(desk, ...args) {
    const params = {};
    for (const [index, param] of paramNames.entries()) {
      params[param] = param === 'userId' ? await userIdOf(desk, args[index]) : args[index].trim();
    }
    const input = { ...(await inputFrom(desk, options, command.opts())), ...fixed };
    return desk[isList ? 'list' : 'call'](routeName, { params, input, limit: command.opts().limit });
  }

  const listWithHint = ({ items, nextCursor }, city) =>
    listText(items, city, hidden) + (nextCursor ? '\nThere are more: add --limit all.' : '');
  const { needsFeatures = !isList || paramNames.includes('userId') } = settings;
  const needs = { onlyRoute: !needsFeatures && route, sendsMessages };
  return command.action(atDesk(work, asText ?? (isList ? listWithHint : recordText), needs));
}

// Without this, a misspelt command would be taken as an argument of the default one.
function refuseUnknownVerb(group, chosen) {
  const [verb] = group.args;
  if (verb && !verb.startsWith('-') && verb !== chosen.name()) {
    const verbs = group.commands.map((command) => command.name()).join(', ');
    group.error(`error: unknown command '${verb}'. "${group.name()}" has: ${verbs}.`);
  }
}

export function commandsFor(...routeTables) {
  const routeCommand = (...args) => addRouteCommand(routeTables.flat(), ...args);

  // A command that only holds others, each a route's name or [name, settings]. Alone, it runs the first.
  function commandGroup(program, name, description, verbs) {
    const group = program.command(name).description(description).hook('preSubcommand', refuseUnknownVerb);
    for (const [place, [verb, route]] of Object.entries(verbs).entries()) {
      const [routeName, settings] = [route].flat();
      routeCommand(group, verb, routeName, { ...settings, isDefault: place === 0 });
    }
    return group;
  }
  return { routeCommand, commandGroup };
}
