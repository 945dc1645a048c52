import type { Quote } from '@risk-guardian/core/market';
import type { PriceTrigger } from '@risk-guardian/core/policies';

/** By symbol, the prices at which a policy wants to be asked again. */
export type PriceTriggers = ReadonlyMap<string, { bid: number; ask: number }>;

/** Null when there are none, as for most accounts. */
export function priceTriggersOf(triggers: readonly PriceTrigger[]): PriceTriggers | null {
  if (triggers.length === 0) return null;
  const bySymbol = new Map<string, { bid: number; ask: number }>();
  for (const { symbol, side, price } of triggers) {
    const { bid, ask } = bySymbol.get(symbol) ?? { bid: -Infinity, ask: Infinity };
    bySymbol.set(
      symbol,
      side === 'buy' ? { bid: Math.max(bid, price), ask } : { bid, ask: Math.min(ask, price) },
    );
  }
  return bySymbol;
}

export function isTriggered(triggers: PriceTriggers, { symbol, bid, ask }: Quote): boolean {
  const levels = triggers.get(symbol);
  return levels !== undefined && (Number(bid) <= levels.bid || Number(ask) >= levels.ask);
}
