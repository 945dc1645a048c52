import {
  type Deal,
  type Entry,
  type Position,
  type TracedTrade,
  dealNet,
  isPnl,
} from '@risk-guardian/core/market';
import { STOP_GRACE_MS } from '@risk-guardian/core/stops';
import { type Big, type Decimal, ZERO, big, sum } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import { ownEquity } from '../account/equity';
import type { OutsideAct } from '../state/conduct';
import { hasSizeRule, isJudgedSince, ourTime } from './rule-breaks';
import { cameBefore, positionsByTicket } from './tickets';

export interface OutsideFill {
  trade: TracedTrade;
  entry: Entry;
}

/** By deal, its price and what it and all later trading have booked. Deposits and payouts move the floors too, so they stay. */
function bookedFromEach(deals: readonly Deal[]): Map<string, { price: Decimal; booked: Big }> {
  const byDeal = new Map<string, { price: Decimal; booked: Big }>();
  let booked = ZERO;
  for (const deal of deals.toReversed()) {
    if (isPnl(deal)) booked = booked.plus(dealNet(deal));
    if (deal.kind === 'trade') byDeal.set(deal.id, { price: deal.price, booked });
  }
  return byDeal;
}

/** A netted position shows only its average price, from which the addition is taken out again. */
function heldBefore(
  position: Position | undefined,
  added: Decimal,
  price: Decimal,
): OutsideAct['heldBefore'] {
  const volume = position && big(position.volume).minus(added);
  if (!position || !volume?.gt(0)) return undefined;
  const cost = big(position.openPrice).times(position.volume).minus(big(price).times(added));
  return { volume: volume.toFixed(), openPrice: cost.dividedBy(volume).toFixed() };
}

/** Notes positions opened in MetaTrader, with the account as it was just before each. `fills` are oldest first. */
export function noteOpenings(account: Account, broker: BrokerState, fills: readonly OutsideFill[]): void {
  const { ledger, prices, state } = account;
  const judged = fills.filter(({ entry }) => isJudgedSince(account, entry.at, state.ruleChanges.lastAt));
  const [first] = judged;
  if (!first || !hasSizeRule(account)) return;
  const deals = bookedFromEach(ledger.dealsSince(first.entry.at));
  const open = positionsByTicket(account, broker);
  const recent = [...open]
    .filter(([, position]) => position.openAt >= first.entry.at)
    .map(([ticket, position]) => ({ ticket, at: position.openAt, profit: prices.mark(position).profit }));

  // A fill can arrive before its tick, so the broker's equity may be at other prices than the positions.
  const equityNow = ownEquity(prices, broker).equity;
  const termsId = state.conduct.keepTerms(account.limits, account.rules);
  const acts = judged.map(({ trade, entry }): OutsideAct => {
    const { ticket, symbol, side, sl } = trade;
    const { orderId, volume } = entry;
    const { price = trade.openPrice, booked = ZERO } = deals.get(entry.dealId) ?? {};
    const floating = sum(
      recent.filter((held) => !cameBefore(held.at, held.ticket, entry)).map(({ profit }) => profit),
    );
    const equity = equityNow.minus(booked).minus(floating);
    const isAddition = trade.entries[0]?.orderId !== orderId;
    return {
      kind: 'opened',
      ticket,
      orderId,
      at: entry.at,
      dueAt: ourTime(account, entry.at) + STOP_GRACE_MS,
      position: { symbol, side, volume, openPrice: price, sl },
      heldBefore: isAddition ? heldBefore(open.get(ticket), volume, price) : undefined,
      before: { equity: equity.toFixed(), balance: big(broker.balance).minus(booked).toFixed(), termsId },
    };
  });
  state.conduct.setOutsideActs([...state.conduct.outsideActs, ...acts]);
}
