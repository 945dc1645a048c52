import { DAY_MS, HOUR_MS } from '@risk-guardian/core/values';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { guardedAccount, pastTrade } from './testing/guarded-account';

const correct = (account, body) => account.trader.ok('PATCH', `${account.path}/baseline`, body);
const preview = (account, body) => account.trader.ok('POST', `${account.path}/rules/preview`, body);
const lockouts = async (account) =>
  (await account.view()).lockouts.map(({ cause, causedBy }) => `${cause} by ${causedBy ?? 'trading'}`);
const faults = async (account) =>
  (await account.events())
    .map(({ kind }) => kind)
    .filter((kind) => kind === 'breach' || kind === 'ruleBreak');
const down = (loss, rules = {}) => guardedAccount(rules, { history: [pastTrade(`-${loss}`, 2)] });

describe('an edit is not a loss', () => {
  test('a limit set too tight is no breach, also after a restart, and mending it ends the lockout', async () => {
    const account = await down(400);
    await account.setRules({ dailyLossLimit: '300' });
    await account.server.restart();
    expect(await lockouts(account)).toEqual(['dailyLoss by edit']);
    await account.setRules({ dailyLossLimit: '410' });
    expect(await lockouts(account)).toEqual(['dailyLoss by edit']);
    await account.setRules({ dailyLossLimit: '500' });
    expect(await lockouts(account)).toEqual([]);
    expect(await faults(account)).toEqual([]);
    expect(await account.order({ volume: '0.1', sl: '1.099' })).toMatchObject({ result: 'placed' });
  });

  test('one wrong digit in a correction can be corrected again', async () => {
    const account = await guardedAccount({ dailyLossLimit: '500' });
    await correct(account, { dayStart: '19000' });
    expect(await lockouts(account)).toEqual(['dailyLoss by edit']);
    await correct(account, { dayStart: '10000' });
    expect([await lockouts(account), await faults(account)]).toEqual([[], []]);
  });

  test('each line that one edit passed holds the lockout until it is mended, and it is told once', async () => {
    const account = await down(400);
    await account.setRules({ dailyLossLimit: '300', ownDailyLimit: '200', maxDrawdown: '350' });
    expect(await account.logged('lockout')).toHaveLength(1);
    await account.setRules({ dailyLossLimit: '900' });
    expect((await lockouts(account)).sort()).toEqual(['dailyLoss by edit', 'drawdown by edit']);
    await account.setRules({ ownDailyLimit: null });
    expect(await lockouts(account)).toEqual(['drawdown by edit']);
    await account.setRules({ maxDrawdown: '900' });
    expect([await lockouts(account), await faults(account)]).toEqual([[], []]);
  });

  test('a floor set above equity is no breach on later days, until equity has been above it', async () => {
    const account = await down(400, { autoProtect: false });
    await account.openElsewhere();
    await account.setRules({ maxDrawdown: '300' });
    await account.server.advance(2 * DAY_MS);
    await account.quote('1.099');
    expect(await faults(account)).toEqual([]);
    await account.quote('1.1011');
    await account.quote('1.101');
    expect(await faults(account)).toEqual(['breach']);
  });

  test('the earlier line and floor are still watched', async () => {
    const account = await down(300, { armed: false, dailyLossLimit: '500' });
    await account.openElsewhere();
    await account.act('rejectCloses', { count: 1000 });
    await account.setRules({ dailyLossLimit: '200', confirmClose: true });
    await account.quote('1.0983');
    expect(await lockouts(account)).toEqual(['dailyLoss by edit']);
    await account.quote('1.0982');
    expect([await lockouts(account), await faults(account)]).toEqual([['dailyLoss by trading'], []]);
    await account.quote('1.098');
    expect(await account.logged('breach')).toMatchObject([
      { message: expect.stringContaining('floor of $9,500.00') },
    ]);
    await account.setRules({ dailyLossLimit: '2000' });
    expect(await lockouts(account)).toEqual(['dailyLoss by trading']);
  });

  test('an edit made while the link is down is judged by the next reading', async () => {
    const account = await guardedAccount({ dailyLossLimit: '900' });
    await account.act('link', { up: false });
    const { id } = await account.openElsewhere();
    await account.quote('1.096');
    await account.act('close', { id });
    await account.server.advance(1000);
    await account.setRules({ dailyLossLimit: '300' });
    await account.act('link', { up: true });
    expect([await lockouts(account), await account.logged('breach')]).toEqual([['dailyLoss by edit'], []]);
  });

  test('a tightening that meets nothing excuses nothing', async () => {
    const account = await guardedAccount({ dailyLossLimit: '900' });
    await account.order();
    await account.setRules({ dailyLossLimit: '300' });
    await account.quote('1.097');
    expect([await lockouts(account), await faults(account)]).toEqual([['dailyLoss by trading'], ['breach']]);
  });

  test.each([
    [{ maxTradesPerDay: 2 }, { maxTradesPerDay: 3 }, 'maxTrades'],
    [{ profitTargetDaily: '15' }, { profitTargetDaily: null }, 'green'],
  ])('%j, already met, can be taken back', async (met, mended, cause) => {
    const account = await guardedAccount({}, { history: [pastTrade('10', 3), pastTrade('10', 2)] });
    await account.setRules(met);
    expect(await lockouts(account)).toEqual([`${cause} by edit`]);
    await account.setRules(mended);
    expect([await lockouts(account), await faults(account)]).toEqual([[], []]);
  });

  test('a lock refuses the mending edit', async () => {
    const account = await down(400);
    await account.setRules({ dailyLossLimit: '300' });
    await account.lock();
    await expect(account.setRules({ dailyLossLimit: '900' })).rejects.toMatchObject({ code: 'rulesLocked' });
  });

  test('mending is a rule break while another lockout runs, and so is disarming', async () => {
    const cooling = await guardedAccount({ cooldownMinutes: 30 });
    await cooling.order();
    await cooling.quote('1.099');
    await cooling.close();
    await cooling.setRules({ dailyLossLimit: '50' });
    await cooling.setRules({ dailyLossLimit: '500' });
    expect([await lockouts(cooling), await faults(cooling)]).toEqual([
      ['cooldown by trading'],
      ['ruleBreak'],
    ]);

    const disarmed = await down(400);
    await disarmed.setRules({ dailyLossLimit: '300' });
    await disarmed.setRules({ armed: false });
    expect(await faults(disarmed)).toEqual(['ruleBreak']);
  });

  test('a payout that reaches the floor is no breach, and its lockout can be ended', async () => {
    const account = await guardedAccount(
      { maxDrawdown: '600', drawdownType: 'trailing' },
      { history: [pastTrade('800', 50)] },
    );
    await account.act('cash', { amount: '-700' });
    expect(await lockouts(account)).toEqual(['drawdown by payout']);
    await correct(account, { peak: '10100' });
    expect([await lockouts(account), await faults(account)]).toEqual([[], []]);
  });
});

