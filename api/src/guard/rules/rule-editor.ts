import { activeLockouts, limitsOf, loosenedFields, tradingDayAt } from '@risk-guardian/core/limits';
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
import { big } from '@risk-guardian/core/values';
import { type GuardEvent, RequestError, type RuleEdit } from '@risk-guardian/core/wire';
import type { Account } from '../account/account';
import { baselineOf, openingFromHistory, raisePeak, refreshLimits } from '../account/day';
import { runInSlices, trailsEndOfDay, walkBalance } from '../account/history';
import { type Terms, resetRisk, tripOf } from '../protect/lines';

export interface EditOptions {
  source?: 'review';
  /** Refuse anything looser, locked or not. */
  onlyTighten?: boolean;
}

const labelsOf = (fields: readonly RuleField[]): string =>
  fields.map((field) => RULE_LABELS[field]).join(', ');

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
function termsUnder(account: Account, rules: RuleSet): Terms | null {
  const { holdings, state } = account;
  if (!holdings) return null;
  const today = tradingDayAt(account.now(), rules);
  const baseline = baselineOf(
    account,
    state.day?.startsAt === today.startsAt ? state.day : openingFromHistory(account, holdings, today),
  );
  return { rules, baseline, limits: limitsOf(rules, baseline), today };
}

export function askBeforeClosing(
  account: Account,
  terms: Terms | null,
  isConfirmed: boolean | undefined,
): void {
  const { holdings } = account;
  if (
    isConfirmed ||
    !terms ||
    !holdings?.positions.length ||
    holdings.mode !== 'trade' ||
    account.state.episode
  )
    return;
  const trip = tripOf(
    account,
    terms,
    resetRisk(account, holdings, terms, account.now()),
    big(holdings.equity),
  );
  if (!trip) return;
  const why = trip.isLockoutOnly
    ? 'An auto-protect lockout is running'
    : `Equity of ${account.money(holdings.equity)} would be past the auto-protect line of ${account.money(trip.limit.line)}`;
  throw new RequestError('confirmClose', `${why}, so this change would close your open positions at once.`);
}

/** End-of-day balances depend on the clock, so they are read from the broker's whole history when they begin to matter. */
async function endOfDayPeak(account: Account, rules: RuleSet): Promise<string> {
  const { link, state } = account;
  const reading = await link?.read(state.peaks.since).catch(() => undefined);
  if (!reading)
    throw new RequestError(
      'unavailable',
      'An end-of-day drawdown needs your broker’s history, which cannot be read just now.',
    );
  const walk = await runInSlices(walkBalance(reading, state.peaks.since + 1, account.now(), rules));
  return walk.highestAtReset?.toFixed() ?? '0';
}

function changeEvents(
  account: Account,
  next: RuleSet,
  source: string,
  loosened: readonly RuleField[],
): GuardEvent[] {
  const { rules, holdings } = account;
  const fields = changedFields(rules, next);
  if (fields.length === 0) return [];
  const text = (field: RuleField, of: RuleSet): string =>
    ruleValueText(field, of, holdings?.currency ?? '').trim();
  const message = fields
    .map((field) => `${RULE_LABELS[field]}: ${text(field, rules)} → ${text(field, next)}.`)
    .join('\n');
  const changes = fields.map((field) => ({ field, from: rules[field], to: next[field] }));
  const events = [account.newEvent('ruleChange', source, message, { changes })];
  if (loosened.length > 0 && activeLockouts(account.state.lockouts, account.now()).length > 0) {
    events.push(
      account.newEvent('ruleBreak', 'loosened', `Loosened during a lockout: ${labelsOf(loosened)}.`),
    );
  }
  return events;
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
    throw new RequestError('rulesLocked', `${why} would loosen: ${labelsOf(loosened)}.`, loosened);
  }

  if (trailsEndOfDay(next) && state.day && !(trailsEndOfDay(rules) && hasSameClock(rules, next))) {
    const peak = await endOfDayPeak(account, next);
    if (trailsEndOfDay(rules)) raisePeak(account, 'endOfDayBalance', peak);
    else state.peaks.endOfDayBalance = peak;
  }
  askBeforeClosing(account, termsUnder(account, next), edit.confirmClose);

  await store(
    account,
    next,
    changeEvents(account, next, source ?? (edit.presetId ? 'preset' : 'edit'), loosened),
  );
  state.rulesChangedAt = account.now();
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
