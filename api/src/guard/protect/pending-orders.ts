import { LOCKOUT_REASONS, activeLockouts } from '@risk-guardian/core/limits';
import type { PendingOrder } from '@risk-guardian/core/market';
import { checkNews } from '@risk-guardian/core/orders';
import type { Instant } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import { nextBlackoutStart, timingContext } from '../orders/timing';

export function startCancelling(account: Account, order: PendingOrder, reason: string, why: string): void {
  const { id, side, type, volume, symbol, price } = order;
  if (account.state.liquidations.cancelling[id]) return;
  account.state.liquidations.startCancelling(id, {
    reason,
    message: `Your ${side} ${type} for ${volume} ${symbol} at ${price} was cancelled. ${why}`,
  });
}

/** A cancellation is logged once the broker shows it, since the order may fill first. */
function noteCancellations(account: Account, { orders }: BrokerState): void {
  const { state, ledger } = account;
  for (const [id, { reason, message }] of Object.entries(state.liquidations.cancelling)) {
    if (orders.some((order) => order.id === id)) continue;
    state.liquidations.endCancelling(id);
    if (ledger.entriesSince(0).some(({ orderId }) => orderId === id)) continue;
    account.log('orderCancelled', reason, message);
    if (state.liquidations.current) state.liquidations.current.receipt.cancelledOrders += 1;
    account.alert('orderCancelled', 'A pending order was cancelled', message);
  }
}

/** Marks the pending orders that must not fill in a lockout or blackout, and returns when to look again. */
export function reviewPendingOrders(account: Account, broker: BrokerState, now: Instant): Instant {
  const { rules, state } = account;
  noteCancellations(account, broker);
  if (!rules.armed || broker.mode !== 'trade') return Infinity;
  const [lockout] = activeLockouts(state.lockouts.all, now);
  let recheckAt = Infinity;
  for (const order of broker.orders) {
    if (!rules.closeOutsideTrades && !state.intents.isOwnOrder(order.id)) continue;
    const blackout = checkNews(timingContext(account, order.symbol, now, 0));
    if (lockout) startCancelling(account, order, lockout.cause, LOCKOUT_REASONS[lockout.cause]);
    else if (blackout) startCancelling(account, order, 'news', blackout.message);
    else recheckAt = Math.min(recheckAt, nextBlackoutStart(account, order.symbol, now));
  }
  return recheckAt;
}
