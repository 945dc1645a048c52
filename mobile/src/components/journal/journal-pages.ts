import {
  listTrades,
  type AnswerOf,
  type JournalDay,
  type JournalTrade,
  type PartialClose,
} from '@risk-guardian/core/wire';
import type { InfiniteData, QueryFilters } from '@tanstack/react-query';

import { queryClient } from '@/api/cache';
import { keyOf } from '@/api/hooks';

type Page = AnswerOf<typeof listTrades>;

type Entry = { key: string; date: string; at: number } & (
  | { kind: 'trade'; trade: JournalTrade }
  | { kind: 'partialClose'; close: PartialClose }
);
export type JournalItem = Entry | { kind: 'day'; key: string; day: JournalDay };

function entriesOf({ trades, partialCloses }: Page): Entry[] {
  return [
    ...trades.map((trade): Entry => {
      const at = trade.closeAt ?? trade.openAt;
      return { kind: 'trade', key: trade.id, date: trade.date, at, trade };
    }),
    ...partialCloses.map((close, index): Entry => {
      const key = `${close.tradeId}:${close.at}:${index}`;
      return { kind: 'partialClose', key, date: close.date, at: close.at, close };
    }),
  ];
}

/** Each day's heading once, also where the day runs over several pages, and then its closes, newest first. */
export function journalItems(pages: readonly Page[]): JournalItem[] {
  const days = new Map(pages.flatMap((page) => page.days).map((day) => [day.date, day]));
  const entries = pages.flatMap(entriesOf).sort((first, second) => second.at - first.at);
  return entries.flatMap((entry, index): JournalItem[] => {
    const day = entry.date === entries[index - 1]?.date ? undefined : days.get(entry.date);
    return day ? [{ kind: 'day', key: day.date, day }, entry] : [entry];
  });
}

/** The journal, and every search of it. */
const listsOf = (accountId: string): QueryFilters => ({
  queryKey: keyOf(listTrades, { params: { accountId } }),
});

export function listedTrade(accountId: string, tradeId: string): JournalTrade | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page>>(listsOf(accountId))
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.trades)
    .find(({ id }) => id === tradeId);
}

/** Shows an edit in the list without reading every loaded page again. */
export function replaceListedNotes(accountId: string, { id, note, tags }: JournalTrade): void {
  const replaceIn = (page: Page): Page => ({
    ...page,
    trades: page.trades.map((trade) => (trade.id === id ? { ...trade, note, tags } : trade)),
  });
  queryClient.setQueriesData<InfiniteData<Page>>(
    listsOf(accountId),
    (data) => data && { ...data, pages: data.pages.map(replaceIn) },
  );
}
