import { pathToFileURL } from 'node:url';
import { readStored, store } from '../city/stored-values.js';
import { StartupError } from '../config.js';

const CALLS = ['charge', 'refund', 'payout'];

// Gives { gateway, sandbox }: the module's default export, and what its contract tests need.
// Another `instance` runs the module afresh, as another process would.
export async function loadGatewayModule(path, instance = '') {
  const url = Object.assign(pathToFileURL(path), { search: instance });
  const { default: gateway, sandbox } = await import(url).catch((error) => {
    throw new StartupError(
      `GATEWAY_MODULE cannot be loaded from ${path}: ${error.message}. Set it to the path of a working ES module.`,
    );
  });
  const missing = CALLS.filter((call) => typeof gateway?.[call] !== 'function');
  if (missing.length) {
    throw new StartupError(
      `GATEWAY_MODULE lacks ${missing.join(', ')}. Its default export must be an object with the functions ${CALLS.join(', ')}.`,
    );
  }
  return { gateway, sandbox };
}

export const loadGateway = async (path) => path && (await loadGatewayModule(path)).gateway;

const hasTransfersAtGateway = async ({ db }) =>
  Boolean(
    await db.selectFrom('transfers').select('id').where('dueAt', 'is not', null).limit(1).executeTakeFirst(),
  );

// Only the gateway knows whether it has moved the money that it was asked to move.
export async function recordGatewayUse(ctx) {
  if (!ctx.gateway && (await hasTransfersAtGateway(ctx))) {
    throw new StartupError(
      'GATEWAY_MODULE is not set, but payments or payouts are still waiting at the gateway. Set it until they have settled.',
    );
  }
  await store(ctx, 'usesGateway', Boolean(ctx.gateway));
}

// A command must move money the way that the server does.
export async function gatewayForCommand(ctx, path) {
  if (!(await readStored(ctx, 'usesGateway'))) return undefined;
  if (!path) throw new StartupError('The server runs with GATEWAY_MODULE. Set the same for this command.');
  return loadGateway(path);
}
