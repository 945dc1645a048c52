import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { NO_EXPOSURE } from '../caps';
import { big } from '../values';
import { closeParts, judgeOrder, orderAt } from '.';
import { GBPUSD, NOW, sampleContext, sampleOrder } from './testing/sample-context';

const judge = (order, rules, fields) => judgeOrder(sampleOrder(order), sampleContext(rules, fields));
const withMargin = (marginPerLot: string, usedMargin = '0') => ({
  quote: { ...sampleContext().quote, marginPerLot },
  usedMargin,
});

describe('room', () => {
  const DAILY = { dailyLossLimit: '1000', autoProtectBufferPct: '10' };

  test('with keepBuffer it ends at the line, also on a day in profit', () => {
    const largest = (rules, fields) => judge({}, { ...DAILY, ...rules }, fields).maxAllowedVolume;
    expect([
      largest({}),
      largest({ keepBuffer: true }),
      largest({ keepBuffer: true }, { equity: '21000' }),
    ]).toEqual(['4', '3.6', '3.6']);
  });

  test('the own daily stop counts, has no buffer, and is named', () => {
    expect(judge({ volume: '2.01' }, { ...DAILY, keepBuffer: true, ownDailyLimit: '500' })).toMatchObject({
      reason: 'drawdown',
      maxAllowedVolume: '2',
      limitedBy: 'ownDaily',
      message: expect.stringContaining('before your own daily stop'),
    });
  });

  test.each([
    [
      { equityAtStops: '19000' },
      'with every stop hit, equity would be $19,000.00, which reaches your daily loss floor',
    ],
    [{ equity: '19000' }, 'equity has reached your daily loss floor'],
    [
      { equity: '19002' },
      'the smallest, 0.01 lots, would lose $2.50, and your daily loss limit leaves $2.00',
    ],
  ])('when no size is allowed, the answer says why (%j)', (fields, words) => {
    expect(judge({}, DAILY, fields)).toMatchObject({
      maxAllowedVolume: '0',
      message: expect.stringContaining(words),
    });
  });
});

describe('caps', () => {
  const exposure = {
    lots: '3',
    risk: '700',
    riskBySide: { buy: '200', sell: '100' },
    ideas: [{ symbol: 'GBPUSD', side: 'buy', closedLoss: '150', until: NOW }],
  };

  test('of several that are passed, the message names the one that binds', () => {
    const rules = {
      maxIdeaLoss: '1000',
      maxOpenRisk: '1500',
      maxOpenLots: '6',
      keepBuffer: true,
      autoProtectBufferPct: '10',
    };
    expect(judge({ volume: '5' }, rules, { exposure })).toMatchObject({
      reason: 'cap',
      limitedBy: 'ideaLoss',
      message:
        'With this order, this idea could lose $1,600.00; your cap on one idea’s loss is $1,000.00, or $900.00 with the buffer kept. The largest size allowed is 2.2 lots.',
    });
    expect(judge({ volume: '5' }, { ...rules, riskPerTradePct: '5' }, { exposure }).message).toContain(
      '2.2 lots, set by your cap on one idea’s loss',
    );
  });

  test('a closed loss stops counting when its ten minutes are over, with no new context', () => {
    const largest = (now: number) => judge({}, { maxIdeaLoss: '1000' }, { exposure, now }).maxAllowedVolume;
    expect([largest(NOW), largest(NOW + 1)]).toEqual(['2.6', '3.2']);
  });

  test('a stop beyond a loss cap’s line passes and warns; open risk has no line', () => {
    const codes = (cap, volume) =>
      judge({ volume }, { [cap]: '1000', autoProtectBufferPct: '10' }).warnings.map(({ code }) => code);
    expect([codes('maxIdeaLoss', '3.6'), codes('maxOpenRisk', '4')]).toEqual([[], []]);
    for (const cap of ['maxIdeaLoss', 'maxFloatingLoss'])
      expect(codes(cap, '3.61')).toEqual(['autoProtectFirst']);
  });

  test('a reversal is held to the lots that it leaves open', () => {
    const fields = {
      exposure: { ...NO_EXPOSURE, lots: '2' },
      netted: { side: 'sell', volume: '2', openPrice: '1.25', sl: null },
    };
    const reasons = ['5', '5.01'].map((volume) => judge({ volume }, { maxOpenLots: '3' }, fields).reason);
    expect(reasons).toEqual([null, 'cap']);
  });

  test('a cap on money needs a stop; one on lots does not, and still refuses', () => {
    expect(judge({ sl: null }, { maxFloatingLoss: '1000' }).reason).toBe('stopLoss');
    expect([
      judge({ sl: null }, { maxOpenLots: '4' }, { exposure }).reason,
      judge({ sl: null, volume: '1.01' }, { maxOpenLots: '4' }, { exposure }).reason,
    ]).toEqual([null, 'cap']);
  });

  test('on a netting account the wider stop of what is held counts too', () => {
    const fields = {
      netted: { side: 'buy', volume: '2', openPrice: '1.25', sl: '1.249' },
      exposure: { ...NO_EXPOSURE, risk: '200', riskBySide: { buy: '200', sell: '0' } },
    };
    expect(judge({ volume: '2.01' }, { maxOpenRisk: '1000' }, fields)).toMatchObject({
      reason: 'cap',
      maxAllowedVolume: '2',
    });
  });
});

