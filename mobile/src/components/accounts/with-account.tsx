import { t } from '@lingui/core/macro';
import type { AccountView } from '@risk-guardian/core/wire';
import { router, useIsFocused } from 'expo-router';
import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactElement, ReactNode } from 'react';

import { useAccount, useAccountList } from '@/api';
import { Button, EmptyStateCard, LoadFailure, Skeleton, Still } from '@/components/ui';

import { describeStatus } from './account-status';

/** An account that the broker has been read for at least once. */
export type KnownAccount = AccountView & { currency: string };

/** Shows its content for the selected account, or what stands in the way. Switching account starts it afresh. */
export function WithAccount({ children }: { children: (account: KnownAccount) => ReactNode }): ReactElement {
  const { data: accounts, error, refetch } = useAccountList();
  const account = useAccount();
  const isFocused = useIsFocused();

  if (!accounts) return error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton height={140} />;
  if (!account) {
    return (
      <EmptyStateCard
        icon={Link2}
        title={t`No account yet`}
        message={t`Connect your MT4 or MT5 account, and the guard can start watching its limits.`}
      >
        <Button label={t`Connect account`} onPress={() => router.push('/connect')} />
      </EmptyStateCard>
    );
  }
  if (account.currency === null) {
    const { label, tone } = describeStatus(account.status);
    return (
      <EmptyStateCard
        icon={Link2}
        tone={tone}
        title={account.failure ? t`The account did not connect` : label}
        message={account.failure?.message ?? t`This account is not protected until the broker has been read.`}
      >
        <Button label={t`View connection`} onPress={() => router.push('/connection')} />
      </EmptyStateCard>
    );
  }
  return (
    <Still key={account.id} isStill={!isFocused}>
      {children(account as KnownAccount)}
    </Still>
  );
}
