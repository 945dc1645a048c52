import { TIMEFRAME_MS, type Timeframe } from '@risk-guardian/core/market';
import type { ReactElement } from 'react';
import { G, Line, Path, Text as SvgText } from 'react-native-svg';

import { useColor } from '@/components/ui';
import { candleLabel } from '@/lib/chart/candle-label';
import {
  clamp,
  gridPrices,
  timeMarks,
  yOf,
  type PlacedCandle,
  type Plot,
  type PriceRange,
} from '@/lib/chart/geometry';

import { FONT_SIZE, PriceTag, TAG_HEIGHT } from './price-tag';

const GRID_GAP = 28;
const TIME_GAP = 64;
const HALF_TIME_LABEL = 26;

interface AxisProps {
  range: PriceRange;
  plot: Plot;
  digits: number;
  last: number;
}

export function PriceGrid({ range, plot, digits, last }: AxisProps): ReactElement {
  const rule = useColor('separator');
  const muted = useColor('muted');
  const lastY = clamp(yOf(last, range, plot.height), 0, plot.height);
  const rows = gridPrices(range, Math.floor(plot.height / GRID_GAP)).map((price) => ({
    text: price.toFixed(digits),
    y: Math.round(yOf(price, range, plot.height)) + 0.5,
  }));
  return (
    <G>
      <Path d={rows.map(({ y }) => `M0 ${y}H${plot.width}`).join('')} stroke={rule} strokeDasharray="3 4" />
      {rows
        .filter(({ y }) => y > FONT_SIZE / 2 && Math.abs(y - lastY) > TAG_HEIGHT - 2)
        .map(({ text, y }) => (
          <SvgText key={text} x={plot.width + 4} y={y + 4} fontSize={FONT_SIZE} fill={muted}>
            {text}
          </SvgText>
        ))}
    </G>
  );
}

export function LastPrice({ range, plot, digits, last }: AxisProps): ReactElement {
  const ground = useColor('foreground');
  const ink = useColor('surface');
  const y = yOf(last, range, plot.height);
  const centreY = clamp(y, TAG_HEIGHT / 2, plot.height - TAG_HEIGHT / 2);
  return (
    <G>
      {y === centreY && (
        <Line
          x1={0}
          x2={plot.width}
          y1={y}
          y2={y}
          stroke={ground}
          strokeOpacity={0.45}
          strokeDasharray="1 3"
        />
      )}
      <PriceTag text={last.toFixed(digits)} x={plot.width} centreY={centreY} ground={ground} ink={ink} />
    </G>
  );
}

interface TimeLabelProps {
  at: number;
  timeframe: Timeframe;
  x: number;
  y: number;
}

function TimeLabel({ at, timeframe, x, y }: TimeLabelProps): ReactElement {
  const muted = useColor('muted');
  return (
    <SvgText x={x} y={y} textAnchor="middle" fontSize={FONT_SIZE} fill={muted}>
      {candleLabel(at, timeframe)}
    </SvgText>
  );
}

interface TimeAxisProps {
  inView: readonly PlacedCandle[];
  timeframe: Timeframe;
  pitch: number;
  plot: Plot;
}

export function TimeAxis({ inView, timeframe, pitch, plot }: TimeAxisProps): ReactElement {
  const lengthMs = TIMEFRAME_MS[timeframe];
  return (
    <G>
      {timeMarks(inView, lengthMs, pitch, TIME_GAP)
        .filter(({ x }) => x > HALF_TIME_LABEL)
        .map(({ candle, x }) => (
          <TimeLabel key={candle.at} at={candle.at} timeframe={timeframe} x={x} y={plot.height + 15} />
        ))}
    </G>
  );
}
