import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A real SMTP server on loopback, until the test ends. `options` are smtp-server's. */
export async function smtpInbox(options = { disabledCommands: ['STARTTLS', 'AUTH'] }) {
  const received = [];
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
      done();
    },
    ...options,
  });
  // A client that is killed, or refuses the certificate, is an error to the server.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  return { host: `127.0.0.1:${smtp.server.address().port}`, received };
}
