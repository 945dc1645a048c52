import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { washTone, type Tone } from './theme';

export const toneIcon: Record<Tone, LucideIcon> = {
  default: Info,
  muted: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  /** What to do about it. */
  action?: { label: string; onPress: () => unknown };
  children?: ReactNode;
  className?: string;
}

export function Banner({
  tone = 'accent',
  icon,
  title,
  message,
  action,
  children,
  className,
}: BannerProps): ReactElement {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={twMerge('flex-row gap-2.5 rounded-card p-3', washTone[tone], className)}
    >
      <Icon icon={icon ?? toneIcon[tone]} tone={tone} />
      <View className="flex-1 gap-0.5">
        {title !== undefined && (
          <Text variant="small" tone={tone} className="font-semibold">
            {title}
          </Text>
        )}
        {message !== undefined && <Text variant="small">{message}</Text>}
        {children && <View className="gap-2 pt-1.5">{children}</View>}
        {action && (
          <Button small variant="secondary" className="mt-1.5 self-start bg-surface px-4" {...action} />
        )}
      </View>
    </View>
  );
}
