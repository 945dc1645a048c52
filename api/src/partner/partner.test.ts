import { DAY_MS, HOUR_MS, WEEK_MS } from '@risk-guardian/core/values';
import { getPartner, invitePartner, removePartner } from '@risk-guardian/core/wire';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { smtpMailer } from '../notify/mailer';
import { PASSWORD } from '../testing/api-client';
import { startTestServer } from '../testing/test-server';

const PARTNER = 'friend@example.com';
const MONDAY_NOON = Date.parse('2027-01-18T12:00Z');

/** A trader who has invited a partner, with all mail going through a real SMTP server. */
async function invited() {
  const [received, refusals] = [[], {}];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(refusals[address] && Object.assign(new Error('No'), { responseCode: refusals[address] })),
    async onData(stream, { envelope }, done) {
      // Long lines travel quoted-printable.
      received.push({ to: envelope.rcptTo[0].address, raw: (await text(stream)).replaceAll('=\r\n', '') });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const mailer = smtpMailer(`smtp://127.0.0.1:${smtp.server.address().port}`, 'guard@example.com');
  onTestFinished(() => {
    mailer.close();
    smtp.close();
  });

  const server = await startTestServer({ mailer });
  const mailTo = async (address = PARTNER) => {
    await server.settle();
    return received.filter(({ to }) => to === address).map(({ raw }) => raw);
  };
  server.lastCode = async (email) => (await mailTo(email)).at(-1)?.match(/code is (\d{6})/)[1];
  const trader = await server.signUp({ email: "o'neil@example.com" });
  const invite = (email) => trader.call(invitePartner, { body: { email } });
  await invite(PARTNER);
  return {
    server,
    trader,
    invite,
    mailTo,
    refusals,
    link: linkIn((await mailTo())[0]),
    status: async () => (await trader.call(getPartner)).partner?.status,
  };
}

const linkIn = (mail) => /\/check-in\/[0-9a-f]{40}/.exec(mail)[0];

test('fetching a link changes nothing, and nothing is shown or sent before the partner accepts', async () => {
  const { server, link, status, mailTo } = await invited();
  const pages = await Promise.all(
    ['', '/decline', '/accept'].map((suffix) => server.request('GET', link + suffix)),
  );
  expect(pages.map((page) => page.status)).toEqual([200, 200, 404]);
  expect(pages[0].body).toContain('<strong>o&#39;neil@example.com</strong> asks you');
  await server.moveTo(MONDAY_NOON + DAY_MS);
  expect(await status()).toBe('invited');
  expect(await mailTo()).toHaveLength(1);
});

test('a partner who accepted gets one check-in a week, across restarts, with no money or login in it', async () => {
  const { server, trader, link, mailTo } = await invited();
  const account = await trader.connect({ deposit: '87654', rules: { requireSL: true } });
  await account.order();
  await server.ok('POST', `${link}/accept`);

  await server.moveTo(MONDAY_NOON - HOUR_MS);
  expect(await mailTo()).toHaveLength(1);
  await server.restart(() => server.clock.advanceBy(DAY_MS));
  await server.advance(1);
  await server.restart();
  await server.advance(DAY_MS);
  const [, checkIn, ...more] = await mailTo();
  expect(more).toEqual([]);
  expect(checkIn).toContain('Week of 11 January 2027');
  expect(checkIn).toContain('Grade A (90 of 100). 0 of 1 trading day clean. 1 blocked order.');

  const summary = await server.ok('GET', linkIn(checkIn));
  expect(summary).toContain('aria-label="Grade A"');
  for (const shown of [checkIn, summary])
    expect(shown).not.toMatch(new RegExp(`\\b(87,?654|USD|${account.login})\\b`));

  await server.moveTo(MONDAY_NOON + WEEK_MS + HOUR_MS);
  expect((await mailTo()).slice(2)).toEqual([
    expect.stringContaining('No trading was recorded, so no grade.'),
  ]);
  expect(JSON.stringify(server.logLines)).not.toContain(link);
});

test('declining ends the mail and the summary, and holds against a new invitation for 30 days', async () => {
  const { server, trader, link, status, mailTo, invite } = await invited();
  await server.ok('POST', `${link}/accept`);
  expect(await server.ok('POST', `${link}/decline`)).toContain('You have declined');
  expect(await server.ok('POST', `${link}/accept`)).toContain('You have declined');
  expect(await status()).toBe('declined');

  await trader.call(removePartner);
  await server.advance(29 * DAY_MS);
  await expect(invite(PARTNER.toUpperCase())).rejects.toMatchObject({ code: 'conflict' });
  expect(await mailTo()).toHaveLength(1);
  await server.advance(2 * DAY_MS);
  expect(await server.db.read.selectFrom('invitation_log').selectAll().execute()).toEqual([]);
});

test('a removed partner’s link is dead, also after they are invited again', async () => {
  const { server, trader, link, status, mailTo, invite } = await invited();
  await server.ok('POST', `${link}/accept`);
  await trader.call(removePartner);
  expect(await status()).toBeUndefined();
  await server.moveTo(MONDAY_NOON + HOUR_MS);
  expect(await mailTo()).toHaveLength(1);

  await invite(PARTNER);
  expect((await server.request('GET', link)).status).toBe(404);
  expect((await server.request('POST', `${link}/accept`)).status).toBe(404);
  expect(await status()).toBe('invited');
});

test('there is one partner at a time, and three invitations a day even across a restart', async () => {
  const { server, trader, invite } = await invited();
  await expect(invite('second@example.com')).rejects.toMatchObject({ code: 'conflict' });
  await expect(invite(trader.email)).rejects.toMatchObject({ code: 'invalid' });
  for (const email of ['second@example.com', 'third@example.com']) {
    await trader.call(removePartner);
    await invite(email);
  }
  await trader.call(removePartner);
  await server.restart();
  await expect(invite('fourth@example.com')).rejects.toMatchObject({ code: 'rateLimited' });
  await server.advance(DAY_MS);
  expect(await invite('fourth@example.com')).toMatchObject({ partner: { status: 'invited' } });
});

test('a refusal and the day’s count hold after the trader is deleted and signs up again', async () => {
  const { server, trader, link, invite } = await invited();
  await server.ok('POST', `${link}/decline`);
  await invite('second@example.com');
  await trader.ok('POST', '/me/delete', { password: PASSWORD });
  expect(
    JSON.stringify(await server.db.read.selectFrom('invitation_log').selectAll().execute()),
  ).not.toContain('@');

  const again = await server.signUp({ email: trader.email });
  const inviteAgain = (email) => again.call(invitePartner, { body: { email } });
  await expect(inviteAgain(PARTNER)).rejects.toThrow('They declined');
  await inviteAgain('third@example.com');
  await again.call(removePartner);
  await expect(inviteAgain('fourth@example.com')).rejects.toMatchObject({ code: 'rateLimited' });
});

test('mail that is still waiting never reaches a partner who was removed, or who declined', async () => {
  const { server, trader, link, invite, mailTo, refusals } = await invited();
  await server.ok('POST', `${link}/accept`);
  Object.assign(refusals, { [PARTNER]: 451, 'second@example.com': 451 });
  await server.moveTo(MONDAY_NOON + HOUR_MS);
  expect(await server.parts.outbox.depth()).toContainEqual({ channel: 'mail', count: 1 });
  await server.ok('POST', `${link}/decline`);
  delete refusals[PARTNER];
  await server.advance(HOUR_MS);

  await invite('second@example.com');
  await server.settle();
  await trader.call(removePartner);
  delete refusals['second@example.com'];
  await server.advance(HOUR_MS);
  expect([(await mailTo()).length, await mailTo('second@example.com')]).toEqual([1, []]);
});

test('an address that the mail server refuses reads as undeliverable, and another can be invited', async () => {
  const { server, trader, invite, status, refusals } = await invited();
  await trader.call(removePartner);
  refusals['typo@example.com'] = 550;
  await invite('typo@example.com');
  await server.settle();
  expect(await status()).toBe('undeliverable');
  await invite('second@example.com');
  expect(await status()).toBe('invited');
});
