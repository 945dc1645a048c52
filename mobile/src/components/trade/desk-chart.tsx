import type { OrderContext } from '@risk-guardian/core/orders';
import type { AccountView } from '@risk-guardian/core/wire';
import type { ReactElement } from 'react';

import { CandleChart, type Series } from '@/components/chart/candle-chart';
import { priceLines } from '@/lib/chart/lines';
import { hasLevels, readDraft, type Draft } from '@/lib/trade/draft';

interface DeskChartProps extends Series {
  account: AccountView;
  context: OrderContext;
  draft: Draft | null;
  height: number;
}

/** The candles with lines for what is held and what is being typed. */
export function DeskChart({ account, context, draft, ...chart }: DeskChartProps): ReactElement {
  const lines = priceLines(account, draft && hasLevels(draft) ? readDraft(draft, context) : null, context);
  return <CandleChart key={chart.timeframe} {...chart} symbol={context.symbol} lines={lines} />;
}
