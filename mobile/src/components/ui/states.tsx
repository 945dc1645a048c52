import { t } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { failureMessage } from '@/api/errors';

import { Button } from './button';
import { IconDisc } from './icon';
import { Text } from './text';
import type { Tone } from './theme';

interface SkeletonProps {
  count?: number;
  height?: number;
}

/** Grey cards in place of content that is on its way. They are still, since a pulse would hold that content up. */
export function Skeleton({ count = 3, height = 88 }: SkeletonProps): ReactElement {
  return (
    <View accessible aria-label={t`Loading`} aria-busy className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="w-full rounded-card bg-default" style={{ height }} />
      ))}
    </View>
  );
}

interface EmptyStateCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  /** The button that leads on. */
  children?: ReactNode;
}

export function EmptyStateCard({ icon, title, message, tone, children }: EmptyStateCardProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-10">
      <IconDisc icon={icon} tone={tone} size={64} />
      <Text variant="heading" role="heading" className="pt-2 text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-80 text-center">
        {message}
      </Text>
      {children && <View className="w-full max-w-72 gap-2 pt-4">{children}</View>}
    </View>
  );
}

export function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  return (
    <EmptyStateCard icon={CloudOff} tone="muted" title={t`This did not load`} message={failureMessage(error)}>
      <Button label={t`Try again`} variant="secondary" onPress={() => onRetry()} />
    </EmptyStateCard>
  );
}
