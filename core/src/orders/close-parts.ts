import type { SymbolSpec } from '../market';
import { type Decimal, big, floorToStep, least } from '../values';

/** A close cut into orders that the broker takes: none above its largest, and none below its smallest. */
export function closeParts(
  volume: Decimal,
  { minVolume, maxVolume, volumeStep }: Pick<SymbolSpec, 'minVolume' | 'maxVolume' | 'volumeStep'>,
): Decimal[] {
  const largest = floorToStep(big(maxVolume), volumeStep);
  const parts: Decimal[] = [];
  let left = big(volume);
  while (largest.gt(0) && left.gt(largest)) {
    const part = least(largest, left.minus(minVolume));
    if (part.lt(minVolume)) break;
    parts.push(part.toFixed());
    left = left.minus(part);
  }
  return [...parts, left.toFixed()];
}
