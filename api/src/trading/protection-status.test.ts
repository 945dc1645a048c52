import { DAY_MS } from '@risk-guardian/core/values';
import { expect, test } from 'vitest';
import { guardedAccount } from './testing/guarded-account';

const DAILY = { dailyLossLimit: '400', autoProtectBufferPct: '25' };

async function statusOf(account) {
  const { protection, protectionReasons } = await account.view();
  return [protection, ...protectionReasons.map(({ code }) => code)].join(' ');
}
const bodyOf = async (account, kind) =>
  (await account.trader.ok('GET', '/notifications')).notifications.find((one) => one.kind === kind)?.body;

test('a breach outlasts the day and a restart, and dismissing it changes only the word', async () => {
  const account = await guardedAccount(DAILY);
  await account.order();
  await account.quote('1.095');
  expect(await statusOf(account)).toBe('breached breach belowFloor');
  await account.server.advance(DAY_MS);
  await account.server.restart();
  expect(await statusOf(account)).toBe('breached breach');
  await account.trader.ok('POST', `${account.path}/breach/dismiss`);
  await account.server.restart();
  expect(await statusOf(account)).toBe('protected');
  expect(await account.logged('breach')).toHaveLength(1);
});

test('a fall through the floor during an outage is never followed by “protection is back”', async () => {
  const account = await guardedAccount(DAILY);
  await account.openElsewhere();
  await account.openElsewhere({ symbol: 'XAUUSD', volume: '0.1', sl: '2495' });
  await account.act('link', { up: false });
  await account.quote('1.09');
  await account.server.advance(600_000);
  await account.act('link', { up: true });
  expect(await account.alerts()).toEqual(expect.arrayContaining(['breach', 'linkRestored']));
  expect(await account.alerts()).not.toContain('protectionRestored');
  expect(await bodyOf(account, 'outage')).toMatch(
    /^For 10 minutes .* no stop at the broker: buy 1 EURUSD\. The guard cannot know/,
  );
});

test('the server’s own outage is told too, but not one with nothing open', async () => {
  const account = await guardedAccount(DAILY);
  const beDown = () => account.server.restart(() => account.server.clock.advanceBy(300_000));
  await beDown();
  expect(await bodyOf(account, 'outage')).toBeUndefined();
  await account.openElsewhere({ sl: '1.098' });
  await beDown();
  expect(await bodyOf(account, 'outage')).toMatch(/^For 5 minutes .* Every position had a stop/);
});

test('a broker that refuses programs is told once, and remembered through a restart', async () => {
  const account = await guardedAccount(DAILY);
  await account.act('automation', { allowed: false });
  await account.order();
  await account.order();
  await account.server.restart();
  expect(await statusOf(account)).toBe('unprotected automationRefused');
  await account.act('automation', { allowed: true });
  await account.order({ sl: '1.098' });
  expect(await account.alerts()).toEqual(['protectionRestored', 'unprotected']);
});

test.each([
  [{ maxIdeaLoss: '100' }, {}, 'protected'],
  [{ ownDailyLimit: '100' }, {}, 'protected'],
  [{ autoProtect: false }, { asInvestor: true }, 'monitorOnly monitorOnly noLimits autoProtectOff'],
])('%j gives every reason, and the first word that applies', async (rules, broker, status) => {
  expect(await statusOf(await guardedAccount(rules, broker))).toBe(status);
});

test('rules loosened from their preset are only partly protection', async () => {
  const account = await guardedAccount({ presetId: 'ftmo:2-step:phase-1:10000' });
  expect(await statusOf(account)).toBe('protected');
  await account.setRules({ protectiveStops: false });
  expect(await statusOf(account)).toBe('partly presetChanged');
});
