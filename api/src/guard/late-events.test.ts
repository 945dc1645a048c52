import { MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import { expect, test } from 'vitest';
import { BUY, laggingGuard } from './testing/lagging-guard';

test.each(['a sync', 'its update'])(
  'a loss from before the reset that %s brings late corrects the day and its peak',
  async (way) => {
    const trailing = { maxDrawdown: '5000', drawdownType: 'trailing', trailOn: 'endOfDayBalance' };
    const { guard, open, close, price, holdBack, wait, setFaults } = await laggingGuard({
      ...trailing,
      dailyLossLimit: '3000',
      dayStartBasis: 'balance',
    });
    const [first, second] = [open(), open()];
    price('1.11');
    close(first);
    price('1.096');
    const [update] = holdBack(() => close(second));
    await wait(MINUTE_MS + SECOND_MS);
    if (way === 'a sync') for (const isDown of [true, false]) setFaults({ isDown });
    else update();
    await wait(2 * SECOND_MS);
    expect(guard.view()).toMatchObject({ dayStart: '100600', dailyFloor: '97600', drawdownFloor: '95600' });
  },
);

test('a trade opened and closed in one instant is closed, whichever deal comes first', async () => {
  const { guard, db, open, close, price, holdBack, wait } = await laggingGuard({ cooldownMinutes: 30 });
  const updates = holdBack(() => {
    const ticket = open();
    price('1.099');
    close(ticket);
  });
  for (const deliver of updates.reverse()) deliver();
  await wait(SECOND_MS);
  expect(await db.read.selectFrom('trades').select('net').execute()).toEqual([{ net: '-100' }]);
  expect(guard.view().lockouts).toMatchObject([{ cause: 'cooldown' }]);
});

test('equity guessed while a held symbol has no price lifts no trailing floor', async () => {
  const { guard, open, price } = await laggingGuard({
    maxDrawdown: '5000',
    drawdownType: 'trailing',
    trailOn: 'equity',
  });
  open();
  open({ symbol: 'XAUUSD' });
  price('0');
  price('2510', 'XAUUSD');
  expect(guard.view().drawdownFloor).toBe('95000');
  price('1.096');
  expect(guard.view().drawdownFloor).toBe('95600');
});

test('on a netting account, a buy sent behind a reversal buys', async () => {
  const { account, guard, open, wait } = await laggingGuard({}, { isNetting: true });
  open({ side: 'sell' });
  const reversal = guard.placeOrder('a', { ...BUY, type: 'market', volume: '3' });
  await wait(50);
  const behind = guard.placeOrder('b', { ...BUY, type: 'market', volume: '0.5' });
  await wait(SECOND_MS);
  expect(await Promise.all([reversal, behind])).toMatchObject([{ result: 'placed' }, { result: 'placed' }]);
  expect(account.positions()).toMatchObject([{ side: 'buy', volume: '2.5' }]);
});

test.each([true, false])(
  'an order that only reduced a netted position is found without a reply (id kept: %s)',
  async (keepsId) => {
    const { account, guard, open, wait, setFaults } = await laggingGuard({}, { isNetting: true });
    const order = { ...BUY, type: 'market' };
    const execute = account.execute.bind(account);
    if (!keepsId) account.execute = (command) => execute({ ...command, clientId: null });
    setFaults({ losesNextReply: true });
    const answer = guard.placeOrder('a', order);
    await wait(50);
    open({ side: 'sell', volume: '2' });
    await wait(10 * SECOND_MS);
    await answer;
    expect(await guard.placeOrder('a', order)).toMatchObject({ result: 'placed' });
  },
);

test('an add-on stored as a trade while the first deal was missing is gone after a restart', async () => {
  const { db, guard, open, holdBack, restart, setFaults } = await laggingGuard({}, { isNetting: true });
  holdBack(open);
  const [addOn] = holdBack(open);
  setFaults({ isDown: true });
  addOn();
  await guard.flush();
  const stored = () => db.read.selectFrom('trades').select('volume').execute();
  expect(await stored()).toEqual([{ volume: '1' }]);
  await restart();
  setFaults({ isDown: false });
  await restart();
  expect(await stored()).toEqual([{ volume: '2' }]);
});

test('a late add-on corrects the trade that a reversal opened', async () => {
  const { db, open, holdBack, wait } = await laggingGuard({}, { isNetting: true });
  open();
  const [addOn] = holdBack(open);
  open({ side: 'sell', volume: '5' });
  addOn();
  await wait(SECOND_MS);
  const stored = await db.read.selectFrom('trades').select(['side', 'volume']).orderBy('side').execute();
  expect(stored).toEqual([
    { side: 'buy', volume: '2' },
    { side: 'sell', volume: '3' },
  ]);
});

test('a fill without our id goes to the order that it fits, when both replies are lost', async () => {
  const { account, guard, wait, setFaults } = await laggingGuard({});
  const [lost, filled] = ['1.08', '1.09'].map((sl) => ({ ...BUY, type: 'market', sl }));
  const execute = account.execute.bind(account);
  account.execute = (command) => {
    setFaults({ losesNextReply: true });
    return command.sl === filled.sl
      ? execute({ ...command, clientId: null })
      : { status: 'done', orderId: null };
  };
  const both = () => Promise.all([guard.placeOrder('a', lost), guard.placeOrder('b', filled)]);
  await Promise.all([both(), wait(10 * SECOND_MS)]);
  expect(await both()).toMatchObject([{ result: 'error', reason: 'brokerRejected' }, { result: 'placed' }]);
});

test.each([
  [
    { orderType: 'limit', price: '1.08' },
    { type: 'limit', price: '1.09' },
  ],
  [{ sl: '1.08' }, { type: 'market', sl: '1.09' }],
])('%o from a terminal is not taken for our %o, which never arrived', async (theirs, ours) => {
  const { account, guard, open, price, wait, setFaults, holdBack } = await laggingGuard({});
  const [arrive] = holdBack(() => open(theirs));
  price('1.1');
  account.execute = () => ({ status: 'done', orderId: null });
  setFaults({ losesNextReply: true });
  const place = () => guard.placeOrder('a', { ...BUY, ...ours });
  const answer = place();
  await wait(50);
  arrive();
  await Promise.all([answer, wait(10 * SECOND_MS)]);
  expect(await place()).toMatchObject({ result: 'error', reason: 'brokerRejected' });
});

test('while a payout is in doubt, a new position is not valued at a price from before it opened', async () => {
  const { account, guard, open, price, holdBack, wait } = await laggingGuard({ dailyLossLimit: '500' });
  open({ orderType: 'limit', price: '1.2', side: 'sell' });
  await wait(SECOND_MS);
  const [, opened] = holdBack(() => {
    account.transfer('-2000');
    price('1.11');
    open();
  });
  opened();
  await wait(2 * SECOND_MS);
  expect(guard.view()).toMatchObject({ dayStart: '98000', lockouts: [], positions: [{ profit: '0' }] });
});

test.each([
  ['balance', false],
  ['equity', false],
  ['equity', true],
])(
  'a payout booked before the reset and seen after it closes nothing (day from %s; a tick overtook it: %s)',
  async (dayStartBasis, isOvertaken) => {
    const { guard, account, open, price, holdBack, wait } = await laggingGuard({
      dailyLossLimit: '2000',
      dayStartBasis,
    });
    open();
    price('1.098');
    await wait(MINUTE_MS - 10);
    const [update] = holdBack(() => account.transfer('-2500'));
    if (isOvertaken) price('1.098');
    await wait(15);
    update();
    await wait(3 * SECOND_MS);
    expect(guard.view()).toMatchObject({
      dayStart: dayStartBasis === 'balance' ? '97500' : '97300',
      lockouts: [],
    });
    expect(account.record.holdings).toHaveLength(1);
  },
);

test('credit given before the reset and seen after it is no part of the day’s start', async () => {
  const { guard, account, open, price, holdBack, wait } = await laggingGuard({ dailyLossLimit: '2000' });
  open();
  await wait(MINUTE_MS - 10);
  const [update] = holdBack(() => account.grantCredit('3000'));
  price('1.098');
  await wait(15);
  update();
  await wait(3 * SECOND_MS);
  expect(guard.view()).toMatchObject({ dayStart: '99800', lockouts: [] });
});

test('a day that opens while a held symbol is quoted at zero starts from the broker’s last equity', async () => {
  const { guard, open, price, wait } = await laggingGuard({ dailyLossLimit: '2000' });
  open();
  open({ symbol: 'XAUUSD' });
  await wait(MINUTE_MS - 5 * SECOND_MS);
  price('1.101');
  price('0');
  price('2501', 'XAUUSD');
  await wait(6 * SECOND_MS);
  expect(guard.view().dayStart).toBe('100100');
  expect(guard.view().warnings.map(({ code }) => code)).toContain('dayStartEstimated');
});

test('the stored state is no larger after 240 trades of a day than after 120', async () => {
  const rules = { armed: true, dailyLossLimit: '5000', requireSL: true, maxIdeaLoss: '900' };
  const { db, open, close, price, wait } = await laggingGuard(rules, { startAt: '2027-01-12T01:00:00Z' });
  const sizes = [];
  for (let count = 1; count <= 240; count += 1) {
    price('1.1');
    close(open());
    await wait(20 * SECOND_MS);
    if (count % 120 === 0)
      sizes.push((await db.read.selectFrom('guards').select('state').executeTakeFirst()).state.length);
  }
  expect(sizes[1]).toBeLessThan(sizes[0] * 1.05);
});
