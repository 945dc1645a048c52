import { fitStops } from '@risk-guardian/core/stops';
import { DAY_MS, HOUR_MS } from '@risk-guardian/core/values';
import { expect, test } from 'vitest';
import { EURUSD } from '../testing/scripted-account';
import { guardedAccount, pastTrade } from './testing/guarded-account';

/** A floor at 9,600 and its line at 9,700. */
const STOPS = { dailyLossLimit: '400', autoProtectBufferPct: '25', protectiveStops: true };
const GRACE_MS = 30_000;

const stopsAtBroker = async (account) => (await account.atBroker()).positions.map(({ sl }) => sl);

async function withFittedStop(rules = {}, broker = {}) {
  const account = await guardedAccount({ ...STOPS, ...rules }, broker);
  const { id } = await account.openElsewhere();
  await account.server.advance(GRACE_MS);
  return Object.assign(account, { positionId: id });
}

test('a stop set at the nearest allowed is tightened once the price has moved away', async () => {
  const account = await withFittedStop({}, { symbols: [{ ...EURUSD, stopsLevel: 400 }] });
  expect(await stopsAtBroker(account)).toEqual(['1.096']);
  await account.quote('1.099');
  await account.server.advance(GRACE_MS);
  await account.quote('1.102');
  await account.server.advance(HOUR_MS);
  expect(await account.atBroker()).toMatchObject({ positions: [{ sl: '1.097' }], requests: 2 });
});

test('a missing stop is counted down, shown beforehand, set once and told', async () => {
  const account = await guardedAccount(STOPS);
  await account.openElsewhere();
  await account.server.advance(GRACE_MS - 1);
  expect((await account.view()).stops).toMatchObject([
    { setBy: null, graceEndsAt: '2027-01-12T10:00:30.000Z', willBeFitted: true },
  ]);
  const foreseen = fitStops(await account.trader.ok('GET', `${account.path}/stops/context`));
  expect([foreseen.stops[0].to, ...(await stopsAtBroker(account))]).toEqual(['1.097', null]);

  await account.server.advance(HOUR_MS);
  await account.server.restart();
  expect(await account.atBroker()).toMatchObject({ positions: [{ sl: '1.097' }], requests: 1 });
  expect(await account.view()).toMatchObject({
    stops: [{ setBy: 'guard' }],
    protection: 'protected',
    requestsToday: 1,
  });
  expect(await account.logged('stopSet')).toMatchObject([
    { reason: 'dailyLoss', detail: { stop: { from: null, to: '1.097' } } },
  ]);
});

test('the target stays, and a later position has its own 30 seconds', async () => {
  const account = await guardedAccount(STOPS);
  await account.order({ tp: '1.2' });
  await account.server.advance(20_000);
  await account.openElsewhere({ symbol: 'XAUUSD' });
  await account.server.advance(10_000);
  expect(await stopsAtBroker(account)).toEqual(['1.097', null]);
  await account.server.advance(20_000);
  expect((await account.view()).positions).toMatchObject([{ sl: '1.0985', tp: '1.2' }, { sl: '2498.5' }]);
});

test('commission paid at entry is not counted twice', async () => {
  const history = [pastTrade('7', 30, { commission: '-7' })];
  const account = await withFittedStop({}, { history, symbols: [{ ...EURUSD, commissionPerLot: '7' }] });
  await account.quote((await stopsAtBroker(account))[0]);
  expect((await account.atBroker()).balance).toBe('9700');
  expect(await account.logged('autoClose')).toMatchObject([
    { detail: { receipt: { closes: [{ net: '-300' }] } } },
  ]);
});

test.each([
  ['MT5', 60_000],
  ['MT4', 3 * DAY_MS],
])(
  'on %s, a fitted stop that filled while the server was down has its receipt afterwards',
  async (platform, downMs) => {
    const account = await withFittedStop({}, { platform });
    await account.act('link', { up: false });
    await account.quote('1.0969');
    await account.quote('1.08');
    await account.server.restart();
    await account.server.advance(downMs);
    await account.act('link', { up: true });
    const receipt = {
      isFittedStop: true,
      closes: [{ price: '1.0969', net: '-310' }],
      balanceBefore: '10000',
      balanceAfter: '9690',
    };
    expect(await account.logged('autoClose')).toMatchObject([
      { at: '2027-01-12T10:00:30.000Z', detail: { receipt } },
    ]);
    expect(await account.alerts()).toContain('autoClose');
    expect(await account.logged('breach')).toEqual([]);
  },
);

