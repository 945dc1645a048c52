import { type TradingDay, tradingDayAt } from '@risk-guardian/core/limits';
import {
  type AccountHistory,
  type Challenge,
  type DayTally,
  type HistoryDay,
  type Transfer,
  challengeOf,
  isInPhase,
  joinDays,
  profitOverStart,
  safePayoutOf,
  tallyDays,
  transfersOf,
} from '@risk-guardian/core/progress';
import { type Big, type Decimal, type Instant, big, least, sum } from '@risk-guardian/core/values';
import type { Account } from './account';

interface PastDays {
  minDayProfit: Decimal | null;
  /** Of all but the last, which may go on in the ledger. */
  tally: DayTally;
  /** Of all. */
  net: Big;
}

/** A history changes once a day, and is asked about with every view and order. */
const counted = new WeakMap<AccountHistory, PastDays>();

function pastDaysOf({ rules }: Account, history: AccountHistory): PastDays {
  const known = counted.get(history);
  if (known?.minDayProfit === rules.minDayProfit) return known;
  const tally = tallyDays(rules, history.days.slice(0, -1));
  const past = { minDayProfit: rules.minDayProfit, tally, net: sum(history.days.map(({ net }) => net)) };
  counted.set(history, past);
  return past;
}

/** Where the ledger takes over from the history, within this phase. */
export function recentFrom({ state }: Account, { phaseStartedAt }: AccountHistory): Instant {
  return Math.max(state.archive.current.through, (phaseStartedAt ?? 0) + 1);
}

export function recentDays(account: Account, history: AccountHistory): HistoryDay[] {
  const { ledger, today, rules } = account;
  const days: HistoryDay[] = [];
  const dayAt = (at: Instant): TradingDay =>
    today.startsAt <= at && at < today.resetsAt ? today : tradingDayAt(at, rules);
  let deal = ledger.firstDealFrom(recentFrom(account, history));
  while (deal) {
    const { startsAt, resetsAt } = dayAt(deal.at);
    const net = ledger.closedPnl(deal.at, resetsAt).toFixed();
    days.push({ startsAt, resetsAt, net, hasEntry: ledger.countEntries(deal.at, resetsAt) > 0 });
    deal = ledger.firstDealFrom(resetsAt);
  }
  return days;
}

export function phaseTransfers({ ledger }: Account, history: AccountHistory): Transfer[] {
  const transfers = [...history.transfers, ...transfersOf(ledger.transfersSince(0))];
  return transfers.filter(({ at }) => isInPhase(history, at));
}

/** Closed, over the start balance. A later phase on the same login counts only its own trades. */
export function phaseProfit(account: Account): Big | null {
  const { broker, rules, ledger } = account;
  const { history } = account.state.archive;
  if (!broker || !history || rules.startBalance === null) return null;
  const [balance, start] = [big(broker.balance), big(rules.startBalance)];
  if (history.phaseStartedAt === null)
    return profitOverStart(balance, start, phaseTransfers(account, history), history.isCutShort);
  const earned = pastDaysOf(account, history).net.plus(ledger.closedPnl(recentFrom(account, history)));
  return least(balance.minus(start), earned);
}

/** Null without a phase target, and until the broker has been read. */
export function challengeNow(account: Account): Challenge | null {
  const { rules, state } = account;
  const { history } = state.archive;
  const profit = rules.phaseTarget === null ? null : phaseProfit(account);
  if (!profit || !history) return null;
  const days = joinDays(history.days.slice(-1), recentDays(account, history));
  const tally = tallyDays(rules, days, pastDaysOf(account, history).tally);
  return challengeOf(rules, profit, tally, state.passing.pass !== null);
}

export function safePayoutNow(account: Account): Decimal | null {
  const { broker, baseline, rules } = account;
  const profit = phaseProfit(account);
  if (!broker || !baseline || !profit) return null;
  return safePayoutOf(rules, baseline, { balance: big(broker.balance), equity: big(broker.equity), profit });
}

/** Which of the figures behind the overall floor rest on a history that the provider cut short. */
export function estimatedFigures({ state: { archive, peaks }, rules }: Account): ('startBalance' | 'peak')[] {
  if (!archive.history?.isCutShort) return [];
  return [
    ...(rules.startBalance === peaks.firstDeposit && rules.presetId === null
      ? (['startBalance'] as const)
      : []),
    ...(peaks.isCorrected ? [] : (['peak'] as const)),
  ];
}
