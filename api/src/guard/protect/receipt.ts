import { type Position, type TracedTrade, type TradeDeal, dealNet } from '@risk-guardian/core/market';
import { type Big, CENTS, type Decimal, type Instant, ZERO, big, sum } from '@risk-guardian/core/values';
import { receipt } from '@risk-guardian/core/wire';
import type { Account } from '../account/account';
import type { Liquidation, Step } from '../state/liquidations';

export function stepFor(
  { id, symbol, side, volume, openAt }: Pick<Position, 'id' | 'symbol' | 'side' | 'volume' | 'openAt'>,
  sentAfterMs: number,
): Step {
  const open = { closedAfterMs: null, price: null, net: null, problem: null, isLeft: false };
  return { positionId: id, symbol, side, volume, openAt, attempts: 1, sentAfterMs, ...open };
}

/** The last of a trade's closing deals, as far back as it takes to make up `volume`: earlier ones were the trader's. */
export function closingDeals(
  { ledger }: Account,
  trade: TracedTrade,
  volume: Decimal,
  from: Instant,
): TradeDeal[] {
  const closing: TradeDeal[] = [];
  let closed = ZERO;
  for (const deal of ledger.dealsOf(trade).toReversed()) {
    if (deal.side === trade.side || deal.at < from || closed.gte(volume)) continue;
    closing.unshift(deal);
    closed = closed.plus(deal.volume);
  }
  return closing;
}

/** What closing by these deals came to, with their share of the entry's commission. */
export function outcomeOf(
  { ledger }: Account,
  trade: TracedTrade,
  deals: readonly TradeDeal[],
): Pick<Step, 'price' | 'net'> {
  const exits = ledger.dealsOf(trade).filter(({ side }) => side !== trade.side);
  const entryCosts = big(trade.net).minus(sum(exits.map(dealNet)));
  const volume: Big = sum(deals.map((deal) => deal.volume));
  const share = volume.gte(trade.volume)
    ? entryCosts
    : entryCosts.times(volume).dividedBy(trade.volume).decimalPlaces(CENTS);
  return { price: deals.at(-1)?.price ?? null, net: sum([...deals.map(dealNet), share]).toFixed() };
}

/** The balance without what these closes came to; null while one of them is not known. */
export function balanceBeforeCloses(closes: readonly Step[], balanceAfter: Decimal): Decimal | null {
  const nets = closes.flatMap(({ net }) => net ?? []);
  return nets.length === closes.length ? big(balanceAfter).minus(sum(nets)).toFixed() : null;
}

/** It is saved again under the same id as it fills. */
export function saveReceipt(
  account: Account,
  liquidation: Pick<Liquidation, 'serial' | 'cause' | 'message' | 'trippedAt' | 'receipt'>,
): void {
  const { serial, cause, message, trippedAt } = liquidation;
  const detail = { receipt: receipt.parse(liquidation.receipt) };
  account.recorder.saveEvent({
    id: String(serial),
    kind: 'autoClose',
    reason: cause,
    message,
    at: trippedAt,
    detail,
  });
}
