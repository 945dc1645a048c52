import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useColor } from '@/components/ui';

import { gateScreen } from './entitlement-gate';
import { TabBar } from './tab-bar';

/** The Paywall is a tab without a button, so that Settings stays within reach from it. */
export function TabsLayout(): ReactElement {
  const backgroundColor = useColor('background');
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={gateScreen}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor } }}
    />
  );
}
