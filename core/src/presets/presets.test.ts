import { describe, expect, test } from 'vitest';
import { limitsOf, tradingDayAt } from '../limits';
import { defaultRules, rulePatch } from '../rules';
import { CATALOGUE, allPresets, firmById, presetById } from './bundled';
import { catalogue, needsAcknowledgement } from './catalogue';
import { offeredSizes, presetChoiceOf, presetNotes } from './preset';

const rulesOf = (id) => ({ ...defaultRules('UTC'), resetTime: '03:15', ...presetById(id).values });
const floorsOf = (id, from) => {
  const { dailyLoss, drawdown } = limitsOf(rulesOf(id), from);
  return [dailyLoss && Number(dailyLoss.floor), Number(drawdown.floor)];
};
const programmes = CATALOGUE.firms.flatMap((firm) =>
  firm.programmes.map((programme) => ({ firm, programme })),
);

// Every basis gives a different floor: the first day carries a floating profit, and the second a floating loss.
const EARLY = {
  dayBalance: '101000',
  dayEquity: '102000',
  peaks: { endOfDayBalance: '101000', closedBalance: '101500', equity: '102500' },
};
const LATE = {
  dayBalance: '120000',
  dayEquity: '118000',
  peaks: { endOfDayBalance: '120000', closedBalance: '121000', equity: '123000' },
};

/** A funded 100,000 account: daily and overall floor early, the same late, and news minutes in challenge and funded. */
const FIRM_FLOORS = {
  'ftmo:2-step': [96000, 90000, 115000, 90000, null, 2],
  'ftmo:2-step-swing': [96000, 90000, 115000, 90000, null, null],
  'ftmo:1-step': [98000, 91000, 117000, 110000, null, 2],
  'fundednext:stellar-2-step': [96000, 90000, 115000, 90000, null, 5],
  'fundednext:stellar-1-step': [98000, 94000, 117000, 94000, null, 5],
  'fundednext:stellar-lite': [97000, 92000, 116000, 92000, null, 5],
  'the5ers:high-stakes': [96900, 90000, 114000, 90000, 2, 2],
  'the5ers:high-stakes-classic': [96900, 90000, 114000, 90000, 2, 2],
  'the5ers:hyper-growth': [98940, 94000, 116400, 94000, null, null],
  'fundingpips:2-step-standard': [98940, 90000, 116400, 90000, 5, 5],
  'fundingpips:2-step-standard-5-daily': [96900, 90000, 114000, 90000, 5, 5],
  'fundingpips:2-step-pro': [98940, 94000, 116400, 94000, 5, 5],
  'fundingpips:2-step-flex': [97920, 88000, 115200, 88000, 5, 5],
  'fundingpips:1-step-flex': [99960, 88000, 117600, 88000, 5, 5],
  'fundingpips:1-step-flex-3-daily': [98940, 88000, 116400, 88000, 5, 5],
  'fundingpips:1-step-earlier-model': [98940, 94000, 116400, 94000, 5, 5],
  'fundingpips:zero': [98940, 97500, 116400, 100000, 10, 10],
  'e8-markets:e8-one': [98000, 97500, 117000, 100000, null, 5],
  'e8-markets:e8-pro': [98500, 92000, 117500, 92000, null, null],
  'e8-markets:e8-signature': [100000, 98000, 118000, 100000, null, null],
  'alpha-capital:alpha-pro-6': [98940, 94000, 116400, 94000, null, 5],
  'alpha-capital:alpha-pro-8': [96960, 92000, 115200, 92000, null, 5],
  'alpha-capital:alpha-pro-10': [95950, 90000, 114000, 90000, null, 5],
  'alpha-capital:alpha-swing': [95950, 90000, 114000, 90000, null, null],
  'alpha-capital:alpha-one': [97920, 95500, 115200, 100000, null, 5],
  'fxify:one-phase': [97970, 96500, 116400, 100000, null, 5],
  'fxify:two-phase-standard': [96960, 91500, 115200, 100000, null, 5],
  'fxify:two-phase-classic': [96960, 90000, 115200, 90000, null, 5],
  'fxify:three-phase': [95950, 95000, 114000, 95000, null, 5],
  'blue-guardian:2-step': [98000, 92000, 116000, 92000, null, 5],
  'blue-guardian:1-step': [98000, 95500, 116000, 100000, null, 5],
  'goat-funded-trader:1-step': [99000, 94000, 117000, 94000, 5, 5],
  'goat-funded-trader:2-step-standard': [97000, 90000, 115000, 90000, 5, 5],
  'maven:2-step': [97920, 92000, 115200, 92000, 2, 2],
  'maven:1-step': [98940, 97500, 116400, 118000, 2, 2],
  'brightfunded:2-step-bright': [98000, 92000, 116000, 92000, null, 5],
  'brightfunded:2-step-classic': [97000, 90000, 115000, 90000, null, 5],
  'brightfunded:1-step': [99000, 96500, 117000, 100000, null, 5],
  'funded-trading-plus:express': [97920, 95500, 115200, 100000, null, null],
  'funded-trading-plus:2-step-classic': [97920, 92000, 115200, 92000, null, null],
  'city-traders-imperium:2-step': [97000, 90000, 115000, 90000, null, null],
  'city-traders-imperium:1-step': [null, 96500, null, 100000, null, null],
  'fintokei:protrader': [96900, 90000, 112100, 90000, null, null],
  'generic:5-daily-10-static': [97000, 90000, 115000, 90000, null, null],
  'generic:4-daily-8-static': [98000, 92000, 116000, 92000, null, null],
  'generic:3-daily-6-static': [99000, 94000, 117000, 94000, null, null],
  'generic:3-daily-6-trailing': [99000, 96500, 117000, 100000, null, null],
};

