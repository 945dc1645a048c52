import {
  LIMIT_NAMES,
  type Lockout,
  type LockoutCause,
  dayStartOf,
  lockoutsMet,
} from '@risk-guardian/core/limits';
import { type Big, ZERO, big, countText, greatest } from '@risk-guardian/core/values';
import { type DayStanding, type EditEffects, RequestError } from '@risk-guardian/core/wire';
import type { Account, BrokerState } from '../account/account';
import { thresholdsMoved } from '../limits/excuses';
import { isCovered } from '../limits/lockouts';
import { THRESHOLDS } from '../limits/thresholds';
import { type Proposal, lastKnownTerms } from './proposal';
import { type DayTerms, termsUnder } from './terms';
import { tradeActionsOf } from './trade-actions';

function standingUnder(
  account: Account,
  { rules, baseline, limits, today }: DayTerms,
  equity: Big,
): DayStanding {
  return {
    limits,
    dailyUsed: greatest(ZERO, big(dayStartOf(rules, baseline)).minus(equity)).toFixed(),
    tradesToday: account.ledger.countEntries(today.startsAt),
    resetsAt: today.resetsAt,
  };
}

function lockoutsMetUnder(
  account: Account,
  broker: BrokerState,
  { rules, limits, today }: DayTerms,
): LockoutCause[] {
  return lockoutsMet(rules, limits, {
    equity: broker.equity,
    tradesToday: account.ledger.countEntries(today.startsAt),
    closedToday: account.ledger.closedPnl(today.startsAt).toFixed(),
    canClose: broker.mode === 'trade',
  });
}

/** Those of the running lockouts that an edit or payout caused, and whose threshold this edit moves. */
function lockoutsAddressed(account: Account, running: Lockout[], { rules, terms }: Proposal): Lockout[] {
  const before = lastKnownTerms(account);
  const moved = thresholdsMoved(before, terms ?? { ...before, rules }).map((name) => THRESHOLDS[name].cause);
  return running.filter(({ cause, causedBy }) => causedBy && moved.includes(cause));
}

/** What a proposal would do if it took effect now. */
export function effectsOf(account: Account, proposal: Proposal): EditEffects {
  const { broker, state, isLive } = account;
  const { rules, terms, loosened } = proposal;
  const now = account.now();
  const running = state.lockouts.activeAt(now);
  const addressed = lockoutsAddressed(account, running, proposal);
  const isMending = addressed.length > 0 && running.every(({ causedBy }) => causedBy);
  const isRuleBreak = loosened.length > 0 && running.length > 0 && !isMending;
  const inForce = termsUnder(account, account.rules);
  if (!broker || !terms || !inForce) {
    const nothing = { startsLockouts: [], endsLockouts: [], closes: [], cancels: 0, stops: [] };
    return { rules, figures: null, ...nothing, dropsCorrection: false, isRuleBreak };
  }

  const equity = big(broker.equity);
  const met = lockoutsMetUnder(account, broker, terms);
  const isLeftInBuffer = state.lockouts.isInsideDrawdownBuffer && broker.positions.length === 0;
  // A line that trading has reached leaves nothing for another line to add.
  const isPastALine = isCovered(account, undefined, ...LIMIT_NAMES);
  const due = met.filter((cause) =>
    cause === 'drawdown' ? !isPastALine && !isLeftInBuffer : cause !== 'dailyLoss' || !isPastALine,
  );
  const ended = addressed.filter(({ cause }) => !met.includes(cause));
  const startsLockouts = due.filter((cause) => !running.some((lockout) => lockout.cause === cause));
  const lockouts = [
    ...running.filter((lockout) => !ended.includes(lockout)),
    ...startsLockouts.map((cause) => ({ cause, since: now, until: terms.today.resetsAt })),
  ];
  const { opening } = state.day;
  const isCorrected = opening?.startsAt === inForce.today.startsAt && !opening.seen;
  return {
    rules,
    figures: {
      equity: broker.equity,
      isLive,
      before: standingUnder(account, inForce, equity),
      after: standingUnder(account, terms, equity),
    },
    startsLockouts,
    endsLockouts: ended.map(({ cause }) => cause),
    ...tradeActionsOf(account, { ...inForce, lockouts: running }, { ...terms, lockouts }),
    dropsCorrection: isCorrected && terms.today.startsAt !== inForce.today.startsAt,
    isRuleBreak,
  };
}

const positionsText = (count: number): string => countText(count, 'open position');

/** Refuses an edit that would close a position or move a stop, until the trader has confirmed it. */
export function requireConfirmation({ closes, stops }: EditEffects, isConfirmed: boolean | undefined): void {
  const acts = [
    ...(closes.length > 0 ? [`close ${positionsText(closes.length)} at once`] : []),
    ...(stops.length > 0 ? [`set the stop of ${positionsText(stops.length)}`] : []),
  ];
  if (acts.length > 0 && !isConfirmed)
    throw new RequestError('confirmClose', `This change would ${acts.join(' and ')}.`);
}
