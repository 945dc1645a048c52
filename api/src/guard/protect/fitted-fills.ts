import { type TradeDeal, favourableMove } from '@risk-guardian/core/market';
import type { Situation } from '@risk-guardian/core/policies';
import { HOUR_MS, ZERO, big, sum } from '@risk-guardian/core/values';
import type { Account } from '../account/account';
import type { Step } from '../state/liquidations';
import type { Fitting, StopRecord } from '../state/stops';
import { balanceBeforeCloses, closingDeals, outcomeOf, saveReceipt, stepFor } from './receipt';

/** How long a position that is gone is remembered, while the deal that closed it has not come. */
const DEAL_PATIENCE_MS = HOUR_MS;

interface Fill {
  fitting: Fitting;
  step: Step;
  at: number;
}

/** Not every broker says why a deal happened, or what its stop was. */
function wasHit({ sl }: Fitting, { side }: StopRecord, deal: TradeDeal): boolean {
  const isAtOrPast = favourableMove(side, sl, deal.price).lte(ZERO);
  if (deal.closedBy !== 'stop') return deal.closedBy === undefined && isAtOrPast;
  return deal.sl === null ? isAtOrPast : big(deal.sl).eq(sl);
}

function record(account: Account, fills: readonly Fill[], { balance, equity }: Situation): void {
  const [first] = fills;
  if (!first) return;
  const closes = fills.map(({ step }) => step);
  const what = closes
    .map(({ side, volume, symbol, price }) => `${side} ${volume} ${symbol} at ${price}`)
    .join('; ');
  const net = sum(closes.map((step) => step.net ?? '0'));
  const message = `The broker closed at a stop that the guard had set: ${what}. That came to ${account.money(net)}.`;
  const receipt = {
    line: null,
    floor: null,
    equity: equity?.toFixed() ?? balance,
    closes,
    cancelledOrders: 0,
    flatAfterMs: 0,
    gaveUpAfterMs: null,
    balanceBefore: balanceBeforeCloses(closes, balance),
    balanceAfter: balance,
    isFittedStop: true,
  };
  const serial = account.state.eventIds.take();
  saveReceipt(account, { serial, cause: first.fitting.reason, message, trippedAt: first.at, receipt });
  account.alert('autoClose', 'A protective stop was hit', message);
}

/** Of positions that are gone, logs those that a fitted stop closed. Returns those of which that cannot be told yet. */
export function noteFittedFills(
  account: Account,
  gone: readonly [string, StopRecord][],
  situation: Situation,
): Set<string> {
  const { ledger, state } = account;
  const [fills, awaited] = [[] as Fill[], new Set<string>()];
  for (const [id, stop] of gone) {
    const fittings = state.stops.fittingsOf(id);
    const hasReceipt = (): boolean =>
      state.liquidations.all.some(({ receipt }) =>
        receipt.closes.some(({ positionId }) => positionId === id),
      );
    if (fittings.length === 0 || hasReceipt()) continue;
    const trade = ledger.tradeOf(id);
    if (!trade || trade.closeAt === null) {
      if (situation.now - (stop.goneAt ?? situation.now) < DEAL_PATIENCE_MS) awaited.add(id);
      continue;
    }
    const closing = closingDeals(account, trade, stop.volume, 0);
    const fitting = fittings.find((one) => closing.some((deal) => wasHit(one, stop, deal)));
    if (!fitting) continue;
    const deals = closing.filter((deal) => wasHit(fitting, stop, deal));
    const volume = sum(deals.map((deal) => deal.volume)).toFixed();
    const step = {
      ...stepFor({ id, ...stop, volume }, 0),
      ...outcomeOf(account, trade, deals),
      attempts: 0,
      closedAfterMs: 0,
    };
    fills.push({ fitting, step, at: trade.closeAt });
  }
  record(account, fills, situation);
  return awaited;
}
