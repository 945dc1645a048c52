import { type PendingOrder, type Position, type SymbolSpec, openingPrice } from '@risk-guardian/core/market';
import {
  type NettedOrder,
  type OrderContext,
  type Verdict,
  MONITOR_ONLY,
  furthestStop,
  guardUnavailable,
  invalid,
} from '@risk-guardian/core/orders';
import { type Big, type Decimal, ZERO, big, greatest, least } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import { timingContext } from './timing';
import { slotsHeld } from './intents';

interface OpenRisk {
  equityAtStops: Big;
  hasPositionWithoutStop: boolean;
  /** A symbol with a stop that cannot be valued, for want of any quote. */
  unpriced: string | null;
  netted: ReturnType<typeof nettedOrders>;
}

function commissionPerLot({ ledger }: Account, symbol: string): Decimal {
  return ledger.habits.bySymbol[symbol]?.commissionPerLot ?? '0';
}

/** By symbol, the orders whose stop a netted position may yet take. Undefined on a hedging account. */
function nettedOrders(
  account: Account,
  { isNetting, orders }: BrokerState,
  exceptOrderId?: string,
): Map<string, NettedOrder[]> | undefined {
  if (!isNetting) return undefined;
  const pending = orders
    .filter(({ id }) => id !== exceptOrderId)
    .map((order) => account.amendments.applied(order, account.now()));
  const bySymbol = new Map<string, NettedOrder[]>();
  for (const order of [...pending, ...account.state.intents.entries.map(({ request }) => request)]) {
    const { symbol, side, type, volume, sl } = order;
    const quote = account.prices.latest(symbol);
    const price = type === 'market' ? quote && openingPrice(side, quote) : order.price;
    if (sl && price)
      bySymbol.set(symbol, [...(bySymbol.get(symbol) ?? []), { side, type, volume, price, sl }]);
  }
  return bySymbol;
}

/** What would be left if every position, pending order and order in flight were stopped out. */
export function openRisk(account: Account, broker: BrokerState, exceptOrderId?: string): OpenRisk {
  const { prices, amendments } = account;
  const now = account.now();
  const netted = nettedOrders(account, broker, exceptOrderId);
  const risk: OpenRisk = { equityAtStops: ZERO, hasPositionWithoutStop: false, unpriced: null, netted };
  const atOwnStop = (holding: Position | PendingOrder): Big | null => {
    risk.hasPositionWithoutStop ||= holding.sl === null;
    if (!holding.sl) return null;
    const price = 'price' in holding ? holding.price : holding.openPrice;
    const part = { side: holding.side, type: 'type' in holding ? holding.type : 'market', price } as const;
    const gain = prices.gain(holding, price, furthestStop(part, holding.sl, netted?.get(holding.symbol)));
    if (!gain) risk.unpriced = holding.symbol;
    return gain;
  };
  /** A change in flight may yet be refused, so the worse of the two stops counts. */
  const atStop = (holding: Position | PendingOrder): Big | null => {
    const amended = amendments.applied(holding, now);
    const asItIs = atOwnStop(holding);
    const asAmended = amended === holding ? null : atOwnStop(amended);
    return asItIs && asAmended ? least(asItIs, asAmended) : (asItIs ?? asAmended);
  };

  let [floatingWithStop, outcome, isAnyUnstopped] = [ZERO, ZERO, false];
  for (const position of broker.positions) {
    const gain = atStop(position);
    isAnyUnstopped ||= !gain;
    if (!gain) continue;
    const { profit } = prices.mark(position);
    floatingWithStop = floatingWithStop.plus(profit);
    outcome = outcome.plus(least(profit, gain.plus(big(position.costs))));
  }
  for (const order of broker.orders) {
    const gain = order.id === exceptOrderId ? null : atStop(order);
    if (gain)
      outcome = outcome
        .plus(least(ZERO, gain))
        .minus(big(order.volume).times(commissionPerLot(account, order.symbol)));
  }
  for (const { request, filled, costPerLot } of account.state.intents.entries) {
    risk.hasPositionWithoutStop ||= costPerLot === null;
    outcome = outcome.minus(
      big(request.volume)
        .minus(filled)
        .times(costPerLot ?? 0),
    );
  }
  const base = isAnyUnstopped
    ? big(broker.equity).minus(floatingWithStop)
    : big(broker.balance).plus(broker.credit);
  risk.equityAtStops = base.plus(outcome);
  return risk;
}

