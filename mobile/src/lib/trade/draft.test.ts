import { anAccount, NOW } from '@/testing/fixtures';
import { aContext, aQuote, EURUSD } from '@/testing/market-fixtures';

import { EMPTY_DRAFT, readDraft, sizeOnOffer, whatIsMissing } from './draft';
import { changedLevels, levelNote, partOf, sliderEnd } from './levels';
import { liveContext } from './live-context';

const read = (draft, context = aContext()) => readDraft({ ...EMPTY_DRAFT, ...draft }, context);
const note = (level, value, basis, context = aContext()) =>
  levelNote(level, { value, problem: null }, basis, context);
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
    [{ size: risk('1') }, 'Set a stop-loss'],
    [{ sl: '1.2', size: risk('1') }, 'losing side'],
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
  [{ size: lots('') }, 'Enter a volume, or a risk.'],
  [{ type: 'limit', sl: 'x' }, 'Correct the marked field.'],
])('an unfinished draft says what it lacks: %j', (draft, expected) => {
  expect(whatIsMissing({ ...EMPTY_DRAFT, ...draft }, read(draft))).toBe(expected);
});

test('a part of a position is on the step and leaves a size that can be held', () => {
  expect(partOf('0.07', '0.5', EURUSD)).toBe('0.03');
  expect(partOf('0.01', '0.5', EURUSD)).toBeNull();
  expect(partOf('0.2', '0.75', { ...EURUSD, minVolume: '0.1' })).toBeNull();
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
