import type { ReactElement } from 'react';
import { G, Line } from 'react-native-svg';

import { useColor } from '@/components/ui';
import { placeTags, yOf, type Plot, type PriceRange } from '@/lib/chart/geometry';
import type { PriceLine } from '@/lib/chart/lines';
import { formatPrice } from '@/lib/trade/levels';

import { PriceTag, TAG_HEIGHT, tagWidth } from './price-tag';

/** Tags get room in this order, after what is being typed and before the lines that are out of view. */
const PRECEDENCE: PriceLine['kind'][] = ['autoProtect', 'sl', 'entry', 'tp'];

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

  const placed = lines
    .map((line) => {
      const y = yOf(Number(line.price), range, plot.height);
      const arrow = y < 0 ? '↑ ' : y > plot.height ? '↓ ' : '';
      const name = arrow + line.label;
      const wordings = [`${name} ${formatPrice(line.price, digits)}`, name.replace(/ @$/, '')];
      const rank =
        line.stage === 'typed' ? -1 : PRECEDENCE.indexOf(line.kind) + (arrow ? PRECEDENCE.length : 0);
      return { ...line, y, rank, wordings, widths: wordings.map(tagWidth) };
    })
    .sort((one, other) => one.rank - other.rank);
  const places = placeTags(placed, TAG_HEIGHT, plot);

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
      {placed.map(({ id, kind, stage, wordings }, index) => {
        const place = places[index];
        return (
          place && (
            <PriceTag
              key={id}
              text={wordings[place.wording] ?? ''}
              x={place.x}
              centreY={place.centreY}
              ground={stage === 'typed' ? colors[kind] : washes[kind]}
              ink={stage === 'typed' ? surface : colors[kind]}
            />
          )
        );
      })}
    </G>
  );
}
