// A mock of the imaginary card processor in the manual's example, and that example as a gateway module.
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

const MANUAL = new URL('../../docs/payments.md', import.meta.url);
const STATES = { succeeded: 'paid', failed: 'declined', pending: 'open' };
const APPROVAL_PAGE = `<!doctype html><title>Sample processor</title><form method="post">
  <button name="state" value="paid">Approve</button><button name="state" value="declined">Decline</button></form>`;

// A new transfer gets the state that `opensAs` has for its kind. While `isHung`, no call is answered.
// The payer's page is named with https://, as behind a TLS proxy, and served over http://.
export async function startProcessor(folder) {
  const processor = { transfers: {}, opensAs: { charge: 'open', refund: 'paid', payout: 'paid' } };

  function answerPayer(transfer, body, response) {
    const state = new URLSearchParams(body).get('state');
    if (!state) return response.writeHead(200, { 'content-type': 'text/html' }).end(APPROVAL_PAGE);
    transfer.state = state;
    response.writeHead(303, { location: transfer.back }).end();
  }

  const server = createServer(async (request, response) => {
    if (processor.isHung) return;
    const [kind, key] = request.url.split('/').slice(-2);
    if (key === 'favicon.ico') return response.end();
    const body = await text(request);
    const transfer = (processor.transfers[key] ??= { id: `ref_${key}` });
    if (kind === 'pay') return answerPayer(transfer, body, response);
    if (kind === 'moved') {
      return response.end(JSON.stringify({ amount: transfer.state === 'paid' ? transfer.amount : 0 }));
    }

    const { outcome, ...fields } = JSON.parse(body);
    if (outcome) transfer.state = STATES[outcome];
    else if (!transfer.kind) {
      const page = `https://${request.headers.host}/pay/${key}`;
      Object.assign(transfer, { kind, page, state: transfer.state ?? processor.opensAs[kind] }, fields);
    }
    response.end(JSON.stringify(transfer));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const module = join(folder, 'gateway.mjs');
  await writeFile(module, (await readFile(MANUAL, 'utf8')).match(/```js\n(.*?)```/s)[1]);
  return Object.assign(processor, {
    env: {
      GATEWAY_MODULE: module,
      PROCESSOR_URL: `http://127.0.0.1:${server.address().port}`,
      PROCESSOR_KEY: 'test_1',
    },
    stop: () => server.close().closeAllConnections(),
  });
}
