import { t } from '@lingui/core/macro';
import type { OrderType, Side } from '@risk-guardian/core/market';
import type { Order, Verdict, VerdictReason } from '@risk-guardian/core/orders';

import { formatLots } from './levels';

export function sideLabel(side: Side, type: OrderType = 'market'): string {
  if (type === 'limit') return side === 'buy' ? t`Buy limit` : t`Sell limit`;
  if (type === 'stop') return side === 'buy' ? t`Buy stop` : t`Sell stop`;
  return side === 'buy' ? t`Buy` : t`Sell`;
}

/** Buy limit 0.50 EURUSD */
export function orderLabel({
  side,
  type,
  volume,
  symbol,
}: Pick<Order, 'side' | 'volume' | 'symbol'> & { type?: OrderType }): string {
  return `${sideLabel(side, type)} ${formatLots(volume)} ${symbol}`;
}

/** The rule, or the fault, that stopped an order. */
export function reasonLabel({ reason }: Pick<Verdict, 'reason'>): string {
  const labels: Record<VerdictReason, string> = {
    lockout: t`Lockout`,
    session: t`Trading sessions`,
    news: t`News blackout`,
    marketBreak: t`Market break`,
    maxTrades: t`Trades per day`,
    green: t`Daily profit target`,
    stopLoss: t`Stop-loss rule`,
    rr: t`Reward-to-risk`,
    risk: t`Risk per trade`,
    drawdown: t`Loss limit`,
    cap: t`Cap`,
    margin: t`Free margin`,
    passed: t`Phase passed`,
    expired: t`Too late to send`,
    monitorMode: t`Monitor only`,
    guardUnavailable: t`Guard unavailable`,
    invalid: t`Check the numbers`,
    brokerRejected: t`Not taken by the broker`,
    unconfirmed: t`Not confirmed yet`,
  };
  return reason ? labels[reason] : '';
}
