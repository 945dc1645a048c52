import type { Trade } from '../market';
import { type Decimal, HOUR_MS, type Instant, big, greatest, ZERO } from '../values';

/** A median needs this many trades to mean something. */
const TRADES_FOR_A_MEDIAN = 20;

/** What the guard keeps of a whole history: small, and plain enough to store as JSON. */
export interface Habits {
  bySymbol: Record<string, { lastVolumes: Decimal[]; commissionPerLot: Decimal }>;
  /** How many clock hours held one trade, how many two, and so on. */
  hoursByTrades: Record<number, number>;
  lossesInARow: number;
}

export const NO_HABITS: Habits = { bySymbol: {}, hoursByTrades: {}, lossesInARow: 0 };

const COMMISSION_PLACES = 8;

/** `closed` is in order of closing, all later than those already counted. */
export function withClosedTrades(habits: Habits, closed: readonly Trade[]): Habits {
  const bySymbol = { ...habits.bySymbol };
  for (const symbol of new Set(closed.map((trade) => trade.symbol))) {
    const trades = closed.filter((trade) => trade.symbol === symbol).slice(-TRADES_FOR_A_MEDIAN);
    const { commission, volume } = trades.at(-1) as Trade;
    const volumes = [...(bySymbol[symbol]?.lastVolumes ?? []), ...trades.map((trade) => trade.volume)];
    bySymbol[symbol] = {
      lastVolumes: volumes.slice(-TRADES_FOR_A_MEDIAN),
      commissionPerLot: greatest(ZERO, big(commission).negated().dividedBy(volume))
        .decimalPlaces(COMMISSION_PLACES)
        .toFixed(),
    };
  }
  const lastWin = closed.findLastIndex(({ net }) => Number(net) >= 0);
  const lossesInARow = closed.length - 1 - lastWin + (lastWin < 0 ? habits.lossesInARow : 0);
  return { ...habits, bySymbol, lossesInARow };
}

/** `entryTimes` lie in clock hours that have not been counted yet. */
export function withEntries(habits: Habits, entryTimes: readonly Instant[]): Habits {
  const tradesByHour = new Map<number, number>();
  for (const at of entryTimes) {
    const hour = Math.floor(at / HOUR_MS);
    tradesByHour.set(hour, (tradesByHour.get(hour) ?? 0) + 1);
  }
  const hoursByTrades = { ...habits.hoursByTrades };
  for (const trades of tradesByHour.values()) hoursByTrades[trades] = (hoursByTrades[trades] ?? 0) + 1;
  return { ...habits, hoursByTrades };
}

/** One more entry, in a clock hour of which `counted` trades are in `habits` already. */
export function withEntry(habits: Habits, counted: number): Habits {
  const hoursByTrades = { ...habits.hoursByTrades };
  const hoursLeft = (hoursByTrades[counted] ?? 0) - 1;
  if (hoursLeft > 0) hoursByTrades[counted] = hoursLeft;
  else delete hoursByTrades[counted];
  hoursByTrades[counted + 1] = (hoursByTrades[counted + 1] ?? 0) + 1;
  return { ...habits, hoursByTrades };
}

/** Over the hours with a trade; null with too few trades. */
export function medianTradesAnHour({ hoursByTrades }: Habits): number | null {
  const rows = Object.entries(hoursByTrades).map(([trades, hours]) => ({ trades: Number(trades), hours }));
  if (rows.reduce((total, { trades, hours }) => total + trades * hours, 0) < TRADES_FOR_A_MEDIAN) return null;
  const allHours = rows.reduce((total, { hours }) => total + hours, 0);
  // Whole-number keys come out in rising order.
  const tradesAtRank = (rank: number): number => {
    let passed = 0;
    return rows.find(({ hours }) => (passed += hours) > rank)?.trades ?? 0;
  };
  return (tradesAtRank(Math.floor((allHours - 1) / 2)) + tradesAtRank(Math.floor(allHours / 2))) / 2;
}

export function medianVolume(habits: Habits, symbol: string): Decimal | null {
  const volumes = habits.bySymbol[symbol]?.lastVolumes ?? [];
  if (volumes.length < TRADES_FOR_A_MEDIAN) return null;
  const middle = TRADES_FOR_A_MEDIAN / 2;
  const [lower = '0', upper = '0'] = [...volumes]
    .sort((a, b) => Number(a) - Number(b))
    .slice(middle - 1, middle + 1);
  return big(lower).plus(upper).dividedBy(2).toFixed();
}
