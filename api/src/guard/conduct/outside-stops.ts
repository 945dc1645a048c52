import { commissionPaidFor } from '@risk-guardian/core/caps';
import { type PendingOrder, type Position, favourableMove } from '@risk-guardian/core/market';
import { STOP_GRACE_MS } from '@risk-guardian/core/stops';
import { type Decimal, big, least } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import type { Levels, OutsideAct } from '../state/conduct';
import { hasSizeRule } from './rule-breaks';
import { openTradeOf, positionsByTicket } from './tickets';

/** The position as it stands or, once closed, with the stop that its last deal shows, since the stream may have missed it. */
function lastStanding(
  { ledger }: Account,
  act: OutsideAct,
  open: Position | undefined,
): OutsideAct['position'] & { id: string } {
  if (open?.side === act.position.side) return open;
  const trade = ledger.tradeOf(act.ticket);
  const exit = trade?.side === act.position.side ? ledger.dealsOf(trade).at(-1) : undefined;
  const sl = exit?.entry === 'out' ? (exit.sl ?? act.position.sl) : act.position.sl;
  return { ...act.position, id: exit?.positionId ?? act.ticket, sl };
}

/** An act follows its position. A stop that the guard fitted is not the trader's. */
function asItStands(
  account: Account,
  broker: BrokerState,
  act: OutsideAct,
  open: Position | undefined,
): OutsideAct {
  const position = lastStanding(account, act, open);
  const sl = account.state.stops.isFitted(position) ? act.position.sl : position.sl;
  const isPart = broker.isNetting && act.kind === 'opened';
  const volume = isPart ? least(big(act.position.volume), big(position.volume)).toFixed() : position.volume;
  const openPrice = isPart ? act.position.openPrice : position.openPrice;
  const isSame =
    sl === act.position.sl && volume === act.position.volume && openPrice === act.position.openPrice;
  return isSame ? act : { ...act, position: { ...act.position, sl, volume, openPrice } };
}

/** Keeps the acts that wait to be judged up with their positions. */
export function followActs(account: Account, broker: BrokerState): void {
  const { conduct } = account.state;
  if (conduct.outsideActs.length === 0) return;
  const open = positionsByTicket(account, broker);
  const acts = conduct.outsideActs.map((act) => asItStands(account, broker, act, open.get(act.ticket)));
  if (acts.some((act, index) => act !== conduct.outsideActs[index])) conduct.setOutsideActs(acts);
}

/** Has a stop that is now wider than `before`, or gone, judged in 30 seconds, unless that passed in the app. */
export function noteWidening(
  account: Account,
  position: Position,
  before: { sl: Decimal; volume: Decimal },
): void {
  const { broker, rules, limits } = account;
  const { conduct } = account.state;
  const { id, symbol, side, volume, openPrice, sl } = position;
  if (conduct.isApproved(id, { sl })) return conduct.spendApproval(id, { sl });
  const trade = openTradeOf(account, position);
  const ticket = trade?.ticket ?? id;
  // An act that is still waiting for the whole position judges the new stop too.
  const isWaiting = conduct.outsideActs.some(
    (act) => act.ticket === ticket && !act.heldBefore && act.position.volume === volume,
  );
  if (!broker || isWaiting || !rules.armed || !hasSizeRule(account)) return;
  const now = account.now();
  const balance = trade ? commissionPaidFor(trade).plus(broker.balance).toFixed() : broker.balance;
  const act: OutsideAct = {
    kind: 'widened',
    ticket,
    orderId: null,
    at: account.brokerTime(now),
    dueAt: now + STOP_GRACE_MS,
    position: { symbol, side, volume, openPrice, sl },
    widenedFrom: { sl: before.sl, hasGrown: big(volume).gt(before.volume) },
    before: { equity: broker.equity, balance, termsId: conduct.keepTerms(limits, rules) },
  };
  conduct.setOutsideActs([...conduct.outsideActs, act]);
}

function risksMore({ side, sl, price }: PendingOrder, known: Levels | undefined): boolean {
  if (!known?.sl || !known.price) return false;
  return sl === null || favourableMove(side, sl, price).gt(favourableMove(side, known.sl, known.price));
}

/** A pending order that passed in the app, and was then given a wider stop in MetaTrader, is sized again when it fills. */
export function watchOwnOrders({ state }: Account, { orders }: BrokerState): void {
  const { conduct, intents } = state;
  const seen = conduct.ownOrdersSeen;
  const own = orders.filter(({ id }) => intents.isOwnOrder(id));
  const changed = own.filter(({ id, sl, price }) => seen[id]?.sl !== sl || seen[id].price !== price);
  if (changed.length === 0 && own.length === Object.keys(seen).length) return;
  for (const order of changed)
    if (risksMore(order, seen[order.id]) && !conduct.isApproved(order.id, order))
      conduct.noteAltered(order.id, Object.keys(seen));
  conduct.setOwnOrdersSeen(Object.fromEntries(own.map(({ id, sl, price }) => [id, { sl, price }])));
}