describe('a preview', () => {
  test('foretells the lockouts of any run of edits, none of which is a breach', async () => {
    const account = await guardedAccount(
      {},
      { history: [pastTrade('-600', 30), pastTrade('20', 3), pastTrade('10', 2)] },
    );
    await account.openElsewhere();
    await account.quote('1.0999');
    await account.close();
    const oneOf = (...values) => fc.constantFrom(...values);
    const edit = fc.record(
      {
        maxDrawdown: oneOf(null, '500', '600', '2000'),
        dailyLossLimit: oneOf(null, '100'),
        autoProtect: oneOf(true, true, false),
        autoProtectBufferPct: oneOf('0', '10'),
        maxTradesPerDay: oneOf(null, 1, 3, 4),
        profitTargetDaily: oneOf(null, '5', '20', '21'),
        resetTime: oneOf('00:00', '07:30', '09:30'),
      },
      { requiredKeys: [] },
    );
    for (const body of fc.sample(edit, { seed: 11, numRuns: 80 })) {
      const before = await account.lockoutCauses();
      const { startsLockouts, endsLockouts } = await preview(account, body);
      await account.setRules(body);
      const foretold = [...before.filter((cause) => !endsLockouts.includes(cause)), ...startsLockouts];
      expect((await lockouts(account)).sort(), JSON.stringify(body)).toEqual(
        foretold.map((cause) => `${cause} by edit`).sort(),
      );
    }
    expect(await account.logged('breach')).toEqual([]);
  });

  test('shows the floors, the lockout and the closes, and changes nothing', async () => {
    const account = await guardedAccount({ dailyLossLimit: '500' });
    await account.order();
    await account.quote('1.099');
    const events = await account.events();
    expect(await preview(account, { dailyLossLimit: '100' })).toMatchObject({
      figures: {
        equity: '9900',
        before: { limits: { dailyLoss: { floor: '9500' } } },
        after: { limits: { dailyLoss: { floor: '9900' } } },
      },
      startsLockouts: ['dailyLoss'],
      closes: [{ symbol: 'EURUSD', volume: '1' }],
      isRuleBreak: false,
    });
    expect(await account.view()).toMatchObject({ dailyFloor: '9500', positions: { length: 1 } });
    expect(await account.events()).toEqual(events);
  });

  test('shows that a new clock wipes today’s loss and drops a correction', async () => {
    const account = await down(400, { dailyLossLimit: '900' });
    await correct(account, { dayStart: '10010' });
    expect(await preview(account, { resetTime: '09:00' })).toMatchObject({
      figures: { before: { dailyUsed: '410', tradesToday: 1 }, after: { dailyUsed: '0', tradesToday: 0 } },
      dropsCorrection: true,
    });
  });

  test('shows what a correction would start, and what an edit would end', async () => {
    const account = await guardedAccount({ dailyLossLimit: '500' });
    const effects = await account.trader.ok('POST', `${account.path}/baseline/preview`, {
      dayStart: '19000',
    });
    expect(effects.startsLockouts).toEqual(['dailyLoss']);
    await correct(account, { dayStart: '19000' });
    expect(await preview(account, { dailyLossLimit: null })).toMatchObject({
      endsLockouts: ['dailyLoss'],
      isRuleBreak: false,
    });
  });
});

