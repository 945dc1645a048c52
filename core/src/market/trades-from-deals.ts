import { type Big, ZERO, big, least, sum } from '../values';
import type { Deal, TradeDeal } from './deal';
import { type Lineage, ticketLineages } from './ticket-lineage';
import type { Entry, TracedTrade } from './trade';

const PRICE_DECIMALS = 8;

/** The part of a deal that belongs to one trade. Only a reversal has two parts. */
interface Fill {
  deal: TradeDeal;
  volume: Big;
}

interface Draft {
  first: TradeDeal;
  deals: TradeDeal[];
  entries: Fill[];
  exits: Fill[];
  held: Big;
  tickets: string[];
  /** What a reversal booked for its other trade. */
  foreign: { profit: Big; commission: Big; swap: Big };
}

/** Trades in the order they opened. A deal that closes something opened before the first of `deals` is left out. */
export function tradesFromDeals(deals: readonly Deal[]): TracedTrade[] {
  const latest = new Map<string, TradeDeal>();
  for (const deal of deals) if (deal.kind === 'trade') latest.set(deal.id, deal);
  const ordered = [...latest.values()].sort((first, second) => first.at - second.at);
  const lineages = ticketLineages(ordered);

  const byPosition = new Map<string, TradeDeal[]>();
  for (const deal of ordered) {
    const ticket = lineages.get(deal.positionId)?.root ?? deal.positionId;
    const group = byPosition.get(ticket);
    if (group) group.push(deal);
    else byPosition.set(ticket, [deal]);
  }

  const byFirstDeal = new Map<TradeDeal, Draft>();
  for (const [ticket, group] of byPosition) {
    const drafts = lineages.has(ticket) ? joinTickets(group, lineages) : splitWhereFlat(group);
    for (const draft of drafts) byFirstDeal.set(draft.first, draft);
  }
  return ordered.flatMap((deal) => {
    const draft = byFirstDeal.get(deal);
    return draft ? [finish(draft)] : [];
  });
}

/** The id of the trade that this deal would open. */
export function tradeIdOf({ id }: TradeDeal): string {
  return id.replace(/[^\w-]/g, (character) => `~${character.charCodeAt(0).toString(16)}~`);
}

function begin(deal: TradeDeal, volume: Big): Draft {
  return {
    first: deal,
    deals: [deal],
    entries: [{ deal, volume }],
    exits: [],
    held: volume,
    tickets: [deal.positionId],
    foreign: { profit: ZERO, commission: ZERO, swap: ZERO },
  };
}

/** One ticket may hold several trades, one after another, on a netting account. */
function splitWhereFlat(deals: readonly TradeDeal[]): Draft[] {
  const drafts: Draft[] = [];
  for (const deal of deals) {
    const volume = big(deal.volume);
    const open = drafts.at(-1);
    if (!open?.held.gt(0)) {
      if (deal.entry !== 'out') drafts.push(begin(deal, volume));
      continue;
    }
    open.deals.push(deal);
    if (deal.entry === 'in') {
      open.entries.push({ deal, volume });
      open.held = open.held.plus(volume);
      continue;
    }
    const closed = least(volume, open.held);
    open.exits.push({ deal, volume: closed });
    open.held = open.held.minus(closed);
    if (deal.entry === 'reverse' && volume.gt(closed)) drafts.push(reverse(open, deal, closed));
  }
  return drafts;
}

/** Profit and swap stay with the trade that closed; commission is shared by volume. */
function reverse(closing: Draft, deal: TradeDeal, closed: Big): Draft {
  const opened = begin(deal, big(deal.volume).minus(closed));
  const closingShare = closed.times(deal.commission).div(deal.volume).decimalPlaces(2);
  opened.foreign = { profit: big(deal.profit), commission: closingShare, swap: big(deal.swap) };
  closing.foreign.commission = closing.foreign.commission.plus(deal.commission).minus(closingShare);
  return opened;
}

