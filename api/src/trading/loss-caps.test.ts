import { expect, test } from 'vitest';
import { EURUSD } from '../testing/scripted-account';
import { guardedAccount } from './testing/guarded-account';

const IDEA = { maxIdeaLoss: '200', autoProtectBufferPct: '10', armed: false };

test('an idea is closed on the very tick that reaches its line, commission counted', async () => {
  const account = await guardedAccount(IDEA, { symbols: [{ ...EURUSD, commissionPerLot: '7' }] });
  await account.openElsewhere({ side: 'sell' });
  await account.openElsewhere({ volume: '0.1' });
  for (const price of ['1.099', '1.101', '1.10172']) await account.quote(price);
  expect(await account.heldAtBroker()).toHaveLength(2);
  await account.quote('1.10173');
  expect([await account.heldAtBroker(), await account.lockoutCauses()]).toEqual([['0.1 EURUSD'], []]);
  expect(await account.logged('autoClose')).toMatchObject([
    { reason: 'ideaLoss', detail: { receipt: { closes: [{ net: '-180' }] } } },
  ]);
  expect(await account.logged('breach')).toEqual([]);
});

test('a winner that turns into a loser counts towards the floating loss', async () => {
  const account = await guardedAccount({ maxFloatingLoss: '200', autoProtectBufferPct: '10' });
  await account.openElsewhere();
  await account.openElsewhere({ symbol: 'XAUUSD' });
  await account.quote('2510', 'XAUUSD');
  await account.quote('1.099');
  await account.quote('2499.2', 'XAUUSD');
  expect(await account.logged('autoClose')).toMatchObject([
    { reason: 'floatingLoss', detail: { receipt: { closes: [{}, {}] } } },
  ]);
});

test('a gap through a cap is one breach, with auto-protect off too', async () => {
  const account = await guardedAccount({ ...IDEA, autoProtect: false });
  await account.openElsewhere();
  for (const price of ['1.0981', '1.098', '1.1', '1.097']) await account.quote(price);
  expect(await account.logged('breach')).toMatchObject([{ reason: 'ideaLoss' }]);
  expect((await account.view()).protection).toBe('breached');
});

test('a cap set under the present loss asks first, and is no breach', async () => {
  const account = await guardedAccount({ armed: false });
  await account.openElsewhere();
  await account.quote('1.097');
  await expect(account.setRules(IDEA)).rejects.toMatchObject({ code: 'confirmClose' });
  await account.setRules({ ...IDEA, confirmClose: true });
  expect([await account.heldAtBroker(), await account.logged('breach')]).toEqual([[], []]);
});

test('with an investor password, reaching a cap’s line is told once', async () => {
  const account = await guardedAccount(IDEA, { asInvestor: true });
  await account.openElsewhere();
  for (const price of ['1.0982', '1.0981']) await account.quote(price);
  expect(await account.alerts()).toEqual(['limitNear']);
});

test.each([false, true])(
  'an order that fills far from the last quote has lost nothing yet (netting: %s)',
  async (netting) => {
    const account = await guardedAccount(IDEA, { netting });
    await account.order({ volume: '0.1' });
    await account.order({ type: 'stop', price: '1.105' });
    await account.quote('1.105');
    expect([await account.logged('autoClose'), await account.logged('breach')]).toEqual([[], []]);
  },
);

test.each([
  ['maxFloatingLoss', 'floatingLoss'],
  ['maxIdeaLoss', 'ideaLoss'],
])('a stop that filled beyond %s in a long outage is a breach', async (cap, reason) => {
  const account = await guardedAccount({ [cap]: '200' });
  await account.server.advance(1000);
  await account.order({ sl: '1.099' });
  await account.act('link', { up: false });
  await account.quote('1.098');
  await account.server.advance(3_600_000);
  await account.act('link', { up: true });
  expect(await account.logged('breach')).toMatchObject([{ reason }]);
});
