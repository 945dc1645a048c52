import type { Deal, MoneyDeal, TradeDeal } from '@risk-guardian/core/market';
import { sideOf } from './account';
import type { ProviderDeal } from './provider-types';
import { decimalOf, instantOf, ourClientId, stopOf } from './values';

const ENTRIES: Record<string, TradeDeal['entry']> = {
  DEAL_ENTRY_IN: 'in',
  DEAL_ENTRY_OUT: 'out',
  DEAL_ENTRY_OUT_BY: 'out',
  DEAL_ENTRY_INOUT: 'reverse',
};

const MONEY_KINDS: Record<string, MoneyDeal['kind']> = {
  DEAL_TYPE_BALANCE: 'cash',
  DEAL_TYPE_CREDIT: 'credit',
};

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
  if (!isTrade || !entry) return { id: ticket, kind: MONEY_KINDS[deal.type] ?? 'charge', ...booking };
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
    ...booking,
  };
}

/** MT4 marks the remainder of a partial close "from #123". */
function previousTicket({ brokerComment = '', comment = '' }: ProviderDeal): string | null {
  return `${brokerComment} ${comment}`.match(/\bfrom #(\d+)/i)?.[1] ?? null;
}

export function oldestFirst(deals: Iterable<Deal>): Deal[] {
  return [...deals].sort((first, second) => first.at - second.at);
}
