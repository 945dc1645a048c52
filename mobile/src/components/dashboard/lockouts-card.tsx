import { t } from '@lingui/core/macro';
import { LOCKOUT_REASONS, type Lockout } from '@risk-guardian/core/limits';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Countdown, CountdownRing, Text } from '@/components/ui';
import { formatDateTime } from '@/lib/format';
import { useServerNow } from '@/lib/server-clock';

export function LockoutsCard({ lockouts }: { lockouts: Lockout[] }): ReactElement | null {
  const now = useServerNow();
  const [longest, ...shorter] = lockouts.filter(({ until }) => until > now).sort((a, b) => b.until - a.until);
  if (!longest) return null;
  const end = formatDateTime(longest.until);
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
            {LOCKOUT_REASONS[longest.cause]}
          </Text>
          <Text variant="caption">{t`Until ${end}`}</Text>
        </View>
      </View>
      {shorter.map(({ cause, until }) => (
        <View
          key={`${cause}:${until}`}
          className="flex-row items-center gap-3 border-t border-separator pt-3"
        >
          <Countdown until={until} variant="small" className="min-w-20 text-center font-semibold" />
          <Text variant="caption" className="flex-1">
            {LOCKOUT_REASONS[cause]}
          </Text>
        </View>
      ))}
    </Card>
  );
}
