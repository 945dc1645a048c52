import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FaultBoundary, useColor } from '@/components/ui';

import { gateScreen } from './entitlement-gate';
import { TabBar } from './tab-bar';

/** In a browser the other tabs lie under the open one, and would be gone through again for every frame. */
function TabScene({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:[content-visibility:hidden]'}>
      <FaultBoundary>{children}</FaultBoundary>
    </View>
  );
}

/** The Paywall is a tab without a button, so that Settings stays within reach from it. */
export function TabsLayout(): ReactElement {
  const backgroundColor = useColor('background');
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={(screen) => <TabScene>{gateScreen(screen)}</TabScene>}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor } }}
    />
  );
}
