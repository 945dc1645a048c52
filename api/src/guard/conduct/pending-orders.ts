import { LOCKOUT_REASONS, activeLockouts } from '@risk-guardian/core/limits';
import type { PendingOrder } from '@risk-guardian/core/market';
import { checkNews } from '@risk-guardian/core/orders';
import type { Instant } from '@risk-guardian/core/values';
import type { Account, Holdings } from '../account/account';
import { nextBlackoutStart, timingContext } from './timing';

export function startCancelling(account: Account, order: PendingOrder, reason: string, why: string): void {
  const { id, side, type, volume, symbol, price } = order;
  if (account.state.cancelling[id]) return;
  account.state.cancelling[id] = {
    reason,
    message: `Your ${side} ${type} for ${volume} ${symbol} at ${price} was cancelled. ${why}`,
  };
  account.recorder.saveState();
}

/** A cancellation is logged once the broker shows it, since the order may fill first. */
function noteCancellations(account: Account, { orders }: Holdings): void {
  const { state, ledger } = account;
  for (const [id, { reason, message }] of Object.entries(state.cancelling)) {
    if (orders.some((order) => order.id === id)) continue;
    delete state.cancelling[id];
    account.recorder.saveState();
    if (ledger.entriesSince(0).some(({ orderId }) => orderId === id)) continue;
    account.log('orderCancelled', reason, message);
    if (state.episode) state.episode.receipt.cancelledOrders += 1;
    account.alert('orderCancelled', 'A pending order was cancelled', message);
  }
}

/** Marks the pending orders that must not fill in a lockout or blackout, and returns when to look again. */
export function reviewPendingOrders(account: Account, holdings: Holdings, now: Instant): Instant {
  const { rules, state } = account;
  noteCancellations(account, holdings);
  if (!rules.armed || holdings.mode !== 'trade') return Infinity;
  const [lockout] = activeLockouts(state.lockouts, now);
  let recheckAt = Infinity;
  for (const order of holdings.orders) {
    if (!rules.closeOutsideTrades && !state.ownOrderIds.includes(order.id)) continue;
    const blackout = checkNews(timingContext(account, order.symbol, now, 0));
    if (lockout) startCancelling(account, order, lockout.cause, LOCKOUT_REASONS[lockout.cause]);
    else if (blackout) startCancelling(account, order, 'news', blackout.message);
    else recheckAt = Math.min(recheckAt, nextBlackoutStart(account, order.symbol, now));
  }
  return recheckAt;
}
