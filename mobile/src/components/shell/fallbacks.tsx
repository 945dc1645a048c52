import { t } from '@lingui/core/macro';
import { Redirect, type ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { queryClient } from '@/api/cache';
import { Button, EmptyStateCard, Screen } from '@/components/ui';

export function UnknownRoute(): ReactElement {
  return <Redirect href="/" />;
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const reload = (): void => {
    // A saved answer may be the cause, and would crash the screen again.
    queryClient.clear();
    void retry();
  };
  return (
    <Screen>
      <EmptyStateCard
        icon={TriangleAlert}
        tone="warning"
        title={t`The app hit a fault`}
        message={t`The server still enforces your rules. If you need to close a trade now, use MetaTrader.`}
      >
        <Button label={t`Reload`} onPress={reload} />
      </EmptyStateCard>
    </Screen>
  );
}
