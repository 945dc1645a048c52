import {
  type Baseline,
  LIMIT_NAMES,
  LIMIT_WORDS,
  type LimitName,
  type Peaks,
  type TradingDay,
  limitsOf,
  peaksAt,
  tomorrowsBaseline,
  tradingDayAt,
} from '@risk-guardian/core/limits';
import { type Deal, dealNet, isPayout, isPnl, isTransfer } from '@risk-guardian/core/market';
import { type Big, type Instant, big, greatest } from '@risk-guardian/core/values';
import type { Account } from '../account/account';
import type { HistoryReader } from '../account/history';
import { breachTopic, logBreach } from './breach';

function raisedTo(peaks: Peaks, balance: Big): Peaks {
  const raised = (peak: string): string => greatest(big(peak), balance).toFixed();
  return { ...peaks, closedBalance: raised(peaks.closedBalance), equity: raised(peaks.equity) };
}

/** The event is dated when it happened, so that it marks that day and not today. */
function logMissedBreach(account: Account, name: LimitName, floor: string, balance: Big, at: Instant): void {
  const { date } = tradingDayAt(at, account.rules);
  const numbers = `the balance fell to ${account.money(balance)}, against a ${LIMIT_WORDS[name]} floor of ${account.money(floor)}`;
  const message = `On ${date}, while the guard was not watching, ${numbers}.`;
  logBreach(account, name, message, at);
}

/**
 * Judges, from the broker's history, the days that ended while the guard was not watching. History gives equity only
 * where nothing was open, so a breach is logged only where it is certain.
 */
class MissedDays {
  #baseline: Baseline;
  #day: TradingDay | null = null;
  #isDayStartKnown = true;
  /** Floors that a loss has taken the balance to, while something was still open. */
  readonly #crossed = new Set<LimitName>();

  constructor(
    private readonly account: Account,
    private readonly from: Instant,
  ) {
    this.#baseline = { dayBalance: '0', dayEquity: '0', ...account.state.peaks.forBaseline };
  }

  readonly read: HistoryReader = (deals, balanceBefore) => {
    const { account } = this;
    const firstDayAt = tradingDayAt(this.from, account.rules).startsAt;
    let balance = balanceBefore;
    for (const [index, deal] of deals.entries()) {
      if (deal.kind === 'credit') continue;
      const before = balance;
      balance = balance.plus(dealNet(deal));
      if (deal.at < firstDayAt || deal.at >= account.today.startsAt) continue;
      if (!this.#day || deal.at >= this.#day.resetsAt)
        this.#open(tradingDayAt(deal.at, account.rules), before);
      if (isTransfer(deal)) this.#shift(deal, balance);
      if (deal.at >= this.from) this.#judge(deal, before, balance, deals[index + 1]?.at !== deal.at);
    }
  };

  #open(day: TradingDay, balance: Big): void {
    const { state, ledger, rules } = this.account;
    const stored = state.day.opening?.startsAt === day.startsAt ? state.day.opening : null;
    const opened = tomorrowsBaseline(this.#baseline, balance.toFixed());
    this.#baseline = stored
      ? { ...this.#baseline, dayBalance: stored.balance, dayEquity: stored.equity }
      : opened;
    const isEstimated = stored ? stored.isEstimated : ledger.wasHoldingAt(day.startsAt - 1);
    this.#isDayStartKnown = !isEstimated || rules.dayStartBasis !== 'equity';
    this.#day = day;
    this.#crossed.delete('dailyLoss');
  }

  #shift(deal: Deal, balance: Big): void {
    const { dayBalance, dayEquity, peaks, peaksSincePayout } = this.#baseline;
    this.#baseline = {
      dayBalance: dealNet(deal).plus(dayBalance).toFixed(),
      dayEquity: dealNet(deal).plus(dayEquity).toFixed(),
      peaks,
      peaksSincePayout:
        isPayout(deal) && deal.at >= this.from ? peaksAt(balance.toFixed()) : peaksSincePayout,
    };
  }

  #judge(deal: Deal, before: Big, balance: Big, endsItsInstant: boolean): void {
    const { account } = this;
    const { rules, ledger, state } = account;
    const { peaks, peaksSincePayout } = this.#baseline;
    this.#baseline = {
      ...this.#baseline,
      peaks: raisedTo(peaks, balance),
      peaksSincePayout: peaksSincePayout && raisedTo(peaksSincePayout, balance),
    };
    if (!this.#day || deal.at <= state.ruleChanges.lastAt) return;
    const limits = limitsOf(rules, this.#baseline);
    for (const name of LIMIT_NAMES) {
      const limit = name === 'dailyLoss' && !this.#isDayStartKnown ? null : limits[name];
      if (!limit || balance.gt(limit.floor)) this.#crossed.delete(name);
      else if (isPnl(deal) && before.gt(limit.floor)) this.#crossed.add(name);
      if (!limit || !this.#crossed.has(name) || !endsItsInstant || ledger.wasHoldingAt(deal.at)) continue;
      this.#crossed.delete(name);
      if ((state.notices.lastTold(breachTopic(name)) ?? 0) >= this.#day.startsAt) continue;
      state.notices.markTold(breachTopic(name), this.#day.startsAt);
      logMissedBreach(account, name, limit.floor, balance, deal.at);
    }
  }
}

/** Make it before the sync's history is taken in, while the peaks are still as the guard last saw them. */
export function missedDaysReader(account: Account): HistoryReader {
  const from = account.state.unwatched.since;
  return from !== null && from < account.today.startsAt ? new MissedDays(account, from).read : () => {};
}
