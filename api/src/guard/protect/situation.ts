import type { Idea } from '@risk-guardian/core/caps';
import type { NewsEvent, PendingOrder, Position, SymbolSpec } from '@risk-guardian/core/market';
import type { Situation, StopSituation, Terms } from '@risk-guardian/core/policies';
import { type Big, DAY_MS, type Decimal, type Instant, big } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import { ideasNow } from '../orders/ideas';
import { positionFinder } from './lineage';
import { stopSituationOf } from './stop-situation';

function termsInForce({ rules, baseline, limits, today, state }: Account): Terms {
  return { rules, baseline, limits, today, lockouts: state.lockouts.all };
}

/** The account as policies see it. What costs something is worked out when a policy first asks, so no close waits for it. */
export class AccountSituation implements Situation {
  readonly rules: Terms['rules'];
  readonly baseline: Terms['baseline'];
  readonly limits: Terms['limits'];
  readonly today: Terms['today'];
  readonly lockouts: Terms['lockouts'];
  readonly now: Instant;
  readonly canClose: boolean;
  readonly balance: Decimal;
  readonly orders: readonly PendingOrder[];
  #positions: Position[] | undefined;
  #ideas: readonly Idea[] | undefined;
  #news: readonly NewsEvent[] | undefined;

  constructor(
    protected readonly account: Account,
    private readonly broker: BrokerState,
    readonly equity: Big | null,
    terms = termsInForce(account),
  ) {
    ({
      rules: this.rules,
      baseline: this.baseline,
      limits: this.limits,
      today: this.today,
      lockouts: this.lockouts,
    } = terms);
    this.now = account.now();
    this.canClose = broker.mode === 'trade';
    this.balance = broker.balance;
    this.orders = broker.orders;
  }

  get positions(): readonly Position[] {
    return (this.#positions ??= this.broker.positions.map((position) => this.marked(position)));
  }

  get ideas(): readonly Idea[] {
    return (this.#ideas ??= ideasNow(this.account, this.broker, this.rules));
  }

  get news(): readonly NewsEvent[] {
    return (this.#news ??= this.account.services.calendar.highImpactBetween(
      this.now - DAY_MS,
      this.now + 3 * DAY_MS,
    ));
  }

  get outsidePositions(): readonly Position[] {
    const { state, ledger } = this.account;
    const { closingTradeIds } = state.conduct;
    if (closingTradeIds.length === 0) return [];
    const find = positionFinder(this.account, this.positions);
    return ledger.openTrades
      .filter(({ id }) => closingTradeIds.includes(id))
      .flatMap((trade) => find(trade.positionIds.at(-1) ?? '', trade) ?? []);
  }

  get stops(): StopSituation {
    return stopSituationOf(this.account, this);
  }

  marked(position: Position): Position {
    const { price, profit } = this.account.prices.mark(position);
    return { ...position, currentPrice: price, profit: profit.toFixed() };
  }

  symbol(name: string): SymbolSpec | undefined {
    return this.account.prices.symbols.get(name);
  }

  tickValue(symbol: SymbolSpec): Decimal {
    return this.account.prices.tickValue(symbol).tickValue;
  }

  isOwnOrder(orderId: string): boolean {
    return this.account.state.intents.isOwnOrder(orderId);
  }

  readonly money = (amount: Big | Decimal): string => this.account.money(amount);
}

/** For showing: it takes the broker's last equity as it stands. Null until the broker has been read. */
export function presentSituation(account: Account): AccountSituation | null {
  const { broker } = account;
  return broker && new AccountSituation(account, broker, big(broker.equity));
}
