import { listAccounts } from '@risk-guardian/core/wire';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useProfile, useRead } from '@/api';
import { useSignInState } from '@/api/sign-in-state';

/** Signing in leads a subscriber without an account on to Connect. The gate sends others to the Paywall. */
export function useFirstStop(): void {
  const isNew = useSignInState((session) => session.isNew);
  const entitled = useProfile().data?.entitlementActive;
  const accountCount = useRead(listAccounts, {}, { select: ({ accounts }) => accounts.length }).data;
  useEffect(() => {
    if (!isNew || entitled === undefined || accountCount === undefined) return;
    useSignInState.setState({ isNew: false });
    if (entitled && accountCount === 0) router.push('/connect');
  }, [isNew, entitled, accountCount]);
}
