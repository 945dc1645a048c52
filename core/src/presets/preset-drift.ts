import { loosenedFields, peaksAt } from '../limits';
import { type RuleField, type RuleSet, applyPatch } from '../rules';
import { type PresetChoice, presetFor } from './preset';

/** None of these keeps a rule that ends an account, and the app itself suggests changing some. */
const FREE_FIELDS: readonly RuleField[] = [
  'autoProtectBufferPct',
  'phaseTarget',
  'minTradingDays',
  'minDayProfit',
  'bestDayPct',
];

/** By the floor that each leaves, lowest first. */
const AFTER_PAYOUT: readonly RuleSet['afterPayout'][] = ['trailRestarts', 'floorStays', 'floorToStart'];

/** The fields in which the rules keep less than the preset does. A tighter rule of the trader's is not one. */
export function fieldsBehindPreset(choice: PresetChoice, rules: RuleSet): RuleField[] {
  const { size, values } = presetFor(choice);
  const free = [...FREE_FIELDS, ...(choice.programme.traderSets ?? [])];
  if (AFTER_PAYOUT.indexOf(rules.afterPayout) > AFTER_PAYOUT.indexOf(values.afterPayout))
    free.push('afterPayout');
  // Limits are compared as on the first day, so that the answer does not move with the balance.
  const firstDay = { dayBalance: size, dayEquity: size, peaks: peaksAt(size), peaksSincePayout: null };
  const withPreset = { ...applyPatch(rules, values), autoProtectBufferPct: rules.autoProtectBufferPct };
  return loosenedFields(withPreset, rules, firstDay).filter((field) => !free.includes(field));
}
