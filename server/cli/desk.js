// A command's way into a city: it calls the /admin routes in this process, with their schemas and operations.
import { readConfig } from '../config.js';
import { movableClock } from '../demo/clock.js';
import { parseInput } from '../input.js';
import { connectToCity, withFeatures } from '../open-city.js';
import { recordText } from './output.js';
import { harmlessJson } from './terminal.js';

const PAGE_SIZE = 100;
// Whoever can open the database can read it. Only a change needs a name for the action log.
const READER = { role: 'admin', status: 'active' };

export const routeIn = (routes, name) => routes.find(({ method, url }) => `${method} ${url}` === name);

export const configFor = (command) =>
  readConfig(process.env, { isDemo: Boolean(command.optsWithGlobals().demo) });

function deskOf(ctx, routes, { as, sendsMessages }) {
  async function call(name, { params = {}, input = {}, file } = {}) {
    const route = routeIn(routes, name);
    const parse = (schema) => schema && parseInput(schema, input);
    if (route.method === 'GET') return route.handle(ctx, { user: READER, params, query: parse(route.query) });

    const { writeAsOperator } = await import('./writes.js');
    return writeAsOperator(ctx, route, { params, body: parse(route.body), file }, { as, sendsMessages });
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
// A command that calls one route, which needs no other feature, starts sooner by naming it as `onlyRoute`.
export const atDesk =
  (work, asText = recordText, { onlyRoute, sendsMessages } = {}) =>
  async (...args) => {
    const command = args.at(-1);
    const city = await connectToCity(configFor(command));
    try {
      const ctx = onlyRoute ? city : await withFeatures(city);
      if (ctx.city.isDemo) ctx.clock = await movableClock(ctx, Date);
      const routes = onlyRoute ? [onlyRoute] : ctx.features.routes;
      const answer = await work(
        deskOf(ctx, routes, { as: command.optsWithGlobals().as, sendsMessages }),
        ...args,
      );
      if (answer) print(command, answer, () => asText(answer, ctx.city));
    } finally {
      await city.db.destroy();
    }
  };
