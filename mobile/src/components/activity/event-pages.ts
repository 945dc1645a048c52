import { listEvents, type AnswerOf, type EventKind } from '@risk-guardian/core/wire';

import { usePages, type Pages } from '@/api';

/** About two screens. */
const EVENTS_A_PAGE = 25;

export function useEventPages(accountId: string, kind?: EventKind): Pages<AnswerOf<typeof listEvents>> {
  return usePages(listEvents, { params: { accountId }, query: { kind } }, { limit: EVENTS_A_PAGE });
}

/** Keeps the log read, so that Activity opens with its rows and has them offline. */
export function ActivityReadAhead({ accountId }: { accountId: string }): null {
  useEventPages(accountId);
  return null;
}
