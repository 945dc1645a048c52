import { t } from '@lingui/core/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

import { failureMessage } from '@/api/errors';
import { useOnline } from '@/api/reachability';

import { Banner } from './banner';
import { PullControl } from './pull-control';

/** A scroll view's `refreshControl`. It spins for a pull only, and not for a refresh in the background. */
export function usePullToRefresh(readAgain: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const [isPulled, setPulled] = useState(false);
  const pull = (): void => {
    setPulled(true);
    void readAgain().finally(() => setPulled(false));
  };
  return <PullControl refreshing={isPulled} onRefresh={pull} />;
}

interface RefreshFailureProps {
  error: Error | null;
  onRetry: () => Promise<unknown>;
  className?: string;
}

/** Says that what is shown is old. Offline, the strip above every screen says so already. */
export function RefreshFailure({ error, onRetry, className }: RefreshFailureProps): ReactElement | null {
  const isOnline = useOnline();
  if (!error || !isOnline) return null;
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={t`This may be out of date`}
      message={failureMessage(error)}
      action={{ label: t`Try again`, onPress: onRetry }}
      className={className}
    />
  );
}
