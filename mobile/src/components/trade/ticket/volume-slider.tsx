import { t } from '@lingui/core/macro';
import Slider from '@react-native-community/slider';
import { big, type Decimal } from '@risk-guardian/core/values';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/shallow';

import { useColor } from '@/components/ui';
import { sliderEnd } from '@/lib/trade/levels';

import { chooseLots } from './ticket-state';
import { useTicketView, type TicketView } from './ticket-view';

interface Track {
  lots: Decimal;
  start: Decimal;
  end: Decimal;
  step: Decimal;
  isTooLarge: boolean;
}

function trackOf({ volume, verdict, context: { symbol } }: TicketView): Track {
  const largest = verdict?.maxAllowedVolume ?? null;
  const lots = volume.value ?? symbol.minVolume;
  return {
    lots,
    start: symbol.minVolume,
    end: sliderEnd(largest, symbol),
    step: symbol.volumeStep,
    isTooLarge: largest !== null && big(lots).gt(largest),
  };
}

/** It counts whole steps, so that no size passes through a binary fraction. */
export function VolumeSlider({ disabled }: { disabled: boolean }): ReactElement | null {
  const track = useTicketView(useShallow(trackOf), 'drawn');
  const color = useColor(track?.isTooLarge ? 'danger' : 'accent');
  const rest = useColor('border');
  if (!track) return null;

  const { lots, start, end, step } = track;
  const steps = (volume: Decimal): number => big(volume).dividedToIntegerBy(step).toNumber();
  const shown = Math.max(steps(start), Math.min(steps(lots), steps(end)));
  return (
    <Slider
      accessibilityLabel={t`Size slider`}
      style={{ flex: 1, height: 44 }}
      minimumValue={steps(start)}
      maximumValue={steps(end)}
      step={1}
      value={shown}
      onValueChange={(count) => {
        // The slider also reports a value that it was given, which must not overwrite what was typed.
        if (Math.round(count) !== shown) chooseLots(big(step).times(Math.round(count)).toFixed());
      }}
      minimumTrackTintColor={color}
      thumbTintColor={color}
      maximumTrackTintColor={rest}
      disabled={disabled}
    />
  );
}
