import fc from 'fast-check';
import { expect, test } from 'vitest';
import { big } from '../values';
import { rewardToRisk } from './checks/reward-to-risk';

test('the ratio shown is the exact one, rounded down', () => {
  const ticks = fc.integer({ min: 1, max: 200_000 });
  const nearWhole = fc.tuple(ticks, fc.integer({ min: 1, max: 9 }), fc.integer({ min: -1, max: 1 }));
  fc.assert(
    fc.property(nearWhole, fc.constantFrom('0.00001', '0.001', '0.25'), ([stop, times, off], tickSize) => {
      const [target, risk] = [stop * times + off, stop].map((count) => big(tickSize).times(count));
      expect(rewardToRisk(target, risk)).toBe(
        target.times(100).dividedToIntegerBy(risk).shiftedBy(-2).toFixed(),
      );
    }),
    { seed: 8, numRuns: 1000 },
  );
});
