import { StartupError, readEnvironment } from '../../config.js';
import { standInSubject } from '../../gateways/contract-stand-in.js';
import { checkContract } from '../../gateways/contract.js';
import { gatewayEnvironment } from '../../live/config.js';
import { loadGatewayModule } from '../../live/gateway.js';
import { configFor, print } from '../desk.js';
import { harmless } from '../terminal.js';

const SANDBOX_CALLS = ['arrange', 'settle', 'movedMinor'];

async function operatorsSubject(currency) {
  const path = readEnvironment(gatewayEnvironment, process.env).GATEWAY_MODULE;
  if (!path)
    throw new StartupError('Set GATEWAY_MODULE to the module to test, or add --demo for the stand-in.');
  const { gateway, sandbox } = await loadGatewayModule(path);
  if (!SANDBOX_CALLS.every((call) => typeof sandbox?.[call] === 'function')) {
    throw new StartupError(
      'The tests move money, so they run only on a module that exports a `sandbox` with the functions ' +
        `${SANDBOX_CALLS.join(', ')}. See docs/payments.md.`,
    );
  }
  return { gateway, sandbox, currency, restarted: (await loadGatewayModule(path, 'restarted')).gateway };
}

async function checkGateway(options, command) {
  const { isDemo, currency = 'USD' } = configFor(command);
  const checks = [];
  for await (const check of checkContract(await (isDemo ? standInSubject : operatorsSubject)(currency))) {
    checks.push(check);
    const line = `${check.result.padEnd(8)} ${check.name}${check.cause ? `: ${check.cause}` : ''}`;
    if (!command.optsWithGlobals().json) console.log(harmless(line));
  }
  const count = (result) => checks.filter((check) => check.result === result).length;
  print(command, { ok: !count('failed'), checks }, () =>
    ['passed', 'failed', 'skipped'].map((result) => `${count(result)} ${result}`).join(', '),
  );
}

export function addCommands(program) {
  program
    .command('check-gateway')
    .description("Run the contract tests on GATEWAY_MODULE, against your processor's sandbox")
    .action(checkGateway);
}
