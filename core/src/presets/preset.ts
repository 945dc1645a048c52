import { z } from 'zod';
import { ruleValues } from '../rules';
import { type Decimal, big, decimal, greatest, percentOf } from '../values';
import type { Catalogue, Firm, Phase, Programme } from './catalogue';
import { type Applies, type Conduct, tierFor } from './conduct';

const BUFFER_PCT = '10';
const ANY_PROFIT = big('0.01');
const COMMON_SIZES = ['5000', '10000', '25000', '50000', '100000', '200000'];

/** Every preset sets all of these, so that no limit of the last firm survives a switch; the clock only if it is known. */
const firmValues = ruleValues
  .pick({
    startBalance: true,
    dailyLossLimit: true,
    dailyLossBasis: true,
    dailyPercentOf: true,
    dayStartBasis: true,
    maxDrawdown: true,
    drawdownType: true,
    trailOn: true,
    trailStopsAtStart: true,
    resetTimezone: true,
    resetTime: true,
    newsBlackoutMinutes: true,
    autoProtectBufferPct: true,
    requireSL: true,
    keepBuffer: true,
    protectiveStops: true,
    maxOpenRisk: true,
    maxFloatingLoss: true,
    maxIdeaLoss: true,
    ideaScope: true,
    maxOpenLots: true,
    flatBeforeNews: true,
    flatBeforeBreaks: true,
    afterPayout: true,
    phaseTarget: true,
    minTradingDays: true,
    minDayProfit: true,
    bestDayPct: true,
  })
  .partial({ resetTimezone: true, resetTime: true });

export const preset = z.object({
  /** `firm:programme:phase:size`. Any size may be put in. */
  id: z.string(),
  firm: z.string(),
  programme: z.string(),
  phase: z.string(),
  size: decimal,
  values: firmValues,
});
export type Preset = z.output<typeof preset>;

export const accountSize = z
  .string()
  .regex(/^\d{1,12}(\.\d{1,2})?$/, { error: 'must be an amount, such as 100000', abort: true })
  .refine((size) => Number(size) > 0, 'must be above 0');

export interface PresetChoice {
  firm: Firm;
  programme: Programme;
  phase: Phase;
  size: Decimal;
}

type FirmValues<Field extends keyof Preset['values']> = Pick<Preset['values'], Field>;

function holdsIn({ isFunded }: Phase, applies: Applies | undefined): boolean {
  return applies === 'always' || applies === (isFunded ? 'funded' : 'challenge');
}

function inPhase<Rule extends { applies: Applies }>(
  rule: Rule | null | undefined,
  phase: Phase,
): Rule | null {
  return rule && holdsIn(phase, rule.applies) ? rule : null;
}

function shareOf(size: Decimal, pct: Decimal | null | undefined): Decimal | null {
  return pct ? percentOf(pct, size).toFixed() : null;
}

function capValues(
  { ideaLoss, floatingLoss, openRisk, openLots }: Conduct,
  phase: Phase,
  size: Decimal,
): FirmValues<'maxOpenRisk' | 'maxFloatingLoss' | 'maxIdeaLoss' | 'ideaScope' | 'maxOpenLots'> {
  const idea = inPhase(ideaLoss, phase);
  const lots = inPhase(openLots, phase);
  return {
    maxOpenRisk: shareOf(size, inPhase(openRisk, phase)?.pct),
    maxFloatingLoss: shareOf(size, inPhase(floatingLoss, phase)?.pct),
    maxIdeaLoss: shareOf(size, idea && tierFor(idea.pct, size)),
    ideaScope: idea?.scope ?? 'side',
    maxOpenLots: lots && tierFor(lots.lots, size),
  };
}

function passingValues(
  conduct: Conduct,
  { targetPct }: Phase,
  size: Decimal,
): FirmValues<'phaseTarget' | 'minTradingDays' | 'minDayProfit' | 'bestDayPct'> {
  const { minDays, bestDayPct }: Conduct = targetPct ? conduct : {};
  const dayProfit = shareOf(size, minDays?.profitPct);
  return {
    phaseTarget: shareOf(size, targetPct),
    minTradingDays: minDays?.count ?? null,
    minDayProfit: dayProfit && greatest(big(dayProfit), ANY_PROFIT).toFixed(),
    bestDayPct: bestDayPct ?? null,
  };
}

