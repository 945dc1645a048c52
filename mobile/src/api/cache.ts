import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  focusManager,
  MutationCache,
  QueryCache,
  QueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { WEEK_MS } from '@risk-guardian/core/values';
import { getMe } from '@risk-guardian/core/wire';
import Constants from 'expo-constants';
import { AppState } from 'react-native';

import { deviceStorage, eraseDeviceStorage } from '@/storage';

import { hasErrorCode } from './errors';
import { onSessionEnd } from './sign-in-state';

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

const persister = createAsyncStoragePersister({ storage: deviceStorage, throttleTime: 2000 });

export function firstPageOf<Page>({ pages, pageParams }: InfiniteData<Page>): InfiniteData<Page> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister,
  maxAge: WEEK_MS,
  // Another release may read answers of another shape.
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    // A failed refresh keeps its earlier data, and that is what is needed offline.
    shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.persist !== false,
    shouldDehydrateMutation: () => false,
    // However far a list was scrolled, what is saved stays small.
    serializeData: (data) => (data?.pageParams ? firstPageOf(data) : data),
  },
};

AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

onSessionEnd(() => {
  queryClient.clear();
  // All of it, since a screen that was not opened after this launch has had no chance to forget its own part.
  eraseDeviceStorage();
});
