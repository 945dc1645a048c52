import { t } from '@lingui/core/macro';
import type { Candle, SymbolSpec, Timeframe } from '@risk-guardian/core/market';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { IconButton, useColor } from '@/components/ui';
import { candlePaths, candlesInView, priceRange, type Plot, type Viewport } from '@/lib/chart/geometry';
import type { PriceLine } from '@/lib/chart/lines';
import { formatPrice } from '@/lib/trade/levels';

import { LastPrice, PriceGrid, TimeAxis } from './chart-axes';
import { ChartLines } from './chart-lines';
import { tagWidth } from './price-tag';
import { useViewport } from './use-viewport';

const TIME_STRIP = 18;

export interface Series {
  /** Oldest first, and at least one. */
  candles: readonly Candle[];
  timeframe: Timeframe;
}

interface CandleChartProps extends Series {
  symbol: SymbolSpec;
  lines: readonly PriceLine[];
  height: number;
}

export function CandleChart({ candles, timeframe, symbol, lines, height }: CandleChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const { name, digits } = symbol;
  const last = Number(candles.at(-1)?.close);
  const axisWidth = tagWidth(last.toFixed(digits));
  const plotWidth = width - axisWidth;
  const { viewport, gesture, showLatest } = useViewport(candles.length, plotWidth);
  const spoken = lines.map(({ label, price }) => `${label} ${formatPrice(price, digits)}`);

  return (
    <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={[t`${name} chart`, ...spoken].join(', ')}
          collapsable={false}
          className="flex-1"
        >
          {plotWidth > 0 && (
            <Svg width={width} height={height}>
              <Drawing
                candles={candles}
                timeframe={timeframe}
                symbol={symbol}
                lines={lines}
                viewport={viewport}
                plot={{ width: plotWidth, height: height - TIME_STRIP }}
                last={last}
              />
            </Svg>
          )}
        </View>
      </GestureDetector>
      {viewport.back > 0 && (
        <View className="absolute" style={{ right: axisWidth + 4, bottom: TIME_STRIP + 4 }}>
          <IconButton
            icon={ChevronsRight}
            label={t`Back to now`}
            className="bg-default"
            onPress={showLatest}
          />
        </View>
      )}
    </View>
  );
}

type DrawingProps = Omit<CandleChartProps, 'height'> & { viewport: Viewport; plot: Plot; last: number };

function Drawing({ candles, timeframe, symbol, lines, viewport, plot, last }: DrawingProps): ReactElement {
  const gain = useColor('success');
  const loss = useColor('danger');
  const inView = candlesInView(candles, viewport, plot.width);
  const range = priceRange(
    inView,
    lines.map(({ price }) => Number(price)),
    Number(symbol.tickSize),
  );
  const { rising, falling } = candlePaths(inView, range, viewport.pitch, plot.height);
  const scale = { range, plot, digits: symbol.digits };
  return (
    <>
      <PriceGrid {...scale} last={last} />
      <TimeAxis inView={inView} timeframe={timeframe} pitch={viewport.pitch} plot={plot} />
      <Path d={rising} fill={gain} />
      <Path d={falling} fill={loss} />
      <LastPrice {...scale} last={last} />
      <ChartLines {...scale} lines={lines} />
    </>
  );
}
