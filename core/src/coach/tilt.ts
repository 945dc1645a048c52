import type { Trade } from '../market';
import type { CoolOffTrigger } from '../orders';
import { type Decimal, HOUR_MS, type Instant, MINUTE_MS, big, countWhile, lotsText } from '../values';
import { type Habits, medianTradesAnHour, medianVolume } from './habits';

export { COOL_OFF_MS } from '../orders';
export const REVENGE_WINDOW_MS = 10 * MINUTE_MS;
const COOL_OFF_SCORE = 0.7;
const REVENGE_FACTOR = '1.5';
const OVERTRADE_FACTOR = 2;
const DEFAULT_HOURLY_THRESHOLD = 6;
/** Someone who usually makes one trade an hour is not overtrading with a second or third. */
const LEAST_HOURLY_THRESHOLD = 4;

type Closed = Pick<Trade, 'symbol' | 'volume' | 'closeAt' | 'net'>;

export interface TiltSignal {
  kind: CoolOffTrigger['kind'];
  /** 0 to 1; a cool-off starts at 0.7, which is the threshold itself. */
  score: number;
}

export function tiltScore(observed: Decimal | number, threshold: Decimal | number): number {
  return Math.min(1, big(observed).times(COOL_OFF_SCORE).dividedBy(threshold).toNumber());
}

export function hourlyThreshold(habits: Habits): number {
  const median = medianTradesAnHour(habits);
  return median === null
    ? DEFAULT_HOURLY_THRESHOLD
    : Math.max(LEAST_HOURLY_THRESHOLD, OVERTRADE_FACTOR * median);
}

/** `entries` are those made so far, oldest first. */
export function tradesInHourBefore(at: Instant, entries: readonly { at: Instant }[]): number {
  return entries.length - countWhile(entries, (entry) => at - entry.at >= HOUR_MS);
}

/**
 * Any order, while the last hour holds the threshold's number of trades. The trades that started one cool-off, at
 * `lastCoolOffAt`, cannot start the next by themselves. `entries` are those made so far, oldest first. */
export function overtradeTrigger(
  at: Instant,
  entries: readonly { at: Instant }[],
  habits: Habits,
  lastCoolOffAt: Instant | undefined,
): CoolOffTrigger | null {
  const threshold = hourlyThreshold(habits);
  const trades = tradesInHourBefore(at, entries);
  const [oldestNeeded, latest] = [entries.at(-threshold), entries.at(-1)];
  if (trades < threshold || !oldestNeeded || !latest || latest.at <= (lastCoolOffAt ?? -Infinity))
    return null;
  const message = `${trades} trades in the last hour; your threshold is ${threshold}.`;
  return {
    kind: 'overtrade',
    from: Math.min(at, latest.at),
    until: oldestNeeded.at + HOUR_MS - 1,
    minVolume: '0',
    score: tiltScore(trades, threshold),
    message,
  };
}

/** The latest trade that closed at a loss in the ten minutes up to `at`. `closed` is in order of closing. */
function recentLoss(at: Instant, closed: readonly Closed[], symbol: string | null): Closed | null {
  for (
    let index = countWhile(closed, ({ closeAt }) => (closeAt ?? Infinity) <= at) - 1;
    index >= 0;
    index--
  ) {
    const trade = closed[index] as Closed;
    if (at - (trade.closeAt ?? at) > REVENGE_WINDOW_MS) break;
    if (Number(trade.net) < 0 && (symbol ?? trade.symbol) === trade.symbol) return trade;
  }
  return null;
}

/** Sizing up soon after a loss. Without a usual size, only the loser's own symbol can be compared with it. */
export function revengeTrigger(
  symbol: string,
  at: Instant,
  closed: readonly Closed[],
  habits: Habits,
): CoolOffTrigger | null {
  const anyLoss = recentLoss(at, closed, null);
  const median = anyLoss && medianVolume(habits, symbol);
  const loss = anyLoss && median === null ? recentLoss(at, closed, symbol) : anyLoss;
  if (!loss) return null;
  const from = loss.closeAt ?? at;
  const minVolume = big(median ?? loss.volume)
    .times(REVENGE_FACTOR)
    .toFixed();
  const against = median === null ? `the ${loss.volume} that just lost` : `your usual ${median}`;
  return {
    kind: habits.lossesInARow >= 2 ? 'tilt' : 'revenge',
    from,
    until: from + REVENGE_WINDOW_MS,
    minVolume,
    message: `Within ${REVENGE_WINDOW_MS / MINUTE_MS} minutes of a loss, ${lotsText(minVolume)} or more of ${symbol} is sizing up, against ${against}.`,
  };
}
