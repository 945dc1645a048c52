import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from './icon';
import { TapTarget } from './tap-target';
import { Text } from './text';
import type { Tone } from './theme';

interface RowGroupProps {
  label?: string;
  footnote?: string;
  children: ReactNode;
}

export function RowGroup({ label, footnote, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {label !== undefined && (
        <Text variant="label" role="heading" className="px-1 pt-2">
          {label}
        </Text>
      )}
      <View className="overflow-hidden rounded-card bg-surface">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View className="ml-4 h-px bg-separator" />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote !== undefined && (
        <Text variant="caption" className="px-1">
          {footnote}
        </Text>
      )}
    </View>
  );
}

interface RowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Takes the chevron's place: a switch, a badge, or `null` for nothing. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  disabled?: boolean;
  className?: string;
}

export function Row({
  title,
  subtitle,
  value,
  icon,
  tone,
  trailing,
  onPress,
  disabled,
  className,
}: RowProps): ReactElement {
  const layout = twMerge('min-h-13 flex-row items-center gap-3 px-4', className);
  // The subtitle stays readable, since it may say why the row cannot be used.
  const dimmed = disabled ? 'opacity-50' : undefined;
  const content = (
    <>
      {icon && (
        <View className={dimmed}>
          <Icon icon={icon} tone={tone ?? 'muted'} />
        </View>
      )}
      <View className="flex-1 py-2.5">
        <Text tone={tone} className={dimmed}>
          {title}
        </Text>
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
      </View>
      {value !== undefined && (
        <Text tone="muted" className="max-w-[55%] py-2.5 text-right tabular-nums">
          {value}
        </Text>
      )}
      {trailing === undefined && onPress && !disabled ? (
        <Icon icon={ChevronRight} tone="muted" size={18} />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View className={layout}>{content}</View>;
  return (
    <TapTarget role="button" onPress={onPress} disabled={disabled} className={`${layout} active:bg-well`}>
      {content}
    </TapTarget>
  );
}
