import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Text } from './text';

interface CardProps extends ViewProps {
  label?: string;
  /** Sits opposite the label. */
  accessory?: ReactNode;
}

export function Card({ label, accessory, className, children, ...props }: CardProps): ReactElement {
  return (
    <View className={twMerge('gap-3 rounded-card bg-surface p-4', className)} {...props}>
      {label !== undefined && (
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="label" role="heading" className="shrink">
            {label}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

interface StatProps extends ViewProps {
  label: ReactNode;
}

/** A caption above a figure. Several share a `flex-row` evenly. */
export function Stat({ label, children, className, ...props }: StatProps): ReactElement {
  return (
    <View className={twMerge('flex-1 gap-0.5', className)} {...props}>
      <Text variant="caption">{label}</Text>
      {typeof children === 'string' ? <Figure>{children}</Figure> : children}
    </View>
  );
}

/** One line of a receipt: the name on the left, its value on the right. */
export function Detail({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-baseline justify-between gap-4">
      <Text variant="small" tone="muted" className="shrink">
        {label}
      </Text>
      {typeof children === 'string' ? (
        <Text variant="small" className="shrink text-right font-medium tabular-nums">
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

function Figure({ children }: { children: string }): ReactElement {
  return (
    <Text variant="strong" className="tabular-nums">
      {children}
    </Text>
  );
}
