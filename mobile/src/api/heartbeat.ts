import { getServer } from '@risk-guardian/core/wire';
import { useEffect } from 'react';

import { noteServerTime } from '@/lib/server-clock';

import { queryClient } from './cache';
import { useRead } from './hooks';
import { useReachability } from './reachability';
import { sendUnsentSignOuts } from './sign-out';

const ONLINE_INTERVAL_MS = 15_000;
const OFFLINE_INTERVAL_MS = 4000;

useReachability.subscribe((now, before) => {
  if (before.requestsFail && !now.requestsFail) {
    void queryClient.invalidateQueries(
      { predicate: (query) => query.state.status === 'error' },
      { cancelRefetch: false },
    );
  }
});

/** Asks for the server's time, which also finds a dead link, or a mended one, sooner than the socket does. */
export function useHeartbeat(): void {
  const requestsFail = useReachability((state) => state.requestsFail);
  const { data, dataUpdatedAt, isFetchedAfterMount } = useRead(
    getServer,
    {},
    { staleTime: 0, refetchInterval: requestsFail ? OFFLINE_INTERVAL_MS : ONLINE_INTERVAL_MS },
  );
  useEffect(() => {
    // The answer may come from the last launch, so its age is added.
    if (data) noteServerTime(data.serverTime + Date.now() - dataUpdatedAt);
  }, [data, dataUpdatedAt]);
  useEffect(() => {
    if (isFetchedAfterMount) sendUnsentSignOuts();
  }, [isFetchedAfterMount, dataUpdatedAt]);
}
