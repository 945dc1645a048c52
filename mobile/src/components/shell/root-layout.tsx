import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHeartbeat } from '@/api/heartbeat';
import { useSignInState } from '@/api/sign-in-state';
import { Palette, useColor, usePalette } from '@/components/ui/theme';

import { catchFaults } from './fallbacks';
import { Providers } from './providers';
import { SimulatedStrip } from './strips';

export function RootLayout(): ReactElement {
  return (
    <Palette value={usePalette()}>
      <Providers>
        <StatusBar style="auto" />
        <RootStack />
      </Providers>
    </Palette>
  );
}

function RootStack(): ReactElement {
  const signedIn = useSignInState((session) => session.token !== null);
  const insets = useSafeAreaInsets();
  const backgroundColor = useColor('background');
  useHeartbeat();
  return (
    <View className="flex-1" style={{ paddingTop: insets.top }}>
      <SimulatedStrip />
      <Stack
        screenLayout={catchFaults}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }}
      >
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="(guest)/welcome" />
          <Stack.Screen name="(guest)/sign-up" />
          <Stack.Screen name="(guest)/sign-in" />
          <Stack.Screen name="(guest)/forgot-password" />
        </Stack.Protected>
      </Stack>
    </View>
  );
}
