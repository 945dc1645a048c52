import type { JournalTrade } from '@risk-guardian/core/wire';

import { NOW } from './fixtures';

export const aTrade = (id: string, changes: Partial<JournalTrade> = {}): JournalTrade => ({
  id,
  ticket: id,
  symbol: 'EURUSD',
  side: 'buy',
  volume: '1',
  openAt: NOW - 600_000,
  closeAt: NOW,
  openPrice: '1.1',
  closePrice: '1.101',
  sl: null,
  tp: null,
  profit: '100',
  commission: '-7',
  swap: '-1.5',
  net: '91.5',
  date: '2026-03-04',
  note: '',
  tags: [],
  closes: [],
  ...changes,
});
export const aDay = (date = '2026-03-04') => ({ date, net: '-20', trades: 2 });
export const aPage = (trades, nextCursor = null, days = [aDay()]) => ({
  trades,
  partialCloses: [],
  days,
  nextCursor,
});