/** What a position will hold once the exits in flight are through. */
export function volumeAfterExits({ state }: Account, { id, volume }: Position): Big {
  return state.intents.all.reduce(
    (left, intent) =>
      intent.kind === 'exit' && intent.positionId === id ? least(left, big(intent.volumeAfter)) : left,
    big(volume),
  );
}

export function nettedPosition(account: Account, symbol: string): Position | null {
  const position = account.broker?.isNetting
    ? account.broker.positions.find((held) => held.symbol === symbol)
    : undefined;
  if (!position) return null;
  // A reversal in flight takes it all: a close sent behind it would reduce the opposite position.
  const left = account.state.intents.entries.reduce(
    (volume, { request }) =>
      request.symbol === symbol && request.type === 'market' && request.side !== position.side
        ? volume.minus(request.volume)
        : volume,
    volumeAfterExits(account, position),
  );
  return { ...position, volume: greatest(ZERO, left).toFixed() };
}

function contextOf(
  account: Account,
  broker: BrokerState,
  symbol: SymbolSpec,
  risk: OpenRisk,
  exceptOrderId?: string,
): OrderContext {
  const { prices, ledger, today, services } = account;
  const now = account.now();
  const slotsUsed = ledger.entriesSince(today.startsAt).length + slotsHeld(account, exceptOrderId);
  return {
    mode: broker.mode,
    currency: broker.currency,
    quote: prices.live(symbol.name, now),
    commissionPerLot: commissionPerLot(account, symbol.name),
    equity: broker.equity,
    equityAtStops: risk.equityAtStops.toFixed(),
    hasPositionWithoutStop: risk.hasPositionWithoutStop,
    limits: account.limits,
    isCalendarKnown: services.calendar.isKnownAt(now),
    netted: nettedPosition(account, symbol.name),
    nettedOrders: risk.netted && (risk.netted.get(symbol.name) ?? []),
    ...timingContext(account, symbol.name, now, slotsUsed),
    ...prices.tickValue(symbol),
    symbol,
  };
}

/** What an order in `symbol` is judged against, or the refusal that any order would get. */
export function orderContext(
  account: Account,
  symbol: string,
  exceptOrderId?: string,
): OrderContext | Verdict {
  const { broker } = account;
  const unavailable = (cause: string): Verdict =>
    broker?.mode === 'monitor' ? MONITOR_ONLY : guardUnavailable(cause);
  if (!broker || !account.isLive || !account.baseline)
    return unavailable('the link to your broker is down. Nothing was sent.');
  if (!broker.unexplained.isZero() || Number(broker.equity) === 0)
    return unavailable('the account is being read again. Try once more.');
  const spec = account.prices.symbols.get(symbol);
  if (!spec)
    return broker.mode === 'monitor' ? MONITOR_ONLY : invalid(`Your broker has no symbol named ${symbol}.`);
  const risk = openRisk(account, broker, exceptOrderId);
  if (risk.unpriced)
    return unavailable(`there is no price for ${risk.unpriced}, so your open risk cannot be counted.`);
  return contextOf(account, broker, spec, risk, exceptOrderId);
}

export function isVerdict(answer: OrderContext | Verdict): answer is Verdict {
  return 'result' in answer;
}

/** Has the link quote the symbol, and returns something to wait for if its first quote is still to come. */
export function quoteSymbol(account: Account, symbol: string | null): Promise<void> | null {
  const { link, broker, watchlist, prices } = account;
  if (!link || !broker || !account.isLive) return null;
  if (symbol !== null && prices.symbols.has(symbol)) watchlist.view(symbol);
  return watchlist.update(link, broker.positions, broker.orders);
}
