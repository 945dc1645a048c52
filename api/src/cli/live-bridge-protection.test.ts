// The whole server on the real adapter, on a clock that the tests move.
import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import { expect, test } from 'vitest';
import { OUTSIDE_BUY, providerWorld, until } from '../bridge/metaapi/testing/provider-world';
import { ok } from '../bridge/metaapi/testing/stand-in-routes';
import { scriptedInstrument } from '../bridge/simulated/instruments';
import { Market } from '../bridge/simulated/market';
import { EURUSD } from '../testing/scripted-account';
import { START } from '../testing/test-server';
import { bridgedServer } from './testing/bridged-server';

const DAILY = { armed: true, dailyLossLimit: '500', autoProtectBufferPct: '10' };
const GOLD = { digits: 2, tickSize: '0.01', contractSize: '100' };
const INDEX = { digits: 2, tickSize: '0.01', contractSize: '1', reportedTickValue: '0.01' };

const quoted = (name, price, terms) => ({ ...EURUSD, ...terms, name, bid: price, ask: price });
const withCode = (code) => expect.objectContaining({ code });

/** A trader with one connected account of 10,000, at a broker that offers `symbols`. */
async function guarded(rules, { symbols = [EURUSD], swap = undefined, ...terms } = {}) {
  const world = await providerWorld(START);
  const instruments = symbols.map(scriptedInstrument).map((one) => ({ ...one, spec: { ...one.spec, swap } }));
  const market = new Market(world.clock, instruments);
  const { account, price, credentials } = world.openAccount({ deposit: '10000', market, ...terms });
  const { trader } = await bridgedServer(world);
  const path = `/accounts/${await trader.connectTo(credentials)}`;
  await trader.ok('PATCH', `${path}/rules`, rules);
  const shows = (expected) => until(async () => expect(await trader.ok('GET', path)).toMatchObject(expected));
  return {
    ...world,
    account,
    price,
    trader,
    path,
    shows,
    terminal: [...world.standIn.terminals.values()][0],
    pass: (delayMs) => world.pass(delayMs, () => market.refresh(SECOND_MS)),
    order: (fields) =>
      trader.ok('POST', `${path}/orders`, {
        id: randomUUID(),
        symbol: 'EURUSD',
        side: 'buy',
        type: 'market',
        ...fields,
      }),
    async openElsewhere(...volumes) {
      for (const volume of volumes) account.execute({ ...OUTSIDE_BUY, volume });
      await shows({ positions: account.positions().map(() => ({})) });
    },
  };
}

test('a broker that requotes every close is not flooded, and is flat soon after it relents', async () => {
  const it = await guarded(DAILY);
  await it.openElsewhere('0.2', '0.2', '0.2', '0.2', '0.2');
  it.standIn.intercept(/trade$/, () => ok({ numericCode: 10004 }), Infinity);
  it.price('1.0954');
  await it.pass(3 * MINUTE_MS);
  expect(it.trades().length).toBeGreaterThan(50);
  expect(it.trades().length).toBeLessThan(130);
  await it.shows({
    protection: 'unprotected',
    protectionReasons: expect.arrayContaining([withCode('closeFailing')]),
  });
  it.standIn.stopIntercepting();
  await it.pass(12 * SECOND_MS);
  expect(it.account.positions()).toEqual([]);
  expect(it.standIn.quota.refusals).toBe(0);
});

test('a netted position above the largest order is closed in parts', async () => {
  const it = await guarded(DAILY, { isNetting: true, symbols: [{ ...EURUSD, maxVolume: '2' }] });
  await it.openElsewhere('2', '2', '1');
  it.price('1.0991');
  await it.pass(3 * SECOND_MS);
  expect(it.account.record).toMatchObject({ holdings: [], balance: '9550' });
});

test('an account whose broker bars programs shows as unprotected, until a trade is taken', async () => {
  const it = await guarded(DAILY, { platform: 'MT4' });
  it.terminal.refusesAutomation = true;
  expect(await it.order({ volume: '0.1' })).toMatchObject({ result: 'error', reason: 'brokerRejected' });
  await it.shows({ protection: 'unprotected', protectionReasons: [{ code: 'automationRefused' }] });
  it.terminal.refusesAutomation = false;
  expect(await it.order({ volume: '0.1' })).toMatchObject({ result: 'placed' });
  await it.shows({ protection: 'protected' });
});

