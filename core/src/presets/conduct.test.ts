import { describe, expect, test } from 'vitest';
import { defaultRules } from '../rules';
import { CATALOGUE, allPresets, presetById, presetStanding } from './bundled';
import { presetChoiceOf, rulesLeftToTrader } from './preset';

const SHORT_NAMES = {
  maxOpenRisk: 'risk',
  maxFloatingLoss: 'floating',
  maxIdeaLoss: 'idea',
  ideaScope: 'by',
  maxOpenLots: 'lots',
  flatBeforeNews: 'news',
  flatBeforeBreaks: 'breaks',
  afterPayout: 'payout',
  phaseTarget: 'target',
  minTradingDays: 'days',
  minDayProfit: 'of',
  bestDayPct: 'best',
};

/** The conduct rules that a preset switches on, in a line. */
function conductOf(id) {
  const [{ values }, off] = [presetById(id), defaultRules('UTC')];
  return Object.entries(SHORT_NAMES)
    .filter(([field]) => values[field] !== off[field])
    .map(([field, name]) => (values[field] === true ? name : `${name}=${values[field]}`))
    .join(' ');
}

/** A 100,000 account in its first phase, and funded. */
const FIRM_CONDUCT = {
  'ftmo:2-step': ['target=10000 days=4', 'news breaks'],
  'ftmo:2-step-swing': ['target=10000 days=4', ''],
  'ftmo:1-step': ['target=10000 best=50', 'news breaks payout=trailRestarts'],
  'fundednext:stellar-2-step': ['target=8000 days=5', 'risk=3000'],
  'fundednext:stellar-1-step': ['target=10000 days=2', 'risk=3000'],
  'fundednext:stellar-lite': ['target=8000 days=5', 'risk=3000'],
  'the5ers:high-stakes': ['target=10000 days=3 of=500', ''],
  'the5ers:high-stakes-classic': ['target=8000 days=3 of=500', ''],
  'the5ers:hyper-growth': ['target=10000', ''],
  'fundingpips:2-step-standard': ['target=8000', 'idea=1200 breaks'],
  'fundingpips:2-step-standard-5-daily': ['target=8000 days=3 of=500', 'idea=1200 breaks'],
  'fundingpips:2-step-pro': ['target=6000', 'breaks'],
  'fundingpips:2-step-flex': ['target=10000 days=1 of=500', 'idea=2000 breaks'],
  'fundingpips:1-step-flex': ['target=12000', 'idea=1000 breaks'],
  'fundingpips:1-step-flex-3-daily': ['target=12000', 'idea=1000 breaks'],
  'fundingpips:1-step-earlier-model': ['target=10000 days=3 of=500', 'idea=2000 breaks'],
  'fundingpips:zero': ['floating=1000 idea=2000 news breaks', 'floating=1000 idea=2000 news breaks'],
  'e8-markets:e8-one': ['', ''],
  'e8-markets:e8-pro': ['target=8000', 'payout=floorToStart'],
  'e8-markets:e8-signature': ['breaks target=6000', 'breaks'],
  'alpha-capital:alpha-pro-6': ['target=6000 days=3', 'idea=2000 by=symbol lots=40 breaks'],
  'alpha-capital:alpha-pro-8': ['target=8000 days=3', 'idea=2000 by=symbol lots=40 breaks'],
  'alpha-capital:alpha-pro-10': ['target=10000 days=3', 'idea=2000 by=symbol lots=40 breaks'],
  'alpha-capital:alpha-swing': ['target=10000 days=3', 'idea=2000 by=symbol lots=20'],
  'alpha-capital:alpha-one': ['target=10000 days=1', 'idea=2000 by=symbol lots=40 breaks'],
  'fxify:one-phase': ['target=10000 days=5', 'payout=floorToStart'],
  'fxify:two-phase-standard': ['target=10000 days=5', 'payout=floorToStart'],
  'fxify:two-phase-classic': ['target=5000 days=5', 'payout=floorToStart'],
  'fxify:three-phase': ['target=5000 days=5', ''],
  'blue-guardian:2-step': ['target=8000 days=3 of=500', 'floating=2000'],
  'blue-guardian:1-step': ['target=9000 days=3 of=500', 'floating=2000'],
  'goat-funded-trader:1-step': ['target=10000 days=3 of=500', 'floating=2000'],
  'goat-funded-trader:2-step-standard': ['target=10000 days=3 of=500', 'floating=2000'],
  'maven:2-step': ['news target=8000 days=3 of=500', 'news'],
  'maven:1-step': ['news', 'news payout=trailRestarts'],
  'brightfunded:2-step-bright': ['target=8000 days=5', ''],
  'brightfunded:2-step-classic': ['target=10000 days=5', ''],
  'brightfunded:1-step': ['target=10000 days=5', ''],
  'funded-trading-plus:express': ['target=10000', ''],
  'funded-trading-plus:2-step-classic': ['idea=3000 by=symbol target=7000 best=35', 'idea=3000 by=symbol'],
  'city-traders-imperium:2-step': ['target=10000 days=3 of=0.01', ''],
  'city-traders-imperium:1-step': ['target=8000 days=3 of=0.01', ''],
  'fintokei:protrader': ['risk=3000 target=8000 days=3 of=0.01', 'risk=3000'],
  'generic:5-daily-10-static': ['', ''],
  'generic:4-daily-8-static': ['', ''],
  'generic:3-daily-6-static': ['', ''],
  'generic:3-daily-6-trailing': ['', ''],
};

