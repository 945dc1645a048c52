import { type ResetClock, type TradingDay, tradingDayAt } from '@risk-guardian/core/limits';
import type { Deal } from '@risk-guardian/core/market';
import type { RuleSet } from '@risk-guardian/core/rules';
import { type Instant, MINUTE_MS, big } from '@risk-guardian/core/values';
import type { World } from './world';
import { RECOVERY_MS } from './weather';

/** What the guard may fairly take a figure to be. Faults keep it from knowing some exactly. */
export interface Range {
  low: number;
  high: number;
}

const exactly = (value: number): Range => ({ low: value, high: value });
const hull = (first: Range, second: Range): Range => ({
  low: Math.min(first.low, second.low),
  high: Math.max(first.high, second.high),
});
const each = (range: Range, change: (value: number) => number): Range => ({
  low: change(range.low),
  high: change(range.high),
});

/** The auditor's own figures, from the broker's books alone, in plain numbers and without the product's formulas. */
export class TrueBooks {
  day: TradingDay;
  /** Less credit. */
  equity: number;
  balance: number;
  dayBalance: number;
  dayEquity: Range;
  /** Orders that opened something today. */
  readonly entries = new Set<string>();
  readonly peaks: Record<RuleSet['trailOn'], Range>;
  readonly #world: World;
  readonly #resetClock: ResetClock;
  readonly #startBalance: number;
  /** Shifted by the deposits and payouts since. */
  #recent: { at: Instant; equity: number }[] = [];
  readonly #transfers: { at: Instant; amount: number }[] = [];
  #corrected: Range | null = null;
  #isCorrectionCertain = false;

  constructor(world: World, resetClock: ResetClock) {
    this.#world = world;
    this.#resetClock = resetClock;
    this.day = tradingDayAt(world.clock.now(), resetClock);
    const start = Number(world.account.record.balance);
    this.#startBalance = this.equity = this.balance = this.dayBalance = start;
    this.dayEquity = exactly(start);
    this.peaks = { closedBalance: exactly(start), endOfDayBalance: exactly(start), equity: exactly(start) };
  }

