import {
  listTrades,
  type AnswerOf,
  type InputOf,
  type JournalDay,
  type JournalTrade,
} from '@risk-guardian/core/wire';
import type { InfiniteData } from '@tanstack/react-query';

import { queryClient } from '@/api/cache';
import { pagesKeyOf } from '@/api/hooks';

type Page = AnswerOf<typeof listTrades>;

export type JournalItem = { kind: 'day'; day: JournalDay } | { kind: 'trade'; trade: JournalTrade };

/** Each day's heading once, also where the day runs over several pages, and then its trades. */
export function journalItems(pages: readonly Page[]): JournalItem[] {
  const items: JournalItem[] = [];
  let date: string | undefined;
  for (const { trades, days } of pages) {
    for (const trade of trades) {
      const day = trade.date === date ? undefined : days.find((total) => total.date === trade.date);
      if (day) items.push({ kind: 'day', day });
      date = trade.date;
      items.push({ kind: 'trade', trade });
    }
  }
  return items;
}

export function journalInput(accountId: string): InputOf<typeof listTrades> {
  return { params: { accountId }, query: {} };
}

const cacheKey = (accountId: string): readonly unknown[] => pagesKeyOf(listTrades, journalInput(accountId));

export function listedTrade(accountId: string, tradeId: string): JournalTrade | undefined {
  const pages = queryClient.getQueryData<InfiniteData<Page>>(cacheKey(accountId))?.pages;
  return pages?.flatMap((page) => page.trades).find(({ id }) => id === tradeId);
}

/** Shows an edit in the list without reading every loaded page again. */
export function replaceListedTrade(accountId: string, edited: JournalTrade): void {
  const replaceIn = (page: Page): Page => ({
    ...page,
    trades: page.trades.map((trade) => (trade.id === edited.id ? edited : trade)),
  });
  queryClient.setQueryData<InfiniteData<Page>>(
    cacheKey(accountId),
    (data) => data && { ...data, pages: data.pages.map(replaceIn) },
  );
}
