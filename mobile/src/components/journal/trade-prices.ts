import { big, type Decimal } from '@risk-guardian/core/values';
import type { JournalTrade } from '@risk-guardian/core/wire';

import { formatPrice } from '@/lib/trade/levels';

/** Brokers quote about six digits: 1.10123, 150.123, 2000.12. */
const QUOTED_DIGITS = 6;
const FEWEST_PLACES = 2;

const placesOf = (price: Decimal | null): number => big(price ?? 0).decimalPlaces() ?? 0;

/**
 * All of a trade's prices get the same decimals. Its symbol may no longer be listed, so they come from the prices.
 * The entry and the exit may be averages of several fills, which are rounded to what a quote would have.
 */
export function tradePrice(trade: JournalTrade, price: Decimal | null): string | null {
  const quoted = [trade.sl, trade.tp, ...trade.closes.map((close) => close.price)].map(placesOf);
  const usual = Math.max(FEWEST_PLACES, QUOTED_DIGITS - big(trade.openPrice).toFixed(0).length);
  const averaged = [trade.openPrice, trade.closePrice].map((mean) => Math.min(placesOf(mean), usual));
  const places = Math.max(...quoted, ...averaged);
  return price && formatPrice(big(price).toFixed(places), places);
}
