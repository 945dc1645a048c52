import { t } from '@lingui/core/macro';
import { LOCKOUT_REASONS, type Lockout } from '@risk-guardian/core/limits';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, CountdownRing, Text } from '@/components/ui';
import { formatDateTime } from '@/lib/format';
import { useServerNow } from '@/lib/server-clock';

export function LockoutsCard({ lockouts }: { lockouts: Lockout[] }): ReactElement | null {
  const now = useServerNow();
  const running = lockouts.filter(({ until }) => until > now).sort((a, b) => b.until - a.until);
  if (running.length === 0) return null;
  return (
    <Card label={t`Lockouts`}>
      {running.map(({ cause, since, until }) => {
        const end = formatDateTime(until);
        return (
          <View key={`${cause}:${until}`} className="flex-row items-center gap-3">
            <CountdownRing
              since={since}
              until={until}
              size={80}
              tone={cause === 'green' ? 'success' : 'warning'}
            />
            <View className="flex-1 gap-0.5">
              <Text variant="small" className="font-medium">
                {LOCKOUT_REASONS[cause]}
              </Text>
              <Text variant="caption">{t`Until ${end}`}</Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}
