import { describe, expect, onTestFinished, test } from 'vitest';
import { openTestDatabase } from '../db/testing/test-database';
import { ManualClock } from '../time/manual-clock';
import { IDLE_LINK, SYMBOL_NAMES, handDrivenGuards, quoteAt } from './testing/hand-driven';

/** Five lots, a line at 99,100, and a bridge that says only what the test has it say. */
async function guarded(rules = {}, reply = new Promise(() => {})) {
  const clock = new ManualClock(Date.parse('2027-02-03T09:30:00Z'));
  const [closes, reads, alerts] = [[], [], []];
  const link = {
    ...IDLE_LINK,
    send: (command) => {
      closes.push(command.positionId);
      return reply;
    },
    read: () => new Promise((resolve) => reads.push(resolve)),
  };
  const db = await openTestDatabase();
  const { guards, open } = handDrivenGuards({ clock, db, link, onAlert: ({ kind }) => alerts.push(kind) });
  onTestFinished(() => guards.close());
  const { guard, listener, snapshot } = await open('trader', {
    dailyLossLimit: '1000',
    autoProtectBufferPct: '10',
    ...rules,
  });
  const tick = (sequence, equity, prices, at = clock.now()) =>
    listener.ticked({
      sequence,
      equity,
      quotes: Object.entries(prices).map(([symbol, price]) => quoteAt(symbol, price, at)),
    });
  return { clock, guards, guard, listener, snapshot, closes, reads, alerts, tick };
}

test('every close leaves inside the tick, the largest loser first, and again each second without a reply', async () => {
  const { clock, closes, tick } = await guarded();
  tick(1, '99100', { AUDUSD: '0.993', GBPUSD: '0.997', EURUSD: '1.001' });
  expect(closes).toEqual(['40000002', '40000001', '40000003', '40000004', '40000000']);
  await clock.advanceBy(2000);
  expect(closes).toHaveLength(15);
});

test('a position that joins an auto-close late has its own five seconds before it counts as stuck', async () => {
  const { clock, guard, listener, snapshot, alerts, tick } = await guarded();
  tick(1, '99100', { AUDUSD: '0.991' });
  const flat = { ...snapshot, balance: '99100', equity: '99100', positions: [], deals: [] };
  listener.updated({ ...flat, sequence: 2 });
  await clock.advanceBy(7000);
  const opened = { ...snapshot.positions[0], id: '40000009', openAt: clock.now() };
  listener.updated({ ...flat, sequence: 3, positions: [opened] });
  await clock.advanceBy(4999).then(() => guard.flush());
  expect(alerts).not.toContain('closeFailing');
  await clock.advanceBy(1).then(() => guard.flush());
  expect(alerts).toContain('closeFailing');
});

const refusedFor = (cause) => Promise.resolve({ status: 'refused', cause, message: 'No.' });

test('a close that a shut market refused waits, and leaves again with that symbol’s next tick', async () => {
  const { clock, guard, closes, tick } = await guarded({}, refusedFor('marketClosed'));
  tick(1, '99100', { AUDUSD: '0.991' });
  await guard.flush();
  await clock.advanceBy(9000);
  expect(closes).toHaveLength(5);
  tick(2, '99100', { GBPUSD: '1' });
  expect(closes.slice(5)).toEqual(['40000001']);
});

test.each([
  ['every 5 seconds', 5000],
  ['every 15 seconds', 15_000],
  ['every minute', 60_000],
])('a shut market that is still quoted %s is tried about once a minute', async (_, everyMs) => {
  const { clock, guard, closes, tick } = await guarded({}, refusedFor('marketClosed'));
  tick(1, '99100', { AUDUSD: '0.991' });
  for (let step = 1; step * everyMs <= 2 * 3_600_000; step++) {
    await clock.advanceBy(everyMs);
    tick(step + 1, '99100', { AUDUSD: step % 2 ? '0.99101' : '0.991' });
    await guard.flush();
  }
  const tries = closes.filter((id) => id === '40000002').length;
  expect(tries).toBeGreaterThanOrEqual(120);
  expect(tries).toBeLessThan(150);
});

test('a broker that keeps refusing is asked once a second at first, and its like refusals set off no further pass', async () => {
  const { clock, guards, closes, tick } = await guarded({}, refusedFor('other'));
  tick(1, '99100', { AUDUSD: '0.991' });
  await clock.advanceBy(5600);
  const before = closes.length;
  let reviews = 0;
  guards.events.on('changed', () => (reviews += 1));
  await clock.advanceBy(3000);
  expect({ closes: closes.length - before, reviews }).toEqual({ closes: 15, reviews: 3 });
});

test('a tick that comes before the reset’s timer starts the new day first', async () => {
  const { clock, guard, tick } = await guarded();
  const { resetsAt } = guard.view();
  clock.now = clock.stopwatchMs = () => resetsAt;
  tick(1, '100010', { EURUSD: '1.0001' });
  expect(guard.view()).toMatchObject({ resetsAt: resetsAt + 86_400_000, baseline: { dayEquity: '100000' } });
});

