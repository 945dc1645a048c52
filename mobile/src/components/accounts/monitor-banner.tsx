import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';

import { useAccountPart } from '@/api';
import { Banner } from '@/components/ui';

const toPassword = (): void => router.push('/connection?password=1');

export function MonitorBanner({
  onEnterPassword = toPassword,
}: {
  onEnterPassword?: () => void;
}): ReactElement | null {
  if (useAccountPart(({ mode }) => mode) !== 'monitor') return null;
  return (
    <Banner
      tone="warning"
      icon={Eye}
      title={t`Monitor only`}
      message={t`With the investor password the guard can alert you, but cannot place orders or close positions.`}
      action={{ label: t`Enter the master password`, onPress: onEnterPassword }}
    />
  );
}
