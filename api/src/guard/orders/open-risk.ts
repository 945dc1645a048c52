import { type Idea, type Stake, commissionsPaid, riskAtStop } from '@risk-guardian/core/caps';
import { type PendingOrder, type Position, openingPrice } from '@risk-guardian/core/market';
import { type NettedOrder, furthestStop } from '@risk-guardian/core/orders';
import { type Big, type Decimal, ZERO, big, greatest, least } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import type { EntryIntent } from '../state/intents';

type Holding = Position | PendingOrder;

/** What is at risk: usually the whole account, but less where a part of it is being judged against the rest. */
export interface OpenBook extends Pick<
  BrokerState,
  'isNetting' | 'balance' | 'equity' | 'positions' | 'orders'
> {
  inFlight: readonly EntryIntent[];
}

export interface OpenRisk {
  equityAtStops: Big;
  hasPositionWithoutStop: boolean;
  /** A symbol with a stop that cannot be valued, for want of any quote. */
  unpriced: string | null;
  /** By symbol, the orders whose stop a netted position may yet take. Undefined on a hedging account. */
  netted: Map<string, NettedOrder[]> | undefined;
}

export function commissionPerLot({ ledger }: Account, symbol: string): Decimal {
  return ledger.habits.bySymbol[symbol]?.commissionPerLot ?? '0';
}

export function openBook({ state }: Account, broker: BrokerState, exceptOrderId?: string): OpenBook {
  const { isNetting, balance, equity, positions } = broker;
  const orders =
    exceptOrderId === undefined ? broker.orders : broker.orders.filter(({ id }) => id !== exceptOrderId);
  return { isNetting, balance, equity, positions, orders, inFlight: state.intents.entries };
}

function nettedOrders(account: Account, { isNetting, orders, inFlight }: OpenBook): OpenRisk['netted'] {
  if (!isNetting) return undefined;
  const pending = orders.map((order) => account.amendments.applied(order, account.now()));
  const bySymbol = new Map<string, NettedOrder[]>();
  for (const order of [...pending, ...inFlight.map(({ request }) => request)]) {
    const { symbol, side, type, volume, sl } = order;
    const quote = account.prices.latest(symbol);
    const price = type === 'market' ? quote && openingPrice(side, quote) : order.price;
    if (sl && price)
      bySymbol.set(symbol, [...(bySymbol.get(symbol) ?? []), { side, type, volume, price, sl }]);
  }
  return bySymbol;
}

const entryOf = (holding: Holding): Decimal => ('price' in holding ? holding.price : holding.openPrice);

/** Where a holding may be stopped out, which on a netting account may be beyond its own stop. */
function lastStop(holding: Holding, netted: OpenRisk['netted']): Decimal | null {
  if (!holding.sl || !netted) return holding.sl;
  const type = 'type' in holding ? holding.type : 'market';
  return furthestStop(
    { side: holding.side, type, price: entryOf(holding) },
    holding.sl,
    netted.get(holding.symbol),
  );
}

/** Every order and every view asks, and a holding is the same object until the broker changes it. */
const gainsAtStop = new WeakMap<
  Holding,
  { stop: Decimal; tickValue: Decimal | undefined; gain: Big | null }
>();

/** Null when its symbol cannot be valued yet. */
function gainAtStop({ prices }: Account, holding: Holding, stop: Decimal): Big | null {
  const spec = prices.symbols.get(holding.symbol);
  const tickValue = spec && prices.tickValue(spec).tickValue;
  const known = gainsAtStop.get(holding);
  if (known?.stop === stop && known.tickValue === tickValue) return known.gain;
  const gain = prices.gain(holding, entryOf(holding), stop);
  gainsAtStop.set(holding, { stop, tickValue, gain });
  return gain;
}

/** A change in flight may yet be refused, so a holding counts both as it is and as it would be. */
function versionsOf<Kind extends Holding>(account: Account, holding: Kind): Kind[] {
  const amended = account.amendments.applied(holding, account.now());
  return amended === holding ? [holding] : [holding, amended];
}

function costOfFlight({ request, filled, costPerLot }: EntryIntent): Big {
  return big(request.volume)
    .minus(filled)
    .times(costPerLot ?? 0);
}

