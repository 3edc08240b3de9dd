// A demo server that is killed the moment the gateway has taken a payment, before it can record the answer.
import { readConfig } from '../config.js';
import { openDemo } from '../open-demo.js';
import { serve } from '../serve.js';

const ctx = await openDemo(readConfig(process.env, { isDemo: true }));
const { charge } = ctx.gateway;
ctx.gateway.charge = async (request) => {
  await charge(request);
  process.kill(process.pid, 'SIGKILL');
};
console.log(`Greenstoop demo: ${await serve(ctx, { servesWebApp: false })}`);