test.each([
  [{ autoProtectBufferPct: '100' }, 'must be under 100%'],
  [{ maxDrawdown: '10001' }, 'more than the start balance of 10,000'],
  [{ startBalance: '900' }, 'more than the start balance of 900'],
  [{ dailyLossLimit: '50000' }, 'more than the account holds'],
])('%j is refused', async (edit, words) => {
  const account = await guardedAccount({ maxDrawdown: '1000' });
  await expect(account.setRules(edit)).rejects.toMatchObject({
    code: 'invalid',
    message: expect.stringContaining(words),
  });
});

describe('an edit that would trade', () => {
  test.each([
    [
      { protectiveStops: true },
      { stops: [{ sl: '1.05', newSl: '1.09525' }], closes: [] },
      'set the stop of 1 open position',
    ],
    [
      { maxFloatingLoss: '90' },
      { stops: [], closes: [{ symbol: 'EURUSD' }] },
      'close 1 open position at once',
    ],
  ])('%j is shown, and needs confirming', async (edit, effects, words) => {
    const account = await guardedAccount({ armed: false, dailyLossLimit: '500' });
    await account.openElsewhere({ sl: '1.05' });
    await account.quote('1.099');
    expect(await preview(account, edit)).toMatchObject(effects);
    await expect(account.setRules(edit)).rejects.toMatchObject({
      code: 'confirmClose',
      message: expect.stringContaining(words),
    });
    await account.setRules({ ...edit, confirmClose: true });
    expect(await faults(account)).toEqual([]);
  });

  test('a stop that the guard is about to set anyway holds up no other edit', async () => {
    const account = await guardedAccount({ dailyLossLimit: '500', protectiveStops: true });
    await account.openElsewhere();
    expect((await preview(account, { minRR: '2', dailyLossLimit: '600' })).stops).toEqual([]);
  });
});

test('a breach is dismissed by picking a new phase, and by no other edit', async () => {
  const account = await guardedAccount({ presetId: 'ftmo:2-step:phase-2:10000' });
  await account.openElsewhere();
  await account.quote('1.094');
  await account.server.advance(DAY_MS);
  await account.setRules({ presetId: 'ftmo:2-step:phase-2:10000', minRR: '2' });
  expect((await account.view()).protection).toBe('breached');
  await account.setRules({ presetId: 'ftmo:2-step:phase-1:10000' });
  expect((await account.view()).protection).toBe('protected');
});

