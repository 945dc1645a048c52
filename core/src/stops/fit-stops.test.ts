import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { big } from '../values';
import { fitStops } from './fit-stops';
import { areStopsTooWide, stopsWithinRoom } from './outlook';

const MARKETS = {
  EURUSD: { price: '1.1', tickSize: '0.00001', tickValue: '1' },
  XAUUSD: { price: '2000', tickSize: '0.01', tickValue: '1' },
  US30: { price: '40000', tickSize: '0.5', tickValue: '0.37' },
};
const NO_CAPS = { maxOpenRisk: null, maxFloatingLoss: null, maxIdeaLoss: null, maxOpenLots: null };

/** What a leg has made at a price. */
function profitAt({ side, openPrice, volume, tickSize, tickValue }, price) {
  const move = side === 'buy' ? big(price).minus(openPrice) : big(openPrice).minus(price);
  return move.times(volume).times(tickValue).dividedBy(tickSize);
}

function leg(id, symbol, volume, fields = {}) {
  const { price, ...pricing } = MARKETS[symbol];
  const made = {
    id,
    symbol,
    volume,
    side: 'buy',
    openPrice: price,
    currentPrice: price,
    sl: null,
    ...pricing,
  };
  const rest = {
    minDistance: '0',
    commissionPaid: '0',
    commissionDue: '0',
    standing: 'shared',
    riskBudget: null,
  };
  const whole = { ...made, ...rest, ...fields };
  return { ...whole, profit: profitAt(whole, whole.currentPrice).toFixed() };
}

/** 100,000 at the day's start, a floor at 95,000 and its line at 95,500. */
function context(legs, caps = {}, more = {}) {
  return {
    rules: { ...NO_CAPS, autoProtectBufferPct: '10', ...caps },
    limits: { dailyLoss: { amount: '5000', floor: '95000', line: '95500' }, drawdown: null, ownDaily: null },
    equity: legs.reduce((total, { profit }) => total.plus(profit), big(100000)).toFixed(),
    legs,
    ideas: [...new Set(legs.map(({ symbol }) => symbol))].map((symbol) => ({
      symbol,
      side: null,
      closedLoss: '0',
    })),
    pendingRisks: [],
    ...more,
  };
}

const fitted = (...given) =>
  Object.fromEntries(fitStops(context(...given)).stops.map(({ positionId, to }) => [positionId, to]));
const euro = (fields) => leg('euro', 'EURUSD', '10', fields);
const gold = (fields) => leg('gold', 'XAUUSD', '1', fields);

describe('with 4,500 of room', () => {
  test('a stopless position alone gets all of it, less the commission still to pay', () => {
    expect(fitted([euro()])).toEqual({ euro: '1.0955' });
    expect(fitted([euro({ commissionDue: '35' })])).toEqual({ euro: '1.09554' });
  });

  test('the trader’s own stop and pending order stay, and the rest is shared', () => {
    expect(fitted([euro(), gold({ sl: '1995', standing: 'own' })])).toEqual({ euro: '1.096' });
    expect(fitted([euro()], {}, { pendingRisks: ['9000', '1500'] })).toEqual({ euro: '1.097' });
    expect(fitted([euro(), gold({ side: 'sell' })])).toEqual({ euro: '1.09775', gold: '2022.5' });
  });

  test('own stops that no longer fit are cut, the largest first', () => {
    const own = { standing: 'own' };
    expect(fitted([euro({ sl: '1.096', ...own }), gold({ sl: '1990', ...own })])).toEqual({ euro: '1.0965' });
  });

  test('legs of one symbol and side share a price, and a nearer stop is kept', () => {
    const legs = [euro(), leg('second', 'EURUSD', '10'), leg('near', 'EURUSD', '5', { sl: '1.099' })];
    expect(fitted(legs)).toEqual({ euro: '1.098', second: '1.098' });
  });

  test('a small position takes only what 20% of the price needs', () => {
    expect(fitted([leg('small', 'EURUSD', '0.01'), gold()])).toEqual({ small: '0.88', gold: '1957.2' });
  });

  test('a symbol held on both sides is left alone, and its wide stops do not squeeze the others', () => {
    const hedge = [euro({ sl: '1' }), leg('short', 'EURUSD', '1', { side: 'sell' })];
    expect(fitted([...hedge, gold()])).toEqual({ gold: '1955' });
  });

  test('a stop is no nearer than the broker allows', () => {
    expect(fitted([euro({ currentPrice: '1.0956', minDistance: '0.0003' })])).toEqual({ euro: '1.0953' });
  });
});

test('the risk rule is measured from the open price, and a position past it gets no stop', () => {
  expect(fitted([euro({ currentPrice: '1.0995', riskBudget: '1000' })])).toEqual({ euro: '1.099' });
  expect(fitStops(context([euro({ currentPrice: '1.099', riskBudget: '1000' })]))).toEqual({
    stops: [],
    pastRisk: ['euro'],
  });
});

test('caps count from the open price, with commission and the idea’s closed losses', () => {
  const ideas = [{ symbol: 'XAUUSD', side: 'buy', closedLoss: '200' }];
  const winner = gold({ currentPrice: '2030', commissionPaid: '7' });
  expect(fitted([winner], { maxIdeaLoss: '1000' }, { ideas })).toEqual({ gold: '1993.07' });
  expect(fitted([euro(), gold()], { maxOpenRisk: '3000' })).toEqual({ euro: '1.0985', gold: '1985' });
  expect(fitted([euro(), gold()], { maxFloatingLoss: '1000' })).toEqual({ euro: '1.09955', gold: '1995.5' });
});

