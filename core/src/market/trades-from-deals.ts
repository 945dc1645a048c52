import { type Big, CENTS, ZERO, big, least, sum } from '../values';
import { type Deal, type TradeDeal, dealNet } from './deal';
import { type Lineage, ticketLineages } from './ticket-lineage';
import type { Entry, TracedTrade, TradeClose } from './trade';

/** As many as brokers quote, as in 1.10333, 150.123 and 2001.33. */
const PRICE_DIGITS = 6;

/** The part of a deal that belongs to one trade. Only a reversal has two parts. */
interface Fill {
  deal: TradeDeal;
  volume: Big;
  /** What a reversal booked for its other trade. */
  foreign?: Costs;
}

type Costs = Record<'profit' | 'commission' | 'swap', Big>;

interface Draft {
  first: TradeDeal;
  deals: TradeDeal[];
  entries: Fill[];
  exits: Fill[];
  held: Big;
  tickets: string[];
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

function begin(entry: Fill): Draft {
  const { deal, volume } = entry;
  return {
    first: deal,
    deals: [deal],
    entries: [entry],
    exits: [],
    held: volume,
    tickets: [deal.positionId],
  };
}

/** One ticket may hold several trades, one after another, on a netting account. */
function splitWhereFlat(deals: readonly TradeDeal[]): Draft[] {
  const drafts: Draft[] = [];
  for (const deal of deals) {
    const volume = big(deal.volume);
    const open = drafts.at(-1);
    if (!open?.held.gt(0)) {
      if (deal.entry !== 'out') drafts.push(begin({ deal, volume }));
      continue;
    }
    open.deals.push(deal);
    if (deal.entry === 'in') {
      open.entries.push({ deal, volume });
      open.held = open.held.plus(volume);
      continue;
    }
    const exit: Fill = { deal, volume: least(volume, open.held) };
    open.exits.push(exit);
    open.held = open.held.minus(exit.volume);
    if (deal.entry === 'reverse' && volume.gt(exit.volume)) drafts.push(reverse(exit));
  }
  return drafts;
}

/** Profit and swap stay with the trade that closed; commission is shared by volume. */
function reverse(exit: Fill): Draft {
  const { deal, volume: closed } = exit;
  const closingShare = closed.times(deal.commission).div(deal.volume).decimalPlaces(CENTS);
  exit.foreign = { profit: ZERO, commission: big(deal.commission).minus(closingShare), swap: ZERO };
  const foreign = { profit: big(deal.profit), commission: closingShare, swap: big(deal.swap) };
  return begin({ deal, volume: big(deal.volume).minus(closed), foreign });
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
      ...begin({ deal: first, volume: entered }),
      deals: held.gt(0) ? deals : [...ins, ...outs],
      exits: outs.map((deal) => ({ deal, volume: big(deal.volume) })),
      held,
      tickets: tickets.sort((one, other) => depthOf(one) - depthOf(other)),
    },
  ];
}

function finish({ first, deals, entries, exits, held, tickets }: Draft): TracedTrade {
  const foreign = [...entries, ...exits].flatMap((fill) => fill.foreign ?? []);
  const total = (part: keyof Costs): Big =>
    sum(deals.map((deal) => deal[part])).minus(sum(foreign.map((costs) => costs[part])));
  const [profit, commission, swap] = [total('profit'), total('commission'), total('swap')];
  const net = profit.plus(commission).plus(swap);
  const entered = sum(entries.map(({ volume }) => volume));
  const lastExit = held.gt(0) ? undefined : exits.at(-1);
  const own = deals.filter((deal) => deal === first || deal.entry !== 'reverse');
  return {
    id: tradeIdOf(first),
    ticket: first.positionId,
    symbol: first.symbol,
    side: first.side,
    volume: entered.toFixed(),
    openAt: first.at,
    closeAt: lastExit?.deal.at ?? null,
    openPrice: averagePrice(entries),
    closePrice: lastExit ? averagePrice(exits) : null,
    sl: own.reduce<string | null>((known, { sl }) => sl ?? known, null),
    tp: own.reduce<string | null>((known, { tp }) => tp ?? known, null),
    profit: profit.toFixed(),
    commission: commission.toFixed(),
    swap: swap.toFixed(),
    net: net.toFixed(),
    entries: entriesByOrder(entries),
    closes: closesOf(exits, entered, net),
    positionIds: tickets,
    dealIds: deals.map(({ id }) => id),
  };
}

/** What the exits did not book is the entries' cost, which the parts share by volume. The last takes what rounding left. */
function closesOf(exits: readonly Fill[], entered: Big, tradeNet: Big): TradeClose[] {
  const nets = exits.map(({ deal, foreign }) => dealNet(deal).minus(foreign?.commission ?? ZERO));
  let [cost, held] = [tradeNet.minus(sum(nets)), entered];
  return exits.map(({ deal, volume }, index) => {
    const share = volume.gte(held) ? cost : cost.times(volume).div(held).decimalPlaces(CENTS);
    [cost, held] = [cost.minus(share), held.minus(volume)];
    const net = share.plus(nets[index] ?? ZERO).toFixed();
    return { at: deal.at, volume: volume.toFixed(), price: deal.price, net };
  });
}

/** Rounded as a quote would be, but to no fewer places than a fill had. */
function averagePrice(fills: readonly Fill[]): string {
  const price = fills[0]?.deal.price ?? '0';
  if (fills.every(({ deal }) => deal.price === price)) return price;
  const average = sum(fills.map(({ deal, volume }) => volume.times(deal.price))).div(
    sum(fills.map(({ volume }) => volume)),
  );
  const wholeDigits = String(Math.trunc(Number(price))).length;
  const places = fills.reduce((most, { deal }) => Math.max(most, big(deal.price).decimalPlaces() ?? 0), 0);
  return average.decimalPlaces(Math.max(places, PRICE_DIGITS - wholeDigits)).toFixed();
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
