import {
  type CommissionShare,
  type TracedTrade,
  type TradeDeal,
  tradesFromDeals,
  withCommissions,
} from '@risk-guardian/core/market';
import { byBooking } from './deal-log';

const NONE: readonly never[] = [];

/** What is known under one position's ticket. Lists grow by `concat`, as `push` would leave room for 16 more in each. */
interface Ticket {
  fills: readonly TradeDeal[];
  commissions: readonly CommissionShare[];
  /** On MT4, the tickets that it replaced and that replaced it. */
  relatives: readonly string[];
  trades: readonly TracedTrade[];
}

export interface Retraced {
  before: TracedTrade[];
  after: TracedTrade[];
}

/** Files fills under their tickets, so that a new one works out again only the trade that it belongs to. */
export class TradeTracer {
  readonly #tickets = new Map<string, Ticket>();
  readonly #touched = new Set<string>();

  /** The latest trade under this ticket: on a netting account, a reversal starts another. */
  tradeOf(positionId: string): TracedTrade | undefined {
    return this.#tickets.get(positionId)?.trades.at(-1);
  }

  get commissions(): CommissionShare[] {
    return [...this.#tickets.values()].flatMap((ticket) => ticket.commissions);
  }

  addFill(fill: TradeDeal, replaced: TradeDeal | undefined): void {
    if (replaced) {
      const earlier = this.#touch(replaced.positionId);
      earlier.fills = earlier.fills.filter((other) => other !== replaced);
    }
    const { positionId, previousPositionId } = fill;
    const ticket = this.#touch(positionId);
    ticket.fills = ticket.fills.concat(fill).sort(byBooking);
    if (previousPositionId === null || ticket.relatives.includes(previousPositionId)) return;
    const previous = this.#touch(previousPositionId);
    ticket.relatives = ticket.relatives.concat(previousPositionId);
    previous.relatives = previous.relatives.concat(positionId);
  }

  /** Takes all the shares of one deal, in place of those it had. */
  addCommission(shares: readonly CommissionShare[]): void {
    for (const { positionId, dealId } of shares) {
      const ticket = this.#touch(positionId);
      ticket.commissions = ticket.commissions.filter((share) => share.dealId !== dealId);
    }
    for (const share of shares) {
      const ticket = this.#touch(share.positionId);
      ticket.commissions = ticket.commissions.concat(share);
    }
  }

  /** The trades of every ticket touched since the last call, as they were and as they are now. */
  retrace(): Retraced[] {
    const results: Retraced[] = [];
    for (const start of this.#touched) {
      const family = new Set([start]);
      for (const id of family) for (const relative of this.#touch(id).relatives) family.add(relative);
      const tickets = Array.from(family, (id) => this.#touch(id));
      const before = [...new Set(tickets.flatMap(({ trades }) => trades))];
      const fills = tickets.flatMap((ticket) => withCommissions(ticket.fills, ticket.commissions));
      const after = tradesFromDeals(fills.sort(byBooking));
      for (const ticket of tickets) ticket.trades = after.slice();
      for (const id of family) this.#touched.delete(id);
      results.push({ before, after });
    }
    return results;
  }

  keep(positionIds: ReadonlySet<string>): void {
    for (const [id, { relatives }] of this.#tickets) {
      if (positionIds.has(id) || relatives.some((relative) => positionIds.has(relative))) continue;
      this.#tickets.delete(id);
    }
  }

  #touch(positionId: string): Ticket {
    const ticket = this.#tickets.get(positionId) ?? {
      fills: NONE,
      commissions: NONE,
      relatives: NONE,
      trades: NONE,
    };
    this.#tickets.set(positionId, ticket);
    this.#touched.add(positionId);
    return ticket;
  }
}