function costOfPending(account: Account, order: PendingOrder, gain: Big): Big {
  return big(order.volume).times(commissionPerLot(account, order.symbol)).minus(least(ZERO, gain));
}

/** What would be left if every position, pending order and order in flight in the book were stopped out. */
export function riskOfBook(account: Account, book: OpenBook): OpenRisk {
  const { prices } = account;
  const netted = nettedOrders(account, book);
  const risk: OpenRisk = { equityAtStops: ZERO, hasPositionWithoutStop: false, unpriced: null, netted };
  const worstGain = (holding: Holding): Big | null => {
    let worst: Big | null = null;
    for (const version of versionsOf(account, holding)) {
      const stop = lastStop(version, netted);
      const gain = stop === null ? null : gainAtStop(account, version, stop);
      if (gain) worst = worst ? least(worst, gain) : gain;
      else if (stop === null) risk.hasPositionWithoutStop = true;
      else risk.unpriced = holding.symbol;
    }
    return worst;
  };

  let [floatingWithStop, outcome, isAnyUnstopped] = [ZERO, ZERO, false];
  for (const position of book.positions) {
    const gain = worstGain(position);
    isAnyUnstopped ||= !gain;
    if (!gain) continue;
    const { profit } = prices.mark(position);
    floatingWithStop = floatingWithStop.plus(profit);
    outcome = outcome.plus(least(profit, gain.plus(big(position.costs))));
  }
  for (const order of book.orders) {
    const gain = worstGain(order);
    if (gain) outcome = outcome.minus(costOfPending(account, order, gain));
  }
  for (const intent of book.inFlight) {
    risk.hasPositionWithoutStop ||= intent.costPerLot === null;
    outcome = outcome.minus(costOfFlight(intent));
  }
  // Positions without a stop stay at their present P&L, which the broker's equity has best.
  const base = isAnyUnstopped ? big(book.equity).minus(floatingWithStop) : big(book.balance);
  risk.equityAtStops = base.plus(outcome);
  return risk;
}

export function openRisk(account: Account, broker: BrokerState): OpenRisk {
  return riskOfBook(account, openBook(account, broker));
}

function riskOfPosition(
  account: Account,
  position: Position,
  paid: Decimal,
  netted: OpenRisk['netted'],
): Big {
  const { prices } = account;
  const spec = prices.symbols.get(position.symbol);
  const pricing = {
    tickSize: spec?.tickSize ?? '1',
    tickValue: spec ? prices.tickValue(spec).tickValue : '0',
  };
  const profit = prices.mark(position).profit.toFixed();
  // A broker that charged on entry may charge again on the way out.
  const roundTrip =
    Number(paid) > 0 ? big(position.volume).times(commissionPerLot(account, position.symbol)) : ZERO;
  return versionsOf(account, position)
    .map((version) => {
      const sl = lastStop(version, netted);
      const commission = sl === null ? paid : greatest(big(paid), roundTrip).toFixed();
      return riskAtStop({ ...version, sl, profit }, pricing, commission);
    })
    .reduce(greatest);
}

function riskOfPending(account: Account, order: PendingOrder, netted: OpenRisk['netted']): Big {
  return versionsOf(account, order)
    .map((version) => {
      const stop = lastStop(version, netted);
      const gain = stop === null ? null : gainAtStop(account, version, stop);
      return gain ? costOfPending(account, version, gain) : ZERO;
    })
    .reduce(greatest);
}

/** What each part of the book counts against the caps. */
export function stakesOf(
  account: Account,
  book: OpenBook,
  ideas: readonly Idea[],
  { netted }: OpenRisk,
): Stake[] {
  const paid = commissionsPaid(ideas);
  const stake = ({ symbol, side, volume }: Omit<Stake, 'risk'>, risk: Big): Stake => ({
    symbol,
    side,
    volume,
    risk,
  });
  return [
    ...book.positions.map((held) =>
      stake(held, riskOfPosition(account, held, paid.get(held.id) ?? '0', netted)),
    ),
    ...book.orders.map((order) => stake(order, riskOfPending(account, order, netted))),
    ...book.inFlight.map((intent) => {
      const volume = big(intent.request.volume).minus(intent.filled).toFixed();
      return stake({ ...intent.request, volume }, costOfFlight(intent));
    }),
  ];
}
