import { t } from '@lingui/core/macro';
import { lockoutReason, type Lockout } from '@risk-guardian/core/limits';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LockoutPlans } from '@/components/coach/lockout-plans';
import { Banner, Button, Card, Countdown, CountdownRing, Text } from '@/components/ui';
import { formatDateTime } from '@/lib/format';
import { useServerNow } from '@/lib/server-clock';

interface LockoutsCardProps {
  lockouts: Lockout[];
  isArmed: boolean;
}

export function LockoutsCard({ lockouts, isArmed }: LockoutsCardProps): ReactElement | null {
  const now = useServerNow();
  const running = lockouts.filter(({ until }) => until > now).sort((a, b) => b.until - a.until);
  const [longest, ...shorter] = running;
  if (!longest) return null;
  const end = formatDateTime(longest.until);

  if (!isArmed) {
    return (
      <>
        <Banner
          tone="warning"
          title={t`Your rules say to stop`}
          message={t`Orders still pass, because the guard is disarmed. Armed, it would refuse them until ${end}.`}
        />
        <LockoutPlans lockouts={running} />
      </>
    );
  }
  return (
    <Card label={t`Lockouts`}>
      <View className="flex-row items-center gap-3">
        <CountdownRing
          since={longest.since}
          until={longest.until}
          size={80}
          tone={longest.cause === 'green' ? 'success' : 'warning'}
        />
        <View className="flex-1 gap-0.5">
          <Text variant="small" className="font-medium">
            {lockoutReason(longest)}
          </Text>
          <Text variant="caption">{t`Until ${end}`}</Text>
        </View>
      </View>
      {running.some(({ causedBy }) => causedBy === 'edit') && (
        <Button small variant="secondary" label={t`Check your rules`} onPress={() => router.push('/rules')} />
      )}
      <LockoutPlans lockouts={running} />
      {shorter.map((lockout) => (
        <View
          key={`${lockout.cause}:${lockout.until}`}
          className="flex-row items-center gap-3 border-t border-separator pt-3"
        >
          <Countdown until={lockout.until} variant="small" className="min-w-20 text-center font-semibold" />
          <Text variant="caption" className="flex-1">
            {lockoutReason(lockout)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
