import {
  type Baseline,
  activeLockouts,
  limitsOf,
  loosenedFields,
  tradingDayAt,
} from '@risk-guardian/core/limits';
import { presetById } from '@risk-guardian/core/presets';
import {
  RULE_LABELS,
  type RuleField,
  type RuleSet,
  applyPatch,
  changedFields,
  isLocked,
  keepingSessionHours,
  ruleConflict,
  ruleValueText,
} from '@risk-guardian/core/rules';
import { type Decimal, ZERO, big, greatest, least } from '@risk-guardian/core/values';
import { type GuardEvent, RequestError, type RuleEdit } from '@risk-guardian/core/wire';
import type { Account } from '../account/account';
import { baselineOf, openingFromHistory, refreshLimits } from '../account/day';
import { runInSlices, trailsEndOfDay, walkBalance } from '../account/history';
import { type Terms, resetRisk, tripOf } from '../protect/lines';

export interface EditOptions {
  source?: 'review';
  /** Refuse anything looser, locked or not. */
  onlyTighten?: boolean;
}

const labelsOf = (fields: readonly RuleField[]): string[] => fields.map((field) => RULE_LABELS[field]);

/** A trade made elsewhere is judged only if these are as they were when it opened. */
const TIMING_FIELDS: ReadonlySet<RuleField> = new Set([
  'armed',
  'closeOutsideTrades',
  'maxTradesPerDay',
  'newsBlackoutMinutes',
  'resetTime',
  'resetTimezone',
  'sessions',
  'sessionTimezone',
]);

function rulesAfter(rules: RuleSet, { presetId, confirmClose: _, ...patch }: RuleEdit): RuleSet {
  const preset = presetId ? presetById(presetId) : undefined;
  if (presetId && !preset)
    throw new RequestError('invalid', `There is no preset named ${presetId}.`, ['presetId']);
  const next = applyPatch(rules, preset ? keepingSessionHours(rules, { ...preset.values, ...patch }) : patch);
  const conflict = ruleConflict(next);
  if (conflict) throw new RequestError('invalid', conflict.message, [conflict.field]);
  return presetId === undefined ? next : { ...next, presetId };
}

function hasSameClock(first: RuleSet, second: RuleSet): boolean {
  return first.resetTimezone === second.resetTimezone && first.resetTime === second.resetTime;
}

/** The day and the limits as they would be under other rules; null while they cannot be told. */
function termsUnder(account: Account, rules: RuleSet, peaks: Partial<Baseline['peaks']>): Terms | null {
  const { broker, state } = account;
  if (!broker) return null;
  const today = tradingDayAt(account.now(), rules);
  const known = baselineOf(
    account,
    state.day.opening?.startsAt === today.startsAt
      ? state.day.opening
      : openingFromHistory(account, broker, today),
  );
  const baseline = { ...known, peaks: { ...known.peaks, ...peaks } };
  return { rules, baseline, limits: limitsOf(rules, baseline), today };
}

export function askBeforeClosing(
  account: Account,
  terms: Terms | null,
  isConfirmed: boolean | undefined,
): void {
  const { broker } = account;
  if (
    isConfirmed ||
    !terms ||
    !broker?.positions.length ||
    broker.mode !== 'trade' ||
    account.state.liquidations.current
  )
    return;
  const trip = tripOf(account, terms, resetRisk(account, broker, terms, account.now()), big(broker.equity));
  if (!trip) return;
  const why = trip.isLockoutOnly
    ? 'An auto-protect lockout is running'
    : `Equity of ${account.money(broker.equity)} would be past the auto-protect line of ${account.money(trip.limit.line)}`;
  throw new RequestError('confirmClose', `${why}, so this change would close your open positions at once.`);
}

/** End-of-day balances depend on the clock, so they are read from the broker's whole history when they begin to matter. */
async function endOfDayPeak(account: Account, rules: RuleSet): Promise<Decimal> {
  const { link, state } = account;
  // A correction speaks for the peak that was being trailed, and for no other.
  const wasTrailed = trailsEndOfDay(account.rules);
  const from = wasTrailed ? state.peaks.current.since : 0;
  const reading = await link?.read(from).catch(() => undefined);
  if (!reading)
    throw new RequestError(
      'unavailable',
      'An end-of-day drawdown needs your broker’s history, which cannot be read just now.',
    );
  const walk = await runInSlices(walkBalance(reading, from + 1, account.now(), rules));
  const inHistory = walk.highestAtReset ?? ZERO;
  const { endOfDayBalance, closedBalance } = state.peaks.current;
  return (
    wasTrailed ? greatest(inHistory, big(endOfDayBalance)) : least(inHistory, big(closedBalance))
  ).toFixed();
}