describe('margin', () => {
  test('it comes after every rule, and limits the largest size', () => {
    const fields = withMargin('4000', '6000');
    expect(judge({ volume: '4' }, { riskPerTradePct: '10' }, fields)).toMatchObject({
      reason: 'margin',
      maxAllowedVolume: '3.5',
      margin: { needed: '16000', free: '14000' },
    });
    expect(judge({ volume: '9' }, { riskPerTradePct: '10' }, fields).reason).toBe('risk');
  });

  test('with no rule on there is no largest size, and a disarmed guard leaves margin to the broker', () => {
    expect(judge({ volume: '6' }, {}, withMargin('4000'))).toMatchObject({
      reason: 'margin',
      maxAllowedVolume: null,
    });
    expect(judge({ volume: '6' }, { armed: false }, withMargin('4000')).result).toBe('allowed');
  });

  test('a reversal has the margin that it frees', () => {
    const fields = {
      ...withMargin('4000', '16000'),
      netted: { side: 'sell', volume: '4', openPrice: '1.25', sl: null },
    };
    expect(['9', '9.01'].map((volume) => judge({ volume }, {}, fields).reason)).toEqual([null, 'margin']);
  });
});

describe('shrinkToFit', () => {
  const shrunk = (order, rules, fields) =>
    judge({ shrinkToFit: true, ...order }, { riskPerTradePct: '1', ...rules }, fields);

  test('an order that is only too large is cut, and one that fits is not made larger', () => {
    expect(shrunk({})).toMatchObject({ result: 'allowed', volume: '0.8', risk: { amount: '200' } });
    expect(shrunk({ volume: '0.5' }).volume).toBe('0.5');
  });

  test('it mends nothing but size, and never down to nothing', () => {
    expect(shrunk({}, { minRR: '2' }).reason).toBe('rr');
    expect(shrunk({ volume: '51' }).reason).toBe('invalid');
    expect(shrunk({ sl: '1' })).toMatchObject({ reason: 'risk', maxAllowedVolume: '0' });
  });

  test('the coach judges the size asked for', () => {
    const coolOffTriggers = [{ kind: 'revenge', from: NOW, until: NOW, minVolume: '0.9', message: '' }];
    expect(shrunk({}, {}, { coolOffTriggers })).toMatchObject({ reason: 'lockout', startsCoolOff: true });
  });

  test('a reversal is not cut down to a close', () => {
    expect(
      shrunk({ volume: '2' }, {}, { netted: { side: 'sell', volume: '1', openPrice: '1.25', sl: null } })
        .reason,
    ).toBe('risk');
  });
});

test('a stop and target given as distances keep their ratio at any price', () => {
  const request = { ...sampleOrder({ side: 'sell', sl: null }), slDistance: '0.002', tpDistance: '0.004' };
  expect(orderAt(request, { bid: '1.2503', ask: '1.2504' })).toMatchObject({ sl: '1.2523', tp: '1.2463' });
  const context = sampleContext();
  expect(judgeOrder(orderAt({ ...request, tpDistance: '2' }, context.quote), context).reason).toBe('invalid');
});

test('a close is cut into parts that are neither too large nor too small', () => {
  const spec = { minVolume: '0.1', maxVolume: '2', volumeStep: '0.01' };
  expect(['2', '5', '4.05'].map((volume) => closeParts(volume, spec))).toEqual([
    ['2'],
    ['2', '2', '1'],
    ['2', '1.95', '0.1'],
  ]);
});

