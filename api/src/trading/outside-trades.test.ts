import { MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import { expect, test } from 'vitest';
import { guardedAccount } from './testing/guarded-account';

/** The reasons of the rule breaks, oldest first, once the time to add a stop is over. */
async function breaksAfterTheWait(account) {
  await account.server.advance(31 * SECOND_MS);
  return (await account.logged('ruleBreak')).map(({ reason }) => reason).reverse();
}

const firstPositionId = async (account) => (await account.atBroker()).positions[0].id;

test('a position is judged 30 s after it was opened, also across a restart, and once', async () => {
  const account = await guardedAccount({ requireSL: true });
  await account.openElsewhere();
  await account.server.advance(29 * SECOND_MS);
  await account.server.restart();
  expect(await account.logged('ruleBreak')).toEqual([]);
  await account.server.advance(SECOND_MS);
  expect(await account.logged('ruleBreak')).toMatchObject([
    { message: 'A buy of 1 EURUSD was opened outside the app, with no stop. Stop-loss required.' },
  ]);
  await account.server.restart();
  expect([await breaksAfterTheWait(account), await account.alerts()]).toEqual([['stopLoss'], ['ruleBreak']]);
});

test('a stop added in time passes, and a target is not asked for', async () => {
  const account = await guardedAccount({ riskPerTradePct: '1', minRR: '2' });
  const { id } = await account.openElsewhere();
  await account.server.advance(20 * SECOND_MS);
  await account.act('modify', { id, sl: '1.099' });
  expect(await breaksAfterTheWait(account)).toEqual([]);
  const ratioOnly = await guardedAccount({ minRR: '2', dailyLossLimit: '500' });
  await ratioOnly.openElsewhere();
  expect(await breaksAfterTheWait(ratioOnly)).toEqual([]);
});

test('the risk budget and the room are those just before the act, even once the stop has been hit', async () => {
  const account = await guardedAccount({ riskPerTradePct: '3', dailyLossLimit: '400' });
  await account.openElsewhere({ sl: '1.097' });
  await account.quote('1.097');
  expect(await breaksAfterTheWait(account)).toEqual([]);
});

test('one closed within the 30 s is judged as it stood last', async () => {
  const account = await guardedAccount({ riskPerTradePct: '1' });
  const { id } = await account.openElsewhere({ sl: '1.0995' });
  await account.act('modify', { id, sl: '1.09' });
  await account.act('close', { id });
  expect(await breaksAfterTheWait(account)).toEqual(['risk']);
});

test.each([
  ['drawdown', { dailyLossLimit: '500' }],
  ['cap', { maxOpenRisk: '500' }],
  ['cap', { maxIdeaLoss: '500' }],
  ['cap', { maxOpenLots: '1.5' }],
])('of two that fit only alone, the second is the %s break (%j)', async (reason, rules) => {
  const account = await guardedAccount(rules);
  const [first] = [
    await account.openElsewhere(),
    await account.openElsewhere({ volume: '0.9', sl: '1.097' }),
  ];
  await account.act('modify', { id: first.id, sl: '1.097' });
  await account.server.advance(MINUTE_MS);
  expect(await account.logged('ruleBreak')).toMatchObject([
    { reason, message: expect.stringContaining('0.9 EURUSD') },
  ]);
});

test('a stop widened in the terminal breaks each rule once, and an MT4 remainder is the same position', async () => {
  const account = await guardedAccount({ riskPerTradePct: '1' }, { platform: 'MT4' });
  await account.order({ sl: '1.0995' });
  const widen = async (sl) => account.act('modify', { id: await firstPositionId(account), sl });
  await widen('1.099');
  expect(await breaksAfterTheWait(account)).toEqual([]);
  await widen('1.098');
  expect(await breaksAfterTheWait(account)).toEqual(['risk']);
  await account.close({ volume: '0.1' });
  await widen('1.097');
  expect(await breaksAfterTheWait(account)).toEqual(['risk']);
  await widen(null);
  expect(await breaksAfterTheWait(account)).toEqual(['risk', 'stopLoss']);
});

test('a stop put back in time, or widened through the app, is no break, whatever the rules have become', async () => {
  const account = await guardedAccount({ riskPerTradePct: '3' });
  await account.order({ sl: '1.099' });
  await account.moveStops({ sl: '1.098' });
  await account.setRules({ riskPerTradePct: '0.5' });
  const id = await firstPositionId(account);
  for (const sl of [null, '1.098']) await account.act('modify', { id, sl });
  expect(await breaksAfterTheWait(account)).toEqual([]);
});

test('an edit within the 30 s neither excuses a trade nor catches it out', async () => {
  const disarmed = await guardedAccount({ requireSL: true });
  await disarmed.openElsewhere();
  await disarmed.setRules({ requireSL: false, armed: false });
  const tightened = await guardedAccount({ dailyLossLimit: '500' });
  await tightened.openElsewhere();
  await tightened.setRules({ requireSL: true });
  expect([await breaksAfterTheWait(disarmed), await breaksAfterTheWait(tightened)]).toEqual([
    ['stopLoss'],
    [],
  ]);
});

test('what was done in an outage is judged when the link is back', async () => {
  const account = await guardedAccount({ riskPerTradePct: '1' });
  await account.order({ sl: '1.0995' });
  const id = await firstPositionId(account);
  await account.act('link', { up: false });
  await account.act('modify', { id, sl: null });
  const [within, beyond] = [
    await account.openElsewhere({ sl: '1.099' }),
    await account.openElsewhere({ sl: '1.098' }),
  ];
  await account.server.advance(5 * MINUTE_MS);
  for (const { id } of [within, beyond]) await account.act('close', { id });
  await account.server.restart();
  await account.act('link', { up: true });
  expect(await breaksAfterTheWait(account)).toEqual(['risk', 'stopLoss']);
});

test('a stop added and hit while the link was down counts', async () => {
  const account = await guardedAccount({ riskPerTradePct: '1' });
  const { id } = await account.openElsewhere();
  await account.act('link', { up: false });
  await account.act('modify', { id, sl: '1.099' });
  await account.quote('1.099');
  await account.server.advance(MINUTE_MS);
  await account.act('link', { up: true });
  expect(await breaksAfterTheWait(account)).toEqual([]);
});

test('on a netting account an addition is judged by its own size, and the stop that our order brings is ours', async () => {
  const account = await guardedAccount({ riskPerTradePct: '1', dailyLossLimit: '260' }, { netting: true });
  await account.order({ volume: '0.2', sl: '1.0995' });
  await account.order({ volume: '0.7', sl: '1.099' });
  await account.openElsewhere({ sl: '1.099' });
  expect(await breaksAfterTheWait(account)).toEqual([]);
  await account.openElsewhere({ sl: '1.099' });
  expect(await breaksAfterTheWait(account)).toEqual(['drawdown']);
});

test('our pending order, given a wider stop in the terminal, is sized again when it fills', async () => {
  const account = await guardedAccount({ riskPerTradePct: '1' });
  await account.order({ type: 'limit', price: '1.09', sl: '1.089' });
  const [{ id }] = (await account.view()).orders;
  await account.act('modify', { id, sl: '1.08' });
  await account.quote('1.09');
  expect(await breaksAfterTheWait(account)).toEqual(['risk']);
});

test('a stop that the guard fits does not excuse the missing one, nor a far one added in the app', async () => {
  const account = await guardedAccount({ riskPerTradePct: '1', protectiveStops: true });
  await account.openElsewhere();
  expect((await account.moveStops({ sl: '1.08' })).warnings).toMatchObject([{ code: 'stopOutsideRules' }]);
  await account.openElsewhere({ symbol: 'XAUUSD' });
  expect(await breaksAfterTheWait(account)).toEqual(['risk', 'stopLoss']);
  expect((await account.atBroker()).positions).toMatchObject([{ sl: '1.099' }, { sl: '2499' }]);
});

test('a limit order from the terminal that risks exactly the budget is no break when it fills', async () => {
  const account = await guardedAccount({ riskPerTradePct: '1' });
  const order = {
    symbol: 'EURUSD',
    side: 'buy',
    volume: '1',
    orderType: 'limit',
    price: '1.099',
    sl: '1.098',
  };
  await account.act('pend', order);
  await account.quote('1.099');
  await account.server.advance(31_000);
  expect([await account.heldAtBroker(), await account.logged('ruleBreak')]).toEqual([['1 EURUSD'], []]);
});