function changeEvents(
  account: Account,
  next: RuleSet,
  source: string,
  loosened: readonly RuleField[],
): GuardEvent[] {
  const { rules, broker } = account;
  const fields = changedFields(rules, next);
  if (fields.length === 0) return [];
  const text = (field: RuleField, of: RuleSet): string =>
    ruleValueText(field, of, broker?.currency ?? '').trim();
  const message = fields
    .map((field) => `${RULE_LABELS[field]}: ${text(field, rules)} → ${text(field, next)}.`)
    .join('\n');
  const changes = fields.map((field) => ({ field, from: rules[field], to: next[field] }));
  return [
    account.newEvent('ruleChange', source, message, { changes }),
    ...ruleBreakEvents(account, labelsOf(loosened)),
  ];
}

/** Loosening anything during a lockout is allowed without a lock, and logged. */
export function ruleBreakEvents(account: Account, loosened: readonly string[]): GuardEvent[] {
  if (loosened.length === 0 || activeLockouts(account.state.lockouts.all, account.now()).length === 0)
    return [];
  return [account.newEvent('ruleBreak', 'loosened', `Loosened during a lockout: ${loosened.join(', ')}.`)];
}

/** `fields` is null for a correction. */
export function noteChange(account: Account, fields: readonly RuleField[] | null): void {
  const { state } = account;
  if (fields?.length === 0) return;
  const isTiming = fields?.some((field) => TIMING_FIELDS.has(field));
  state.ruleChanges.note(account.now(), isTiming ?? false);
}

async function store(account: Account, rules: RuleSet, events: GuardEvent[]): Promise<void> {
  if (!(await account.recorder.saveRules({ rules, events }))) {
    throw new RequestError('unavailable', 'Your rules could not be saved just now, and nothing was changed.');
  }
  account.adoptRules(rules);
}

/** The one path by which rules change. Callers run one edit at a time. */
export async function editRules(
  account: Account,
  edit: RuleEdit,
  { source, onlyTighten }: EditOptions,
): Promise<void> {
  const { rules, state } = account;
  const next = rulesAfter(rules, edit);
  const loosened = loosenedFields(rules, next, account.baseline);
  if (loosened.length > 0 && (onlyTighten || isLocked(rules, account.now()))) {
    const why = isLocked(rules, account.now())
      ? 'Your rules are locked until the reset, and this change'
      : 'This edit may only tighten your rules, and it';
    throw new RequestError('rulesLocked', `${why} would loosen: ${labelsOf(loosened).join(', ')}.`, loosened);
  }

  const needsPeak =
    trailsEndOfDay(next) && state.day.opening && !(trailsEndOfDay(rules) && hasSameClock(rules, next));
  const peaks = needsPeak ? { endOfDayBalance: await endOfDayPeak(account, next) } : {};
  askBeforeClosing(account, termsUnder(account, next, peaks), edit.confirmClose);

  // The peak is stored in the same write as the rules that need it.
  const { endOfDayBalance } = state.peaks.current;
  if (needsPeak) state.peaks.set(peaks);
  const events = changeEvents(account, next, source ?? (edit.presetId ? 'preset' : 'edit'), loosened);
  await store(account, next, events).catch((error: unknown) => {
    if (needsPeak) state.peaks.set({ endOfDayBalance });
    throw error;
  });
  noteChange(account, changedFields(rules, next));
  if (!hasSameClock(rules, next)) account.today = tradingDayAt(account.now(), next);
  refreshLimits(account);
}

export async function lockRules(account: Account): Promise<void> {
  if (isLocked(account.rules, account.now())) return;
  const until = account.today.resetsAt;
  const event = account.newEvent(
    'ruleChange',
    'lock',
    'Rules locked until the reset: they can only be tightened.',
    { until },
  );
  await store(account, { ...account.rules, lockedUntil: until }, [event]);
}