const OWN_RESETS = '03:15 03:15 03:15';

/** The reset in UTC: in January, on 20 March (only the US is on summer time), and in July. */
const FIRM_RESETS = {
  ftmo: '23:00 23:00 22:00',
  fundednext: '22:00 21:00 21:00',
  the5ers: '22:00 21:00 21:00',
  fundingpips: '22:00 21:00 21:00',
  'e8-markets': '22:00 21:00 21:00',
  'alpha-capital': '21:00 21:00 21:00',
  fxify: '22:00 21:00 21:00',
  'blue-guardian': '22:00 21:00 21:00',
  'goat-funded-trader': '22:00 21:00 21:00',
  maven: '00:00 00:00 00:00',
  brightfunded: '22:59 22:59 21:59',
  'funded-trading-plus': '21:59 20:59 20:59',
  'city-traders-imperium': OWN_RESETS,
  fintokei: '00:00 00:00 00:00',
  generic: OWN_RESETS,
};

describe.each(programmes.map(({ firm, programme }) => [`${firm.id}:${programme.id}`, firm, programme]))(
  '%s',
  (key, firm, programme) => {
    const [first, last] = [programme.phases[0], programme.phases.at(-1)].map(
      ({ id }) => `${key}:${id}:100000`,
    );

    test('gives the firm’s floors and news window', () => {
      const news = [first, last].map((id) => rulesOf(id).newsBlackoutMinutes);
      expect([...floorsOf(last, EARLY), ...floorsOf(last, LATE), ...news]).toEqual(FIRM_FLOORS[key]);
    });

    test('resets on the firm’s clock, or on the account’s own where that is unknown', () => {
      const resets = ['2027-01-12', '2027-03-20', '2027-07-01'].map((date) =>
        new Date(tradingDayAt(Date.parse(`${date}T10:00Z`), rulesOf(first)).resetsAt)
          .toISOString()
          .slice(11, 16),
      );
      expect(resets.join(' ')).toBe(FIRM_RESETS[firm.id]);
    });
  },
);

