import { anAccount, NOW } from '@/testing/fixtures';
import { aContext, aQuote, EURUSD } from '@/testing/market-fixtures';

import { EMPTY_DRAFT, readDraft, whatIsMissing, withLargestSize, withUnit } from './draft';
import { levelNote } from './level-note';
import { changedLevels, partOf, partProblem, sliderEnd } from './levels';
import { liveContext } from './live-context';
import { readyOrder, smallerOrder } from './request';
import { sizeOnOffer } from './size';

const asInput = (level = '') => (typeof level === 'string' ? { unit: 'price', text: level } : level);
const draftOf = ({ sl, tp, ...rest }) => ({ ...EMPTY_DRAFT, ...rest, sl: asInput(sl), tp: asInput(tp) });
const read = (draft, context = aContext()) => readDraft(draftOf(draft), context);
const sent = (draft, context = aContext()) => readyOrder(draftOf(draft), read(draft, context)).request;
const at = (price) => aContext({ quote: aQuote(price) });
const note = (level, value, basis, context = aContext(), unit = 'price') =>
  levelNote(level, unit, { value, problem: null }, basis, context);
const pips = (text) => ({ unit: 'pips', text });
const money = (text) => ({ unit: 'money', text });
const LARGEST = { by: 'largest' };
const lots = (text) => ({ by: 'lots', text });
const risk = (text) => ({ by: 'risk', text });

describe('a draft', () => {
  test('starts at the smallest size', () => {
    expect(read({}).order).toMatchObject({ volume: '0.01', sl: null, tp: null, price: null });
  });

  test('is no order while a stop cannot be read, so it is never sent without that stop', () => {
    expect(read({ sl: '1..09' })).toMatchObject({ order: null, verdict: null });
    expect(read({ type: 'limit' }).order).toBeNull();
  });

  test('drops a pending price once it is a market order again', () => {
    expect(read({ price: '1.09' }).order.price).toBeNull();
  });

  test('is sized from a risk, rounding down', () => {
    expect(read({ sl: '1,097', size: risk('0,5%') }).order.volume).toBe('0.16');
    expect(read({ type: 'limit', price: '1.099', sl: '1.097', size: risk('1') }).order.volume).toBe('0.5');
  });

  test.each([
    [{ sl: '1', size: risk('0.1') }, 'Even 0.01 lots'],
    [{ sl: '1.09', size: risk('101') }, 'over 100%'],
  ])('says why a risk gives no size', (draft, why) => {
    expect(read(draft)).toMatchObject({ order: null, volume: { problem: expect.stringContaining(why) } });
  });

  test('is offered the largest size only where size is the fault', () => {
    expect(sizeOnOffer(read({ sl: '1.098', size: lots('3') }).verdict)).toBe('2.5');
    const needsTarget = aContext({ rules: { ...anAccount().rules, minRR: '2' } });
    expect(sizeOnOffer(read({ sl: '1.098', size: lots('3') }, needsTarget).verdict)).toBeNull();
    expect(sizeOnOffer(read({ sl: '1.098' }, aContext({ equityAtStops: '9500' })).verdict)).toBeNull();
  });
});

describe('a size that is worked out', () => {
  test('follows the price', () => {
    const draft = { sl: '1.098', size: LARGEST };
    expect(['1.1', '1.1005', '1.099'].map((price) => read(draft, at(price)).order.volume)).toEqual([
      '2.5',
      '2',
      '5',
    ]);
  });

  test('goes out with leave to shrink, unless it was typed or shown as refused', () => {
    const shrinks = (size, context) => sent({ sl: '1.098', size }, context).shrinkToFit;
    expect(shrinks(LARGEST)).toBe(true);
    expect(shrinks(risk('5'))).toBe(true);
    expect(shrinks(risk('6'))).toBeUndefined();
    expect(shrinks(lots('2.5'))).toBeUndefined();
    expect(shrinks(LARGEST, aContext({ equityAtStops: '9500' }))).toBeUndefined();
  });

  test('is offered after a refusal, never larger than what was asked for', () => {
    const draft = draftOf({ sl: '1.098', size: lots('3') });
    const offered = (context) => smallerOrder(draft, '3', context)?.request;
    expect(offered(at('1.1005'))).toMatchObject({ volume: '2', sl: '1.098', shrinkToFit: true });
    expect(offered(at('1.099'))).toMatchObject({ volume: '3', shrinkToFit: true });
    expect(offered(aContext({ equityAtStops: '9500' }))).toBeUndefined();
  });

  test('is not offered where it would turn a reversal into a close', () => {
    const netted = { side: 'sell', volume: '2.8', openPrice: '1.1', sl: null };
    expect(smallerOrder(draftOf({ sl: '1.098', size: lots('6') }), '6', aContext({ netted }))).toBeNull();
  });

  test('keeps a stop in money at its price', () => {
    const draft = withLargestSize(draftOf({ sl: money('1000'), size: lots('5') }), aContext());
    expect(readDraft(draft, aContext()).order).toMatchObject({ sl: '1.098', volume: '2.5' });
  });
});

describe('a stop or target typed as a distance', () => {
  test('follows a market order’s price, and is sent as a distance', () => {
    const draft = { side: 'sell', sl: pips('20'), tp: money('200'), size: lots('0.5') };
    expect(read(draft, at('1.2')).order).toMatchObject({ sl: '1.202', tp: '1.196' });
    expect(sent(draft)).toMatchObject({ slDistance: '0.002', tpDistance: '0.004' });
    expect(sent(draft)).not.toHaveProperty('sl');
  });

  test('is measured from a pending order’s own price', () => {
    expect(sent({ type: 'limit', price: '1.09', sl: pips('20') })).toMatchObject({ sl: '1.088' });
  });

  test('is never left off an order for want of a price', () => {
    expect(read({ sl: pips('20') }, aContext({ quote: null })).order).toBeNull();
    expect(read({ sl: pips('-') }).order).toBeNull();
  });

  test('keeps its place, and the size, when its unit changes', () => {
    const draft = withUnit(draftOf({ sl: '1.098', size: risk('1') }), 'sl', 'money', aContext());
    expect(draft).toMatchObject({ sl: money('100'), size: lots('0.50') });
  });
});

