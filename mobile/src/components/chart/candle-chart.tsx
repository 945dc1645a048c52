import { t } from '@lingui/core/macro';
import type { Candle, SymbolSpec, Timeframe } from '@risk-guardian/core/market';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { IconButton, useColor } from '@/components/ui';
import {
  candlePaths,
  candlesInView,
  priceRange,
  type PlacedCandle,
  type Plot,
  type PriceRange,
  type Viewport,
} from '@/lib/chart/geometry';
import type { PriceLine } from '@/lib/chart/lines';
import { formatPrice } from '@/lib/trade/levels';

import { LastPrice, PriceGrid, TimeAxis } from './chart-axes';
import { ChartLines } from './chart-lines';
import { tagWidth } from './price-tag';
import { TouchLayer } from './touch-layer';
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
  const plot = useMemo(
    () => ({ width: width - axisWidth, height: height - TIME_STRIP }),
    [width, axisWidth, height],
  );
  const { viewport, move, showLatest } = useViewport(candles, plot.width);
  // Loading the gestures is slow, and no finger needs them before the first paint.
  const isPainted = useDeferredValue(true, false);
  const spoken = lines.map(({ label, price }) => `${label} ${formatPrice(price, digits)}`);

  return (
    <View
      className="web:[contain:strict]"
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View accessible role="img" aria-label={[t`${name} chart`, ...spoken].join(', ')} className="flex-1">
        {plot.width > 0 && (
          <Svg width={width} height={height}>
            <Drawing
              candles={candles}
              timeframe={timeframe}
              symbol={symbol}
              lines={lines}
              viewport={viewport}
              plot={plot}
              last={last}
            />
          </Svg>
        )}
      </View>
      {isPainted && <TouchLayer onMove={move} />}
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
  // These keep their identity, so that a line that leaves the scale as it is redraws nothing but the lines.
  const inView = useMemo(() => candlesInView(candles, viewport, plot.width), [candles, viewport, plot]);
  const { low, high } = priceRange(
    inView,
    lines.map(({ price }) => Number(price)),
    Number(symbol.tickSize),
  );
  const range = useMemo(() => ({ low, high }), [low, high]);
  const { digits } = symbol;
  return (
    <>
      <PriceGrid range={range} plot={plot} digits={digits} last={last} />
      <TimeAxis inView={inView} timeframe={timeframe} pitch={viewport.pitch} plot={plot} />
      <Candles inView={inView} range={range} pitch={viewport.pitch} height={plot.height} />
      <LastPrice range={range} plot={plot} digits={digits} last={last} />
      <ChartLines range={range} plot={plot} digits={digits} lines={lines} />
    </>
  );
}

interface CandlesProps {
  inView: readonly PlacedCandle[];
  range: PriceRange;
  pitch: number;
  height: number;
}

function Candles({ inView, range, pitch, height }: CandlesProps): ReactElement {
  const { rising, falling } = candlePaths(inView, range, pitch, height);
  return (
    <>
      <Path d={rising} fill={useColor('success')} />
      <Path d={falling} fill={useColor('danger')} />
    </>
  );
}
