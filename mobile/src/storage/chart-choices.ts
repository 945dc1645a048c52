import type { Timeframe } from '@risk-guardian/core/market';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { storeStorage } from '.';

const RECENTS_KEPT = 6;

interface ChartChoices {
  timeframe: Timeframe;
  /** By account, since brokers spell symbols differently. The first is the one on the chart. */
  recents: Record<string, string[]>;
}

export const useChartChoices = create(
  persist<ChartChoices>(() => ({ timeframe: '5m', recents: {} }), { name: 'chart', storage: storeStorage() }),
);

export function chooseTimeframe(timeframe: Timeframe): void {
  useChartChoices.setState({ timeframe });
}

/** `shown` is the symbol being left, which stays among the recents even if it was never chosen. */
export function chooseSymbol(accountId: string, symbol: string, shown: string): void {
  useChartChoices.setState(({ recents }) => ({
    recents: {
      ...recents,
      [accountId]: [...new Set([symbol, shown, ...(recents[accountId] ?? [])])].slice(0, RECENTS_KEPT),
    },
  }));
}
