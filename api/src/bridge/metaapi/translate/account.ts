import {
  type AccountMode,
  type PendingOrder,
  type Position,
  type Quote,
  type Side,
  favourableMove,
  valuePerLot,
} from '@risk-guardian/core/market';
import { type Decimal, big } from '@risk-guardian/core/values';
import type { ProviderAccount, ProviderOrder, ProviderPosition, ProviderPrice } from './provider-types';
import { decimalOf, instantOf, ourClientId, stopOf } from './values';

export interface AccountState {
  isMt4: boolean;
  mode: AccountMode;
  currency: string;
  currencyDigits: number;
  isNetting: boolean;
  balance: Decimal;
  credit: Decimal;
  equity: Decimal;
  usedMargin: Decimal | undefined;
}

export function toAccountState(account: ProviderAccount): AccountState {
  const isMt4 = account.platform === 'mt4';
  return {
    isMt4,
    mode: account.investorMode || account.tradeAllowed === false ? 'monitor' : 'trade',
    currency: account.currency,
    currencyDigits: account.currencyDigits ?? 2,
    isNetting: !isMt4 && /NETTING|EXCHANGE/.test(account.marginMode ?? ''),
    balance: decimalOf(account.balance),
    credit: decimalOf(account.credit ?? 0),
    equity: decimalOf(account.equity),
    usedMargin: account.margin === undefined ? undefined : decimalOf(account.margin),
  };
}

export function sideOf(type: string): Side {
  return type.includes('_BUY') ? 'buy' : 'sell';
}

/** The provider's `profit` also holds what partial closes have already paid into the balance, so it is not used as is. */
export function toPosition(position: ProviderPosition, isMt4: boolean): Position {
  const { swap = 0, commission = 0 } = position;
  // MT5 takes commission from the balance at entry; MT4 only at the close.
  const unpaidCommission = isMt4 ? (position.unrealizedCommission ?? commission) : 0;
  const costs = (position.unrealizedSwap ?? swap) + unpaidCommission;
  const moved = position.unrealizedProfit ?? position.profit - (position.realizedProfit ?? swap + commission);
  return {
    id: String(position.id),
    symbol: position.symbol,
    side: sideOf(position.type),
    sl: stopOf(position.stopLoss),
    tp: stopOf(position.takeProfit),
    clientId: ourClientId(position.clientId),
    volume: decimalOf(position.volume),
    openPrice: decimalOf(position.openPrice),
    openAt: instantOf(position.time),
    currentPrice: decimalOf(position.currentPrice ?? position.openPrice),
    costs: decimalOf(costs),
    profit: decimalOf(moved + costs),
  };
}

/** Null for a market order, which the provider lists for the moment it takes to fill. */
export function toPendingOrder(order: ProviderOrder): PendingOrder | null {
  if (!/_(LIMIT|STOP)$/.test(order.type)) return null;
  const limitPrice = order.type.endsWith('_STOP_LIMIT') && order.stopLimitPrice;
  return {
    id: String(order.id),
    symbol: order.symbol,
    side: sideOf(order.type),
    sl: stopOf(order.stopLoss),
    tp: stopOf(order.takeProfit),
    clientId: ourClientId(order.clientId),
    type: order.type.includes('_STOP') ? 'stop' : 'limit',
    volume: decimalOf(order.currentVolume || order.volume),
    price: decimalOf(limitPrice || order.openPrice),
    ...(limitPrice && { triggerPrice: decimalOf(order.openPrice) }),
    placedAt: instantOf(order.time),
  };
}

export function isPriced({ bid, ask }: ProviderPrice): boolean {
  return bid > 0 && ask > 0;
}

/** Null where an order sized from it would be wrong: without a tick value every stop looks free. */
export function toQuote(price: ProviderPrice, marginPerLot?: Decimal): Quote | null {
  const tickValue = price.lossTickValue || price.profitTickValue;
  if (!isPriced(price) || !tickValue) return null;
  return {
    symbol: price.symbol,
    bid: decimalOf(price.bid),
    ask: decimalOf(price.ask),
    tickValue: decimalOf(tickValue),
    marginPerLot,
    at: price.time.getTime(),
  };
}

export function repriced(
  position: Position,
  price: ProviderPrice,
  tickSize: Decimal,
  currencyDigits: number,
): Position {
  const currentPrice = decimalOf(position.side === 'buy' ? price.bid : price.ask);
  const move = favourableMove(position.side, position.openPrice, currentPrice);
  const tickValue = (move.gt(0) && price.profitTickValue) || price.lossTickValue;
  if (!tickValue) return position;
  const moved = valuePerLot(move, tickSize, decimalOf(tickValue)).times(position.volume);
  const profit = big(position.costs).plus(moved.decimalPlaces(currencyDigits));
  return { ...position, currentPrice, profit: profit.toFixed() };
}