describe('the daily lock', () => {
  test('holds over resets that were missed, and runs to its end when switched off', async () => {
    const account = await guardedAccount({ minRR: '2', lockDaily: true });
    await account.act('link', { up: false });
    await account.server.advance(3 * DAY_MS);
    await account.server.restart();
    expect((await account.view()).rules.lockedUntil).toBe('2027-01-16T00:00:00.000Z');
    await account.setRules({ lockDaily: false });
    await expect(account.setRules({ minRR: '1' })).rejects.toMatchObject({ code: 'rulesLocked' });
    await account.server.advance(14 * HOUR_MS);
    expect((await account.setRules({ minRR: '1' })).rules.lockedUntil).toBeNull();
  });

  test('cannot be switched off from the offline queue', async () => {
    const account = await guardedAccount({ lockDaily: true });
    const { status } = await account.trader.request('PATCH', `${account.path}/rules?only=tighten`, {
      lockDaily: false,
    });
    expect(status).toBe(409);
  });
});

describe('the zone in Settings', () => {
  const setZone = (account, resetTimezone) => account.trader.ok('PATCH', '/me', { resetTimezone });

  test('is followed by a locked account once its lock has ended, with sessions at their hours', async () => {
    const account = await guardedAccount({ sessions: [{ days: [2], start: '09:00', end: '11:00' }] });
    await account.lock();
    await setZone(account, 'Asia/Tokyo');
    expect((await setZone(account, 'Europe/Prague')).unmovedAccounts).toMatchObject([{ reason: 'locked' }]);
    await account.server.restart();
    expect((await account.view()).rules.resetTimezone).toBe('UTC');
    await account.server.advance(15 * HOUR_MS);
    await expect
      .poll(async () => (await account.view()).rules)
      .toMatchObject({ resetTimezone: 'Europe/Prague', sessionTimezone: 'UTC' });
  });

  test('waits for another reset rather than lock a trader out unasked', async () => {
    const account = await down(400, { maxTradesPerDay: 1 });
    await account.lock();
    await setZone(account, 'America/New_York');
    await account.server.advance(15 * HOUR_MS);
    expect([(await account.view()).rules.resetTimezone, await lockouts(account)]).toEqual(['UTC', []]);
    await account.server.advance(DAY_MS);
    await expect.poll(async () => (await account.view()).rules.resetTimezone).toBe('America/New_York');
  });
});

describe('limits used', () => {
  const told = async (account) =>
    (await account.trader.ok('GET', '/notifications')).notifications
      .filter(({ kind }) => kind === 'limitUsed')
      .map(({ title }) => title.replace(/ \(.*/, ''))
      .reverse();

  test('half and four fifths of the nearer limit are each told once a day', async () => {
    const account = await guardedAccount({ dailyLossLimit: '900', ownDailyLimit: '400' });
    await account.order();
    for (const price of ['1.0981', '1.098', '1.1', '1.0975', '1.0968', '1.1', '1.0967'])
      await account.quote(price);
    expect(await told(account)).toEqual([
      '50% of your own daily stop is used',
      '80% of your own daily stop is used',
    ]);
  });

  test('an account left half way to its floor is not told again on idle days', async () => {
    const account = await down(600, { maxDrawdown: '1000' });
    await account.server.advance(3 * DAY_MS);
    expect(await told(account)).toEqual(['50% of your maximum drawdown is used']);
  });

  test('the own daily stop locks out as the daily limit does, and is no breach', async () => {
    const account = await guardedAccount({ dailyLossLimit: '900', ownDailyLimit: '400' });
    await account.order();
    await account.quote('1.0955');
    expect([await lockouts(account), await faults(account), await account.heldAtBroker()]).toEqual([
      ['dailyLoss by trading'],
      [],
      [],
    ]);
  });
});

test('disarmed, a lockout does not claim that trading is paused', async () => {
  const account = await down(400, { armed: false, maxTradesPerDay: 1 });
  const { notifications } = await account.trader.ok('GET', '/notifications');
  expect(notifications.find(({ kind }) => kind === 'lockout').body).toContain('orders still pass');
});
