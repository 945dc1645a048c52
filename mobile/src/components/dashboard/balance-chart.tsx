import { useId, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { useColor, type Tone } from '@/components/ui';

import { curveShape, type CurvePoint } from './curve-shape';

export const CHART_HEIGHT = 148;
const INSET = 6;

interface BalanceChartProps {
  /** Read aloud. */
  label: string;
  points: readonly CurvePoint[];
  floor: number | null;
  target: number | null;
  tone: Tone;
  /** The longest that one move may be drawn to take. */
  rampMs: number;
}

export function BalanceChart({
  label,
  points,
  floor,
  target,
  tone,
  rampMs,
}: BalanceChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const gradientId = useId();
  const color = useColor(tone);
  const surface = useColor('surface');
  const floorColor = useColor('danger');
  const targetColor = useColor('accent');

  const [first, ...rest] = points;
  const levels = [floor, target].filter((level) => level !== null);
  const frame = { width, height: CHART_HEIGHT, inset: INSET };
  const shape = first && width > 0 && curveShape([first, ...rest], levels, frame, rampMs);
  const levelLine = (level: number | null, stroke: string): ReactElement | null => {
    const y = shape && level !== null ? shape.yOf(level) : null;
    return y === null ? null : (
      <Line x2={width} y1={y} y2={y} stroke={stroke} strokeWidth={1.5} strokeDasharray="5 4" />
    );
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: CHART_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {shape && (
        <Svg width={width} height={CHART_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={color} stopOpacity={0.22} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={shape.area} fill={`url(#${gradientId})`} />
          {levelLine(floor, floorColor)}
          {levelLine(target, targetColor)}
          <Path d={shape.line} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
          <Circle cx={shape.end.x} cy={shape.end.y} r={4.5} fill={color} stroke={surface} strokeWidth={2} />
        </Svg>
      )}
    </View>
  );
}
