import { type Peaks, loosenedFields, tradingDayAt } from '@risk-guardian/core/limits';
import { presetById } from '@risk-guardian/core/presets';
import {
  RULES,
  type RuleField,
  type RuleSet,
  applyPatch,
  changedFields,
  hasSameClock,
  isLocked,
  keepingSessionHours,
  ruleConflict,
  ruleLabels,
  ruleValueText,
} from '@risk-guardian/core/rules';
import { type GuardEvent, RequestError, type RuleEdit } from '@risk-guardian/core/wire';
import type { Account } from '../account/account';
import { refreshLimits } from '../account/day';
import { trailsEndOfDay } from '../account/history';
import { excuseEdit } from '../limits/excuses';
import { type Change, changeEvents } from './change-log';
import { effectsOf, requireConfirmation } from './effects';
import { type Proposal, lastKnownTerms, termsAfterEdit } from './proposal';
import { endOfDayPeak, termsUnder } from './terms';

export interface EditOptions {
  source?: 'review' | 'settings';
  /** Refuse anything looser, locked or not. */
  onlyTighten?: boolean;
}

interface RuleProposal extends Proposal {
  /** Read from history for the new rules, and stored with them. */
  peaks: Partial<Peaks>;
}

function rulesAfter({ rules, broker }: Account, { presetId, confirmClose: _, ...patch }: RuleEdit): RuleSet {
  const preset = presetId ? presetById(presetId) : undefined;
  if (presetId && !preset)
    throw new RequestError('invalid', `There is no preset named ${presetId}.`, ['presetId']);
  const next = applyPatch(rules, preset ? keepingSessionHours(rules, { ...preset.values, ...patch }) : patch);
  const conflict = ruleConflict(rules, next, broker && broker.balance);
  if (conflict) throw new RequestError('invalid', conflict.message, [conflict.field]);
  return presetId === undefined ? next : { ...next, presetId };
}

/** Switched on, the daily lock starts now. Switched off, it still runs to the reset. */
function withLockEnd(account: Account, next: RuleSet): RuleSet {
  if (!next.lockDaily && !account.rules.lockDaily) return next;
  return { ...next, lockedUntil: tradingDayAt(account.now(), next).resetsAt };
}

function refuseLoosening(
  account: Account,
  next: RuleSet,
  loosened: RuleField[],
  { onlyTighten }: EditOptions,
): void {
  const { rules } = account;
  if (onlyTighten && rules.lockDaily && !next.lockDaily)
    throw new RequestError('rulesLocked', 'The daily lock can be switched off only while online.', [
      'lockDaily',
    ]);
  const locked = isLocked(rules, account.now());
  if (loosened.length === 0 || !(locked || onlyTighten)) return;
  const why = locked
    ? 'Your rules are locked until the reset, and this change'
    : 'This edit may only tighten your rules, and it';
  throw new RequestError('rulesLocked', `${why} would loosen: ${ruleLabels(loosened).join(', ')}.`, loosened);
}

export async function proposeRules(
  account: Account,
  edit: RuleEdit,
  options: EditOptions,
): Promise<RuleProposal> {
  const { rules, state } = account;
  const next = rulesAfter(account, edit);
  // With the link down over a reset the baseline is a guess, and a lock is not judged by a guess.
  const isDayKnown = state.day.opening?.startsAt === account.today.startsAt;
  const loosened = loosenedFields(rules, next, isDayKnown ? account.baseline : null);
  refuseLoosening(account, next, loosened, options);
  const needsPeak =
    trailsEndOfDay(next) && state.day.opening && !(trailsEndOfDay(rules) && hasSameClock(rules, next));
  const peaks = needsPeak ? { endOfDayBalance: await endOfDayPeak(account, next) } : {};
  return {
    rules: withLockEnd(account, next),
    terms: termsUnder(account, next, peaks),
    loosened: ruleLabels(loosened),
    peaks,
  };
}

function changesOf({ rules, broker }: Account, next: RuleSet): Change[] {
  const text = (field: RuleField, of: RuleSet): string =>
    ruleValueText(field, of, broker?.currency ?? '').trim();
  return changedFields(rules, next).map((field) => ({
    field,
    label: RULES[field].label,
    from: rules[field],
    to: next[field],
    fromText: text(field, rules),
    toText: text(field, next),
  }));
}

async function store(account: Account, rules: RuleSet, events: GuardEvent[]): Promise<void> {
  if (!(await account.recorder.saveRules({ rules, events })))
    throw new RequestError('unavailable', 'Your rules could not be saved just now, and nothing was changed.');
}

function adopt(account: Account, next: RuleSet): void {
  const { rules, state } = account;
  const before = lastKnownTerms(account);
  const changed = changedFields(rules, next);
  account.adoptRules(next);
  if (changed.length > 0)
    state.ruleChanges.note(
      account.now(),
      changed.some((field) => RULES[field].isTiming),
    );
  if (!hasSameClock(rules, next)) account.today = tradingDayAt(account.now(), next);
  if (!hasSameClock(rules, next) || next.presetId !== null) state.ruleChanges.awaitZone(null);
  if (next.presetId !== null && next.presetId !== rules.presetId) state.protection.dismissBreach();
  refreshLimits(account);
  excuseEdit(account, before, termsAfterEdit(account));
}

/** The one path by which rules change. */
export async function editRules(account: Account, edit: RuleEdit, options: EditOptions): Promise<void> {
  const { state } = account;
  const proposal = await proposeRules(account, edit, options);
  const { rules: next, peaks, loosened } = proposal;
  const effects = effectsOf(account, proposal);
  requireConfirmation(effects, edit.confirmClose);

  const source = options.source ?? (edit.presetId ? 'preset' : 'edit');
  const events = changeEvents(account, source, changesOf(account, next), loosened, effects);
  // The peak is stored in the same write as the rules that need it.
  const { endOfDayBalance } = state.peaks.current;
  if (peaks.endOfDayBalance) state.peaks.set(peaks);
  await store(account, next, events).catch((error: unknown) => {
    if (peaks.endOfDayBalance) state.peaks.set({ endOfDayBalance });
    throw error;
  });
  adopt(account, next);
}

export async function lockRules(account: Account): Promise<void> {
  if (isLocked(account.rules, account.now())) return;
  const until = account.today.resetsAt;
  const message = 'Rules locked until the reset: they can only be tightened.';
  const rules = { ...account.rules, lockedUntil: until };
  await store(account, rules, [account.newEvent('ruleChange', 'lock', message, { until })]);
  account.adoptRules(rules);
}

/** The rules with the end of the lock that is running, if one is. */
export function rulesInView(account: Account): RuleSet {
  const { rules, today } = account;
  if (rules.lockDaily) return { ...rules, lockedUntil: today.resetsAt };
  return isLocked(rules, account.now()) ? rules : { ...rules, lockedUntil: null };
}
