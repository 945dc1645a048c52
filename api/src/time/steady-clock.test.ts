import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import { expect, test } from 'vitest';
import { SteadyClock } from './steady-clock';

/** `pass` lets true time go by, a second at a time, with a quote each second from brokers this far ahead of it. */
function rig() {
  const time = { trueMs: 0, aheadMs: 0 };
  const clock = SteadyClock.of({ now: () => time.trueMs + time.aheadMs, stopwatchMs: () => time.trueMs });
  function pass(delayMs, ...brokersAheadMs) {
    const readings = [];
    for (const until = time.trueMs + delayMs; time.trueMs < until;) {
      time.trueMs += SECOND_MS;
      readings.push(clock.now() - time.trueMs);
      for (const aheadMs of brokersAheadMs) clock.hearBroker(time.trueMs + aheadMs);
    }
    return readings;
  }
  return { time, clock, pass };
}

test.each([
  ['brokers confirm it, as after a suspend', [HOUR_MS], 10 * SECOND_MS, HOUR_MS],
  ['brokers contradict it', [0], 10 * MINUTE_MS, 0],
  ['no broker has been heard, at first', [], 4 * MINUTE_MS, 0],
  ['no broker has been heard for five minutes', [], 6 * MINUTE_MS, HOUR_MS],
])('a step of an hour, when %s', (_name, brokers, afterMs, aheadMs) => {
  const { time, pass } = rig();
  pass(MINUTE_MS, 0);
  time.aheadMs = HOUR_MS;
  expect(pass(afterMs, ...brokers).at(-1)).toBe(aheadMs);
});

test('a small step back is made up without the time ever going back', () => {
  const { time, pass } = rig();
  time.aheadMs = -20 * SECOND_MS;
  const readings = pass(MINUTE_MS, time.aheadMs);
  expect(readings.at(-1)).toBe(time.aheadMs);
  expect(
    Math.min(...readings.slice(1).map((reading, index) => reading - readings[index])),
  ).toBeGreaterThanOrEqual(-SECOND_MS);
});

test('one broker with wrong stamps is not taken for skew', () => {
  const { clock, pass } = rig();
  pass(3 * MINUTE_MS, HOUR_MS, -300, -HOUR_MS);
  expect([clock.leadMs, clock.systemSkewMs]).toEqual([0, 0]);
});
