import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAccounts, useMe } from '@/api';
import { useSession } from '@/api/session';

/** Signing in leads a subscriber without an account on to Connect. The gate sends others to the Paywall. */
export function useFirstStop(): void {
  const isNew = useSession((session) => session.isNew);
  const entitled = useMe().data?.entitlementActive;
  const accountCount = useAccounts().data?.length;
  useEffect(() => {
    if (!isNew || entitled === undefined || accountCount === undefined) return;
    useSession.setState({ isNew: false });
    if (entitled && accountCount === 0) router.push('/connect');
  }, [isNew, entitled, accountCount]);
}
