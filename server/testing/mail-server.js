import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { apiClient } from './client.js';

const decoders = {
  base64: (body) => Buffer.from(body, 'base64').toString(),
  'quoted-printable': (body) =>
    decodeURIComponent(body.replace(/=\r\n/g, '').replace(/=([\dA-F]{2})/g, '%$1')),
};

function bodyOf(raw) {
  const body = raw.slice(raw.indexOf('\r\n\r\n') + 4);
  return decoders[raw.match(/^content-transfer-encoding: (\S+)/im)?.[1]]?.(body) ?? body;
}

// A real SMTP server on loopback that keeps what it is sent. It turns away addresses that start with "unknown".
export async function startMailServer() {
  const password = 'p@ss/word';
  const messages = [];
  const holds = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: (auth, session, done) =>
      auth.password === password ? done(null, { user: auth.username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, session, done) =>
      done(address.startsWith('unknown') ? new Error(`<${address}>: no such user`) : null),
    async onData(stream, { envelope }, done) {
      const raw = await text(stream);
      messages.push({ to: envelope.rcptTo.map(({ address }) => address), raw, text: bodyOf(raw) });
      if (holds.length) holds.shift()(done);
      else done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    env: {
      SMTP_URL: `smtp://city:${encodeURIComponent(password)}@127.0.0.1:${server.server.address().port}`,
      MAIL_FROM: 'Greenstoop <codes@example.org>',
    },
    messages,
    codeFor: (address) => messages.findLast(({ to }) => to.includes(address)).text.match(/\d{6}/)[0],
    // The next message is not accepted until the function that this promises is called.
    holdNext: () => new Promise((resolve) => holds.push(resolve)),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}

// Lets the demo's test people sign up in a live city, by reading their mail.
export const withMailedCodes = (send, mail) => async (request) => {
  if (request.path !== '/api/auth/verify') return send(request);
  const { contact } = request.body;
  await apiClient(send).post('/auth/request-code', { contact });
  return send({ ...request, body: { contact, code: mail.codeFor(contact) } });
};
