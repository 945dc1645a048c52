import type { ReactElement } from 'react';
import { G, Line } from 'react-native-svg';

import { useColor } from '@/components/ui';
import { clamp, spreadTags, yOf, type Plot, type PriceRange } from '@/lib/chart/geometry';
import type { PriceLine } from '@/lib/chart/lines';
import { formatPrice } from '@/lib/trade/levels';

import { PriceTag, TAG_HEIGHT } from './price-tag';

/** Tags may cover this much of the plot's height. With more lines, the nearest ones get them. */
const TAG_SHARE = 0.7;

interface ChartLinesProps {
  lines: readonly PriceLine[];
  range: PriceRange;
  plot: Plot;
  digits: number;
}

/** A line out of view keeps its tag, at the edge and with an arrow. */
export function ChartLines({ lines, range, plot, digits }: ChartLinesProps): ReactElement {
  const colors = {
    entry: useColor('accent'),
    sl: useColor('danger'),
    tp: useColor('success'),
    autoProtect: useColor('warning'),
  };
  const washes = {
    entry: useColor('accent-wash'),
    sl: useColor('danger-wash'),
    tp: useColor('success-wash'),
    autoProtect: useColor('warning-wash'),
  };
  const surface = useColor('surface');

  const placed = lines.map((line) => ({ ...line, y: yOf(Number(line.price), range, plot.height) }));
  const remoteness = ({ kind, y }: (typeof placed)[number]): number =>
    kind === 'autoProtect' ? 0 : Math.abs(y - plot.height / 2);
  const tagged = [...placed]
    .sort((one, other) => remoteness(one) - remoteness(other))
    .slice(0, Math.floor((plot.height * TAG_SHARE) / TAG_HEIGHT))
    .sort((one, other) => one.y - other.y);
  const centres = spreadTags(
    tagged.map(({ y }) => clamp(y, 0, plot.height)),
    TAG_HEIGHT,
    plot.height,
  );

  return (
    <G>
      {placed
        .filter(({ y }) => y >= 0 && y <= plot.height)
        .map(({ id, kind, stage, y }) => (
          <Line
            key={id}
            x1={0}
            x2={plot.width}
            y1={y}
            y2={y}
            stroke={colors[kind]}
            strokeDasharray={stage === 'held' ? undefined : '5 4'}
          />
        ))}
      {tagged.map(({ id, kind, stage, label, price, y }, index) => (
        <PriceTag
          key={id}
          text={`${y < 0 ? '↑ ' : y > plot.height ? '↓ ' : ''}${label} ${formatPrice(price, digits)}`}
          x={0}
          centreY={centres[index] ?? y}
          ground={stage === 'typed' ? colors[kind] : washes[kind]}
          ink={stage === 'typed' ? surface : colors[kind]}
        />
      ))}
    </G>
  );
}
