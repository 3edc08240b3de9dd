import { readConfig } from '../config.js';
import { placeOf } from '../db/connect.js';
import { hasWebBuild } from '../http/web-app.js';
import { readLiveConfig } from '../live/config.js';
import { DEMO_CODE, openDemo } from '../open-demo.js';
import { openLive } from '../open-live.js';
import { activeOperators } from '../operator/operators.js';
import { serve } from '../serve.js';

async function announce(title, ctx, { apiOnly }) {
  const servesWebApp = !apiOnly && hasWebBuild();
  console.log(`${title}: ${await serve(ctx, { servesWebApp })}${servesWebApp ? '' : '/api'}`);
}

export async function startDemo(options) {
  await announce('Greenstoop demo', await openDemo(readConfig(process.env, { isDemo: true })), options);
  console.log(`Sign in as a sample user, or as anyone with the code ${DEMO_CODE}. Ctrl+C stops it.`);
}

export async function startLive(options) {
  const config = readLiveConfig(process.env);
  const ctx = await openLive(config);
  const hints = [
    `Database: ${placeOf(config)} (${ctx.city.currency}, ${ctx.city.timeZone})`,
    !ctx.gateway &&
      'No GATEWAY_MODULE: payouts wait for you in "greenstoop payouts", and nobody can pay by card. ' +
        'Residents pay by transfer once you run "greenstoop settings set --transfer-instructions TEXT".',
    !(await activeOperators(ctx)).length &&
      'No operator yet: run "greenstoop operators add CONTACT --name NAME".',
  ];
  await announce('Greenstoop', ctx, options);
  console.log(hints.filter(Boolean).join('\n'));
}
