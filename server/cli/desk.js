// A command's way into a city: it calls the /admin routes in this process, with their schemas and operations.
import { parseContact } from '../accounts/contacts.js';
import { StartupError, readConfig, readEnvironment } from '../config.js';
import { movableClock } from '../demo/clock.js';
import { assembleFeatures } from '../features.js';
import { standInGateway } from '../gateways/stand-in.js';
import { performWrite } from '../http/write.js';
import { parseInput } from '../input.js';
import { gatewayEnvironment } from '../live/config.js';
import { gatewayForCommand } from '../live/gateway.js';
import { openExistingCity } from '../open-city.js';
import { activeOperators } from '../operator/operators.js';
import { recordText } from './output.js';
import { harmlessJson } from './terminal.js';

const PAGE_SIZE = 100;
// Whoever can open the database can read it. Only a change needs a name for the action log.
const READER = { role: 'admin', status: 'active' };

const { routes } = assembleFeatures({ isDemo: false });

export const routeNamed = (name) => routes.find(({ method, url }) => `${method} ${url}` === name);

export const configFor = (command) =>
  readConfig(process.env, { isDemo: Boolean(command.optsWithGlobals().demo) });

async function actingOperator(ctx, typed) {
  const operators = await activeOperators(ctx);
  if (typed) {
    const { kind, value } = parseContact(typed, ctx.config.phoneCountry);
    const named = operators.find((operator) => operator[kind] === value);
    if (!named)
      throw new StartupError(`${value} is not an active operator. "greenstoop operators" lists them.`);
    return named;
  }
  if (operators.length === 1) return operators[0];
  throw new StartupError(
    operators.length
      ? 'This city has several operators. Say who you are with --as CONTACT, or set OPERATOR.'
      : 'This city has no operator. Run "greenstoop operators add CONTACT --name NAME" first.',
  );
}

const gatewayOf = (ctx) =>
  ctx.city.isDemo
    ? standInGateway(ctx)
    : gatewayForCommand(ctx, readEnvironment(gatewayEnvironment, process.env).GATEWAY_MODULE);

function deskOf(ctx, { as }) {
  async function call(name, { params = {}, input = {}, file } = {}) {
    const route = routeNamed(name);
    const parse = (schema) => schema && parseInput(schema, input);
    if (route.method === 'GET') return route.handle(ctx, { user: READER, params, query: parse(route.query) });

    const request = {
      user: await actingOperator(ctx, as ?? process.env.OPERATOR),
      params,
      body: parse(route.body),
      file,
    };
    return performWrite({ ...ctx, gateway: await gatewayOf(ctx) }, route, request);
  }

  async function list(name, { params, input, limit = Infinity } = {}) {
    const items = [];
    let cursor;
    do {
      const paging = { cursor, limit: Math.min(PAGE_SIZE, limit - items.length) };
      const page = await call(name, { params, input: { ...input, ...paging } });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor && items.length < limit);
    return { items, nextCursor: cursor };
  }

  return { ctx, call, list };
}

// Prints a command's answer. One that says `ok: false` fails the command.
export function print(command, answer, asText) {
  console.log(command.optsWithGlobals().json ? harmlessJson(answer) : asText(answer));
  if (answer.ok === false) process.exitCode = 1;
}

// Makes commander's action from work(desk, ...arguments, options, command), and prints what that gives.
export const atDesk =
  (work, asText = recordText) =>
  async (...args) => {
    const command = args.at(-1);
    const city = await openExistingCity(configFor(command));
    try {
      const ctx = { ...city, ...(city.city.isDemo && { clock: await movableClock(city, Date) }) };
      const answer = await work(deskOf(ctx, command.optsWithGlobals()), ...args);
      if (answer) print(command, answer, () => asText(answer, ctx.city));
    } finally {
      await city.db.destroy();
    }
  };
