import { DAY_MS, MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import { expect, test } from 'vitest';
import { BUY, laggingGuard } from './testing/lagging-guard';

const DAILY = { armed: true, dailyLossLimit: '500', autoProtectBufferPct: '10' };
const NOON = '2027-01-12T12:00:00Z';

test.each([
  ['from the start', 35 * SECOND_MS],
  ['after a step', 0],
])('with the clock 35 s ahead %s, a loss past the line is closed', async (_when, aheadMs) => {
  const { guard, account, open, price, wait, setClockAhead } = await laggingGuard(DAILY, {
    startAt: NOON,
    aheadMs,
  });
  open();
  setClockAhead(35 * SECOND_MS);
  for (const bid of ['1.1001', '1.1002', '1.1003', '1.1004']) {
    await wait(20 * SECOND_MS);
    price(bid);
  }
  expect(guard.view().protection).not.toBe('unprotected');
  expect(guard.clockSkewMs).toBe(35 * SECOND_MS);
  expect(await guard.previewOrder({ ...BUY, type: 'market' })).toMatchObject({ result: 'allowed' });
  price('1.094');
  await wait(SECOND_MS);
  expect(account.record.holdings).toEqual([]);
});

test('a clock that is a day ahead for a second ends no lockout and moves no floor', async () => {
  const { guard, open, price, wait, setClockAhead } = await laggingGuard(DAILY, { startAt: NOON });
  open();
  price('1.0954');
  await wait(SECOND_MS);
  const { dailyFloor, lockouts, resetsAt } = guard.view();
  expect(lockouts).toMatchObject([{ cause: 'dailyLoss' }]);
  for (const aheadMs of [DAY_MS, 0]) {
    setClockAhead(aheadMs);
    price('1.0955');
    guard.reconcile();
    await wait(SECOND_MS);
    expect(guard.view()).toMatchObject({ dailyFloor, lockouts, resetsAt });
  }
});

test.each([
  ['away from the broker’s', 0, -20 * SECOND_MS],
  ['to the broker’s', 20 * SECOND_MS, 0],
])('a clock put back 20 s, %s, holds up no retry', async (_way, aheadMs, thenMs) => {
  const { account, open, price, wait, setFaults, setClockAhead } = await laggingGuard(DAILY, {
    startAt: NOON,
    aheadMs,
  });
  open();
  setFaults({ closesToRequote: 6 });
  price('1.0954');
  await wait(SECOND_MS / 2);
  setClockAhead(thenMs);
  for (let second = 0; second < 9; second += 1) {
    price('1.0954');
    await wait(SECOND_MS);
  }
  expect(account.record.holdings).toEqual([]);
});

test('the day is reset by the broker’s time when ours is ahead', async () => {
  const { guard, open, price, wait } = await laggingGuard(DAILY, {
    startAt: '2027-01-12T23:58:00Z',
    aheadMs: 35 * SECOND_MS,
  });
  open();
  for (let step = 1; step <= 11; step += 1) {
    await wait(10 * SECOND_MS);
    price((1.1 - step / 10_000).toFixed(4));
  }
  expect(guard.view()).toMatchObject({ dayStart: '100000', dailyUsed: '110' });
  await wait(11 * SECOND_MS);
  expect(guard.view()).toMatchObject({
    dayStart: '99890',
    warnings: expect.not.arrayContaining([expect.objectContaining({ code: 'dayStartEstimated' })]),
  });
});

test('a server started a day ahead finds today again once its clock is mended', async () => {
  const { guard, open, close, price, wait, setClockAhead } = await laggingGuard(DAILY, {
    startAt: NOON,
    aheadMs: DAY_MS,
  });
  const ticket = open();
  price('1.098');
  close(ticket);
  open();
  setClockAhead(0);
  for (const bid of ['1.09801', '1.09802', '1.098']) {
    price(bid);
    await wait(4 * SECOND_MS);
  }
  await wait(MINUTE_MS);
  expect(guard.view()).toMatchObject({ resetsAt: Date.parse('2027-01-13T00:00:00Z'), dailyUsed: '200' });
});
