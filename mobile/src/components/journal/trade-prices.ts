import type { Trade } from '@risk-guardian/core/market';
import { big } from '@risk-guardian/core/values';

import { formatPrice } from '@/lib/trade/levels';

type PriceField = 'openPrice' | 'closePrice' | 'sl' | 'tp';

/** All of a trade's prices get the same decimals. Its symbol may no longer be listed, so they come from the prices. */
export function tradePrice(trade: Trade, field: PriceField): string | null {
  const price = trade[field];
  const places = [trade.openPrice, trade.closePrice, trade.sl, trade.tp].map(
    (other) => big(other ?? 0).decimalPlaces() ?? 0,
  );
  return price && formatPrice(price, Math.max(...places));
}
