import type { AnswerOf, Endpoint, InputOf } from '@risk-guardian/core/wire';
import { MINUTE_MS } from '@risk-guardian/core/values';
import {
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

import { queryClient } from './cache';
import { call, type InputArgs } from './call';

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

/** Reads an endpoint through the cache. */
export function useRead<E extends Endpoint, Data = AnswerOf<E>>(
  endpoint: E,
  input: InputOf<E>,
  { persist = true, ...options }: ReadOptions<AnswerOf<E>, Data> = {},
): UseQueryResult<Data> {
  return useQuery({
    queryKey: keyOf(endpoint, input),
    queryFn: () => callWith(endpoint, input),
    meta: { persist },
    ...(!persist && { gcTime: MINUTE_MS }),
    ...options,
  });
}

export function pagesKeyOf(endpoint: Endpoint, input: object): QueryKey {
  return [...keyOf(endpoint, input), 'pages'];
}

/** Reads a list whose answers carry `nextCursor`. */
export function usePages<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E> & { query: object },
): UseInfiniteQueryResult<InfiniteData<AnswerOf<E>>> {
  return useInfiniteQuery({
    queryKey: pagesKeyOf(endpoint, input),
    queryFn: ({ pageParam }) =>
      callWith(endpoint, { ...input, query: { ...input.query, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page as { nextCursor: string | null }).nextCursor,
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
  /** What the write changes. It stays pending until these are read again. */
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
    onError,
  });
}
