import type { Lockout } from '@risk-guardian/core/limits';
import type { Order, Verdict } from '@risk-guardian/core/orders';
import type { RuleSet } from '@risk-guardian/core/rules';
import { type Instant, SECOND_MS } from '@risk-guardian/core/values';
import type { TradeCommand } from '../../../bridge/bridge';
import type { World } from './world';
import type { TrueBooks } from './true-books';

/** An order may wait this long for its write between being judged and being sent. */
const LATEST_SEND_MS = 2 * SECOND_MS;

type Opening = Extract<TradeCommand, { type: 'open' }>;

interface Request {
  order: Order;
  firstAskedAt: Instant;
  /** Submissions that have had no answer yet. */
  waiting: number;
  isSent: boolean;
  /** The broker's ticket, once it has taken the order. */
  ticket: string | null;
  /** The lockouts that the trader had been shown, and the trades made, when it was first submitted. */
  lockouts: readonly Lockout[];
  entriesBefore: number;
  mayBeExit: boolean;
}

/** No order reaches the broker unjudged or twice. Orders are told apart by their take-profit, which is never reused. */
export class OrderAudit {
  readonly #requests = new Map<string | null | undefined, Request>();
  readonly #world: World;
  readonly #books: TrueBooks;
  readonly #violation: (message: string) => void;
  /** Market orders of the app that were filled today. */
  filledToday = 0;

  constructor(world: World, books: TrueBooks, violation: (message: string) => void) {
    this.#world = world;
    this.#books = books;
    this.#violation = violation;
  }

  asked(order: Order, lockouts: readonly Lockout[]): void {
    const { account, clock, weather } = this.#world;
    const request = this.#requests.get(order.tp) ?? {
      order,
      firstAskedAt: clock.now(),
      waiting: 0,
      isSent: false,
      ticket: null,
      lockouts,
      entriesBefore: weather.isCalm ? this.#books.entries.size : this.filledToday,
      mayBeExit: account.record.isNetting && order.type === 'market',
    };
    request.waiting += 1;
    this.#requests.set(order.tp, request);
  }

  answered(order: Order, { result, reason }: Verdict, possibleRules: readonly RuleSet[]): void {
    const request = this.#requests.get(order.tp);
    if (!request) return;
    request.waiting -= 1;
    const name = `The order with target ${order.tp}`;
    if (result === 'refused' && request.isSent) this.#violation(`${name} was sent, yet refused (${reason})`);
    const isBarredAt = (at: Instant): boolean =>
      possibleRules.some((rules) => this.#timingBroken(order, rules, at).includes(reason ?? ''));
    if (
      (reason === 'news' || reason === 'session') &&
      ![request.firstAskedAt, this.#world.clock.now()].some(isBarredAt)
    )
      this.#violation(`${name} was refused for the ${reason} without cause`);
    if (reason === 'brokerRejected' && this.#hasLeftAMark(request))
      this.#violation(`${name} was filled, yet called rejected`);
    if (result === 'placed' && !request.ticket && !request.mayBeExit)
      this.#violation(`${name} was called placed, but the broker never took it`);
  }

  sent(command: Opening, possibleRules: readonly RuleSet[]): void {
    const request = this.#requests.get(command.tp);
    const name = `The order with target ${command.tp}`;
    if (!request?.waiting) return this.#violation(`${name} was sent while nobody was asking for it`);
    if (request.isSent) return this.#violation(`${name} was sent twice`);
    request.isSent = true;
    const { symbol, side, volume, sl = null } = request.order;
    if (symbol !== command.symbol || side !== command.side || volume !== command.volume || sl !== command.sl)
      this.#violation(`${name} was changed on its way`);
    const broken = possibleRules.map((rules) => this.#ruleBrokenBy(request, rules));
    if (!broken.includes(null))
      this.#violation(`${name} was sent although it breaks the rule on ${broken[0]}`);
  }

  executed(command: Opening, ticket: string | null): void {
    const request = this.#requests.get(command.tp);
    if (request) request.ticket = ticket;
    if (command.orderType === 'market' && this.#books.entries.has(ticket ?? '')) this.filledToday += 1;
  }

  /** A pending order that was cancelled unfilled is as good as one that never arrived. */
  #hasLeftAMark({ ticket }: Request): boolean {
    const { account } = this.#world;
    return (
      account.record.orders.some(({ id }) => id === ticket) ||
      account.dealsFrom(0).some((deal) => deal.kind === 'trade' && deal.orderId === ticket)
    );
  }

  #timingBroken({ symbol }: Order, rules: RuleSet, at: Instant): string[] {
    const { timetable } = this.#world;
    return [
      ...(timetable.isOutOfSession(rules, at) ? ['session'] : []),
      ...(timetable.isInBlackout(symbol, rules, at) ? ['news'] : []),
    ];
  }

  #ruleBrokenBy({ order, lockouts, entriesBefore, firstAskedAt }: Request, rules: RuleSet): string | null {
    if (!rules.armed) return null;
    const { account, clock, weather } = this.#world;
    const books = this.#books;
    if (lockouts.some(({ cause, until }) => cause !== 'maxTrades' && until > clock.now())) return 'lockouts';
    const judgedFrom = Math.max(firstAskedAt, clock.now() - LATEST_SEND_MS);
    const [timing] = this.#timingBroken(order, rules, judgedFrom);
    if (timing && this.#timingBroken(order, rules, clock.now()).includes(timing)) return timing;
    const isSameDay = firstAskedAt >= books.day.startsAt;
    if (isSameDay && entriesBefore >= (rules.maxTradesPerDay ?? Infinity)) return 'trades a day';
    if (!order.sl) return rules.requireSL || rules.riskPerTradePct !== null ? 'stop-losses' : null;
    // The guard's price may be behind in a storm, so only a pending order's risk is certain then.
    if (!order.price && !weather.isCalm) return null;
    const { bid, ask, unitValue } = account.market.listing(order.symbol).mark;
    const entry = Number(order.price ?? (order.side === 'buy' ? ask : bid));
    const risk = Math.abs(entry - Number(order.sl)) * unitValue.toNumber() * Number(order.volume);
    if (weather.isCalm && risk * 0.95 > books.mostRoom(rules)) return 'drawdown';
    return risk * 0.95 > (books.recentEquity().high * Number(rules.riskPerTradePct ?? Infinity)) / 100
      ? 'risk'
      : null;
  }
}
