import { t } from '@lingui/core/macro';
import type { Endpoint } from '@risk-guardian/core/wire';
import { router, useSegments } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { refresh, useRefreshError } from '@/api/hooks';
import { useSignInState } from '@/api/sign-in-state';

import { IconButton } from './button';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { RefreshFailure, usePullToRefresh } from './refresh';
import { Text } from './text';

const GUTTER = 16;
const FOOTER_CLEARANCE = 96;

export function homePath(token: string | null): '/' | '/welcome' {
  return token === null ? '/welcome' : '/';
}

/** Goes back, or home when the screen was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(homePath(useSignInState.getState().token));
}

interface ScreenProps {
  title?: string;
  subtitle?: string;
  /** Shows a back button. A function replaces what it does. */
  back?: boolean | (() => void);
  /** Sits at the top right: icon buttons, the account switcher. */
  actions?: ReactNode;
  /** Stays under the content and above the keyboard. */
  footer?: ReactNode;
  /** Off for a screen that holds its own list, which then gets no side padding. */
  scroll?: boolean;
  /** What the screen shows. A pull reads it again, and a refresh that fails is said under the title. */
  reads?: Endpoint[];
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  footer,
  scroll = true,
  reads,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const segments: string[] = useSegments();
  const bottomInset = segments.includes('(tabs)') ? 0 : insets.bottom;
  const readAgain = (): Promise<void> => refresh(...(reads ?? []));
  const refreshControl = usePullToRefresh(readAgain);
  const refreshError = useRefreshError(reads ?? []);

  const heading = title !== undefined && (
    <View className={scroll ? 'gap-1 pb-1' : 'gap-1 px-4 pb-3'}>
      <View className="min-h-11 flex-row items-center gap-2">
        <Text variant="title" role="heading" className={back || !actions ? 'flex-1' : 'shrink-0'}>
          {title}
        </Text>
        {!back && actions && <View className="flex-1 flex-row justify-end gap-2">{actions}</View>}
      </View>
      {subtitle !== undefined && <Text tone="muted">{subtitle}</Text>}
    </View>
  );

  return (
    <View className="flex-1 bg-background pt-2" style={{ paddingBottom: bottomInset }}>
      {back && (
        <View className="flex-row items-center gap-2 px-4 pb-2">
          <IconButton icon={ChevronLeft} label={t`Back`} onPress={back === true ? goBack : back} />
          <View className="flex-1 flex-row justify-end gap-2">{actions}</View>
        </View>
      )}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={footer ? FOOTER_CLEARANCE : 2 * GUTTER}
          keyboardShouldPersistTaps="handled"
          refreshControl={reads && refreshControl}
          style={{ flex: 1 }}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View className="grow gap-3 px-4 pb-4">
            {heading}
            <RefreshFailure error={refreshError} onRetry={readAgain} />
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <>
          {heading}
          <RefreshFailure error={refreshError} onRetry={readAgain} className="mx-4 mb-3" />
          <View className="flex-1">{children}</View>
        </>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View className="gap-2 bg-background px-4 pt-2 pb-3">{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