describe('the live context', () => {
  test('takes the newer of the streamed and the read figures', () => {
    const streamed = (at) =>
      liveContext(aContext(), anAccount({ serverTime: at, equity: '9900' }), aQuote('1.2', at), NOW);
    expect(streamed(NOW + 1)).toMatchObject({ equity: '9900', quote: { bid: '1.2' } });
    expect(streamed(NOW - 1)).toMatchObject({ equity: '10000', quote: { bid: '1.1' } });
  });

  test('does not revive a price that the server calls dead', () => {
    expect(liveContext(aContext({ quote: null }), anAccount(), aQuote(), NOW).quote).toBeNull();
  });

  test('keeps a derived tick value over the broker’s', () => {
    const derived = aContext({ tickValue: '10', isTickValueDerived: true });
    expect(liveContext(derived, anAccount(), aQuote(), NOW).tickValue).toBe('10');
  });

  test('sees a session end, and a lockout that began ahead of the phone’s clock', () => {
    const rules = { ...anAccount().rules, sessions: [{ days: [3], start: '08:00', end: '10:01' }] };
    const reason = (account, now) =>
      read({}, liveContext(aContext(), account, undefined, now)).verdict.reason;
    expect(reason(anAccount({ rules }), NOW)).toBeNull();
    expect(reason(anAccount({ rules }), NOW + 60_000)).toBe('session');
    const lockouts = [{ cause: 'cooldown', since: NOW, until: NOW + 60_000 }];
    expect(reason(anAccount({ lockouts }), NOW - 900)).toBe('lockout');
  });
});

test('a level is explained in pips or price, and in money', () => {
  const buy = { side: 'buy', entry: '1.1', volume: '0.5' };
  expect(note('sl', '1.098', buy).hint).toBe('-$100.00 · 20 pips');
  expect(note('sl', '1.098', buy, aContext(), 'pips').hint).toBe('1.09800 · -$100.00');
  expect(note('sl', '1.098', buy, aContext(), 'money').hint).toBe('1.09800 · 20 pips');
  const gold = { ...EURUSD, digits: 2, tickSize: '0.01', contractSize: '100' };
  const sell = { side: 'sell', entry: '2400', volume: '1' };
  expect(note('tp', '2395', sell, aContext({ symbol: gold })).hint).toBe('+$500.00 · 5 away');
});

test('a level says which side it belongs on, and is never valued on the wrong one', () => {
  const sell = { side: 'sell', entry: '1.1', volume: '1' };
  expect(note('sl', null, sell)).toEqual({ hint: 'Above 1.10000' });
  expect(note('sl', '1.099', sell)).toEqual({ error: 'Must be above 1.10000' });
  expect(note('tp', '1.101', sell)).toEqual({ error: 'Must be below 1.10000' });
  expect(note('sl', '1.099', { ...sell, market: '1.098' })).toEqual({ hint: '+$100.00 · 10 pips' });
});

test.each([
  [{ type: 'limit' }, 'Enter the entry price.'],
  [{ size: risk('1') }, 'Set a stop-loss, and the size follows from your risk.'],
  [{ size: LARGEST }, 'Set a stop-loss, and the largest size follows from it.'],
  [{ sl: '1.2', size: risk('1') }, 'Sizing by risk needs a stop on the losing side.'],
  [{ sl: money('100'), size: risk('1') }, 'A stop in money needs a volume in lots.'],
  [{ size: lots('') }, 'Enter a volume, or a risk.'],
  [{ type: 'limit', sl: 'x' }, 'Correct the marked field.'],
])('an unfinished draft says what it lacks: %j', (draft, expected) => {
  expect(whatIsMissing(draftOf(draft), read(draft))).toBe(expected);
});

test('a part of a position is on the step and leaves a size that can be held', () => {
  expect(partOf('0.07', '0.5', EURUSD)).toBe('0.03');
  expect(partOf('0.01', '0.5', EURUSD)).toBeNull();
  expect(partOf('0.2', '0.75', { ...EURUSD, minVolume: '0.1' })).toBeNull();
});

test('a part that the broker would not close says why', () => {
  expect(partProblem('0.005', '1', EURUSD)).toMatch(/smallest size/);
  expect(partProblem('0.015', '1', EURUSD)).toMatch(/steps of 0.01/);
  expect(partProblem('0.95', '1', { ...EURUSD, minVolume: '0.1' })).toMatch(/leave less than 0.10/);
  expect(partProblem('2', '1', undefined)).toBe('Only 1.00 lots are open.');
  expect(partProblem('0.005', '0.005', EURUSD)).toBeNull();
});

test('the slider ends at a round size past the largest, within the broker’s', () => {
  expect(['0', '0.25', '2.5', '95', null].map((largest) => sliderEnd(largest, EURUSD))).toEqual([
    '0.1',
    '0.5',
    '5',
    '100',
    '5',
  ]);
});

test('only levels that differ in value count as changed', () => {
  expect(changedLevels({ sl: '1.09800', tp: '1.2' }, { sl: '1.098', tp: null })).toEqual({ tp: null });
});
