import { t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { toneIcon } from './banner';
import { IconButton } from './button';
import { IconDisc } from './icon';
import { TapTarget } from './tap-target';
import { Text } from './text';
import type { Tone } from './theme';

interface Toast {
  title: string;
  message?: string;
  tone?: Tone;
  /** An urgent message gives way only to another urgent one. */
  isUrgent?: boolean;
  onPress?: () => unknown;
}

const useToast = create<{ shown: Toast | null }>(() => ({ shown: null }));

const hide = (): void => useToast.setState({ shown: null });

/** A passing message at the top of the screen. A newer one takes its place. */
export function toast(shown: Toast): void {
  if (shown.isUrgent || !useToast.getState().shown?.isUrgent) useToast.setState({ shown });
  AccessibilityInfo.announceForAccessibility(`${shown.title}. ${shown.message ?? ''}`);
}

/** Its children, such as the guard's alerts, lie above the toast and stay when that goes. */
export function ToastHost({ children }: { children?: ReactNode }): ReactElement {
  const shown = useToast((state) => state.shown);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(hide, shown.message ? 6000 : 2500);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <View pointerEvents="box-none" className="absolute inset-x-3 gap-2" style={{ top: insets.top + 6 }}>
      {children}
      {shown && (
        // A short one leaves Back uncovered.
        <View className={shown.message === undefined ? 'mx-14' : undefined}>
          <ToastCard
            {...shown}
            onPress={() => {
              hide();
              shown.onPress?.();
            }}
          />
        </View>
      )}
    </View>
  );
}

interface ToastCardProps extends Toast {
  onPress: () => unknown;
  /** For a card whose tap leads elsewhere: puts it away and stays here. */
  onDismiss?: () => unknown;
}

export function ToastCard({
  title,
  message,
  tone = 'success',
  onPress,
  onDismiss,
}: ToastCardProps): ReactElement {
  return (
    <View className="flex-row rounded-card border border-border bg-surface shadow-lg">
      <TapTarget
        role="status"
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 p-3 active:opacity-60"
      >
        <IconDisc icon={toneIcon[tone]} tone={tone} size={32} />
        <View className="flex-1">
          <Text variant="small" className="font-semibold">
            {title}
          </Text>
          {message !== undefined && <Text variant="caption">{message}</Text>}
        </View>
      </TapTarget>
      {onDismiss && (
        <IconButton
          icon={X}
          label={t`Put this alert away`}
          tone="muted"
          className="-ml-3 bg-transparent"
          onPress={onDismiss}
        />
      )}
    </View>
  );
}
