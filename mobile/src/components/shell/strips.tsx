import { t } from '@lingui/core/macro';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccount, useOnline, useSimulated } from '@/api';
import { lastKnownProtection } from '@/components/accounts';
import { Icon, Text } from '@/components/ui';
import { formatDuration } from '@/lib/format';
import { useServerNow } from '@/lib/server-clock';

export function SimulatedStrip(): ReactElement | null {
  if (!useSimulated()) return null;
  return (
    <View className="flex-row items-center justify-center gap-1.5 bg-accent-wash px-4 py-0.5">
      <Icon icon={FlaskConical} tone="accent" size={12} />
      <Text variant="caption" tone="accent" className="shrink text-[12px] font-medium">
        {t`Simulated · no real broker or money`}
      </Text>
    </View>
  );
}

export function StaleStrip(): ReactElement | null {
  return useOnline() ? null : <StaleNotice />;
}

function StaleNotice(): ReactElement {
  const account = useAccount();
  const now = useServerNow();
  const age = account && formatDuration(now - account.serverTime);
  return (
    <View
      role="alert"
      testID="stale-banner"
      className="flex-row items-center gap-2.5 bg-warning-wash px-4 py-2"
    >
      <Icon icon={WifiOff} tone="warning" size={18} />
      <View className="flex-1">
        <Text variant="caption" tone="warning" className="font-semibold">
          {age === undefined ? t`Offline` : t`Offline · stale data from ${age} ago`}
        </Text>
        <Text variant="caption" tone="default">
          {account ? lastKnownProtection(account) : t`The server does not answer.`}
        </Text>
      </View>
    </View>
  );
}
