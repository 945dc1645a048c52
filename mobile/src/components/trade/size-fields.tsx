import { t } from '@lingui/core/macro';
import Slider from '@react-native-community/slider';
import type { SymbolSpec } from '@risk-guardian/core/market';
import { big, type Decimal } from '@risk-guardian/core/values';
import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

import { DecimalField, Text, useColor } from '@/components/ui';
import type { Draft, DraftReading } from '@/lib/trade/draft';
import { formatLots, sliderEnd } from '@/lib/trade/levels';

import { editDraft } from './ticket-state';

interface SizeFieldsProps {
  size: Draft['size'];
  reading: DraftReading;
  symbol: SymbolSpec;
  disabled: boolean;
}

const typeLots = (text: string): void => editDraft({ size: { by: 'lots', text } });
const typeRisk = (text: string): void => editDraft({ size: { by: 'risk', text } });

/** Typing in either field works out the other. */
export function SizeFields({ size, reading, symbol, disabled }: SizeFieldsProps): ReactElement {
  const { volume, verdict } = reading;
  const isByRisk = size?.by === 'risk';
  const workedOutLots = volume.value ? formatLots(volume.value) : '';
  // The slider is slow to draw, so it follows once the keystroke has had its answer.
  const largest = useDeferredValue(verdict?.maxAllowedVolume ?? null);
  const lots = useDeferredValue(volume.value ?? symbol.minVolume);
  return (
    <View>
      <View className="flex-row gap-3">
        <DecimalField
          className="flex-1"
          label={t`Volume`}
          suffix={t`lots`}
          value={size?.by === 'lots' ? size.text : workedOutLots}
          onChangeText={typeLots}
          error={isByRisk ? null : volume.problem}
          disabled={disabled}
        />
        <DecimalField
          className="flex-1"
          label={t`Or size by risk`}
          suffix="%"
          placeholder={t`e.g. 0.5`}
          value={isByRisk ? size.text : ''}
          onChangeText={typeRisk}
          error={isByRisk ? volume.problem : null}
          disabled={disabled}
        />
      </View>
      <VolumeSlider
        volume={lots}
        start={symbol.minVolume}
        end={sliderEnd(largest, symbol)}
        step={symbol.volumeStep}
        isTooLarge={largest !== null && big(lots).gt(largest)}
        disabled={disabled}
      />
    </View>
  );
}

interface VolumeSliderProps {
  volume: Decimal;
  start: Decimal;
  end: Decimal;
  step: Decimal;
  isTooLarge: boolean;
  disabled: boolean;
}

/** It counts whole steps, so that no size passes through a binary fraction. */
function VolumeSlider({ volume, start, end, step, isTooLarge, disabled }: VolumeSliderProps): ReactElement {
  const color = useColor(isTooLarge ? 'danger' : 'accent');
  const track = useColor('border');
  const steps = (lots: Decimal): number => big(lots).dividedToIntegerBy(step).toNumber();
  const shown = Math.max(steps(start), Math.min(steps(volume), steps(end)));
  return (
    <View className="-mb-2 flex-row items-center gap-2">
<SliderEnd lots={start} />
    <Slider
      accessibilityLabel={t`Size slider`}
      style={{ flex: 1, height: 44 }}
      minimumValue={steps(start)}
      maximumValue={steps(end)}
      step={1}
      value={shown}
      onValueChange={(count) => {
        // The slider also reports a value that it was given, which must not overwrite what was typed.
        if (Math.round(count) !== shown) typeLots(formatLots(big(step).times(Math.round(count)).toFixed()));
      }}
      minimumTrackTintColor={color}
      thumbTintColor={color}
      maximumTrackTintColor={track}
      disabled={disabled}
    />
<SliderEnd lots={end} />
</View>
  );
}

function SliderEnd({ lots }: { lots: Decimal }): ReactElement {
  return (
    <Text aria-hidden variant="caption" className="min-w-7 text-center tabular-nums">
      {lots}
    </Text>
  );
}
