import type { Lockout } from '@risk-guardian/core/limits';
import { hasSameClock } from '@risk-guardian/core/rules';
import { type Big, big } from '@risk-guardian/core/values';
import type { Account } from '../account/account';
import { type Threshold, threshold } from '../state/excuses';
import { type LimitTerms, THRESHOLDS, isOnEquity, levelOf, meets, originOf } from './thresholds';

/** The level that counts as reached by trading: the one from before an edit or payout, while the new one is excused. */
export function tradingLevel(account: Account, name: Threshold, terms: LimitTerms = account): Big | null {
  const excuse = account.state.excuses.of(name);
  if (!excuse) return levelOf(name, terms);
  return excuse.earlier === null ? null : originOf(name, terms).plus(excuse.earlier);
}

/** The level that trading has brought this value to, if any. */
export function levelMetByTrading(account: Account, name: Threshold, value: Big): Big | null {
  const level = tradingLevel(account, name);
  return meets(name, value, levelOf(name, account)) && meets(name, value, level) ? level : null;
}

/** For a threshold that is met: what met it, unless trading did. */
export function causeOfMeeting(account: Account, name: Threshold, value: Big): Lockout['causedBy'] {
  return levelMetByTrading(account, name, value) ? undefined : account.state.excuses.of(name)?.causedBy;
}

/** A new clock counts the day's trades and profit afresh, which moves those two as surely as a new number does. */
function isRecounted(name: Threshold, before: LimitTerms, after: LimitTerms): boolean {
  return (
    THRESHOLDS[name].cause !== undefined && !isOnEquity(name) && !hasSameClock(before.rules, after.rules)
  );
}

export function thresholdsMoved(before: LimitTerms, after: LimitTerms): Threshold[] {
  return threshold.options.filter(
    (name) =>
      levelOf(name, before)?.toFixed() !== levelOf(name, after)?.toFixed() ||
      isRecounted(name, before, after),
  );
}

/**
 * Excuses every threshold that an edit brought nearer. It needs no reading: the next one drops the excuses of those
 * that are not met.
 */
export function excuseEdit(account: Account, before: LimitTerms, after: LimitTerms): void {
  const { excuses } = account.state;
  const moved = thresholdsMoved(before, after);
  for (const name of threshold.options) {
    const running = excuses.of(name);
    const level = levelOf(name, after);
    const recounted = isRecounted(name, before, after);
    const isNearer = level !== null && (recounted || !meets(name, level, levelOf(name, before)));
    if (!running && !isNearer) continue;
    const earlier = recounted ? null : tradingLevel(account, name, before);
    excuses.set(name, {
      causedBy: running?.causedBy ?? 'edit',
      earlier: earlier && earlier.minus(originOf(name, after)).toFixed(),
      wasMet: running?.wasMet ?? false,
      isEdited: running !== undefined && (running.isEdited || moved.includes(name)),
    });
  }
}

/** A payout lowers equity and leaves the overall floor, or lifts it. What it took out does not count as lost. */
export function excusePayout(account: Account): void {
  const paidOut = account.ledger.paidOut.toFixed();
  const { excuses } = account.state;
  const last = excuses.beforePayout;
  if (last && last.paidOut !== paidOut && big(paidOut).gt(last.paidOut)) {
    const taken = big(paidOut).minus(last.paidOut);
    for (const [name, level] of [
      ['drawdownLine', last.line],
      ['drawdownFloor', last.floor],
    ] as const) {
      const running = excuses.of(name);
      const earlier = running ? running.earlier : level;
      excuses.set(name, {
        causedBy: 'payout',
        wasMet: false,
        isEdited: false,
        ...running,
        earlier: earlier && big(earlier).minus(taken).toFixed(),
      });
    }
  }
  const { drawdown } = account.limits;
  excuses.noteBeforePayout({ paidOut, line: drawdown?.line ?? null, floor: drawdown?.floor ?? null });
}

/** Drops a threshold's excuse once it is no longer met, and ends its lockout if an edit cleared it. */
export function settleExcuse(account: Account, name: Threshold, value: Big): void {
  const { excuses, lockouts } = account.state;
  const excuse = excuses.of(name);
  if (!excuse) return;
  if (meets(name, value, levelOf(name, account))) {
    if (!excuse.wasMet || excuse.isEdited) excuses.set(name, { ...excuse, wasMet: true, isEdited: false });
    return;
  }
  const { cause } = THRESHOLDS[name];
  const now = account.now();
  const lockout = excuse.wasMet && lockouts.activeAt(now).find((one) => one.cause === cause && one.causedBy);
  // A price that comes back does not end the lockout, so the excuse is kept for the edit that will.
  if (lockout && !excuse.isEdited) return;
  excuses.drop(name);
  const isHeldByAnother = excuses.thresholds.some(
    (other) => THRESHOLDS[other].cause === cause && excuses.of(other)?.wasMet,
  );
  if (lockout && !isHeldByAnother) lockouts.end(lockout, now);
}
