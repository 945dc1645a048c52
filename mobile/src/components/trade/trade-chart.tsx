import type { Candle } from '@risk-guardian/core/market';
import type { OrderContext } from '@risk-guardian/core/orders';
import type { AccountView } from '@risk-guardian/core/wire';
import type { ReactElement } from 'react';

import type { Reading } from '@/api/market';
import { CandleChart, type Series } from '@/components/chart/candle-chart';
import { ChartPlaceholder } from '@/components/chart/candle-panel';
import { priceLines } from '@/lib/chart/lines';
import { hasLevels, readDraft, type Draft } from '@/lib/trade/draft';

interface TradeChartProps extends Series {
  account: AccountView;
  context: OrderContext;
  draft: Draft | null;
  height: number;
  /** Draws this position or pending order, and no other. */
  onlyId?: string;
}

/** The candles with lines for what is held and what is being typed. */
export function TradeChart({ account, context, draft, onlyId, ...chart }: TradeChartProps): ReactElement {
  const lines = priceLines(
    account,
    draft && hasLevels(draft) ? readDraft(draft, context) : null,
    context,
    onlyId,
  );
  return <CandleChart key={chart.timeframe} {...chart} symbol={context.symbol} lines={lines} />;
}

interface ChartOrPlaceholderProps extends Omit<TradeChartProps, 'context' | 'candles'> {
  context: Reading<OrderContext>;
  candles: Reading<Candle[]>;
}

export function ChartOrPlaceholder({ context, candles, ...chart }: ChartOrPlaceholderProps): ReactElement {
  if (context.data && candles.data?.length)
    return <TradeChart {...chart} context={context.data} candles={candles.data} />;
  return (
    <ChartPlaceholder
      height={chart.height}
      isLoading={!context.data || !candles.data}
      error={candles.error ?? context.error}
      onRetry={() => {
        context.refetch();
        candles.refetch();
      }}
    />
  );
}
