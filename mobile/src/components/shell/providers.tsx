import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { PortalHost } from 'heroui-native/portal';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { persistOptions, queryClient } from '@/api/cache';
import { ConfirmHost, ToastHost } from '@/components/ui';
import { KeyboardProvider } from '@/components/ui/keyboard';

/** Saved answers show at once, but may have missed a change just before the app closed, however recent they are. */
const readRestoredAgain = (): void => void queryClient.invalidateQueries();

export function Providers({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={persistOptions}
          onSuccess={readRestoredAgain}
        >
          <HeroUINativeProviderRaw config={{ devInfo: { stylingPrinciples: false } }}>
            <View className="flex-1 items-center bg-background">
              <View className="w-full max-w-xl flex-1 overflow-hidden">
                <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                <ConfirmHost />
                <PortalHost />
                <ToastHost />
              </View>
            </View>
          </HeroUINativeProviderRaw>
        </PersistQueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
