import type { Deal, PendingOrder, Position, Quote, SymbolSpec } from '@risk-guardian/core/market';
import { MINUTE_MS } from '@risk-guardian/core/values';
import type { BrokerCommand } from '../../simulated/dealer';
import type { RefusalReason } from '../../simulated/dealing-rules';

// The simulated broker's data in the provider's shapes, written from the SDK's typings and not from the adapter.

const DAY = 24 * 60;
const WEEKDAYS = ['MONDAY', 'TUESDAY', 'WEDNESDAY', 'THURSDAY', 'FRIDAY', 'SATURDAY', 'SUNDAY'];
const ENTRY_TYPES = { in: 'IN', out: 'OUT', reverse: 'INOUT' };
const MONEY_TYPES = {
  cash: 'BALANCE',
  adjustment: 'CORRECTION',
  credit: 'CREDIT',
  charge: 'CHARGE',
  commission: 'COMMISSION',
};
const EXIT_REASONS = { stop: 'SL', target: 'TP', stopOut: 'SO', other: 'EXPERT' };

export const AUTOMATION_CODES = { mt4: 4112, mt5: 10026 };

export const REFUSAL_CODES: Record<RefusalReason, number> = {
  unknownSymbol: 10013,
  marketClosed: 10018,
  noPrice: 10021,
  invalidVolume: 10014,
  invalidPrice: 10015,
  invalidStops: 10016,
  noMoney: 10019,
  gone: 4753,
  oldestFirst: 10045,
};

const optional = (value: string | null) => (value === null ? undefined : Number(value));
const decimalOrNull = (value: number | undefined) => (value ? String(value) : null);

export function moment(at: number, offsetMinutes: number) {
  const wall = new Date(at + offsetMinutes * MINUTE_MS).toISOString();
  return { time: new Date(at).toISOString(), brokerTime: wall.replace('T', ' ').slice(0, -1) };
}

function holding({ id, symbol, sl, tp, clientId }: Position | PendingOrder) {
  return {
    id,
    symbol,
    magic: 0,
    stopLoss: optional(sl),
    takeProfit: optional(tp),
    clientId: clientId ?? undefined,
  };
}

export function positionShape(position: Position, offsetMinutes: number) {
  const swap = Number(position.costs);
  return {
    ...holding(position),
    ...moment(position.openAt, offsetMinutes),
    type: `POSITION_TYPE_${position.side.toUpperCase()}`,
    volume: Number(position.volume),
    openPrice: Number(position.openPrice),
    currentPrice: Number(position.currentPrice),
    swap,
    unrealizedSwap: swap,
    commission: 0,
    profit: Number(position.profit),
    unrealizedProfit: Number(position.profit) - swap,
    realizedProfit: swap,
  };
}

export function orderShape(order: PendingOrder, offsetMinutes: number) {
  return {
    ...holding(order),
    ...moment(order.placedAt, offsetMinutes),
    type: `ORDER_TYPE_${order.side}_${order.triggerPrice ? 'stop_limit' : order.type}`.toUpperCase(),
    state: 'ORDER_STATE_PLACED',
    openPrice: Number(order.triggerPrice ?? order.price),
    stopLimitPrice: order.triggerPrice ? Number(order.price) : undefined,
    volume: Number(order.volume),
    currentVolume: Number(order.volume),
  };
}

export function dealShape(deal: Deal & { comment?: string }, platform: string, offsetMinutes: number) {
  const booking = {
    id: deal.id,
    platform,
    ...moment(deal.at, offsetMinutes),
    profit: Number(deal.profit),
    commission: Number(deal.commission),
    swap: Number(deal.swap),
  };
  if (deal.kind !== 'trade') {
    // Whatever was booked with a comment is a balance deal, and only the comment says more.
    const type = `DEAL_TYPE_${deal.comment ? 'BALANCE' : MONEY_TYPES[deal.kind]}`;
    return { ...booking, type, brokerComment: deal.comment, positionId: deal.positionId };
  }
  return {
    ...booking,
    id: platform === 'mt4' ? deal.positionId : deal.id,
    type: `DEAL_TYPE_${deal.side.toUpperCase()}`,
    entryType: `DEAL_ENTRY_${ENTRY_TYPES[deal.entry]}`,
    reason: `DEAL_REASON_${EXIT_REASONS[deal.closedBy ?? 'other']}`,
    positionId: deal.positionId,
    orderId: deal.orderId,
    brokerComment: deal.previousPositionId ? `from #${deal.previousPositionId}` : undefined,
    clientId: deal.clientId ?? undefined,
    symbol: deal.symbol,
    volume: Number(deal.volume),
    price: Number(deal.price),
    stopLoss: optional(deal.sl),
    takeProfit: optional(deal.tp),
  };
}

