import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  dehydrate,
  focusManager,
  hydrate,
  MutationCache,
  QueryCache,
  QueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { WEEK_MS } from '@risk-guardian/core/values';
import { getMe } from '@risk-guardian/core/wire';
import { AppState } from 'react-native';

import { RELEASE } from '@/lib/release';
import { deviceStorage, eraseDeviceStorage } from '@/storage';

import { hasErrorCode } from './errors';
import { onSessionEnd } from './sign-in-state';
import { upgradeCache } from './upgrade-cache';

const SAVED_KEY = 'REACT_QUERY_OFFLINE_CACHE';

/** Reading the user again is what sends a lapsed subscriber to the Paywall. */
function noticeLapse(error: Error): void {
  if (hasErrorCode(error, 'entitlementRequired'))
    void queryClient.invalidateQueries({ queryKey: [getMe.path] });
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError: noticeLapse }),
  mutationCache: new MutationCache({ onError: noticeLapse }),
  defaultOptions: {
    // `call` does the retrying. And a paused write would be sent late, which an order must never be.
    queries: { retry: false, networkMode: 'always', staleTime: 5000, gcTime: WEEK_MS },
    mutations: { retry: false, networkMode: 'always', gcTime: 0 },
  },
});

const persister = createAsyncStoragePersister({ storage: deviceStorage, key: SAVED_KEY, throttleTime: 2000 });
type Saved = Parameters<typeof persister.persistClient>[0];

export function firstPageOf<Page>({ pages, pageParams }: InfiniteData<Page>): InfiniteData<Page> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Puts the last launch's answers in the cache. The persister's own reading is asynchronous, and would miss the first frame. */
export function restoreCache(): void {
  try {
    const saved: Saved | null = JSON.parse(deviceStorage.getItem(SAVED_KEY) ?? 'null');
    if (!saved || Date.now() - saved.timestamp > WEEK_MS) return;
    hydrate(queryClient, saved.buster === RELEASE ? saved.clientState : upgradeCache(saved.clientState));
  } catch {
    deviceStorage.removeItem(SAVED_KEY);
  }
  // However recent they are, they may have missed a change just before the app closed.
  void queryClient.invalidateQueries();
}

/** Drops every answer but the user's profile, which the screens around the caller stand on, and reads anew. */
export function forgetAnswers(): void {
  void queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== getMe.path });
}

function saveCache(): void {
  const clientState = dehydrate(queryClient, {
    // A failed refresh keeps its earlier data, and that is what is needed offline.
    shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.persist !== false,
    shouldDehydrateMutation: () => false,
    // However far a list was scrolled, what is saved stays small.
    serializeData: (data) => (data?.pageParams ? firstPageOf(data) : data),
  });
  void persister.persistClient({ buster: RELEASE, timestamp: Date.now(), clientState });
}

/** Saves the cache as it changes, until the function returned is called. */
export function keepCacheSaved(): () => void {
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    if ((type === 'updated' || type === 'removed') && query.meta?.persist !== false) saveCache();
  });
}

AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

onSessionEnd(() => {
  queryClient.clear();
  // All of it, since a screen that was not opened after this launch has had no chance to forget its own part.
  eraseDeviceStorage();
});
