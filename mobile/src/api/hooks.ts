import type { AnswerOf, Endpoint, InputOf } from '@risk-guardian/core/wire';
import { MINUTE_MS } from '@risk-guardian/core/values';
import {
  notifyManager,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { firstPageOf, queryClient } from './cache';
import { call, type InputArgs } from './call';
import { isOutcomeUnknown } from './errors';

export function keyOf(endpoint: Endpoint, input: object = {}): QueryKey {
  return [endpoint.path, input];
}

function callWith<E extends Endpoint>(endpoint: E, input: unknown): Promise<AnswerOf<E>> {
  return call(endpoint, ...([input] as InputArgs<E>));
}

type ReadOptions<Answer, Data> = Omit<UseQueryOptions<Answer, Error, Data>, 'queryKey' | 'queryFn'> & {
  /** False for answers too large or too short-lived to be kept for offline use. */
  persist?: boolean;
};

const keeping = (persist: boolean): { meta: { persist: boolean }; gcTime?: number } => ({
  meta: { persist },
  ...(!persist && { gcTime: MINUTE_MS }),
});

/** Reads an endpoint through the cache. */
export function useRead<E extends Endpoint, Data = AnswerOf<E>>(
  endpoint: E,
  input: InputOf<E>,
  { persist = true, ...options }: ReadOptions<AnswerOf<E>, Data> = {},
): UseQueryResult<Data> {
  return useQuery({
    queryKey: keyOf(endpoint, input),
    queryFn: () => callWith(endpoint, input),
    ...keeping(persist),
    ...options,
  });
}

export type Pages<Page> = UseInfiniteQueryResult<InfiniteData<Page>> & {
  /** Reads the list again from its top. A plain refresh reads every page that has been scrolled through. */
  restart: () => Promise<unknown>;
};

/** Reads a list whose answers carry `nextCursor`. `limit` is left out of its key, so saved rows outlast a change of it. */
export function usePages<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E> & { query: object },
  { persist = true, limit }: { persist?: boolean; limit?: number } = {},
): Pages<AnswerOf<E>> {
  const queryKey = [...keyOf(endpoint, input), 'pages'];
  const pages = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      callWith(endpoint, { ...input, query: { ...input.query, limit, cursor: pageParam ?? undefined } }),
    // Null is what the saved cache would make of undefined.
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page as { nextCursor: string | null }).nextCursor,
    ...keeping(persist),
  });
  const restart = (): Promise<unknown> => {
    queryClient.setQueryData<InfiniteData<unknown>>(queryKey, (data) =>
      data && data.pages.length > 1 ? firstPageOf(data) : undefined,
    );
    return pages.refetch();
  };
  return { ...pages, restart };
}

const watchCache = (onChange: () => void): (() => void) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));

/** Why an answer in use from one of these endpoints is out of date, if its last refresh failed. */
export function useRefreshError(endpoints: Endpoint[]): Error | null {
  return useSyncExternalStore(watchCache, () => {
    const failed = queryClient
      .getQueryCache()
      .getAll()
      .find(
        (query) =>
          query.state.status === 'error' &&
          query.state.data !== undefined &&
          query.isActive() &&
          endpoints.some(({ path }) => path === query.queryKey[0]),
      );
    return failed?.state.error ?? null;
  });
}

/** Reads these endpoints again, for every input. */
export async function refresh(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(
    endpoints.map((endpoint) => queryClient.invalidateQueries({ queryKey: keyOf(endpoint) })),
  );
}

/** Changes a cached answer, if there is one. */
export function patchAnswer<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  change: (answer: AnswerOf<E>) => AnswerOf<E>,
): void {
  queryClient.setQueryData<AnswerOf<E>>(keyOf(endpoint, input), (answer) => answer && change(answer));
}

interface WriteOptions<E extends Endpoint> {
  /** What the write changes. It stays pending until these are read again. A lost reply has them read too. */
  refreshes?: Endpoint[];
  onSuccess?: (answer: AnswerOf<E>, input: InputOf<E>) => void;
  onError?: (error: Error) => void;
}

export function useWrite<E extends Endpoint>(
  endpoint: E,
  { refreshes = [], onSuccess, onError }: WriteOptions<E> = {},
): UseMutationResult<AnswerOf<E>, Error, InputOf<E>> {
  return useMutation({
    mutationFn: (input: InputOf<E>) => callWith(endpoint, input),
    onSuccess: async (answer, input) => {
      await refresh(...refreshes);
      onSuccess?.(answer, input);
    },
    onError: (error) => {
      if (isOutcomeUnknown(error)) void refresh(...refreshes);
      onError?.(error);
    },
  });
}