/**
 * One MT4 trade under several tickets. A remainder may or may not have an `in` deal, and the broker may have cut the
 * earlier tickets' `in` deals down to the part that was closed, so only the last `in` tells what was left.
 */
function joinTickets(deals: TradeDeal[], lineages: ReadonlyMap<string, Lineage>): Draft[] {
  const depthOf = (ticket: string): number => lineages.get(ticket)?.depth ?? 0;
  const ins = deals.filter(({ entry }) => entry === 'in');
  const first = ins.find(({ positionId }) => depthOf(positionId) === 0);
  if (!first) return [];

  const lastDepth = ins.reduce((deepest, { positionId }) => Math.max(deepest, depthOf(positionId)), 0);
  const volumeOf = (some: TradeDeal[], isWanted: (depth: number) => boolean): Big =>
    sum(some.filter(({ positionId }) => isWanted(depthOf(positionId))).map(({ volume }) => volume));
  const outs = deals.filter(({ entry }) => entry !== 'in');
  const entered = volumeOf(ins, (depth) => depth === lastDepth).plus(
    volumeOf(outs, (depth) => depth < lastDepth),
  );
  const held = entered.minus(volumeOf(outs, () => true));
  const tickets = [...new Set(deals.map(({ positionId }) => positionId))];
  return [
    {
      ...begin(first, entered),
      deals: held.gt(0) ? deals : [...ins, ...outs],
      exits: outs.map((deal) => ({ deal, volume: big(deal.volume) })),
      held,
      tickets: tickets.sort((one, other) => depthOf(one) - depthOf(other)),
    },
  ];
}

function finish({ first, deals, entries, exits, held, tickets, foreign }: Draft): TracedTrade {
  const total = (part: keyof Draft['foreign']): Big =>
    sum(deals.map((deal) => deal[part])).minus(foreign[part]);
  const [profit, commission, swap] = [total('profit'), total('commission'), total('swap')];
  const lastExit = held.gt(0) ? undefined : exits.at(-1);
  const own = deals.filter((deal) => deal === first || deal.entry !== 'reverse');
  return {
    id: tradeIdOf(first),
    ticket: first.positionId,
    symbol: first.symbol,
    side: first.side,
    volume: sum(entries.map(({ volume }) => volume)).toFixed(),
    openAt: first.at,
    closeAt: lastExit?.deal.at ?? null,
    openPrice: averagePrice(entries),
    closePrice: lastExit ? averagePrice(exits) : null,
    sl: own.reduce<string | null>((known, { sl }) => sl ?? known, null),
    tp: own.reduce<string | null>((known, { tp }) => tp ?? known, null),
    profit: profit.toFixed(),
    commission: commission.toFixed(),
    swap: swap.toFixed(),
    net: profit.plus(commission).plus(swap).toFixed(),
    entries: entriesByOrder(entries),
    positionIds: tickets,
    dealIds: deals.map(({ id }) => id),
  };
}

function averagePrice(fills: readonly Fill[]): string {
  const price = fills[0]?.deal.price ?? '0';
  if (fills.every(({ deal }) => deal.price === price)) return price;
  return sum(fills.map(({ deal, volume }) => volume.times(deal.price)))
    .div(sum(fills.map(({ volume }) => volume)))
    .decimalPlaces(PRICE_DECIMALS)
    .toFixed();
}

function entriesByOrder(fills: readonly Fill[]): Entry[] {
  const entries = new Map<string, Entry>();
  for (const { deal, volume } of fills) {
    const { orderId, clientId, at, id: dealId } = deal;
    const known = entries.get(orderId);
    if (known) {
      known.volume = volume.plus(known.volume).toFixed();
      known.clientId ??= clientId;
    } else entries.set(orderId, { orderId, clientId, at, dealId, volume: volume.toFixed() });
  }
  return [...entries.values()];
}