test('the largest size passes every limit and cap, and one step more does not', () => {
  const scaled = (min: number, max: number, unit: string) =>
    fc.integer({ min, max }).map((units) => big(units).times(unit).toFixed());
  const money = fc.option(scaled(1, 400_000, '0.01'), { freq: 3 });
  const cases = fc.record({
    side: fc.constantFrom('buy', 'sell'),
    tickSize: fc.constantFrom('0.00001', '0.001', '0.01', '0.25'),
    volumeStep: fc.constantFrom('0.01', '0.1', '0.05', '1'),
    tickValue: scaled(1, 3_000_000, '0.000001'),
    stopTicks: fc.integer({ min: 1, max: 4000 }),
    commissionPerLot: scaled(0, 900, '0.01'),
    equity: scaled(1_950_000, 2_100_000, '0.01'),
    marginPerLot: scaled(0, 500_000, '0.01'),
    usedMargin: scaled(0, 1_500_000, '0.01'),
    taken: fc.record({
      buy: scaled(0, 300, '1'),
      sell: scaled(0, 300, '1'),
      other: scaled(0, 300, '1'),
      closedLoss: scaled(0, 300, '1'),
      lots: scaled(0, 900, '0.01'),
    }),
    rules: fc.record({
      riskPerTradePct: fc.option(scaled(1, 500, '0.01'), { freq: 2 }),
      dailyLossLimit: scaled(50_000, 500_000, '0.01'),
      ownDailyLimit: money,
      maxIdeaLoss: money,
      maxFloatingLoss: money,
      maxOpenRisk: money,
      maxOpenLots: fc.option(scaled(1, 3000, '0.01'), { freq: 3 }),
      ideaScope: fc.constantFrom('side', 'symbol'),
      keepBuffer: fc.boolean(),
      autoProtectBufferPct: fc.constantFrom('0', '5', '12.5'),
    }),
  });
  const binding = new Set<string>();
  fc.assert(
    fc.property(cases, ({ side, tickSize, volumeStep, stopTicks, marginPerLot, taken, rules, ...fields }) => {
      const price = big(tickSize).times(50_000);
      const sl = price.minus(big(tickSize).times(side === 'buy' ? stopTicks : -stopTicks)).toFixed();
      const risk = big(taken.buy).plus(taken.sell).plus(taken.other);
      const context = {
        ...fields,
        symbol: { ...GBPUSD, tickSize, volumeStep, minVolume: volumeStep },
        quote: { bid: price.toFixed(), ask: price.toFixed(), marginPerLot },
        equityAtStops: big(fields.equity).minus(risk).toFixed(),
        exposure: {
          lots: taken.lots,
          risk: risk.toFixed(),
          riskBySide: taken,
          ideas: [{ side, closedLoss: taken.closedLoss, until: null }],
        },
      };

      /** The rules as they are worded, with no division. */
      const fits = (lots: string): boolean => {
        const loss = big(fields.tickValue).times(stopTicks).times(lots);
        const cost = loss.plus(big(fields.commissionPerLot).times(lots));
        const kept = big(100)
          .minus(rules.keepBuffer ? rules.autoProtectBufferPct : 0)
          .times('0.01');
        const dayLoss = cost.plus(Math.max(0, 20_000 - Number(context.equityAtStops)).toFixed(2));
        const idea = big(taken.closedLoss).plus(
          rules.ideaScope === 'side' ? taken[side] : big(taken.buy).plus(taken.sell),
        );
        const within = (amount, most: string | null, share = big(1)) =>
          most === null || amount.lte(share.times(most));
        return (
          within(big(lots), GBPUSD.maxVolume) &&
          within(loss, rules.riskPerTradePct, big(fields.equity).times('0.01')) &&
          within(dayLoss, rules.dailyLossLimit, kept) &&
          within(dayLoss, rules.ownDailyLimit) &&
          within(idea.plus(cost), rules.maxIdeaLoss, kept) &&
          within(risk.plus(cost), rules.maxFloatingLoss, kept) &&
          within(risk.plus(cost), rules.maxOpenRisk) &&
          within(big(taken.lots).plus(lots), rules.maxOpenLots) &&
          within(big(marginPerLot).times(lots).plus(fields.usedMargin), fields.equity)
        );
      };
      const sized = (volume: string, shrinkToFit = false) =>
        judge({ side, sl, volume, shrinkToFit }, rules, context);
      const { maxAllowedVolume: largest, limitedBy } = sized(volumeStep);
      const oneMore = big(largest).plus(volumeStep).toFixed();
      expect([fits(oneMore), sized(oneMore).result]).toEqual([false, 'refused']);
      if (largest === '0') return;
      binding.add(limitedBy);
      expect([fits(largest), sized(largest).result, sized(GBPUSD.maxVolume, true).volume]).toEqual([
        true,
        'allowed',
        largest,
      ]);
    }),
    { seed: 41, numRuns: 2000 },
  );
  expect([...binding].sort()).toEqual([
    'broker',
    'dailyLoss',
    'floatingLoss',
    'ideaLoss',
    'margin',
    'openLots',
    'openRisk',
    'ownDaily',
    'risk',
  ]);
});
