import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { twMerge } from 'tailwind-merge';

import { haptics } from '@/lib/haptics';

import { TapTarget } from './tap-target';
import { Text } from './text';
import { useColor } from './theme';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The label is only read aloud: the row or card around the switch shows it. */
export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactElement {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <TapTarget
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        haptics.select();
        onChange(!value);
      }}
      className={twMerge('h-11 justify-center active:opacity-70', disabled && 'opacity-50')}
    >
      <View className={`h-8 w-13 justify-center rounded-full px-0.5 ${value ? 'bg-accent' : 'bg-border'}`}>
        <Animated.View style={slide}>
          <View className="size-7 rounded-full bg-[#ffffff]" />
        </Animated.View>
      </View>
    </TapTarget>
  );
}

export function Checkbox({ label, value, onChange, disabled }: SwitchProps): ReactElement {
  const tickColor = useColor('accent-foreground');
  return (
    <TapTarget
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70"
    >
      <View
        className={`size-6 items-center justify-center rounded-md ${value ? 'bg-accent' : 'border-2 border-muted'}`}
      >
        {value && <Check color={tickColor} size={16} strokeWidth={3} />}
      </View>
      <Text variant="small" className="flex-1">
        {label}
      </Text>
    </TapTarget>
  );
}
