import type { PendingOrder } from '@risk-guardian/core/market';
import { type Cancel, type Situation, heldByNewsUntil } from '@risk-guardian/core/policies';
import type { Account } from '../account/account';
import type { Cancellation } from '../state/liquidations';

export function pendingOrderText({ side, type, volume, symbol, price }: PendingOrder): string {
  return `${side} ${type} for ${volume} ${symbol} at ${price}`;
}

export function startCancelling(account: Account, { orders, reason, why, isAtLine }: Cancel): void {
  const { liquidations } = account.state;
  const added = orders
    .filter(({ id }) => {
      const running = liquidations.cancelling[id];
      return !running || (isAtLine && !running.isAtLine);
    })
    .map((order): [string, Cancellation] => [
      order.id,
      { reason, isAtLine, message: `Your ${pendingOrderText(order)} was cancelled. ${why}` },
    ]);
  if (added.length > 0) liquidations.startCancelling(Object.fromEntries(added));
}

function record(account: Account, { reason, message }: Cancellation): void {
  const { liquidations } = account.state;
  account.log('orderCancelled', reason, message);
  account.alert('orderCancelled', 'A pending order was cancelled', message);
  const owner = liquidations.all.findLast(({ until, cause }) => until !== null || cause === reason);
  if (!owner) return;
  const receipt = { ...owner.receipt, cancelledOrders: owner.receipt.cancelledOrders + 1 };
  liquidations.update(owner.serial, { receipt });
}

/** Returns the orders still to be cancelled. A cancellation is logged once the broker shows it, since the order may fill first. */
export function followCancellations(account: Account, situation: Situation): PendingOrder[] {
  const { liquidations } = account.state;
  const running = Object.entries(liquidations.cancelling);
  if (running.length === 0) return [];
  const byId = new Map(situation.orders.map((order) => [order.id, order]));
  const [left, ended]: [PendingOrder[], string[]] = [[], []];
  for (const [id, cancellation] of running) {
    const order = byId.get(id);
    if (order && (cancellation.isAtLine || heldByNewsUntil(situation, order.symbol) === null))
      left.push(order);
    else ended.push(id);
    if (!order && !account.ledger.hasEntry(id)) record(account, cancellation);
  }
  if (ended.length > 0) liquidations.endCancelling(ended);
  return left;
}
