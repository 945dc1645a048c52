import { HOUR_MS } from '@risk-guardian/core/values';
import { expect, test } from 'vitest';
import { EURUSD } from '../testing/scripted-account';
import { GOLD, guardedAccount } from './testing/guarded-account';

const DAILY = { dailyLossLimit: '400', autoProtectBufferPct: '25' };
const lastReceipt = async (account) => (await account.logged('autoClose'))[0].detail.receipt;
const requestsOf = async (account) => (await account.atBroker()).requests;

async function stuck(positions = 1) {
  const account = await guardedAccount(DAILY);
  for (let opened = 0; opened < positions; opened++) await account.openElsewhere();
  await account.act('rejectCloses', { count: 100_000 });
  await account.quote(positions === 1 ? '1.097' : '1.0994');
  return account;
}

test.each(['MT4', 'MT5'])(
  'on %s it counts its share of the entry’s commission, and not the trader’s partial close',
  async (platform) => {
    const account = await guardedAccount(DAILY, {
      platform,
      symbols: [{ ...EURUSD, commissionPerLot: '10' }],
    });
    await account.order();
    await account.quote('1.099');
    await account.close({ volume: '0.7' });
    await account.quote('1.092');
    expect(await lastReceipt(account)).toMatchObject({
      closes: [{ volume: '0.3', net: '-243' }],
      balanceBefore: '9923',
      balanceAfter: '9680',
    });
  },
);

test('a close in the lockout has no line, and says what is left to the floor', async () => {
  const account = await guardedAccount(DAILY);
  await account.order();
  await account.quote('1.097');
  await account.setRules({ dailyLossLimit: '500' });
  await account.openElsewhere();
  const [{ message, detail }] = await account.logged('autoClose');
  expect(message).toContain('$200.00 is left to your firm’s floor');
  expect(detail.receipt).toMatchObject({ line: null, floor: null });
});

test('a stuck position is named by what is open of it, and its closing at last is told', async () => {
  const account = await stuck();
  const [{ id }] = (await account.atBroker()).positions;
  await account.act('close', { id, volume: '0.7' });
  await account.server.advance(5000);
  expect((await account.view()).protectionReasons).toEqual([
    { code: 'closeFailing', message: expect.stringContaining('buy 0.3 EURUSD') },
  ]);
  await account.act('rejectCloses', { count: 0 });
  await account.server.advance(1000);
  expect((await account.alerts())[0]).toBe('closeCompleted');
  expect(await lastReceipt(account)).toMatchObject({
    closes: [{ volume: '1', net: '-300' }],
    balanceAfter: '9700',
  });
});

test('a stuck pending order is named', async () => {
  const account = await guardedAccount(DAILY);
  await account.order();
  await account.order({ symbol: 'XAUUSD', type: 'limit', price: '2400' });
  await account.act('market', { symbol: 'XAUUSD', open: false });
  await account.quote('1.097');
  await account.server.advance(5000);
  expect((await account.view()).warnings).toContainEqual({
    code: 'stillClosing',
    message: 'Still closing: the buy limit for 1 XAUUSD at 2400.',
  });
});

test('switching auto-protect off ends the receipt, and the closing', async () => {
  const account = await stuck();
  await account.server.advance(2000);
  await account.setRules({ autoProtect: false });
  const requests = await requestsOf(account);
  await account.server.advance(60_000);
  expect([(await lastReceipt(account)).gaveUpAfterMs, await requestsOf(account)]).toEqual([2000, requests]);
});

test('refused closes take turns after ten seconds, slow down after an hour, and one success releases the rest', async () => {
  const account = await stuck(5);
  const sentIn = async (ms) => {
    const before = await requestsOf(account);
    await account.server.advance(ms);
    return (await requestsOf(account)) - before;
  };
  const atFirst = await sentIn(11_000);
  expect(atFirst).toBeGreaterThanOrEqual(50);
  expect(atFirst).toBeLessThanOrEqual(100);
  expect(await sentIn(600_000)).toBe(60);
  await sentIn(HOUR_MS);
  expect(await sentIn(600_000)).toBe(10);
  expect((await account.view()).requestsToday).toBe(await requestsOf(account));
  await account.act('rejectCloses', { count: 0 });
  expect(await sentIn(60_000)).toBe(5);
  expect(await account.heldAtBroker()).toEqual([]);
});

test('one position tests a closed market, and the rest follow when it opens', async () => {
  const account = await guardedAccount(DAILY);
  for (let opened = 0; opened < 5; opened++) await account.openElsewhere();
  await account.act('market', { symbol: 'EURUSD', open: false });
  await account.quote('1.0994');
  await account.server.advance(HOUR_MS);
  expect(await requestsOf(account)).toBeLessThan(15);
  await account.act('market', { symbol: 'EURUSD', open: true });
  await account.act('rejectCloses', { count: 1 });
  await account.quote('1.0993');
  await account.server.advance(2000);
  expect(await account.heldAtBroker()).toEqual([]);
});

test('the receipt of several positions adds up to the fall in balance', async () => {
  const symbols = [EURUSD, GOLD].map((symbol) => ({ ...symbol, commissionPerLot: '7' }));
  const account = await guardedAccount(DAILY, { symbols });
  await account.order();
  await account.openElsewhere({ symbol: 'XAUUSD', side: 'sell', volume: '0.3' });
  await account.quote('1.097');
  expect(await lastReceipt(account)).toMatchObject({
    closes: [{ net: '-307' }, { net: '-2.1' }],
    balanceBefore: '10000',
    balanceAfter: '9690.9',
  });
  expect((await account.atBroker()).balance).toBe('9690.9');
});

test('a position above the broker’s largest order goes in parts, on one receipt', async () => {
  const account = await guardedAccount(DAILY, { netting: true, symbols: [{ ...EURUSD, maxVolume: '2' }] });
  for (const volume of ['2', '2', '1']) await account.openElsewhere({ volume });
  await account.quote('1.0994');
  expect(await account.heldAtBroker()).toEqual([]);
  expect(await lastReceipt(account)).toMatchObject({ closes: [{ volume: '5', net: '-300' }] });
});