test('a stop that the trader has tightened, or a close of theirs, is no auto-close', async () => {
  const account = await withFittedStop();
  await account.act('modify', { id: account.positionId, sl: '1.099' });
  expect((await account.view()).stops).toMatchObject([{ setBy: 'trader' }]);
  await account.quote('1.099');
  await account.openElsewhere();
  await account.server.advance(GRACE_MS);
  await account.close();
  expect(await account.logged('stopSet')).toHaveLength(2);
  expect(await account.logged('autoClose')).toEqual([]);
});

test('an MT4 remainder keeps its fitted stop', async () => {
  const account = await withFittedStop({}, { platform: 'MT4' });
  await account.close({ volume: '0.4' });
  expect((await account.view()).stops).toMatchObject([{ setBy: 'guard' }]);
  await account.quote('1.097');
  expect(await account.logged('autoClose')).toMatchObject([
    { detail: { receipt: { closes: [{ volume: '0.6', net: '-180' }] } } },
  ]);
});

test('a stop undone three times in an hour is left alone until the reset', async () => {
  const account = await withFittedStop();
  for (let undone = 0; undone < 3; undone++) {
    await account.act('modify', { id: account.positionId, sl: null });
    await account.server.advance(GRACE_MS);
  }
  await account.server.advance(2 * HOUR_MS);
  expect(await account.atBroker()).toMatchObject({ positions: [{ sl: null }], requests: 3 });
  expect((await account.view()).protectionReasons.map(({ code }) => code)).toEqual([
    'noStopAtBroker',
    'stopOverridden',
  ]);
  expect((await account.alerts()).filter((kind) => kind === 'stopOverridden')).toHaveLength(1);
  await account.server.moveTo('2027-01-13T00:00:01Z');
  expect(await stopsAtBroker(account)).toEqual(['1.097']);
});

test('refused stop requests end at 200 a day', async () => {
  const account = await guardedAccount(STOPS);
  await account.openElsewhere();
  await account.act('automation', { allowed: false });
  await account.server.advance(2 * HOUR_MS);
  expect((await account.atBroker()).requests).toBe(200);
});

test('a stop waits for a closed market to open, and keeps its requests for then', async () => {
  const account = await guardedAccount(STOPS);
  await account.openElsewhere();
  await account.act('market', { symbol: 'EURUSD', open: false });
  await account.server.advance(2 * HOUR_MS);
  expect((await account.atBroker()).requests).toBeLessThan(15);
  await account.act('market', { symbol: 'EURUSD', open: true });
  await account.quote('1.1');
  await account.server.advance(1000);
  expect(await stopsAtBroker(account)).toEqual(['1.097']);
});

test('a trailing floor that has risen draws in the trader’s own stop, once half the buffer is gone', async () => {
  const trailing = { dailyLossLimit: null, maxDrawdown: '400', drawdownType: 'trailing', trailOn: 'equity' };
  const account = await guardedAccount({ ...STOPS, ...trailing });
  await account.order({ sl: '1.097' });
  await account.quote('1.1005');
  await account.server.advance(GRACE_MS);
  expect(await stopsAtBroker(account)).toEqual(['1.097']);
  await account.quote('1.1006');
  await account.server.advance(GRACE_MS);
  expect(await stopsAtBroker(account)).toEqual(['1.0976']);
});

test('the risk rule binds a missing stop, closes a position already past it, and spares a stop that passed', async () => {
  const account = await guardedAccount({ ...STOPS, riskPerTradePct: '1' });
  await account.order({ volume: '0.1', sl: '1.09' });
  await account.openElsewhere({ symbol: 'XAUUSD', volume: '0.5' });
  await account.quote('2499', 'XAUUSD');
  await account.setRules({ riskPerTradePct: '0.9', confirmClose: true });
  await account.server.advance(GRACE_MS);
  expect(await stopsAtBroker(account)).toEqual(['1.09', '2498.2']);

  await account.openElsewhere({ volume: '0.5' });
  await account.quote('1.098');
  await account.server.advance(GRACE_MS);
  expect(await account.heldAtBroker()).toEqual(['0.1 EURUSD', '0.5 XAUUSD']);
  expect(await account.logged('autoClose')).toMatchObject([{ reason: 'risk' }]);
});

