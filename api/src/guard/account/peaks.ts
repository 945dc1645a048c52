import { type Deal, dealNet, isPayout } from '@risk-guardian/core/market';
import type { Big } from '@risk-guardian/core/values';
import type { PeakState } from '../state/peaks';

const CLOSED_PEAKS = ['closedBalance', 'equity'] as const;

/**
 * Follows the balance through `deals` and returns where it ends. After each it may have been a peak, even if the next
 * gave it back. Deals before index `knownPayoutAt` came before the payout that is already known.
 */
export function notePeaks(
  peaks: PeakState,
  deals: readonly Deal[],
  opening: Big,
  knownPayoutAt: number,
): Big {
  let balance = opening;
  for (const [index, deal] of deals.entries()) {
    if (deal.kind === 'credit') continue;
    balance = balance.plus(dealNet(deal));
    const payout = peaks.lastPayout;
    const isPastPayout = index > knownPayoutAt && deal.at >= (payout?.at ?? 0);
    if (isPastPayout && isPayout(deal) && deal.at > peaks.phaseOpenedAt)
      peaks.notePayout(deal.id, deal.at, balance.toFixed());
    for (const name of CLOSED_PEAKS) {
      if (deal.at > peaks.current.since) peaks.raiseOverall(name, balance);
      if (payout && isPastPayout && deal.at > payout.peaks.since) peaks.raiseSincePayout(name, balance);
    }
  }
  return balance;
}
