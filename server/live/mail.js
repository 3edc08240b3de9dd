import { createTransport } from 'nodemailer';
import { SECOND } from '#core/durations.js';
import { StartupError, isLoopback } from '../config.js';

const TIMEOUT = 10 * SECOND;
// The server answered, and will answer the same tomorrow.
const SETTING_FAULTS = ['EAUTH', 'ENOAUTH', 'ETLS'];

export function mailCourier({ url, from }) {
  const { username, hostname } = new URL(url);
  const isLocal = isLoopback(hostname);
  const transport = createTransport({
    url,
    // A password never crosses a network in the clear.
    requireTLS: Boolean(username) && !isLocal,
    // A relay on this machine usually has a self-signed certificate, and nobody can come between.
    tls: { rejectUnauthorized: !isLocal },
    dnsTimeout: TIMEOUT,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });

  return {
    serves: () => true,

    async deliver(address, { subject, long }) {
      await transport.sendMail({ from, to: { name: '', address }, subject, text: long });
    },

    // A mail server that is merely down must not keep out the people who are signed in.
    async check(log) {
      try {
        await transport.verify();
      } catch (err) {
        const isTlsFault = /certificate|SSL routines/i.test(err.message);
        if (SETTING_FAULTS.includes(err.code) || isTlsFault) {
          throw new StartupError(
            `SMTP_URL does not work: ${err.message.trim()}. Check its scheme, host and port, and its user and password, ` +
              'in which characters such as @ and / are written %40 and %2F.',
          );
        }
        log.warn({ err }, 'The mail server does not answer, so no code can be e-mailed. Check SMTP_URL.');
      }
    },
  };
}