test('every programme carries its firm’s caps, flat times, payout rule and passing terms', () => {
  const found = CATALOGUE.firms.flatMap((firm) =>
    firm.programmes.map(({ id, phases }) => [
      `${firm.id}:${id}`,
      [phases[0], phases.at(-1)].map((phase) => conductOf(`${firm.id}:${id}:${phase.id}:100000`)),
    ]),
  );
  expect(Object.fromEntries(found)).toEqual(FIRM_CONDUCT);
});

test.each([
  ['fundingpips:2-step-standard', 10000, 'breaks'],
  ['fundingpips:2-step-standard', 25000, 'idea=750 breaks'],
  ['fundingpips:2-step-standard', 50000, 'idea=600 breaks'],
  ['fundingpips:2-step-flex', 24999, 'breaks'],
  ['fundingpips:2-step-flex', 25000, 'idea=500 breaks'],
  ['fundingpips:1-step-earlier-model', 25000, 'idea=750 breaks'],
  ['alpha-capital:alpha-pro-8', 5000, 'idea=150 by=symbol lots=2.5 breaks'],
  ['alpha-capital:alpha-pro-8', 25000, 'idea=750 by=symbol lots=10 breaks'],
  ['alpha-capital:alpha-pro-8', 40000, 'idea=800 by=symbol lots=10 breaks'],
  ['alpha-capital:alpha-pro-8', 300000, 'idea=6000 by=symbol lots=120 breaks'],
  ['alpha-capital:alpha-swing', 5000, 'idea=150 by=symbol lots=1.25'],
])('%s funded at %d has the caps of its size', (key, size, conduct) =>
  expect(conductOf(`${key}:funded:${size}`)).toBe(conduct),
);

test('a preset that is flat before news has a blackout to be flat for', () => {
  const flat = allPresets().filter(({ values }) => values.flatBeforeNews);
  expect(new Set(flat.map(({ values }) => values.newsBlackoutMinutes))).toEqual(new Set([2, 10]));
});

test('what is left to the trader follows the phase, and starts with what ends the account', () => {
  const leftIn = (phase) => rulesLeftToTrader(presetChoiceOf(CATALOGUE, `maven:2-step:${phase}:10000`));
  expect(leftIn('phase-1')).toMatchObject([
    { endsAccount: true, text: expect.stringContaining('Five losing positions') },
    { endsAccount: false },
  ]);
  expect(leftIn('funded').map(({ endsAccount }) => endsAccount)).toEqual([false, false]);
});

describe('how rules stand to their preset', () => {
  const rulesOf = (presetId, edits) => ({
    ...defaultRules('Asia/Tokyo'),
    ...presetById(presetId)?.values,
    presetId,
    ...edits,
  });
  const ALPHA = 'alpha-capital:alpha-pro-8:funded:50000';
  const isChanged = (presetId, edits) => presetStanding(rulesOf(presetId, edits)).presetChanged;

  test('a preset just applied is unchanged, and every one from release 0.2.0 is changed', () => {
    const ids = allPresets().map(({ id }) => id);
    expect(ids.filter((id) => isChanged(id))).toEqual([]);
    expect(ids.filter((id) => !isChanged(id, { keepBuffer: false, protectiveStops: false }))).toEqual([]);
  });

  test.each([
    { dailyLossLimit: '3' },
    { dailyLossLimit: '1500', dailyLossBasis: 'amount' },
    { dayStartBasis: 'higher' },
    { maxDrawdown: '3000', drawdownType: 'trailing', trailOn: 'equity' },
    { maxIdeaLoss: '800', maxOpenRisk: '900', flatBeforeNews: true, newsBlackoutMinutes: 15 },
    { afterPayout: 'floorToStart' },
    { minRR: '2', ownDailyLimit: '500', armed: true, sessionTimezone: 'Europe/London' },
    { autoProtectBufferPct: '5', maxDrawdown: '3999' },
    { phaseTarget: '1000' },
  ])('%o leaves it unchanged', (edits) => expect(isChanged(ALPHA, edits)).toBe(false));

  test.each([
    { dailyLossLimit: '5' },
    { dailyLossLimit: '2500', dailyLossBasis: 'amount' },
    { maxDrawdown: null },
    { maxOpenLots: '21' },
    { ideaScope: 'side' },
    { flatBeforeBreaks: false },
    { afterPayout: 'trailRestarts' },
    { resetTime: '22:00' },
  ])('%o changes it', (edits) => expect(isChanged(ALPHA, edits)).toBe(true));

  test('limits that the buyer picks may be set to what was bought', () => {
    expect(isChanged('e8-markets:e8-one:funded:100000', { dailyLossLimit: '4', maxDrawdown: '8000' })).toBe(
      false,
    );
  });

  test('hand-set rules have no preset to differ from, and a withdrawn preset is changed', () => {
    expect(presetStanding(defaultRules('UTC'))).toEqual({
      presetChanged: false,
      rulesLeftToTrader: 0,
      nextPresetId: null,
    });
    expect(isChanged('ftmo:9-step:funded:10000')).toBe(true);
  });

  test('each phase leads to the next, at the same size', () => {
    const next = ['phase-1', 'phase-2', 'funded'].map((phase) =>
      presetStanding(rulesOf(`ftmo:2-step:${phase}:12500`)),
    );
    expect(next).toMatchObject([
      { nextPresetId: 'ftmo:2-step:phase-2:12500', rulesLeftToTrader: 2 },
      { nextPresetId: 'ftmo:2-step:funded:12500' },
      { nextPresetId: null, rulesLeftToTrader: 3 },
    ]);
  });
});
