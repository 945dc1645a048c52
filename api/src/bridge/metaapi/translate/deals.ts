import { type Deal, type MoneyDeal, type TradeDeal, balanceDealKind } from '@risk-guardian/core/market';
import { sideOf } from './account';
import type { ProviderDeal } from './provider-types';
import { decimalOf, instantOf, ourClientId, stopOf } from './values';

const ENTRIES: Record<string, TradeDeal['entry']> = {
  DEAL_ENTRY_IN: 'in',
  DEAL_ENTRY_OUT: 'out',
  DEAL_ENTRY_OUT_BY: 'out',
  DEAL_ENTRY_INOUT: 'reverse',
};

/** An MT5 terminal of the provider's keeps only the latest so many. */
const KEPT_DEALS = 5000;

const EXIT_REASONS: Record<string, TradeDeal['closedBy']> = {
  DEAL_REASON_SL: 'stop',
  DEAL_REASON_TP: 'target',
  DEAL_REASON_SO: 'stopOut',
  DEAL_REASON_CLIENT: 'other',
  DEAL_REASON_MOBILE: 'other',
  DEAL_REASON_WEB: 'other',
  DEAL_REASON_EXPERT: 'other',
};

/** MT4 has no such reasons, and marks the comment. */
const EXIT_MARKS = [
  [/\[sl\b/, 'stop'],
  [/\[tp\b/, 'target'],
  [/\bso:/, 'stopOut'],
] as const;

const commentOf = ({ brokerComment = '', comment = '' }: ProviderDeal): string =>
  `${brokerComment} ${comment}`;

function moneyKind(deal: ProviderDeal): MoneyDeal['kind'] {
  const type = deal.type.replace('DEAL_TYPE_', '');
  if (type === 'BALANCE') return balanceDealKind(commentOf(deal));
  if (type === 'CREDIT' || type === 'BONUS') return 'credit';
  if (type === 'CORRECTION') return 'adjustment';
  return type.startsWith('COMMISSION') ? 'commission' : 'charge';
}

function closedBy(deal: ProviderDeal): TradeDeal['closedBy'] {
  return EXIT_MARKS.find(([mark]) => mark.test(commentOf(deal)))?.[1] ?? EXIT_REASONS[deal.reason ?? ''];
}

/** Whether older deals may be missing from a history of this length. */
export function isCutShort(dealCount: number, isMt4: boolean): boolean {
  return !isMt4 && dealCount >= KEPT_DEALS;
}

export function toDeal(deal: ProviderDeal, isMt4: boolean): Deal {
  const ticket = String(deal.id);
  const booking = {
    at: instantOf(deal.time),
    profit: decimalOf(deal.profit),
    commission: decimalOf(deal.commission ?? 0),
    swap: decimalOf(deal.swap ?? 0),
  };
  const entry = ENTRIES[deal.entryType ?? ''];
  const isTrade = deal.type === 'DEAL_TYPE_BUY' || deal.type === 'DEAL_TYPE_SELL';
  if (!isTrade || !entry) {
    const kind = moneyKind(deal);
    const positionId =
      kind === 'commission' && Number(deal.positionId) > 0 ? String(deal.positionId) : undefined;
    return { id: ticket, kind, positionId, ...booking };
  }
  return {
    // MT4 has no deals of its own, so a ticket's entry and exit may come under one id.
    id: isMt4 ? `${ticket}-${entry}` : ticket,
    kind: 'trade',
    entry,
    positionId: String(deal.positionId ?? ticket),
    orderId: String(deal.orderId ?? ticket),
    previousPositionId: isMt4 ? previousTicket(deal) : null,
    clientId: ourClientId(deal.clientId),
    symbol: deal.symbol ?? '',
    side: sideOf(deal.type),
    volume: decimalOf(deal.volume ?? 0),
    price: decimalOf(deal.price ?? 0),
    sl: stopOf(deal.stopLoss),
    tp: stopOf(deal.takeProfit),
    closedBy: entry === 'in' ? undefined : closedBy(deal),
    ...booking,
  };
}

/** MT4 marks the remainder of a partial close "from #123". */
function previousTicket(deal: ProviderDeal): string | null {
  return commentOf(deal).match(/\bfrom #(\d+)/i)?.[1] ?? null;
}

export function oldestFirst(deals: Iterable<Deal>): Deal[] {
  return [...deals].sort((first, second) => first.at - second.at);
}