test('the largest size fits the free margin, and a tick value ten times too small does not inflate it', async () => {
  const symbols = [
    { ...EURUSD, marginPerLot: '3000' },
    quoted('XAUUSD', '2000', { ...GOLD, baseCurrency: 'USD', reportedTickValue: '0.1' }),
  ];
  const { order, shows } = await guarded({ armed: true, riskPerTradePct: '5' }, { symbols });
  expect(await order({ symbol: 'XAUUSD', volume: '2', sl: '1995' })).toMatchObject({
    reason: 'risk',
    maxAllowedVolume: '1',
  });
  expect(await order({ volume: '4', sl: '1.099' })).toMatchObject({
    reason: 'margin',
    maxAllowedVolume: '3.33',
  });
  expect(await order({ volume: '2', sl: '1.099' })).toMatchObject({ result: 'placed' });
  await shows({ positions: [{}] });
  expect(await order({ volume: '2', sl: '1.099' })).toMatchObject({
    reason: 'margin',
    maxAllowedVolume: '1.33',
  });
});

test.each([
  {
    account: { currency: 'USD', deposit: '100000' },
    index: quoted('UK100', '8000', {
      ...INDEX,
      baseCurrency: 'GBP',
      profitCurrency: 'GBP',
      tickValue: '0.0125',
    }),
    pair: quoted('GBPUSD', '1.25', { baseCurrency: 'GBP' }),
    sl: '7950',
    largest: '16',
  },
  {
    account: { currency: 'JPY', deposit: '1600000' },
    index: quoted('US30', '40000', { ...INDEX, baseCurrency: 'USD', tickValue: '1.6' }),
    pair: quoted('USDJPY', '160', { baseCurrency: 'USD', profitCurrency: 'JPY' }),
    sl: '39900',
    largest: '1',
  },
])(
  'the first order in $index.name is sized by $pair.name, which was not being streamed',
  async ({ account, index, pair, sl, largest }) => {
    const { order } = await guarded(
      { armed: true, riskPerTradePct: '1' },
      { ...account, symbols: [EURUSD, index, pair] },
    );
    expect(await order({ symbol: index.name, volume: '20', sl })).toMatchObject({
      reason: 'risk',
      maxAllowedVolume: largest,
      warnings: expect.arrayContaining([withCode('tickValueMismatch')]),
    });
  },
);

test('credit is no room and its removal no loss, and an MT4 dividend is a loss and no payout', async () => {
  const trail = { maxDrawdown: '1000', drawdownType: 'trailing', trailOn: 'equity' };
  const it = await guarded({ ...DAILY, ...trail }, { platform: 'MT4' });
  await it.openElsewhere('1');
  it.account.grantCredit('2000');
  it.price('1.1');
  await it.pass(SECOND_MS);
  it.account.grantCredit('-2000');
  it.account.transfer('-120', 'Dividend US30');
  await it.shows({
    dailyUsed: '120',
    dailyFloor: '9500',
    drawdownFloor: '9000',
    positions: [{}],
    lockouts: [],
  });
});

test('a commission booked as a deal of its own reaches the journal', async () => {
  const it = await guarded(DAILY);
  await it.openElsewhere('1');
  const [{ id: positionId }] = it.account.positions();
  it.account.chargeCommission('-7', positionId);
  it.account.execute({ type: 'close', positionId, volume: null });
  await until(async () =>
    expect((await it.trader.ok('GET', `${it.path}/trades`)).trades).toMatchObject([{ net: '-7' }]),
  );
});

test('swap that the next rollover will charge counts towards the warning about the reset', async () => {
  const swap = { unit: 'accountCurrency', buy: '-100', sell: '0' };
  const history = [{ amount: '400', comment: 'Dividend', at: START - MINUTE_MS }];
  const it = await guarded({ ...DAILY, dayStartBasis: 'balance' }, { swap, history });
  await it.openElsewhere('1');
  // Tomorrow's line is 450 below the balance of 10,400, and tonight's swap is 100.
  it.price('1.0966');
  await it.shows({ equity: '10060', warnings: expect.not.arrayContaining([withCode('resetRisk')]) });
  it.price('1.0964');
  await it.shows({ warnings: expect.arrayContaining([withCode('resetRisk')]) });
});

test('with history cut at 5,000 deals, a later deposit is not passed off as the start balance', async () => {
  const history = Array.from({ length: 5000 }, (_, index) => ({
    amount: index === 0 ? '300' : '0.01',
    comment: index === 0 ? 'Deposit' : 'Dividend',
    at: START - (6000 - index) * 5 * MINUTE_MS,
  }));
  const { trader, path } = await guarded({}, { history });
  const { rules, warnings } = await trader.ok('GET', path);
  expect(rules.startBalance).toBe('10349.99');
  expect(warnings).toMatchObject([
    { message: expect.stringContaining('Compare the start balance and the peak') },
  ]);
});
