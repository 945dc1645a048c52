import type { Side } from '@risk-guardian/core/market';
import { type Verdict, plainVerdict } from '@risk-guardian/core/orders';
import { type Decimal, type Instant, SECOND_MS, big } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import type { Feed } from '../account/feed';
import type { EntryIntent, Intent } from '../state/intents';

const FIRST_READ_AFTER_MS = SECOND_MS;
/** Past the bridge's own deadline: what a read asked for this late does not show, did not happen. */
const GIVE_UP_AFTER_MS = 8 * SECOND_MS;
/** How much earlier than ours a broker's clock may stamp an order. */
const CLOCK_SLACK_MS = 5 * SECOND_MS;

export const UNCONFIRMED = plainVerdict(
  'error',
  'unconfirmed',
  'The broker has not confirmed this yet. It will not be sent again; the guard is checking whether it went through.',
);
const NEVER_ARRIVED = plainVerdict(
  'error',
  'brokerRejected',
  'This did not reach the broker, and nothing was traded.',
);

/** A fill or a pending order at the broker. */
interface BrokerOrder {
  orderId: string;
  clientId: string | null;
  symbol: string;
  side: Side;
  volume: Decimal;
  at: Instant;
  /** Only for an order that is still pending. */
  price?: Decimal;
  sl?: Decimal | null;
  tp?: Decimal | null;
}

/** Pending orders and orders in flight each hold one of the day's trades, until they are filled and count as one. */
export function slotsHeld(account: Account, exceptOrderId?: string): number {
  const { broker, state } = account;
  const working =
    broker?.orders.filter(({ id }) => id !== exceptOrderId && !state.conduct.isJudged(`in:${id}`)) ?? [];
  return working.length + account.state.intents.entries.filter(({ filled }) => filled === '0').length;
}

function resembles({ request, sentAt, orderId }: EntryIntent, arrival: BrokerOrder): boolean {
  return (
    orderId === null &&
    arrival.clientId === null &&
    arrival.symbol === request.symbol &&
    arrival.side === request.side &&
    arrival.at >= sentAt - CLOCK_SLACK_MS &&
    big(arrival.volume).lte(request.volume) &&
    (!arrival.sl || big(arrival.sl).eq(request.sl ?? 0)) &&
    (arrival.price === undefined || big(arrival.price).eq(request.price ?? 0))
  );
}

function likeness({ request }: EntryIntent, arrival: BrokerOrder): number {
  const levels = ['volume', 'sl', 'tp'] as const;
  return levels.filter((level) => Number(request[level] ?? 0) === Number(arrival[level] ?? 0)).length;
}

/** Of two like orders in flight, an arrival without our id belongs to the one that the broker names, or that it fits best. */
function hasBetterOwner(account: Account, intent: EntryIntent, arrival: BrokerOrder): boolean {
  return account.state.intents.entries.some(
    (other) =>
      other !== intent &&
      resembles(other, arrival) &&
      (other.reply === 'awaited' || likeness(other, arrival) > likeness(intent, arrival)),
  );
}

/** Brokers overwrite our id, so nothing counts as made elsewhere while an order in flight could explain it. */
export function couldBeOurs(account: Account, arrival: BrokerOrder): boolean {
  return account.state.intents.entries.some((intent) => resembles(intent, arrival));
}

export function recordVerdict(
  account: Account,
  { id, sentAt, request }: Pick<Intent, 'id' | 'sentAt' | 'request'>,
  verdict: Verdict,
): void {
  if (id !== null) account.recorder.saveOrder({ id, at: sentAt, request, verdict });
}

export function openIntent(account: Account, intent: Intent): void {
  account.state.intents.add(intent);
  recordVerdict(account, intent, UNCONFIRMED);
}

export function closeIntent(account: Account, intent: Intent, verdict: Verdict): void {
  account.state.intents.remove(intent);
  recordVerdict(account, intent, verdict);
}

