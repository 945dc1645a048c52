import { t } from '@lingui/core/macro';
import type { Timeframe } from '@risk-guardian/core/market';
import type { OrderContext } from '@risk-guardian/core/orders';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { failureMessage } from '@/api';
import { Button, Card, ChoiceBar, Text, useColor } from '@/components/ui';
import { formatPrice } from '@/lib/trade/levels';
import { chooseTimeframe, useChartChoices } from '@/storage/chart-choices';

const TIMEFRAMES: Timeframe[] = ['1m', '5m', '15m', '1h', '4h', '1d'];
const TIMEFRAME_OPTIONS = TIMEFRAMES.map((value) => ({ value, label: value }));

export function TimeframeBar(): ReactElement {
  const timeframe = useChartChoices((choices) => choices.timeframe);
  return (
    <ChoiceBar
      label={t`Timeframe`}
      options={TIMEFRAME_OPTIONS}
      value={timeframe}
      onChange={chooseTimeframe}
    />
  );
}

interface CandlePanelProps {
  picker: ReactNode;
  context: OrderContext | undefined;
  isStale: boolean;
  children: ReactNode;
}

export function CandlePanel({ picker, context, isStale, children }: CandlePanelProps): ReactElement {
  const isLive = context?.quote && !isStale;
  return (
    <Card className="pt-3">
      <View className="flex-row items-center gap-3">
        {picker}
        {context && (
          <View className="items-end">
            <Text variant="figure">
              {context.quote ? formatPrice(context.quote.bid, context.symbol.digits) : '–'}
            </Text>
            <Text variant="caption" tone={isLive ? 'muted' : 'warning'}>
              {isLive ? t`Bid` : t`No live price`}
            </Text>
          </View>
        )}
      </View>
      {children}
      <TimeframeBar />
    </Card>
  );
}

interface ChartPlaceholderProps {
  height: number;
  isLoading: boolean;
  error: Error | null;
  onRetry: () => void;
}

/** Holds the chart's place while it loads, when it has failed, and when there is nothing to draw. */
export function ChartPlaceholder({ height, isLoading, error, onRetry }: ChartPlaceholderProps): ReactElement {
  const muted = useColor('muted');
  return (
    <View className="items-center justify-center gap-3 px-4" style={{ minHeight: height }}>
      {isLoading && !error ? (
        <ActivityIndicator aria-label={t`Loading the chart`} color={muted} />
      ) : (
        <Text variant="small" tone="muted" className="text-center">
          {error
            ? failureMessage(error)
            : t`The broker has no candles for this yet. They appear as prices move.`}
        </Text>
      )}
      {error && <Button small variant="secondary" label={t`Try again`} onPress={onRetry} />}
    </View>
  );
}
