import { type Side, isSameLevel } from '@risk-guardian/core/market';
import { type Decimal, type Instant, SECOND_MS, big } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import type { EntryIntent } from '../state/intents';
import { entryKey } from '../state/conduct';

/** How much earlier than ours a broker's clock may stamp an order. */
const CLOCK_SLACK_MS = 5 * SECOND_MS;

/** An order as the broker shows it: filled, or still pending. */
export interface BrokerOrder {
  orderId: string;
  clientId: string | null;
  symbol: string;
  side: Side;
  volume: Decimal;
  at: Instant;
  /** Only while it is pending. */
  price?: Decimal;
  /** Left out for a fill that only reduced a netted position, which keeps its own. */
  levels?: { sl: Decimal | null; tp: Decimal | null };
}

/** Whether nothing rules out that it is the intent's order with our id overwritten, and perhaps its stops stripped. */
function resembles(account: Account, { request, sentAt, orderId }: EntryIntent, shown: BrokerOrder): boolean {
  return (
    orderId === null &&
    shown.clientId === null &&
    shown.symbol === request.symbol &&
    shown.side === request.side &&
    shown.at >= account.brokerTime(sentAt) - CLOCK_SLACK_MS &&
    big(shown.volume).lte(request.volume) &&
    (!shown.levels?.sl || isSameLevel(shown.levels.sl, request.sl)) &&
    (shown.price === undefined || (request.type !== 'market' && isSameLevel(shown.price, request.price)))
  );
}

/** A resemblance is no proof: the stop and target must be the very ones sent or, with neither to go by, the size. */
function isTwin(
  account: Account,
  { request, sentAt }: EntryIntent,
  { levels, volume, at }: BrokerOrder,
): boolean {
  const isSameSize = big(volume).eq(request.volume);
  if (!levels) return isSameSize && at >= account.brokerTime(sentAt);
  const hasSameLevels = isSameLevel(levels.sl, request.sl) && isSameLevel(levels.tp, request.tp);
  return hasSameLevels && (isSameSize || Boolean(request.sl ?? request.tp));
}

/** The fills and pending orders in the intent's symbol that are recent enough to be its order. */
function ordersShown(account: Account, broker: BrokerState, { request, sentAt }: EntryIntent): BrokerOrder[] {
  const fills = new Map<string, BrokerOrder>();
  for (const deal of account.ledger.dealsSince(account.brokerTime(sentAt) - CLOCK_SLACK_MS)) {
    if (deal.kind !== 'trade' || deal.symbol !== request.symbol) continue;
    // On a netting account an order may only reduce a position that came in the meantime.
    if (deal.entry === 'out' && !broker.isNetting) continue;
    const { orderId, clientId, symbol, side, volume, at } = deal;
    const known = fills.get(orderId);
    if (known) {
      known.volume = big(known.volume).plus(volume).toFixed();
      continue;
    }
    // Some brokers leave the levels out of a deal. On a hedging account its position has them.
    const position = broker.isNetting ? undefined : broker.positions.find(({ id }) => id === deal.positionId);
    const levels = { sl: deal.sl ?? position?.sl ?? null, tp: deal.tp ?? position?.tp ?? null };
    fills.set(orderId, {
      orderId,
      clientId,
      symbol,
      side,
      volume,
      at,
      levels: deal.entry === 'out' ? undefined : levels,
    });
  }
  const pending = broker.orders
    .filter(({ symbol }) => symbol === request.symbol)
    .map(({ id, placedAt, sl, tp, ...order }) => ({
      orderId: id,
      at: placedAt,
      levels: { sl, tp },
      ...order,
    }));
  return [...fills.values(), ...pending];
}

function unclaimedLookAlikes(
  account: Account,
  intent: EntryIntent,
  shown: readonly BrokerOrder[],
): BrokerOrder[] {
  const { intents, conduct } = account.state;
  return shown.filter(
    (order) =>
      resembles(account, intent, order) &&
      !intents.isOwnOrder(order.orderId) &&
      !conduct.isJudged(entryKey(order.orderId)),
  );
}

/** Of two like orders in flight, one without our id is left for the order whose reply may yet name it, or whose size it has. */
function hasBetterOwner(account: Account, intent: EntryIntent, order: BrokerOrder): boolean {
  const fits = (owner: EntryIntent): number =>
    Number(isTwin(account, owner, order)) + Number(big(owner.request.volume).eq(order.volume));
  return account.state.intents.entries.some(
    (other) =>
      other !== intent &&
      resembles(account, other, order) &&
      (other.reply === 'awaited' || fits(other) > fits(intent)),
  );
}

/** The intent's order at the broker: by its ticket or our id, or, where the broker overwrote that, by what it is. */
export function findAtBroker(
  account: Account,
  broker: BrokerState,
  intent: EntryIntent,
): BrokerOrder | undefined {
  const shown = ordersShown(account, broker, intent);
  const named = shown.find(
    ({ orderId, clientId }) => orderId === intent.orderId || clientId === intent.clientId,
  );
  if (named || intent.reply === 'awaited') return named;
  const candidates = unclaimedLookAlikes(account, intent, shown).filter(
    (order) => !hasBetterOwner(account, intent, order),
  );
  // Once the broker has said that it took the order, the question is only which one it is.
  return (
    candidates.find((order) => isTwin(account, intent, order)) ??
    (intent.reply === 'done' ? candidates[0] : undefined)
  );
}

export function hasLookAlike(account: Account, broker: BrokerState, intent: EntryIntent): boolean {
  return unclaimedLookAlikes(account, intent, ordersShown(account, broker, intent)).length > 0;
}

/** Brokers overwrite our id, so nothing counts as made elsewhere while an order in flight could explain it. */
export function couldBeOurs(account: Account, order: BrokerOrder): boolean {
  return account.state.intents.entries.some((intent) => resembles(account, intent, order));
}