function entryFills({ ledger }: Account, { request, sentAt }: EntryIntent): BrokerOrder[] {
  const deals = new Map(ledger.dealsSince(sentAt - CLOCK_SLACK_MS).map((deal) => [deal.id, deal]));
  const fills: BrokerOrder[] = [];
  for (const { symbol, side, entries } of ledger.trades) {
    if (symbol !== request.symbol) continue;
    for (const { orderId, clientId, volume, at, dealId } of entries) {
      const deal = deals.get(dealId);
      const { sl, tp }: Partial<BrokerOrder> = deal?.kind === 'trade' ? deal : {};
      fills.push({ orderId, clientId, symbol, side, volume, at, sl, tp });
    }
  }
  return fills;
}

/** On a netting account an order may only reduce a position that came in the meantime, and so make no entry. */
function nettedFills({ ledger }: Account, { isNetting }: BrokerState, intent: EntryIntent): BrokerOrder[] {
  if (!isNetting) return [];
  return ledger.dealsSince(intent.sentAt - CLOCK_SLACK_MS).flatMap((deal) => {
    if (deal.kind !== 'trade' || deal.entry !== 'out') return [];
    const { orderId, clientId, symbol, side, volume, at } = deal;
    const isLikely = clientId === null && at >= intent.sentAt && big(volume).eq(intent.request.volume);
    return clientId === intent.clientId || isLikely ? [{ orderId, clientId, symbol, side, volume, at }] : [];
  });
}

/** Whether the stream shows all of the order. It notes a partial fill on the way. */
function showsEntry(account: Account, broker: BrokerState, intent: EntryIntent): boolean {
  const { state } = account;
  const fills = [...entryFills(account, intent), ...nettedFills(account, broker, intent)];
  const working = broker.orders.map((order) => ({ orderId: order.id, at: order.placedAt, ...order }));
  const arrivals: BrokerOrder[] = [...fills, ...working];
  const isUnclaimed = ({ orderId }: BrokerOrder): boolean =>
    !state.intents.isOwnOrder(orderId) && !state.conduct.isJudged(`in:${orderId}`);
  const candidates = intent.request.type === 'market' ? fills : arrivals;
  const ours =
    arrivals.find(({ orderId, clientId }) => orderId === intent.orderId || clientId === intent.clientId) ??
    (intent.reply === 'awaited'
      ? undefined
      : candidates.find(
          (arrival) =>
            isUnclaimed(arrival) && resembles(intent, arrival) && !hasBetterOwner(account, intent, arrival),
        ));
  if (!ours) return false;
  state.intents.claimOrder(intent, ours.orderId, broker.orders);
  if (working.some(({ orderId }) => orderId === ours.orderId)) return true;
  state.intents.update(intent, { filled: ours.volume });
  return big(ours.volume).gte(intent.request.volume);
}

function shows(account: Account, broker: BrokerState, intent: Intent): boolean {
  if (intent.kind === 'entry') return showsEntry(account, broker, intent);
  const position = broker.positions.find(({ id, side }) => id === intent.positionId && side === intent.side);
  return !position || big(position.volume).lte(intent.volumeAfter);
}

/** Settles what was sent by what the broker shows, and returns when to look again. */
export function settleIntents(account: Account, broker: BrokerState, feed: Feed, now: Instant): Instant {
  let recheckAt = Infinity;
  for (const intent of account.state.intents.all) {
    const isShown = shows(account, broker, intent);
    if (!isShown && intent.reply === 'awaited') continue;
    const giveUpAt = intent.sentAt + GIVE_UP_AFTER_MS;
    if (isShown || feed.readAt >= giveUpAt) {
      const hasGoneThrough =
        isShown || intent.reply === 'done' || (intent.kind === 'entry' && intent.filled !== '0');
      if (hasGoneThrough) account.state.intents.update(intent, { reply: 'done' });
      closeIntent(account, intent, hasGoneThrough ? intent.placed : NEVER_ARRIVED);
      continue;
    }
    const firstReadAt = intent.sentAt + FIRST_READ_AFTER_MS;
    const readDueAt = feed.readAt < firstReadAt ? firstReadAt : giveUpAt;
    if (now >= readDueAt) feed.askForRead();
    recheckAt = Math.min(recheckAt, now >= readDueAt ? now + SECOND_MS : readDueAt);
  }
  return recheckAt;
}
