import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PortalHost } from 'heroui-native/portal';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AlertBanner } from '@/components/alerts/alert-banner';
import { ConfirmHost, FaultBoundary, ToastHost } from '@/components/ui';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { TapShield } from '@/components/ui/tap-shield';

import { AmountHidingProvider } from './amount-hiding-provider';
import { CacheProvider } from './cache-provider';

export function Providers({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <CacheProvider>
          <HeroUINativeProviderRaw config={{ devInfo: { stylingPrinciples: false } }}>
            <View className="flex-1 items-center bg-background">
              <View className="w-full max-w-xl flex-1 overflow-hidden">
                <FaultBoundary>
                  <AmountHidingProvider>
                    <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                    <ConfirmHost />
                    <PortalHost />
                    <ToastHost>
                      <AlertBanner />
                    </ToastHost>
                  </AmountHidingProvider>
                </FaultBoundary>
              </View>
            </View>
          </HeroUINativeProviderRaw>
        </CacheProvider>
      </KeyboardProvider>
      <TapShield />
    </GestureHandlerRootView>
  );
}
