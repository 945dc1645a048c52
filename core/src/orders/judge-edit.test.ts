import { expect, test } from 'vitest';
import { guardUnavailable, judgeEdit } from '.';
import { sampleContext, sampleOrder } from './testing/sample-context';

// It risks 250, and the rules allow 100.
const pending = sampleOrder({ id: 'order', type: 'limit', price: '1.24', sl: '1.2375', tp: null });
const edit = (change, context = sampleContext({ riskPerTradePct: '0.5' })) =>
  judgeEdit(pending, { price: pending.price, sl: pending.sl, tp: pending.tp, ...change }, context);

test('a tighter stop passes although the order is still too large, or cannot be checked', () => {
  expect(edit({ sl: '1.238' })).toMatchObject({ result: 'allowed', reason: null, risk: { amount: '200' } });
  expect(edit({ sl: '1.238' }, guardUnavailable('the link is down.')).result).toBe('allowed');
});

test('any other change is judged as a new order', () => {
  expect(edit({ sl: '1.237' }).reason).toBe('risk');
  expect(edit({ sl: '1.238', tp: '1.26' }).reason).toBe('risk');
  expect(edit({ price: '1.2385' }).reason).toBeNull();
  expect(edit({ price: '1.2385' }, guardUnavailable('the link is down.')).reason).toBe('guardUnavailable');
});

test('a stop tightened past the entry is invalid', () => {
  expect(edit({ sl: '1.241' }).reason).toBe('invalid');
});
