import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from './icon';
import { TapTarget } from './tap-target';
import { Text } from './text';
import { washTone, type Tone } from './theme';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  selected?: boolean;
  icon?: LucideIcon;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({ label, selected, icon, ...props }: ChipProps): ReactElement {
  const tone = selected ? 'accent' : 'muted';
  return (
    <TapTarget
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      className={twMerge(
        'min-h-11 min-w-11 justify-center active:opacity-60',
        props.disabled && 'opacity-50',
      )}
      {...props}
    >
      <View
        className={twMerge(
          'min-h-8.5 flex-row items-center justify-center gap-1.5 rounded-full border px-3',
          selected ? 'border-accent bg-accent-wash' : 'border-border',
        )}
      >
        {icon && <Icon icon={icon} tone={tone} size={15} />}
        <Text variant="small" tone={tone} className="shrink font-medium">
          {label}
        </Text>
      </View>
    </TapTarget>
  );
}

/** Chips in one line that scrolls sideways, from edge to edge of an unpadded screen. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 px-4">
        {children}
      </ScrollView>
    </View>
  );
}

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A small tag that cannot be tapped. */
export function Badge({ label, tone = 'muted', icon }: BadgeProps): ReactElement {
  return (
    <View className={`flex-row items-center gap-1 rounded-md px-1.5 py-0.5 ${washTone[tone]}`}>
      {icon && <Icon icon={icon} tone={tone} size={12} />}
      <Text variant="label" tone={tone} className="text-[11px] tracking-wide">
        {label}
      </Text>
    </View>
  );
}