test('where sources conflict or give no clock, the preset says what it took', () => {
  const doubtful = programmes.filter(
    ({ firm, programme }) => programme.confidence === 'conflicting' || !firm.reset,
  );
  for (const { firm, programme } of doubtful) {
    expect(presetNotes({ firm, programme, phase: programme.phases[0] }).readings, programme.name).not.toEqual(
      [],
    );
  }
});

test('every preset is a valid edit of the same fields, none of them personal', () => {
  const presets = allPresets();
  expect(new Set(presets.map(({ id }) => id)).size).toBe(presets.length);
  for (const preset of presets) {
    expect(presetById(preset.id)).toEqual(preset);
    expect(rulePatch.parse(preset.values)).toMatchObject({
      startBalance: preset.size,
      autoProtectBufferPct: '10',
      requireSL: true,
      keepBuffer: true,
      protectiveStops: true,
    });
  }
  const besidesClock = (values) => Object.keys(values).filter((field) => !field.startsWith('reset'));
  const fields = new Set(presets.map(({ values }) => besidesClock(values).join()));
  expect(fields.size).toBe(1);
  const untouched = Object.keys(rulePatch.shape).filter((field) => !(field in presets[0].values));
  expect(untouched.join(' ')).toBe(
    'armed autoProtect riskPerTradePct minRR sessions sessionTimezone maxTradesPerDay cooldownMinutes profitTargetDaily closeOutsideTrades ownDailyLimit lockDaily coolOffs',
  );
});

test('limits that depend on phase or size follow them', () => {
  expect(rulesOf('e8-markets:e8-signature:challenge:50000')).toMatchObject({
    dailyLossLimit: null,
    maxDrawdown: '2000',
  });
  expect(rulesOf('e8-markets:e8-signature:funded:150000')).toMatchObject({
    dailyLossLimit: '2',
    maxDrawdown: '4500',
  });
});

test('any size can be put in the id, and is exact', () => {
  expect(presetById('ftmo:2-step:phase-1:012345.670')).toBeUndefined();
  expect(presetById('ftmo:2-step:phase-1:012345.60')).toMatchObject({
    id: 'ftmo:2-step:phase-1:12345.6',
    values: { startBalance: '12345.6', maxDrawdown: '1234.56' },
  });
});

test.each([
  '',
  'ftmo',
  'ftmo:2-step:funded',
  'ftmo:2-step:phase-3:1000',
  'ftmo:2-step:funded:0',
  'ftmo:2-step:funded:-5',
  'ftmo:2-step:funded:1e5',
  'ftmo:2-step:funded:1000:x',
  'constructor:a:b:1',
])('"%s" is no preset', (id) => expect(presetById(id)).toBeUndefined());

test('offered sizes stay inside the firm’s range', () => {
  const sizesOf = (key) => offeredSizes(presetChoiceOf(CATALOGUE, `${key}:funded:1`).programme).join(' ');
  expect(sizesOf('fundednext:stellar-2-step')).toBe('6000 10000 25000 50000 100000 200000');
  expect(sizesOf('the5ers:hyper-growth')).toBe('5000 10000 20000');
});

test('a ban or a restriction on hosted access must be acknowledged', () => {
  const needs = ['fundingpips', 'ftmo', 'e8-markets', 'generic'].map((id) =>
    needsAcknowledgement(firmById(id)),
  );
  expect(needs).toEqual([true, true, false, false]);
});

test('the schema refuses a firm listed twice, a misspelt field and an unknown zone', () => {
  const [firm] = CATALOGUE.firms;
  const passes = (...firms) => catalogue.safeParse({ ...CATALOGUE, firms }).success;
  expect(passes(firm)).toBe(true);
  expect(passes(firm, firm)).toBe(false);
  expect(passes({ ...firm, reading: [] })).toBe(false);
  expect(passes({ ...firm, reset: { time: '00:00', timezone: 'Prague' } })).toBe(false);
});
