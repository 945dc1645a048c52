// The worked examples that firms publish, each run on the firm's own preset.
import { describe, expect, test } from 'vitest';
import { EURUSD } from '../testing/scripted-account';
import { startTestServer } from '../testing/test-server';

/** One closed trade a day, from Monday 4 January on. */
const daysClosing = (...profits) =>
  profits.map((profit, index) => {
    const day = `2027-01-0${4 + index}`;
    const times = { openAt: `${day}T10:00:00Z`, closeAt: `${day}T12:00:00Z` };
    return { symbol: 'EURUSD', side: 'buy', volume: '1', profit: String(profit), ...times };
  });

async function under(presetId, { rules, ...broker } = {}) {
  const server = await startTestServer();
  const trader = await server.signUp();
  const deposit = presetId.split(':').at(-1);
  const account = await trader.connect({ deposit, rules: { presetId, ...rules }, ...broker });
  return Object.assign(account, { server });
}

/** In the terminal. A lot loses 10 a pip. */
const buy = (account, volume, symbol = 'EURUSD') => account.act('open', { symbol, side: 'buy', volume });
const logged = async (account, kind) =>
  (await account.events()).filter((event) => event.kind === kind).map(({ reason }) => reason);
const outcomeOf = async (verdict) => (await verdict).reason ?? (await verdict).result;
const pair = (name) => ({ ...EURUSD, name, baseCurrency: name.slice(0, 3), profitCurrency: name.slice(3) });

describe('floors', () => {
  test('FundingPips Zero: an equity peak of 102,000 gives a floor of 97,000', async () => {
    const account = await under('fundingpips:zero:funded:100000');
    await buy(account, '10');
    await account.quote('1.102');
    await account.quote('1.101');
    expect((await account.view()).drawdownFloor).toBe('97000');
  });

  test('The5ers Hyper Growth: a day that starts at 10,500 pauses below 10,185', async () => {
    const account = await under('the5ers:hyper-growth:funded:10000', { history: daysClosing(500) });
    expect(await account.view()).toMatchObject({ dailyFloor: '10185', drawdownFloor: '9400' });
  });
});

describe('caps', () => {
  test.each([
    ['fundingpips:2-step-standard-5-daily:funded:25000', '1.09251', '1.0925'],
    ['fundingpips:2-step-flex:funded:100000', '1.08001', '1.08'],
  ])('%s: an idea closed at %s is no breach, and one that gaps to %s is', async (presetId, ...prices) => {
    const breaches = [];
    for (const price of prices) {
      const account = await under(presetId);
      await buy(account, '1');
      await account.quote(price);
      expect(await logged(account, 'autoClose')).toEqual(['ideaLoss']);
      breaches.push(await logged(account, 'breach'));
    }
    expect(breaches).toEqual([[], ['ideaLoss']]);
  });

  test('Goat: three trades are all closed before they float 2,000 down together', async () => {
    const account = await under('goat-funded-trader:1-step:funded:100000');
    for (const volume of ['1', '1', '1']) await buy(account, volume);
    await account.quote('1.094');
    expect(await account.atBroker()).toMatchObject({ positions: [], balance: '98200' });
  });

  test.each([
    ['100000', ['40'], ['placed']],
    ['100000', ['20', '20'], ['placed', 'placed']],
    ['100000', ['25', '25'], ['placed', 'cap']],
    ['25000', ['11', '10', '1'], ['cap', 'placed', 'cap']],
  ])('Alpha at %s: orders of %j lots are %j', async (size, volumes, expected) => {
    const account = await under(`alpha-capital:alpha-pro-8:funded:${size}`);
    const outcomes = [];
    for (const volume of volumes) outcomes.push(await outcomeOf(account.order({ volume, sl: '1.0999' })));
    expect(outcomes).toEqual(expected);
  });

  test.each([
    ['Fintokei: stops that risk 4%', 'fintokei:protrader:funded:100000', '4', 'cap', '3'],
    ['Maven: a stop that risks 6%', 'maven:2-step:phase-1:100000', '6', 'drawdown', '3.6'],
  ])('%s cannot be placed', async (_, presetId, volume, reason, maxAllowedVolume) => {
    const account = await under(presetId);
    expect(await account.order({ volume, sl: '1.09' })).toMatchObject({ reason, maxAllowedVolume });
  });
});

