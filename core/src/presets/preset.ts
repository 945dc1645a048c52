import { z } from 'zod';
import { ruleValues } from '../rules';
import { type Decimal, big, decimal, percentOf } from '../values';
import type { Catalogue, Firm, Phase, Programme } from './catalogue';

const BUFFER_PCT = '10';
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

function inPhase<Rule extends { applies: 'always' | 'funded' }>(
  rule: Rule | null,
  phase: Phase,
): Rule | null {
  return rule && (rule.applies === 'always' || phase.isFunded) ? rule : null;
}

/** `size` must pass `accountSize`. */
export function presetFor({ firm, programme, phase, size: givenSize }: PresetChoice): Preset {
  const size = big(givenSize).toFixed();
  const daily = inPhase(programme.daily, phase);
  const { pct, larger, trailOn, stopsAtStart } = programme.overall;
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
      maxDrawdown: percentOf(larger && big(size).gt(larger.above) ? larger.pct : pct, size).toFixed(),
      drawdownType: trailOn ? 'trailing' : 'static',
      trailOn: trailOn ?? 'closedBalance',
      trailStopsAtStart: stopsAtStart,
      ...(firm.reset && { resetTimezone: firm.reset.timezone, resetTime: firm.reset.time }),
      newsBlackoutMinutes: inPhase(programme.news, phase)?.minutes ?? null,
      autoProtectBufferPct: BUFFER_PCT,
    },
  };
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

/** What the trader should read before trusting a preset. */
export function presetNotes({ firm, programme, phase }: Omit<PresetChoice, 'size'>): {
  readings: string[];
  notEnforced: string[];
} {
  return {
    readings: [...programme.readings, ...firm.readings],
    notEnforced: [...programme.notEnforced, ...firm.notEnforced]
      .filter((rule) => inPhase(rule, phase))
      .map(({ text }) => text),
  };
}
