import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { PASSWORD } from '../testing/api-client';
import { startTestServer } from '../testing/test-server';
import { smtpMailer, Undeliverable } from './mailer';
import { smtpInbox } from './testing/smtp-inbox';

describe('SMTP', () => {
  async function setUp() {
    const hanging = [];
    const refusals = { 'gone@example.com': 550, 'busy@example.com': 451 };
    const { host, received } = await smtpInbox({
      disabledCommands: ['STARTTLS'],
      onAuth: ({ username, password }, _session, done) =>
        done(null, password === 'p@ss' ? { user: username } : {}),
      onRcptTo: ({ address }, _session, done) =>
        address === 'hangs@example.com'
          ? hanging.push(done)
          : done(refusals[address] && Object.assign(new Error('No'), { responseCode: refusals[address] })),
    });
    const mailer = smtpMailer(`smtp://guard:p%40ss@${host}`, 'Guardian <guard@example.com>');
    onTestFinished(() => mailer.close());
    return { mailer, received, hanging };
  }

  it('signs in and delivers, with a subject that stays one header', async () => {
    const { mailer, received } = await setUp();
    await mailer.send({
      to: 'ana@example.com',
      subject: 'EURUSD\r\nBcc: other@example.com',
      text: 'Closed.',
    });
    expect(received).toEqual([
      { to: ['ana@example.com'], raw: expect.stringContaining('From: Guardian <guard@example.com>') },
    ]);
    expect(received[0].raw).not.toMatch(/^Bcc:/m);
  });

  it('delivers a sign-in code while sixty mails wait for a recipient that hangs', async () => {
    const { mailer, received, hanging } = await setUp();
    const server = await startTestServer({ mailer });
    const stuck = {
      userId: null,
      to: 'hangs@example.com',
      subject: 'Hello',
      text: 'Hello',
      lifetimeMs: 1000,
    };
    await server.db.write(async (queries) => {
      for (let count = 0; count < 60; count++) await server.parts.outbox.addMail(queries, stuck);
    });
    server.parts.outbox.wake();
    await expect.poll(() => hanging).toHaveLength(1);
    await server.ok('POST', '/auth/signup', { email: 'ana@example.com', password: PASSWORD });
    await expect.poll(() => received, { timeout: 5000 }).toMatchObject([{ to: ['ana@example.com'] }]);

    await server.db.write((queries) => queries.deleteFrom('outbox').execute());
    hanging[0](new Error('Timed out'));
    await server.clock.advanceBy(1000);
  });

  it('tells a lasting refusal from a passing one', async () => {
    const { mailer } = await setUp();
    const failureFor = (to) => mailer.send({ to, subject: 'Hello', text: 'Hello' }).catch((error) => error);
    expect(await failureFor('gone@example.com')).toBeInstanceOf(Undeliverable);
    expect(await failureFor('busy@example.com')).toMatchObject({ responseCode: 451 });
  });
});

it('posts an auto-close to the push gateway until it is taken, for signed-in devices only', async () => {
  const posts = [];
  const gateway = createServer(async (request, response) => {
    posts.push({ authorization: request.headers.authorization, ...(await json(request)) });
    response.writeHead(posts.length === 1 ? 503 : 204).end();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void gateway.close());
  const env = { TRG_PUSH_URL: `http://127.0.0.1:${gateway.address().port}/push`, TRG_PUSH_TOKEN: 'key' };
  const server = await startTestServer({ env });
  const trader = await server.signUp();
  await trader.ok('PUT', '/devices/current', { platform: 'ios', token: 'old' });
  await trader.ok('PUT', '/devices/current', { platform: 'ios', token: 'new' });
  const account = await trader.connect({ rules: { dailyLossLimit: '500' } });
  await account.act('open', { symbol: 'EURUSD', side: 'buy', volume: '1' });
  await account.quote('1.0952');
  await server.advance(5000);

  expect(posts[0]).toMatchObject({
    authorization: 'Bearer key',
    devices: [{ platform: 'ios', token: 'new' }],
    notification: { accountId: account.id, at: '2027-01-12T10:00:00.000Z' },
  });
  expect(posts.filter(({ notification }) => notification.id === posts[0].notification.id)).toHaveLength(2);
  expect(posts.map(({ notification }) => notification.kind)).toContain('autoClose');
  await trader.ok('POST', '/auth/logout');
  expect(await server.db.read.selectFrom('devices').selectAll().execute()).toEqual([]);
});
