import { defaultRules } from '@risk-guardian/core/rules';
import * as wire from '@risk-guardian/core/wire';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { z } from 'zod';

type SavedQuery = DehydratedState['queries'][number];

/** Money is kept as text and counts are small, so a number this large is an instant (1973 or later). */
const LEAST_INSTANT = 1e11;

function answerSchemas(): Map<unknown, z.ZodType> {
  const reads = (Object.values(wire) as Partial<wire.Endpoint>[]).filter(
    (exported): exported is wire.Endpoint => exported.method === 'GET',
  );
  return new Map<unknown, z.ZodType>([
    ...reads.map(({ path, response }) => [path, response] as const),
    ['entitlement', wire.getEntitlement.response],
  ]);
}

const isRuleSet = (value: unknown): value is object =>
  typeof value === 'object' && value !== null && 'armed' in value;

/** An answer as today's server would send it. A schema gives defaults only on the way in, so it cannot encode this. */
function asSent(answer: unknown): unknown {
  return JSON.parse(JSON.stringify(answer), (key, value: unknown) => {
    if (typeof value === 'number' && value >= LEAST_INSTANT) return new Date(value).toISOString();
    return key === 'rules' && isRuleSet(value) ? { ...defaultRules('UTC'), ...value } : value;
  });
}

function reread(schema: z.ZodType | undefined, { queryKey, state }: SavedQuery): unknown {
  const parse = (answer: unknown): unknown => schema?.safeParse(asSent(answer)).data;
  if (queryKey.at(-1) !== 'pages') return parse(state.data);
  const page = parse((state.data as InfiniteData<unknown>).pages[0]);
  return page && { pages: [page], pageParams: [null] };
}

/** Reads another release's answers by today's schemas, which fill in new fields. One that no longer fits is dropped. */
export function upgradeCache(saved: DehydratedState): DehydratedState {
  const schemas = answerSchemas();
  const queries = saved.queries.flatMap((query) => {
    const data = reread(schemas.get(query.queryKey[0]), query);
    return data === undefined ? [] : { ...query, state: { ...query.state, data } };
  });
  return { ...saved, queries };
}
