import { t } from '@lingui/core/macro';
import { router, useSegments } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { Text } from './text';

const GUTTER = 16;
const FOOTER_CLEARANCE = 96;

/** Goes back, or home when the screen was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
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
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  footer,
  scroll = true,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const segments: string[] = useSegments();
  const bottomInset = segments.includes('(tabs)') ? 0 : insets.bottom;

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
          style={{ flex: 1 }}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View className="grow gap-3 px-4 pb-4">
            {heading}
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <>
          {heading}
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