test('zero, stale and out-of-order readings close nothing', async () => {
  const { clock, guard, closes, tick } = await guarded();
  tick(5, '100010', { EURUSD: '1.0001' });
  tick(4, '99000', { EURUSD: '0.99' });
  tick(6, '99000', { GBPUSD: '0.99' }, clock.now() - 30_000);
  tick(7, '100010', { GBPUSD: '1' });
  tick(8, '10', { EURUSD: '0' });
  tick(9, '10', { GBPUSD: '1' });
  tick(10, '0', { EURUSD: '1.0001' });
  await clock.advanceBy(2000);
  expect(closes).toEqual([]);
  expect(guard.view().equity).toBe('100010');
});

test('a tick without equity is priced by the guard', async () => {
  const { closes, tick } = await guarded();
  tick(1, null, { EURUSD: '0.991' });
  expect(closes).toHaveLength(5);
});

describe('a fall that prices cannot explain', () => {
  test.each(['100000', '99400'])(
    'closes nothing if a fresh read shows a payout (from %s)',
    async (before) => {
      const { clock, guard, snapshot, closes, reads, tick } = await guarded();
      tick(1, before, { EURUSD: '1' });
      reads.shift()?.({ ...snapshot, sequence: 2, equity: before, deals: [] });
      await new Promise(setImmediate);
      tick(3, '97000', { EURUSD: '1' });
      const payout = {
        id: 'payout',
        kind: 'cash',
        profit: '-3000',
        commission: '0',
        swap: '0',
        at: clock.now(),
      };
      reads[0]({ ...snapshot, sequence: 4, balance: '97000', equity: '97000', deals: [payout] });
      await new Promise(setImmediate);
      await clock.advanceBy(2000);
      expect(closes).toEqual([]);
      expect(guard.view()).toMatchObject({ dayStart: '97000', dailyUsed: '0', lockouts: [] });
    },
  );

  test('closes after a second if the broker does not answer', async () => {
    const { clock, closes, tick } = await guarded();
    tick(1, '99050', { EURUSD: '1' });
    await clock.advanceBy(999);
    expect(closes).toEqual([]);
    await clock.advanceBy(1);
    expect(closes).toHaveLength(5);
  });
});

test('a spike that prices cannot explain lifts no trailing floor', async () => {
  const { guard, tick } = await guarded({ maxDrawdown: '5000', drawdownType: 'trailing', trailOn: 'equity' });
  tick(1, '180000', { EURUSD: '1.002' });
  expect(guard.view().drawdownFloor).toBe('95200');
});

test('one held symbol going silent leaves the account unprotected until it ticks again', async () => {
  const { clock, guard, alerts, tick } = await guarded();
  const others = Object.fromEntries(SYMBOL_NAMES.slice(1).map((symbol) => [symbol, '1']));
  await clock.advanceBy(20_000);
  tick(1, '100000', others);
  await clock.advanceBy(10_000);
  expect(
    (await guard.previewOrder({ symbol: 'EURUSD', side: 'buy', type: 'market', volume: '1' })).reason,
  ).toBe('guardUnavailable');
  tick(2, '100000', { EURUSD: '1' });
  await guard.flush();
  expect(alerts).toEqual(['unprotected', 'protectionRestored']);
});

test.each([
  ['is above the line', '99500', 0],
  ['agrees', '99050', 5],
])(
  'with one symbol quoted at zero, a guess past the line waits for the broker, who %s',
  async (_, equity, closed) => {
    const { snapshot, closes, reads, tick } = await guarded();
    tick(1, null, { EURUSD: '0' });
    tick(2, null, { GBPUSD: '0.99' });
    expect(closes).toEqual([]);
    reads[0]({ ...snapshot, sequence: 3, equity });
    await new Promise(setImmediate);
    expect(closes).toHaveLength(closed);
  },
);

test('on a first-in-first-out account, a close behind a position that stays is not asked for again', async () => {
  const { clock, guard, listener, snapshot, closes, tick } = await guarded(
    { maxFloatingLoss: '100' },
    refusedFor('oldestFirst'),
  );
  const [older] = snapshot.positions;
  const newer = { ...older, id: '50000000', openPrice: '1.002', openAt: clock.now() };
  tick(1, '100100', { EURUSD: '1.001' });
  listener.updated({ ...snapshot, sequence: 2, equity: '100000', positions: [older, newer], deals: [] });
  await guard.flush();
  await clock.advanceBy(20_000);
  expect(closes).toEqual(['50000000']);
  expect(guard.view().protectionReasons.map(({ code }) => code)).toContain('closeFailing');
});

test('a stop in a symbol that has no price yet is judged at its first tick', async () => {
  const { clock, guard, listener, snapshot, closes, tick } = await guarded({
    maxOpenRisk: '2500',
    protectiveStops: true,
    dailyLossLimit: null,
  });
  const symbols = new Map([...snapshot.symbols, ['NEW', { ...snapshot.symbols.get('EURUSD'), name: 'NEW' }]]);
  const wide = { ...snapshot.positions[0], id: '50000000', symbol: 'NEW', sl: '0.9', openAt: clock.now() };
  listener.synced({ ...snapshot, sequence: 1, symbols, positions: [...snapshot.positions, wide] });
  await guard.flush();
  const prices = Object.fromEntries([...symbols.keys()].map((symbol) => [symbol, '1']));
  for (const sequence of [2, 3]) {
    tick(sequence, '100000', prices);
    await clock.advanceBy(15_000);
  }
  expect(closes).toEqual(['50000000']);
});
