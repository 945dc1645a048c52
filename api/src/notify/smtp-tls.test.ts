import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { scratchFolder } from '../testing/scratch-folder';
import { smtpMailer, Undeliverable } from './mailer';
import { smtpInbox } from './testing/smtp-inbox';

function selfSigned() {
  const [key, cert] = ['key.pem', 'cert.pem'].map((name) => join(scratchFolder(), name));
  const request =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-keyout', key, '-out', cert], { stdio: 'pipe' });
  return { key: readFileSync(key, 'utf8'), cert: readFileSync(cert, 'utf8') };
}

/** Gives whether the password travelled over TLS, or else the failure. */
async function send(scheme, serverOptions, { password = 'secret', isTrusted = true } = {}) {
  const certificate = selfSigned();
  let wasSecure;
  const { host } = await smtpInbox({
    ...certificate,
    ...serverOptions,
    onAuth(given, { secure }, done) {
      wasSecure = secure;
      done(null, given.password === 'secret' ? { user: given.username } : {});
    },
  });
  const trust = isTrusted ? `&tls.ca=${encodeURIComponent(certificate.cert)}` : '';
  const url = `${scheme}://guard:${password}@${host}?requireTLS=true${trust}`;
  const mailer = smtpMailer(url, 'guard@example.com');
  onTestFinished(() => mailer.close());
  return mailer.send({ to: 'ana@example.com', subject: 'Hello', text: 'Hello' }).then(
    () => wasSecure,
    (error) => error,
  );
}

it.each([
  ['smtps', { secure: true }],
  ['smtp', {}],
])('%s:// sends the password and the mail over TLS', async (scheme, serverOptions) => {
  expect(await send(scheme, serverOptions)).toBe(true);
});

it.each([
  ['an unknown certificate', {}, { isTrusted: false }, /self.signed/],
  ['a server without STARTTLS', { disabledCommands: ['STARTTLS'] }, {}, /STARTTLS/],
  ['a wrong password', {}, { password: 'wrong' }, /Invalid login/],
])('%s fails, and leaves the mail to be tried again', async (_name, serverOptions, client, cause) => {
  const failure = await send('smtp', serverOptions, client);
  expect(failure.message).toMatch(cause);
  expect(failure).not.toBeInstanceOf(Undeliverable);
});
