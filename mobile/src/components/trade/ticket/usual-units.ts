import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Level, LevelUnit } from '@/lib/trade/units';
import { storeStorage } from '@/storage';

/** By symbol, since a trader who counts pips in one may think in prices in another. */
const useUsualUnits = create(
  persist<Record<string, Partial<Record<Level, LevelUnit>>>>(() => ({}), {
    name: 'level-units',
    storage: storeStorage(),
  }),
);

export function usualUnit(symbol: string, level: Level): LevelUnit {
  return useUsualUnits.getState()[symbol]?.[level] ?? 'price';
}

export function rememberUnit(symbol: string, level: Level, unit: LevelUnit): void {
  useUsualUnits.setState((units) => ({ [symbol]: { ...units[symbol], [level]: unit } }));
}