test.each([
  ['an investor password', {}, { asInvestor: true }],
  ['auto-protect off', { autoProtect: false }, {}],
])('no stop is set with %s', async (_, rules, broker) => {
  const account = await withFittedStop(rules, broker);
  expect(await account.atBroker()).toMatchObject({ positions: [{ sl: null }], requests: 0 });
  expect((await account.view()).stops).toMatchObject([{ willBeFitted: false }]);
});

test('a hedge gets no stops, and its swings do not have the other stops fitted again and again', async () => {
  const account = await withFittedStop();
  await account.openElsewhere({ symbol: 'XAUUSD', volume: '0.2' });
  await account.openElsewhere({ symbol: 'XAUUSD', volume: '0.1', side: 'sell' });
  await account.quote('2498', 'XAUUSD');
  await account.server.advance(2 * GRACE_MS);
  expect(await stopsAtBroker(account)).toEqual(['1.097', null, null]);
});

test('a copier that puts back a stop just above the floor has undone the fitted one too', async () => {
  const account = await withFittedStop();
  for (let undone = 0; undone < 3; undone++) {
    await account.act('modify', { id: account.positionId, sl: '1.0961' });
    await account.server.advance(GRACE_MS);
  }
  expect(await account.atBroker()).toMatchObject({ positions: [{ sl: '1.0961' }], requests: 3 });
  expect(await account.alerts()).toContain('stopOverridden');
});

test('adding to a netted position without a stop is no undoing, however often', async () => {
  const account = await withFittedStop({}, { netting: true });
  for (let added = 0; added < 4; added++) {
    await account.openElsewhere();
    await account.server.advance(GRACE_MS);
  }
  expect(await stopsAtBroker(account)).toEqual(['1.0994']);
});

test('an addition to a netted position has its stop moved only if it fails the risk rule itself', async () => {
  const account = await guardedAccount({ ...STOPS, riskPerTradePct: '1' }, { netting: true });
  const stopAfterAdding = async (volume) => {
    await account.openElsewhere({ volume, sl: '1.099' });
    await account.server.advance(GRACE_MS);
    return (await stopsAtBroker(account))[0];
  };
  expect([await stopAfterAdding('0.7'), await stopAfterAdding('0.7')]).toEqual(['1.099', '1.099']);
  expect(await stopAfterAdding('1.1')).toBe('1.0996');
});

test.each([
  ['before it fills', (widen, fill) => widen().then(fill)],
  [
    'unseen after it fills',
    (widen, fill, link) =>
      link(false)
        .then(fill)
        .then(widen)
        .then(() => link(true)),
  ],
])(
  'an order from the app whose stop is widened in the terminal %s is held to the risk rule',
  async (_, play) => {
    const account = await guardedAccount({ ...STOPS, riskPerTradePct: '1' });
    await account.order({ type: 'limit', price: '1.099', sl: '1.0985' });
    const [{ id }] = (await account.atBroker()).orders;
    await play(
      () => account.act('modify', { id, sl: '1.097' }),
      () => account.quote('1.099'),
      (up) => account.act('link', { up }),
    );
    await account.server.advance(GRACE_MS);
    expect(await stopsAtBroker(account)).toEqual(['1.098']);
  },
);

test('on a day in profit, a stop that risks more than the daily limit shares the room', async () => {
  const account = await guardedAccount(STOPS, { history: [pastTrade('200', 2)] });
  await account.openElsewhere({ sl: '1.0955' });
  await account.openElsewhere({ symbol: 'XAUUSD' });
  await account.server.advance(GRACE_MS);
  expect(await stopsAtBroker(account)).toEqual(['1.0975', '2497.5']);
});

test('when a gap stops out one side of a hedge, the other’s stop is fitted to what is left', async () => {
  const account = await guardedAccount(STOPS);
  await account.order({ sl: '1.0985' });
  await account.order({ side: 'sell', sl: '1.101' });
  await account.quote('1.1025');
  await account.server.advance(GRACE_MS);
  expect(await stopsAtBroker(account)).toEqual(['1.0995']);
});