test('stops are too wide once they leave less than half the buffer', () => {
  const areTooWide = (sl, caps) => areStopsTooWide(context([euro({ sl })], caps));
  expect([areTooWide('1.09525'), areTooWide('1.09524')]).toEqual([false, true]);
  expect(['1.097', '1.09699'].map((sl) => areTooWide(sl, { maxOpenRisk: '3000' }))).toEqual([false, true]);
});

test('of two new stops, the one that takes the room past its end is not within it', () => {
  const both = context([euro({ sl: '1.097' }), gold({ sl: '1982' })]);
  expect([...stopsWithinRoom(both, ['euro', 'gold'], true)]).toEqual(['euro']);
  expect([...stopsWithinRoom(both, ['euro', 'gold'], false)]).toEqual(['euro', 'gold']);
});

describe('for any positions, caps and stops', () => {
  const anyLeg = fc.record({
    symbol: fc.constantFrom(...Object.keys(MARKETS)),
    hundredths: fc.integer({ min: 1, max: 300 }),
    openTicks: fc.integer({ min: -40, max: 40 }),
    stopTicks: fc.option(fc.integer({ min: 1, max: 9000 }), { freq: 2 }),
    isOwn: fc.boolean(),
    commission: fc.integer({ min: 0, max: 12 }),
  });
  const cap = fc.option(fc.integer({ min: 1500, max: 6000 }).map(String), { freq: 2 });
  const anyContext = fc
    .tuple(
      fc.array(anyLeg, { minLength: 1, maxLength: 6 }),
      fc.record({ maxOpenRisk: cap, maxIdeaLoss: cap, maxFloatingLoss: cap }),
    )
    .map(([drawn, caps]) => {
      const legs = drawn.map(({ symbol, hundredths, openTicks, stopTicks, isOwn, commission }, index) => {
        const { price, tickSize } = MARKETS[symbol];
        const side = symbol === 'XAUUSD' ? 'sell' : 'buy';
        const away = (ticks) =>
          big(tickSize)
            .times(side === 'buy' ? -ticks : ticks)
            .plus(price)
            .toFixed();
        return leg(String(index), symbol, big(hundredths).dividedBy(100).toFixed(), {
          side,
          openPrice: away(openTicks),
          sl: stopTicks === null ? null : away(stopTicks),
          standing: isOwn && stopTicks !== null ? 'own' : 'shared',
          commissionDue: String(commission),
        });
      });
      return context(legs, caps);
    });

  function afterFitting(before) {
    const { stops } = fitStops(before);
    const legs = before.legs.map((one) => {
      const stop = stops.find(({ positionId }) => positionId === one.id);
      return stop ? { ...one, sl: stop.to, standing: 'shared' } : one;
    });
    return { ...before, legs };
  }
  const holds = (check) =>
    fc.assert(
      fc.property(anyContext, (before) => check(before, afterFitting(before))),
      { seed: 14, numRuns: 400 },
    );

  test('fitting only adds or tightens, on the grid and clear of the price', () => {
    holds((before, after) =>
      after.legs.forEach((one, index) => {
        const earlier = before.legs[index].sl;
        expect(big(one.sl).mod(one.tickSize).isZero()).toBe(true);
        expect(profitAt(one, one.sl).lt(one.profit)).toBe(true);
        expect(earlier === null || profitAt(one, one.sl).gte(profitAt(one, earlier))).toBe(true);
      }),
    );
  });

  test('with every stop hit, equity is on or above the line and each cap is kept', () => {
    holds((_, { legs, rules }) => {
      // A stop cannot be nearer than a tick, which is all that may be lost beyond a line.
      const nearest = legs.filter((one) => big(one.sl).minus(one.currentPrice).abs().eq(one.tickSize));
      const slack = nearest.reduce((total, { volume, tickValue }) => total + volume * tickValue, 1e-9);
      const nets = legs.map((one) => ({ ...one, gross: Number(profitAt(one, one.sl)) }));
      const lossOf = (some) =>
        some.reduce((total, { gross, commissionDue }) => total + (gross < 0 ? commissionDue - gross : 0), 0);
      const equity = nets.reduce((total, { gross, commissionDue }) => total + gross - commissionDue, 100000);
      expect(equity + slack).toBeGreaterThanOrEqual(95500);
      expect(lossOf(nets) - slack).toBeLessThanOrEqual(Number(rules.maxOpenRisk ?? Infinity));
      expect(lossOf(nets) - slack).toBeLessThanOrEqual((rules.maxFloatingLoss ?? Infinity) * 0.9);
      for (const symbol of Object.keys(MARKETS))
        expect(lossOf(nets.filter((one) => one.symbol === symbol)) - slack).toBeLessThanOrEqual(
          (rules.maxIdeaLoss ?? Infinity) * 0.9,
        );
    });
  });

  test('fitting again changes nothing', () => {
    holds((_, after) => {
      expect(fitStops(after).stops).toEqual([]);
    });
  });
});
