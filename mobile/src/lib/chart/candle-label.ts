import type { Timeframe } from '@risk-guardian/core/market';
import { DAY_MS } from '@risk-guardian/core/values';

import { formatInstant } from '../format';

/** What the time axis says of the candle that starts at `at`. */
export function candleLabel(at: number, timeframe: Timeframe, zone?: string): string {
  // A daily candle is the broker's day wherever the phone is. Its middle lies in that date in UTC.
  if (timeframe === '1d') return formatInstant(at + DAY_MS / 2, 'd MMM', 'UTC');
  if (timeframe === '4h') return formatInstant(at, 'd MMM', zone);
  return formatInstant(at, timeframe === '1h' ? 'EEE HH:mm' : 'HH:mm', zone);
}
