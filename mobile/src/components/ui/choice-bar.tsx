import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { haptics } from '@/lib/haptics';

import { TapTarget } from './tap-target';
import { Text } from './text';
import { washTone, type Tone } from './theme';

interface ChoiceBarProps<Value> {
  /** Read aloud as the name of the group. */
  label: string;
  /** In a form, the name is shown above it too. */
  showsLabel?: boolean;
  options: readonly { value: Value; label: ReactNode; tone?: Tone; disabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
  className?: string;
}

export function ChoiceBar<Value extends string | number>({
  label,
  showsLabel,
  options,
  value,
  onChange,
  disabled,
  className,
}: ChoiceBarProps<Value>): ReactElement {
  const choices = (
    <View
      role="radiogroup"
      aria-label={label}
      className={twMerge('flex-row rounded-touch bg-well', className)}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const isOff = disabled || option.disabled;
        return (
          <TapTarget
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={isOff}
            onPress={() => {
              haptics.select();
              onChange(option.value);
            }}
            className={twMerge('min-h-11 flex-1 p-0.75 active:opacity-70', isOff && 'opacity-50')}
          >
            <View
              className={twMerge(
                'grow items-center justify-center rounded-[9px] px-1',
                chosen && (option.tone ? washTone[option.tone] : 'bg-segment'),
              )}
            >
              <Text
                variant="small"
                tone={chosen ? option.tone : 'muted'}
                className="text-center font-semibold"
              >
                {option.label}
              </Text>
            </View>
          </TapTarget>
        );
      })}
    </View>
  );
  if (!showsLabel) return choices;
  return (
    <View className="gap-1.5">
      <Text variant="small" className="font-medium">
        {label}
      </Text>
      {choices}
    </View>
  );
}