test('FTMO at payrolls: EURGBP and AUDNZD are free, USDJPY and GBPUSD are not', async () => {
  const names = ['EURGBP', 'AUDNZD', 'USDJPY', 'GBPUSD'];
  const account = await under('ftmo:2-step:funded:100000', { symbols: names.map(pair) });
  const payrolls = { currency: 'USD', title: 'Payrolls', impact: 'high', at: '2027-01-12T10:30:00Z' };
  await account.server.ok('POST', '/sandbox/news', { events: [payrolls] });
  for (const symbol of names) await account.order({ symbol, volume: '0.1', sl: '1.099' });
  await account.server.moveTo('2027-01-12T10:28:00Z');
  expect((await account.atBroker()).positions.map(({ symbol }) => symbol)).toEqual(['EURGBP', 'AUDNZD']);
  expect(await outcomeOf(account.order({ symbol: 'GBPUSD', volume: '0.1', sl: '1.099' }))).toBe('news');
});

describe('passing', () => {
  test.each([
    ['ftmo:2-step:phase-1:100000', [2500, 2500, 2500, 2500], true],
    ['ftmo:2-step:phase-1:100000', [2500, 2500, 2500, 2499], false],
    ['ftmo:2-step:phase-2:100000', [1250, 1250, 1250, 1250], true],
    ['ftmo:1-step:challenge:100000', [5000], false],
    ['ftmo:1-step:challenge:100000', [5000, 2500, 2500], true],
    ['ftmo:1-step:challenge:100000', [5001, 2500, 2499], false],
    ['the5ers:high-stakes:phase-1:100000', [9000, 500, 500], true],
    ['the5ers:high-stakes:phase-1:100000', [9001, 500, 499], false],
    ['funded-trading-plus:2-step-classic:phase-1:100000', [2450, 2275, 2275], true],
    ['funded-trading-plus:2-step-classic:phase-1:100000', [2800, 2100, 2100], false],
    ['funded-trading-plus:2-step-classic:phase-1:50000', [1225, 1225, 1050], true],
    ['funded-trading-plus:2-step-classic:phase-1:50000', [1226, 1224, 1050], false],
  ])('%s with days of %j has passed: %s', async (presetId, profits, isPassed) => {
    const account = await under(presetId, { history: daysClosing(...profits) });
    expect((await account.view()).challenge).toMatchObject({ isPassed });
  });

  test('FTMO: a position held for several days is one trading day', async () => {
    const history = [{ ...daysClosing(10000)[0], closeAt: '2027-01-08T12:00:00Z' }];
    const account = await under('ftmo:2-step:phase-1:100000', { history });
    expect((await account.view()).challenge).toMatchObject({ tradingDays: 1, isPassed: false });
  });

  test('FundedNext Lite: with the target met in 3 days, two more of 0.01 lots pass it', async () => {
    const account = await under('fundednext:stellar-lite:phase-1:100000', {
      history: daysClosing(3000, 3000, 2000),
    });
    const states = [];
    for (const day of ['2027-01-13', '2027-01-14']) {
      await account.server.moveTo(`${day}T10:00:00Z`);
      await account.act('close', await buy(account, '0.01'));
      states.push((await account.view()).challenge);
    }
    expect(states).toMatchObject([
      { tradingDays: 4, isPassed: false },
      { tradingDays: 5, isPassed: true },
    ]);
  });
});

describe('payouts', () => {
  test.each([
    ['one-phase', 8000, 6000, 2000],
    ['one-phase', 20000, 10000, 10000],
    ['one-phase', 6000, 6000, 0],
    ['two-phase-standard', 10000, 5000, 5000],
    ['two-phase-standard', 25000, 15000, 10000],
    ['two-phase-standard', 3000, 1000, 2000],
  ])(
    'FXIFY %s: a profit of %d less a payout of %d leaves %d of room',
    async (programme, profit, payout, room) => {
      const account = await under(`fxify:${programme}:funded:100000`, { history: daysClosing(profit) });
      await account.act('cash', { amount: String(-payout) });
      const { equity, drawdownFloor } = await account.view();
      expect([drawdownFloor, equity - drawdownFloor]).toEqual(['100000', room]);
    },
  );

  test('E8 One at 6%: earning and withdrawing 3,000 leaves a floor of 97,000', async () => {
    const account = await under('e8-markets:e8-one:funded:100000', {
      rules: { maxDrawdown: '6000' },
      history: daysClosing(3000),
    });
    await account.act('cash', { amount: '-3000' });
    expect(await account.view()).toMatchObject({ balance: '100000', drawdownFloor: '97000' });
  });
});
