import type { Deal } from '@risk-guardian/core/market';
import type { RuleSet } from '@risk-guardian/core/rules';
import { type Instant, MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import type { GuardView } from '@risk-guardian/core/wire';
import type { TradeCommand } from '../../../bridge/bridge';
import type { World } from './world';
import type { TrueBooks } from './true-books';
import { RECOVERY_MS } from './weather';

/** The auditor counts in floats, so it stays this clear of a line. */
const CENT = 0.01;
/** Three nights of the dearest symbol. */
const MOST_SWAP_A_LOT = 114;
const LAST_MINUTES_MS = 5 * MINUTE_MS;
/** One second for a re-read and one for a retry, and a little for the line. */
const SLOWEST_CALM_CLOSE_MS = 2.5 * SECOND_MS;

type Exit = Extract<TradeCommand, { type: 'close' | 'cancel' }>;

/** What the trader asked to get out of. On a netting account, an opposite order names only the symbol. */
export interface Wish {
  ticket?: string;
  symbol?: string;
  volume?: string | null;
}

/** Nothing is closed without cause, and nothing that has cause stays open. */
export class ExitAudit {
  readonly #world: World;
  readonly #books: TrueBooks;
  readonly #violation: (message: string) => void;
  readonly #wishes = new Map<Wish, { waiting: number; isSent: boolean }>();
  /** Positions that a terminal opened or added to. Only the app's orders have a target. */
  readonly #outsideTickets = new Set<string | null>();
  #causeUntil: Instant = 0;
  #isFlatSinceCause = true;
  #outsideCauseUntil: Instant = 0;
  #isFlatSinceOutsideCause = true;
  readonly #cancellable = new Set<string>();
  /** Trades, by symbol and opening, whose loss has reached the risk rule under protective stops. */
  readonly #pastRisk = new Set<string>();
  #lowestEquity = Infinity;
  #payouts: { at: Instant; amount: number }[] = [];
  #dueSince: Instant | null = null;
  /** Since when each of the app's pending orders has stood in a blackout, in calm weather. */
  readonly #inBlackoutSince = new Map<string, Instant>();

  constructor(world: World, books: TrueBooks, violation: (message: string) => void) {
    this.#world = world;
    this.#books = books;
    this.#violation = violation;
  }

  /** Returns what to call when the answer comes. */
  wished(wish: Wish): () => void {
    const state = this.#wishes.get(wish) ?? { waiting: 0, isSent: false };
    state.waiting += 1;
    this.#wishes.set(wish, state);
    return () => (state.waiting -= 1);
  }

  booked(deal: Deal): void {
    if (['cash', 'adjustment', 'credit'].includes(deal.kind) && Number(deal.profit) < 0)
      this.#payouts.push({ at: deal.at, amount: -Number(deal.profit) });
    if (deal.kind === 'trade' && deal.entry !== 'out' && deal.tp === null)
      this.#outsideTickets.add(deal.positionId);
  }

  /** A guard that cannot ask the broker whether a fall was a payout must take it for a loss. */
  readFailed(rules: readonly RuleSet[]): void {
    this.#payouts = this.#payouts.filter(({ at }) => at > this.#world.clock.now() - RECOVERY_MS);
    const unseen = this.#payouts.reduce((total, { amount }) => total + amount, 0);
    if (unseen > 0) this.#noteCause(rules, this.#books.recentEquity().low - unseen);
  }

  /** An armed guard cancels the pending orders that a lockout finds. */
  lockoutsSeen({ rules, lockouts, orders }: GuardView): void {
    if (!rules.armed || lockouts.length === 0) return;
    for (const { id, tp } of orders) if (rules.closeOutsideTrades || tp !== null) this.#cancellable.add(id);
  }

  /** Call it whenever the account, its rules or the time have moved. */
  watch(rules: readonly RuleSet[]): void {
    const { account, clock, weather } = this.#world;
    const books = this.#books;
    const now = clock.now();
    const { holdings, orders } = account.record;
    // An interrupted close-all goes on past the reset, for as long as anything is left.
    if (!this.#isFlatSinceCause) this.#causeUntil = Math.max(this.#causeUntil, now + RECOVERY_MS);
    if (!this.#isFlatSinceOutsideCause) this.#outsideCauseUntil = now + RECOVERY_MS;
    if (rules.some(({ armed, closeOutsideTrades }) => armed && closeOutsideTrades)) {
      this.#outsideCauseUntil = now + RECOVERY_MS;
      this.#isFlatSinceOutsideCause = false;
    }
    // A guard that is behind may judge an old equity against a new line.
    this.#noteCause(rules, weather.isCalm ? books.equity : books.recentEquity().low);
    this.#noteRiskCauses(rules);
    if (holdings.length + orders.length === 0) this.#isFlatSinceCause = this.#isFlatSinceOutsideCause = true;
    this.#watchBlackouts(rules);

    const isDue = holdings.length > 0 && rules.every((one) => books.equity < books.line(one).low - CENT);
    if (!isDue || !weather.isCalm) this.#dueSince = null;
    else if (
      holdings.some(({ openAt }) => now - Math.max(openAt, (this.#dueSince ??= now)) > SLOWEST_CALM_CLOSE_MS)
    )
      this.#violation(`Equity ${books.equity} is past the line, and positions are still open`);
  }

  sent(command: Exit): void {
    const { account, clock } = this.#world;
    const ticket = command.type === 'close' ? command.positionId : command.orderId;
    const volume = command.type === 'close' ? command.volume : null;
    // An order that fills keeps its ticket, and a cancel then finds nothing.
    const { holdings, orders } = account.record;
    const held = (command.type === 'close' ? holdings : orders).find(({ id }) => id === ticket);
    const wishes = [...this.#wishes].filter(
      ([wish, { waiting }]) =>
        waiting > 0 && (wish.ticket === ticket || (wish.symbol && (!held || wish.symbol === held.symbol))),
    );
    if (volume !== null) {
      const [, state] =
        wishes.find(([wish, { isSent }]) => !isSent && Number(wish.volume) === Number(volume)) ?? [];
      if (state) state.isSent = true;
      else this.#violation(`Part of ${ticket} was closed unasked, or twice`);
      return;
    }
    const now = clock.now();
    if (!held || wishes.length > 0) return;
    if (now < this.#causeUntil) {
      // What is opened in the lockout starts another close-all.
      this.#isFlatSinceCause = false;
      return;
    }
    if (command.type === 'cancel' && this.#cancellable.has(ticket)) return;
    if (command.type === 'close' && 'openAt' in held && this.#pastRisk.has(`${held.symbol} ${held.openAt}`))
      return;
    if (this.#mayCloseOutside() && (held.tp === null || this.#outsideTickets.has(ticket))) return;
    this.#violation(`${ticket} was closed without cause, at equity ${this.#books.equity}`);
  }

  /** A close that certainly failed may be asked for again under its id. */
  refused(wish: Wish): void {
    const state = this.#wishes.get(wish);
    if (state) state.isSent = false;
  }

  /** A close never waits for the database, so one that was not stored before a crash may be sent again if asked for again. */
  recordsLost(): void {
    this.forgetWishes();
  }

  forgetWishes(): void {
    this.#wishes.clear();
  }

  #watchBlackouts(possible: readonly RuleSet[]): void {
    const { account, clock, weather, timetable } = this.#world;
    const now = clock.now();
    for (const { id, symbol, tp } of account.record.orders) {
      if (tp === null) continue;
      const barring = possible.filter((rules) => rules.armed && timetable.isInBlackout(symbol, rules, now));
      const isOutOfSession = possible.some((rules) => rules.armed && timetable.isOutOfSession(rules, now));
      if (barring.length > 0 || isOutOfSession) this.#cancellable.add(id);
      const since = this.#inBlackoutSince.get(id) ?? now;
      if (barring.length < possible.length || !weather.isCalm) this.#inBlackoutSince.delete(id);
      else if (now - since <= SLOWEST_CALM_CLOSE_MS) this.#inBlackoutSince.set(id, since);
      else this.#violation(`The pending order ${id} still stands in a blackout`);
    }
  }

  /** The rule is a share of the equity when the stop was set, which was no less than the lowest so far. */
  #noteRiskCauses(possible: readonly RuleSet[]): void {
    this.#lowestEquity = Math.min(this.#lowestEquity, this.#books.equity);
    const shares = possible.flatMap(({ armed, protectiveStops, riskPerTradePct }) =>
      armed && protectiveStops && riskPerTradePct ? Number(riskPerTradePct) / 100 : [],
    );
    if (shares.length === 0) return;
    for (const { symbol, openAt, profit } of this.#world.account.positions())
      if (-Number(profit) >= Math.min(...shares) * this.#lowestEquity * 0.95)
        this.#pastRisk.add(`${symbol} ${openAt}`);
  }

  #mayCloseOutside(): boolean {
    return this.#world.clock.now() < this.#outsideCauseUntil;
  }

  #noteCause(rules: readonly RuleSet[], equity: number): void {
    const books = this.#books;
    const { account, clock, timetable } = this.#world;
    const isNearReset = timetable
      .lastMomentsBefore(books.day.resetsAt)
      .some((at) => at - clock.now() <= LAST_MINUTES_MS);
    const swap = account.record.holdings.reduce(
      (total, { volume }) => total + Number(volume) * MOST_SWAP_A_LOT,
      0,
    );
    const lineOf = (one: RuleSet): number =>
      Math.max(books.line(one).high, isNearReset ? books.tomorrowsLine(one) + swap : -Infinity);
    if (!rules.some((one) => equity <= lineOf(one) + CENT)) return;
    this.#causeUntil = books.day.resetsAt + RECOVERY_MS;
    this.#isFlatSinceCause = false;
  }
}
