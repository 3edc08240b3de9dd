// A command's change is made in an operator's name, with the server's own gateway and couriers.
import { parseContact } from '../accounts/contacts.js';
import { StartupError, readEnvironment } from '../config.js';
import { standInGateway } from '../gateways/stand-in.js';
import { performWrite } from '../http/write.js';
import { gatewayEnvironment, readLiveConfig } from '../live/config.js';
import { gatewayForCommand } from '../live/gateway.js';
import { activeOperators } from '../operator/operators.js';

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

async function liveCouriers() {
  const { couriersOf } = await import('../live/couriers.js');
  return couriersOf(readLiveConfig(process.env));
}

export async function writeAsOperator(ctx, route, request, { as = process.env.OPERATOR, sendsMessages }) {
  const user = await actingOperator(ctx, as);
  const couriers = sendsMessages && !ctx.city.isDemo ? await liveCouriers() : undefined;
  return performWrite({ ...ctx, couriers, gateway: await gatewayOf(ctx) }, route, { user, ...request });
}