/** `size` must pass `accountSize`. */
export function presetFor({ firm, programme, phase, size: givenSize }: PresetChoice): Preset {
  const size = big(givenSize).toFixed();
  const daily = inPhase(programme.daily, phase);
  const { pct, larger, trailOn, stopsAtStart } = programme.overall;
  const conduct = { ...firm.conduct, ...programme.conduct };
  return {
    id: [firm.id, programme.id, phase.id, size].join(':'),
    firm: firm.name,
    programme: programme.name,
    phase: phase.name,
    size,
    values: {
      startBalance: size,
      dailyLossLimit: daily?.pct ?? null,
      dailyLossBasis: 'percent',
      dailyPercentOf: daily?.of ?? 'startBalance',
      dayStartBasis: daily?.startsFrom ?? 'higher',
      maxDrawdown: shareOf(size, larger && big(size).gt(larger.above) ? larger.pct : pct),
      drawdownType: trailOn ? 'trailing' : 'static',
      trailOn: trailOn ?? 'closedBalance',
      trailStopsAtStart: stopsAtStart,
      ...(firm.reset && { resetTimezone: firm.reset.timezone, resetTime: firm.reset.time }),
      newsBlackoutMinutes: inPhase(programme.news, phase)?.minutes ?? null,
      autoProtectBufferPct: BUFFER_PCT,
      requireSL: true,
      keepBuffer: true,
      protectiveStops: true,
      ...capValues(conduct, phase, size),
      flatBeforeNews: holdsIn(phase, conduct.flatBeforeNews),
      flatBeforeBreaks: holdsIn(phase, conduct.flatBeforeBreaks),
      afterPayout: (phase.isFunded && conduct.afterPayout) || 'floorStays',
      ...passingValues(conduct, phase, size),
    },
  };
}

/** The phase that passing this one leads to, at the same size. */
export function nextPhaseOf(choice: PresetChoice): PresetChoice | undefined {
  const { phases } = choice.programme;
  const phase = phases[phases.findIndex(({ id }) => id === choice.phase.id) + 1];
  return phase && { ...choice, phase };
}

/** What a preset's id stands for. */
export function presetChoiceOf({ firms }: Catalogue, presetId: string): PresetChoice | undefined {
  const [firmId, programmeId, phaseId, givenSize, ...rest] = presetId.split(':');
  const firm = firms.find(({ id }) => id === firmId);
  const programme = firm?.programmes.find(({ id }) => id === programmeId);
  const phase = programme?.phases.find(({ id }) => id === phaseId);
  const size = accountSize.safeParse(givenSize).data;
  return firm && programme && phase && size && rest.length === 0
    ? { firm, programme, phase, size }
    : undefined;
}

export function isSizeInRange({ sizeRange }: Programme, size: Decimal): boolean {
  return !sizeRange || (big(size).gte(sizeRange.min) && big(size).lte(sizeRange.max));
}

/** Sizes to offer, smallest first: the ends of the firm's range and the common sizes within it. */
export function offeredSizes(programme: Programme): Decimal[] {
  const within = COMMON_SIZES.filter((size) => isSizeInRange(programme, size));
  const { sizeRange } = programme;
  return sizeRange ? [...new Set([sizeRange.min, ...within, sizeRange.max])] : within;
}

export interface RuleLeftToTrader {
  text: string;
  endsAccount: boolean;
}

/** The firm's rules that the guard does not keep in this phase, those that end the account first. */
export function rulesLeftToTrader({
  firm,
  programme,
  phase,
}: Omit<PresetChoice, 'size'>): RuleLeftToTrader[] {
  return [...programme.notEnforced, ...firm.notEnforced]
    .filter(({ applies }) => holdsIn(phase, applies))
    .map(({ text, endsAccount }) => ({ text, endsAccount }))
    .sort((first, second) => Number(second.endsAccount) - Number(first.endsAccount));
}

/** What the trader should read before trusting a preset. */
export function presetNotes(choice: Omit<PresetChoice, 'size'>): {
  readings: string[];
  notEnforced: string[];
} {
  return {
    readings: [...choice.programme.readings, ...choice.firm.readings],
    notEnforced: rulesLeftToTrader(choice).map(({ text }) => text),
  };
}
