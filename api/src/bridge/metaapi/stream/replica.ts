import type { Deal, PendingOrder, Position, SymbolSpec } from '@risk-guardian/core/market';
import { type Decimal, sum } from '@risk-guardian/core/values';
import {
  type AccountState,
  isPriced,
  repriced,
  toAccountState,
  toPendingOrder,
  toPosition,
} from '../translate/account';
import { toDeal } from '../translate/deals';
import type {
  ProviderAccount,
  ProviderDeal,
  ProviderOrder,
  ProviderPosition,
  ProviderPrice,
} from '../translate/provider-types';
import { decimalOf } from '../translate/values';

type Symbols = ReadonlyMap<string, SymbolSpec>;

interface Held {
  position: Position;
  /** The price we had when the provider valued it; only a later one is worth valuing it again. */
  priceThen: ProviderPrice | undefined;
}

/** The account as one of the provider's two terminals has told it since its last sync began. */
export class Replica {
  readonly name: string;
  /** Heard but not yet reported. */
  readonly deals = new Map<string, Deal>();
  readonly closedPositionIds = new Set<string>();
  readonly endedOrderIds = new Set<string>();
  readonly prices = new Map<string, ProviderPrice>();
  account: AccountState | null = null;
  /** Equal between replicas whose equity can be compared. */
  footing = '';
  /** Whether `deals` is still the whole history that was asked for, so that a snapshot can be made of it. */
  hasHistory = true;
  isAtBroker = true;
  isSilent = false;
  isDropped = false;
  /** In rounds of the watchdog. */
  quietRounds = 0;
  roundsSinceUpdate = 0;

  readonly #positions = new Map<string, Held>();
  readonly #orders = new Map<string, PendingOrder>();
  readonly #awaited = new Set(['positions', 'orders', 'deals']);
  /** From an update that overtook the sync's own, older, figures. */
  #overtakingAccount: AccountState | null = null;
  /** The provider's latest figure; null after a tick that had none. */
  #equity: number | null = null;

  constructor(name: string) {
    this.name = name;
  }

  get isUsable(): boolean {
    return this.#awaited.size === 0 && !!this.account && this.isAtBroker && !this.isSilent && !this.isDropped;
  }

  get #isMt4(): boolean {
    return this.account?.isMt4 ?? false;
  }

  setAccount(account: ProviderAccount): void {
    this.account = toAccountState(account);
    this.#equity = account.equity;
  }

  /** What updates have said since the sync began is newer than this list, and stands. */
  listPositions(positions: readonly ProviderPosition[]): void {
    this.account = this.#overtakingAccount ?? this.account;
    for (const position of positions) if (!this.#positions.has(String(position.id))) this.#hold(position);
    this.#awaited.delete('positions');
  }

  listOrders(orders: readonly ProviderOrder[]): void {
    for (const order of orders) if (!this.#orders.has(String(order.id))) this.#keep(order);
    this.#awaited.delete('orders');
  }

  finishHistory(): void {
    this.#awaited.delete('deals');
  }

  updatePositions(positions: readonly ProviderPosition[], closedIds: readonly (string | number)[]): void {
    if (this.#awaited.has('positions')) this.#overtakingAccount = this.account;
    for (const id of closedIds.map(String)) {
      this.#positions.delete(id);
      this.closedPositionIds.add(id);
    }
    for (const position of positions) this.#hold(position);
  }

  updateOrders(orders: readonly ProviderOrder[], endedIds: readonly (string | number)[]): void {
    for (const id of endedIds.map(String)) {
      this.#orders.delete(id);
      this.endedOrderIds.add(id);
    }
    for (const order of orders) this.#keep(order);
  }

  addDeal(received: ProviderDeal): void {
    const deal = toDeal(received, this.#isMt4);
    this.deals.set(deal.id, deal);
  }

  setPrices(prices: readonly ProviderPrice[], equity: number | undefined): void {
    for (const price of prices) {
      if (!isPriced(price)) continue;
      this.prices.set(price.symbol, price);
      this.#equity = equity ?? null;
    }
  }

  /** Called when a packet has been taken in whole. */
  settle(): void {
    const sizes = Array.from(this.#positions.values(), ({ position }) => `${position.id}:${position.volume}`);
    this.footing = `${this.account?.balance} ${this.account?.credit} ${sizes.sort().join()}`;
    this.roundsSinceUpdate = 0;
  }

  positions(symbols: Symbols): Position[] {
    return Array.from(this.#positions.values(), ({ position, priceThen }) => {
      const price = this.prices.get(position.symbol);
      const tickSize = symbols.get(position.symbol)?.tickSize;
      if (!price || price === priceThen || !tickSize) return position;
      return repriced(position, price, tickSize, this.account?.currencyDigits ?? 2);
    });
  }

  orders(): PendingOrder[] {
    return [...this.#orders.values()];
  }

  /** Where the provider gave none, a position with no price yet counts at its last known profit. */
  equity(symbols: Symbols): Decimal {
    if (this.#equity !== null) return decimalOf(this.#equity);
    const { balance = '0', credit = '0' } = this.account ?? {};
    return sum([balance, credit, ...this.positions(symbols).map(({ profit }) => profit)]).toFixed();
  }

  #hold(received: ProviderPosition): void {
    const position = toPosition(received, this.#isMt4);
    if (this.closedPositionIds.has(position.id)) return;
    this.#positions.set(position.id, { position, priceThen: this.prices.get(position.symbol) });
  }

  #keep(received: ProviderOrder): void {
    const order = toPendingOrder(received);
    if (order && !this.endedOrderIds.has(order.id)) this.#orders.set(order.id, order);
  }
}
