import type { PendingOrder, Position } from '@risk-guardian/core/market';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useCandles, useLiveContext } from '@/api/market';
import type { KnownAccount } from '@/components/accounts';
import { TimeframeBar } from '@/components/chart/candle-panel';
import { clamp } from '@/lib/chart/geometry';
import { useChartChoices } from '@/storage/chart-choices';

import { ChartOrPlaceholder } from '../trade-chart';

interface HoldingChartProps {
  account: KnownAccount;
  held: Position | PendingOrder;
}

/** The chart of something held, whichever symbol the Trade screen shows. */
export function HoldingChart({ account, held: { id, symbol } }: HoldingChartProps): ReactElement {
  const timeframe = useChartChoices((choices) => choices.timeframe);
  const context = useLiveContext(account, symbol, true);
  const candles = useCandles(account.id, symbol, timeframe, true);
  const height = clamp(Math.round(useWindowDimensions().height * 0.38), 180, 360);
  return (
    <>
      <ChartOrPlaceholder
        account={account}
        context={context}
        candles={candles}
        draft={null}
        onlyId={id}
        timeframe={timeframe}
        height={height}
      />
      <TimeframeBar />
    </>
  );
}
