import { t } from '@lingui/core/macro';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { leaveSession, useProfile } from '@/api';
import { useLiveUpdates } from '@/api/live';
import { RuleEditHost } from '@/components/rules/rule-edit-host';
import { AlertHost } from '@/components/alerts/alert-host';
import { useEntitlement } from '@/components/paywall/use-subscription';
import { Button, LoadFailure, Screen, Skeleton, useColor } from '@/components/ui';

import { gateScreen } from './entitlement-gate';
import { catchFaults } from './fallbacks';
import { useFirstStop } from './first-stop';
import { StaleStrip } from './strips';

/** In a browser the stack takes a covered screen out of the layout, and a list there loses its place. */
const OVER_A_LIST = Platform.OS === 'web' ? ({ presentation: 'transparentModal' } as const) : {};

export function MemberLayout(): ReactElement {
  const me = useProfile();
  const backgroundColor = useColor('background');
  useLiveUpdates();
  useFirstStop();
  // Reading it also delivers a purchase made in the store, which Google refunds if it is left for three days.
  useEntitlement();

  if (!me.data) {
    return (
      <Screen footer={me.error && <Button label={t`Sign out`} variant="ghost" onPress={leaveSession} />}>
        {me.error ? <LoadFailure error={me.error} onRetry={me.refetch} /> : <Skeleton height={140} />}
      </Screen>
    );
  }
  return (
    <>
      <StaleStrip />
      <Stack
        screenLayout={(screen) => catchFaults({ ...screen, children: gateScreen(screen) })}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="journal/[tradeId]" options={OVER_A_LIST} />
      </Stack>
      <RuleEditHost />
      <AlertHost />
    </>
  );
}
