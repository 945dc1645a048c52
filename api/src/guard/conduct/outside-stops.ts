import { commissionPaidFor } from '@risk-guardian/core/caps';
import { type PendingOrder, favourableMove } from '@risk-guardian/core/market';
import { widensStop } from '@risk-guardian/core/orders';
import { STOP_GRACE_MS } from '@risk-guardian/core/stops';
import { type Instant, big, least } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import type { OutsideAct, Seen } from '../state/conduct';

import { hasSizeRule } from './rule-breaks';
import { type OpenPosition, positionsByTicket } from './tickets';

function isSameSeen(known: Seen | undefined, { side, volume, sl, price }: Seen): known is Seen {
  return known?.side === side && known.volume === volume && known.sl === sl && known.price === price;
}

function hasSameEntries(
  first: Readonly<Record<string, Seen>>,
  second: Readonly<Record<string, Seen>>,
): boolean {
  const keys = Object.keys(first);
  return keys.length === Object.keys(second).length && keys.every((key) => first[key] === second[key]);
}

/** The position as it stands or, once closed, with the stop that its last deal shows, since the stream may have missed it. */
function lastStanding(
  { ledger }: Account,
  act: OutsideAct,
  open: OpenPosition | undefined,
): OutsideAct['position'] & { id: string } {
  if (open?.position.side === act.position.side) return open.position;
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
  open: OpenPosition | undefined,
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

function wideningOf(
  account: Account,
  broker: BrokerState,
  ticket: string,
  { position, trade }: OpenPosition,
  now: Instant,
): OutsideAct | null {
  const { conduct } = account.state;
  const known = conduct.positionsSeen[ticket];
  const { id, symbol, side, volume, openPrice, sl } = position;
  if (known?.side !== side || known.sl === null || !widensStop(side, known.sl, sl)) return null;
  if (conduct.isApproved(id, { sl })) {
    conduct.spendApproval(id, { sl });
    return null;
  }
  // An act that is still waiting for the whole position judges the new stop too.
  const isWaiting = conduct.outsideActs.some(
    (act) => act.ticket === ticket && !act.heldBefore && act.position.volume === volume,
  );
  if (isWaiting || !account.rules.armed || !hasSizeRule(account)) return null;
  const balance = trade ? commissionPaidFor(trade).plus(broker.balance).toFixed() : broker.balance;
  return {
    kind: 'widened',
    ticket,
    orderId: null,
    at: account.brokerTime(now),
    dueAt: now + STOP_GRACE_MS,
    position: { symbol, side, volume, openPrice, sl },
    widenedFrom: { sl: known.sl, hasGrown: big(volume).gt(known.volume) },
    before: { equity: broker.equity, balance, termsId: conduct.keepTerms(account.limits, account.rules) },
  };
}

function watchPositions(
  account: Account,
  broker: BrokerState,
  traded: readonly string[],
  now: Instant,
): void {
  const { conduct } = account.state;
  const open = positionsByTicket(account, broker);
  const changed = new Set(traded);
  const widenings: OutsideAct[] = [];
  const positionsSeen: Record<string, Seen> = {};
  for (const [ticket, held] of open) {
    const known = conduct.positionsSeen[ticket];
    const { side, volume, sl } = held.position;
    if (isSameSeen(known, { side, volume, sl })) {
      positionsSeen[ticket] = known;
      continue;
    }
    const widening = wideningOf(account, broker, ticket, held, now);
    if (widening) widenings.push(widening);
    changed.add(ticket);
    const earlier = conduct.positionsSeen[ticket];
    positionsSeen[ticket] = {
      side,
      volume,
      sl,
      brokeRules: earlier?.side === side ? earlier.brokeRules : undefined,
    };
  }
  const acts = [
    ...conduct.outsideActs.map((act) =>
      changed.has(act.ticket) ? asItStands(account, broker, act, open.get(act.ticket)) : act,
    ),
    ...widenings,
  ];
  // What was told of a position is needed until its acts are judged, and while an MT4 remainder's deals are on their way.
  const unseen = [...acts, ...account.ledger.openTrades];
  for (const { ticket } of unseen) {
    const known = conduct.positionsSeen[ticket];
    if (known) positionsSeen[ticket] ??= known;
  }
  if (!hasSameEntries(positionsSeen, conduct.positionsSeen)) conduct.setSeen({ positionsSeen });
  if (acts.some((act, index) => act !== conduct.outsideActs[index])) conduct.setOutsideActs(acts);
}

function risksMore({ side, sl, price }: PendingOrder, known: Seen): boolean {
  if (known.sl === null || known.price === undefined) return false;
  return sl === null || favourableMove(side, sl, price).gt(favourableMove(side, known.sl, known.price));
}

/** A pending order that passed in the app, and was then given a wider stop in MetaTrader, is sized again when it fills. */
function watchOwnOrders({ state }: Account, { orders }: BrokerState): void {
  const { conduct, intents } = state;
  const ownOrdersSeen: Record<string, Seen> = {};
  for (const order of orders.filter(({ id }) => intents.isOwnOrder(id))) {
    const { id, side, volume, sl, price } = order;
    const [known, shown] = [conduct.ownOrdersSeen[id], { side, volume, sl, price }];
    if (known && risksMore(order, known) && !conduct.isApproved(id, shown))
      conduct.noteAltered(id, Object.keys(conduct.ownOrdersSeen));
    ownOrdersSeen[id] = isSameSeen(known, shown) ? known : shown;
  }
  if (!hasSameEntries(ownOrdersSeen, conduct.ownOrdersSeen)) conduct.setSeen({ ownOrdersSeen });
}

/** Notes stops that were widened or removed in MetaTrader, and keeps the waiting acts up with their positions. `traded` are the tickets with new deals. */
export function watchStops(
  account: Account,
  broker: BrokerState,
  traded: readonly string[],
  now: Instant,
): void {
  watchPositions(account, broker, traded, now);
  watchOwnOrders(account, broker);
}
