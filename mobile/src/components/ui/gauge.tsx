import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { useColor, type Tone } from './theme';

const percentOf = (share: number): number => Math.min(1, Math.max(0, share)) * 100;

interface GaugeProps {
  /** Read aloud. */
  label: string;
  /** How full the bar is, from 0 to 1. */
  share: number;
  /** Where a line crosses the bar, from 0 to 1. */
  mark?: number | null;
  tone?: Tone;
}

export function Gauge({ label, share, mark, tone = 'accent' }: GaugeProps): ReactElement {
  const color = useColor(tone);
  const track = useColor('separator');
  const ink = useColor('foreground');
  const gap = useColor('surface');
  const markX = mark === null || mark === undefined ? null : `${percentOf(mark)}%`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentOf(share))}
    >
      <Svg width="100%" height={16}>
        <Rect y={4} width="100%" height={8} rx={4} fill={track} />
        <Rect y={4} width={`${percentOf(share)}%`} height={8} rx={4} fill={color} />
        {markX !== null && (
          <>
            <Line x1={markX} x2={markX} y1={0} y2={16} stroke={gap} strokeWidth={6} />
            <Line x1={markX} x2={markX} y1={1} y2={15} stroke={ink} strokeWidth={2} strokeLinecap="round" />
          </>
        )}
      </Svg>
    </View>
  );
}