  /** Call it before anything else is noted at a new instant. Returns whether a new day began. */
  reachNow(): boolean {
    const { clock, weather } = this.#world;
    if (clock.now() < this.day.resetsAt) return false;
    this.day = tradingDayAt(clock.now(), this.#resetClock);
    this.entries.clear();
    this.#corrected = null;
    this.dayBalance = this.balance;
    this.dayEquity = exactly(this.equity);
    if (!weather.isCalm) this.doubtDayStart(this.#recent.map(({ equity }) => equity));
    this.peaks.endOfDayBalance = each(this.peaks.endOfDayBalance, (peak) => Math.max(peak, this.balance));
    return true;
  }

  /** A guard that missed the reset takes the balance, and one that was behind takes an older equity. */
  doubtDayStart(equities: number[] = []): void {
    const { low, high } = this.dayEquity;
    this.dayEquity = {
      low: Math.min(low, this.dayBalance, ...equities),
      high: Math.max(high, this.dayBalance, ...equities),
    };
  }

  note(deals: readonly Deal[]): void {
    const { account, clock, timetable } = this.#world;
    for (const deal of deals) {
      if (deal.kind === 'credit') continue;
      this.balance += Number(deal.profit) + Number(deal.commission) + Number(deal.swap);
      this.peaks.closedBalance.high = Math.max(this.peaks.closedBalance.high, this.balance);
      if (deal.kind === 'trade' && deal.entry !== 'out' && !deal.previousPositionId)
        this.entries.add(deal.orderId);
      if (deal.kind !== 'cash' && deal.kind !== 'adjustment') continue;
      const amount = Number(deal.profit);
      this.#transfers.push({ at: deal.at, amount });
      this.#corrected &&= each(this.#corrected, (start) => start + amount);
      this.dayBalance += amount;
      this.dayEquity = each(this.dayEquity, (equity) => equity + amount);
      for (const sample of this.#recent) sample.equity += amount;
    }
    this.balance = Number(account.record.balance);
    this.equity = Number(big(account.equity()).minus(account.record.credit));
    const { closedBalance, equity } = this.peaks;
    closedBalance.low = Math.max(closedBalance.low, this.balance);
    equity.high = Math.max(equity.high, this.equity, closedBalance.high);

    // A tick that was lost just before the weekend is not made good until its end.
    const weekend = timetable.closures(clock.now(), clock.now() + 1).find(({ isWeekend }) => isWeekend);
    const from = (weekend?.from ?? clock.now()) - RECOVERY_MS - MINUTE_MS;
    if ((this.#recent[0]?.at ?? from) < from) this.#recent = this.#recent.filter(({ at }) => at >= from);
    this.#recent.push({ at: clock.now(), equity: this.equity });
  }

  recentEquity(): Range {
    const equities = this.#recent.map(({ equity }) => equity);
    return { low: Math.min(this.equity, ...equities), high: Math.max(this.equity, ...equities) };
  }

  /** The trader has asked for this start of the day. Unless it is certain to have been taken, the old one may stand. */
  correctDayStart(value: number, isCertain: boolean): void {
    const unseen = isCertain ? exactly(0) : this.#recentTransfers();
    const asked = { low: value + unseen.low, high: value + unseen.high };
    this.#corrected = isCertain ? asked : hull(asked, this.#corrected ?? asked);
    this.#isCorrectionCertain = isCertain;
  }

  correctPeak(name: RuleSet['trailOn'], value: number, isCertain: boolean): void {
    this.peaks[name] = isCertain ? exactly(value) : hull(exactly(value), this.peaks[name]);
  }

  /** What the transfers that a guard may not have seen yet can add up to. */
  #recentTransfers(): Range {
    const from = this.#world.clock.now() - RECOVERY_MS;
    const amounts = this.#transfers.filter(({ at }) => at >= from).map(({ amount }) => amount);
    const total = (some: number[]): number => some.reduce((all, amount) => all + amount, 0);
    return {
      low: total(amounts.filter((amount) => amount < 0)),
      high: total(amounts.filter((amount) => amount > 0)),
    };
  }

  dayStart(rules: RuleSet): Range {
    const uncorrected = this.#uncorrectedDayStart(rules);
    if (!this.#corrected) return uncorrected;
    return this.#isCorrectionCertain ? this.#corrected : hull(this.#corrected, uncorrected);
  }

  #uncorrectedDayStart({ dayStartBasis }: RuleSet): Range {
    if (dayStartBasis === 'balance') return exactly(this.dayBalance);
    return dayStartBasis === 'equity'
      ? this.dayEquity
      : each(this.dayEquity, (equity) => Math.max(equity, this.dayBalance));
  }

  /** The equity at which auto-protect is due. */
  line(rules: RuleSet): Range {
    const peak = rules.drawdownType === 'trailing' ? this.peaks[rules.trailOn] : exactly(this.#startBalance);
    const at = (end: keyof Range): number =>
      Math.max(
        this.dailyLine(rules, this.dayStart(rules)[end]),
        lineBelow(peak[end], rules.maxDrawdown, rules),
      );
    return { low: at('low'), high: at('high') };
  }

  /** The line after the reset, as far as today's equity bears on it. */
  tomorrowsLine(rules: RuleSet): number {
    const trailsBalance = rules.drawdownType === 'trailing' && rules.trailOn === 'endOfDayBalance';
    return Math.max(
      this.line(rules).high,
      rules.dayStartBasis === 'equity' ? -Infinity : this.dailyLine(rules, this.balance),
      trailsBalance ? lineBelow(this.balance, rules.maxDrawdown, rules) : -Infinity,
    );
  }

  /** The most that could be lost from here without a breach. */
  mostRoom(rules: RuleSet): number {
    return (
      this.recentEquity().high - this.line({ ...rules, autoProtect: true, autoProtectBufferPct: '0' }).low
    );
  }

  dailyLine(rules: RuleSet, dayStart: number): number {
    const own = lineBelow(dayStart, rules.ownDailyLimit, { ...rules, autoProtectBufferPct: '0' });
    return Math.max(own, lineBelow(dayStart, rules.dailyLossLimit, rules));
  }
}

function lineBelow(
  top: number,
  limit: string | null,
  { autoProtect, autoProtectBufferPct }: RuleSet,
): number {
  return limit === null || !autoProtect
    ? -Infinity
    : top - Number(limit) * (1 - Number(autoProtectBufferPct) / 100);
}
