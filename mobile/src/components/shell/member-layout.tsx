import { t } from '@lingui/core/macro';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { leaveSession, useProfile } from '@/api';
import { useLiveUpdates } from '@/api/live';
import { RuleEditHost } from '@/components/rules/rule-edit-host';
import { AlertHost } from '@/components/alerts/alert-host';
import { Button, LoadFailure, Screen, Skeleton, useColor } from '@/components/ui';

import { gateScreen } from './entitlement-gate';
import { catchFaults } from './fallbacks';
import { useFirstStop } from './first-stop';
import { StaleStrip } from './strips';

export function MemberLayout(): ReactElement {
  const me = useProfile();
  const backgroundColor = useColor('background');
  useLiveUpdates();
  useFirstStop();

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
      </Stack>
      <RuleEditHost />
      <AlertHost />
    </>
  );
}