export function priceShape({ symbol, bid, ask, tickValue, at }: Quote, offsetMinutes: number) {
  const value = Number(tickValue);
  const prices = { bid: Number(bid), ask: Number(ask), profitTickValue: value, lossTickValue: value };
  return { symbol, ...prices, ...moment(at, offsetMinutes) };
}

export function sessionsShape(hours: SymbolSpec['tradingHours'], offsetMinutes: number) {
  const sessions: Record<string, { from: string; to: string }[]> = {};
  const wall = (ms: number) => new Date(ms).toISOString().slice(11, -1);
  for (const span of hours ?? [{ from: 0, to: 7 * DAY }]) {
    const end = span.to + offsetMinutes + 7 * DAY;
    for (let from = span.from + offsetMinutes + 7 * DAY; from < end;) {
      const day = Math.floor(from / DAY);
      const to = Math.min(end, (day + 1) * DAY);
      (sessions[WEEKDAYS[day % 7]!] ??= []).push({
        from: wall(from * MINUTE_MS),
        to: wall(to * MINUTE_MS - 1),
      });
      from = to;
    }
  }
  return sessions;
}

export function symbolShape(spec: SymbolSpec, offsetMinutes: number) {
  const point = Number(`1e-${spec.digits}`);
  const sessions = sessionsShape(spec.tradingHours, offsetMinutes);
  return {
    symbol: spec.name,
    description: spec.description,
    baseCurrency: spec.baseCurrency,
    profitCurrency: spec.profitCurrency,
    digits: spec.digits,
    point,
    tickSize: Number(spec.tickSize),
    contractSize: Number(spec.contractSize),
    minVolume: Number(spec.minVolume),
    maxVolume: Number(spec.maxVolume),
    volumeStep: Number(spec.volumeStep),
    stopsLevel: Math.round(Number(spec.minDistance) / point),
    freezeLevel: 0,
    tradeSessions: sessions,
    quoteSessions: sessions,
    swapMode: `SYMBOL_SWAP_MODE_${spec.swap ? 'CURRENCY_DEPOSIT' : 'DISABLED'}`,
    swapLong: Number(spec.swap?.buy ?? 0),
    swapShort: Number(spec.swap?.sell ?? 0),
    swapRollover3Days: 'WEDNESDAY',
  };
}

export interface TradeShape {
  actionType: string;
  symbol: string;
  positionId: string;
  orderId: string;
  volume?: number;
  openPrice?: number;
  stopLimitPrice?: number;
  stopLoss?: number;
  takeProfit?: number;
  clientId?: string;
}

/** Null for what the provider's documentation does not allow. */
export function commandOf(trade: TradeShape): BrokerCommand | null {
  const { actionType, positionId, orderId, clientId = null } = trade;
  const stops = { sl: decimalOrNull(trade.stopLoss), tp: decimalOrNull(trade.takeProfit) };
  const [volume, price] = [decimalOrNull(trade.volume), decimalOrNull(trade.openPrice)];
  if (clientId && (clientId.length > 26 || clientId.split('_').length !== 3)) return null;
  if (actionType === 'POSITION_CLOSE_ID') return { type: 'close', positionId, volume: null };
  if (actionType === 'POSITION_PARTIAL' && volume) return { type: 'close', positionId, volume };
  if (actionType === 'POSITION_MODIFY') return { type: 'modifyPosition', positionId, ...stops };
  if (actionType === 'ORDER_MODIFY' && price && trade.stopLimitPrice)
    return {
      type: 'modifyOrder',
      orderId,
      triggerPrice: price,
      price: String(trade.stopLimitPrice),
      ...stops,
    };
  if (actionType === 'ORDER_MODIFY' && price) return { type: 'modifyOrder', orderId, price, ...stops };
  if (actionType === 'ORDER_CANCEL') return { type: 'cancel', orderId };
  const [, side, orderType = 'market'] =
    /^order_type_(buy|sell)(?:_(limit|stop))?$/.exec(actionType.toLowerCase()) ?? [];
  if (!side || !volume) return null;
  return {
    type: 'open',
    clientId,
    symbol: trade.symbol,
    side,
    orderType,
    volume,
    price,
    ...stops,
  } as BrokerCommand;
}
