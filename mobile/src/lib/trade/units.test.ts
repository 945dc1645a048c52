import { big } from '@risk-guardian/core/values';

import { anAccount } from '@/testing/fixtures';
import { aContext, aPosition, EURUSD } from '@/testing/market-fixtures';

import { adverseMoves } from './adverse-move';
import { readLevel, unitsOf, writeLevel } from './units';

const USDJPY = { ...EURUSD, digits: 3, tickSize: '0.001', profitCurrency: 'JPY' };
const INDEX = { ...EURUSD, digits: 2, tickSize: '0.25', contractSize: '50' };
const PAIR = aContext();
const BUY = { side: 'buy', entry: '1.1', volume: '1' };
const SELL = { ...BUY, side: 'sell' };
const price = (level, unit, text, basis, pricing = PAIR) =>
  readLevel(level, { unit, text }, basis, pricing, null).value;

test.each([
  ['sl', 'pips', '20', BUY, '1.098'],
  ['sl', 'pips', '20', SELL, '1.102'],
  ['tp', 'points', '450', BUY, '1.1045'],
  ['tp', 'points', '450', SELL, '1.0955'],
  ['sl', 'money', '-$150', BUY, '1.0985'],
  ['sl', 'pips', '+10', { ...BUY, market: '1.2' }, '1.101'],
  ['sl', 'pips', '0', { ...BUY, market: '1.2' }, '1.1'],
  ['sl', 'pips', '0', BUY, null],
  ['sl', 'pips', '20000', BUY, null],
  ['sl', 'money', '100', { ...BUY, volume: null }, null],
])('%s in %s, typed %s', (level, unit, text, basis, expected) => {
  expect(price(level, unit, text, basis)).toBe(expected);
});

test('a yen pair’s pip is its second decimal, and an index has no pips', () => {
  expect(price('sl', 'pips', '25', { ...BUY, entry: '150.123' }, aContext({ symbol: USDJPY }))).toBe(
    '149.873',
  );
  expect(unitsOf(INDEX)).toEqual(['price', 'points', 'money']);
});

test('rounding to the tick never adds to the loss or takes from the gain', () => {
  const index = aContext({ symbol: INDEX, tickValue: '12.5' });
  const levels = (side) =>
    ['sl', 'tp'].map((level) => price(level, 'money', '110', { side, entry: '5000', volume: '1' }, index));
  expect(levels('buy')).toEqual(['4998', '5002.25']);
  expect(levels('sell')).toEqual(['5002', '4997.75']);
});

test('a level written in any unit reads back as the same price', () => {
  const pricing = aContext({ symbol: USDJPY, tickValue: '0.6734' });
  for (const side of ['buy', 'sell'])
    for (const level of ['sl', 'tp'])
      for (const unit of unitsOf(USDJPY))
        for (let ticks = -700; ticks <= 700; ticks += 37) {
          const basis = { side, entry: '148.517', volume: '0.37', market: '148.517' };
          const at = big('0.001').times(ticks).plus(basis.entry).toFixed();
          expect(price(level, unit, writeLevel(level, at, unit, basis, pricing), basis, pricing)).toBe(at);
        }
});

test('the sandbox moves a price no further than where something first acts', () => {
  const moves = (...positions) => adverseMoves(anAccount(), { equity: '10000', positions }, PAIR);
  expect(moves(aPosition()).allTheWay).toMatchObject({ by: '-0.00202', reaches: 'stop' });
  expect(moves(aPosition({ side: 'sell', sl: null })).allTheWay).toMatchObject({
    by: '0.00453',
    reaches: 'guard',
  });
  expect(moves(aPosition(), aPosition({ side: 'sell' }))).toBeNull();
  const capped = anAccount({
    rules: { ...anAccount().rules, maxIdeaLoss: '100', autoProtectBufferPct: '10' },
  });
  const { allTheWay } = adverseMoves(capped, { equity: '10000', positions: [aPosition()] }, PAIR);
  expect(allTheWay).toMatchObject({ loss: '91', reaches: 'guard' });
});
