import type { Trade } from '../market';
import { type Instant, countWhile } from '../values';
import { REVENGE_WINDOW_MS } from './tilt';

/** What reviews and insights read of a trade. */
export interface ClosedTrade extends Pick<Trade, 'symbol' | 'openAt' | 'sl' | 'net'> {
  closeAt: Instant;
}

/** What one day's closes of a trade came to. `closeAt` is the last of them. */
export interface TradeDayResult extends ClosedTrade {
  /** Some of the trade was still open after them. */
  isPartial: boolean;
}

export function isLoss({ net }: ClosedTrade): boolean {
  return Number(net) < 0;
}

/** `trades` is in order of closing. The test holds for a trade opened within 10 minutes of another one's loss. */
export function openedSoonAfterLoss(trades: readonly ClosedTrade[]): (trade: ClosedTrade) => boolean {
  const losses = trades.filter(isLoss);
  return (trade) => {
    const closedByThen = countWhile(losses, ({ closeAt }) => closeAt <= trade.openAt);
    // A trade that closed as it opened is among them itself.
    const loss = losses[closedByThen - (losses[closedByThen - 1] === trade ? 2 : 1)];
    return loss !== undefined && trade.openAt - loss.closeAt <= REVENGE_WINDOW_MS;
  };
}
