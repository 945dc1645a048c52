import type { Trade } from '../market';
import { type Decimal, type Instant, MINUTE_MS, big, lotsText } from '../values';
import { type Habits, medianTradesAnHour, medianVolume } from './habits';

export const COOL_OFF_MS = 30 * MINUTE_MS;
export const REVENGE_WINDOW_MS = 10 * MINUTE_MS;
const COOL_OFF_SCORE = 0.7;
const REVENGE_FACTOR = '1.5';
const OVERTRADE_FACTOR = 2;
const DEFAULT_HOURLY_THRESHOLD = 6;

export interface TiltSignal {
  kind: 'tilt' | 'revenge' | 'overtrade';
  /** 0 to 1; a cool-off starts at 0.7, which is the threshold itself. */
  score: number;
  startsCoolOff: boolean;
  message: string;
}

function scored(
  observed: Decimal | number,
  threshold: Decimal | number,
): Pick<TiltSignal, 'score' | 'startsCoolOff'> {
  return {
    score: Math.min(1, big(observed).times(COOL_OFF_SCORE).dividedBy(threshold).toNumber()),
    startsCoolOff: big(observed).gte(threshold),
  };
}

export function hourlyThreshold(habits: Habits): number {
  const median = medianTradesAnHour(habits);
  return median === null ? DEFAULT_HOURLY_THRESHOLD : OVERTRADE_FACTOR * median;
}

export function overtradeSignal(tradesLastHour: number, habits: Habits): TiltSignal {
  const threshold = hourlyThreshold(habits);
  const message = `${tradesLastHour} trades in the last hour; your threshold is ${threshold}.`;
  return { kind: 'overtrade', ...scored(tradesLastHour, threshold), message };
}

/** Sizing up soon after a loss. `closed` is in order of closing. */
export function revengeSignal(
  { symbol, volume, at }: { symbol: string; volume: Decimal; at: Instant },
  closed: readonly Trade[],
  habits: Habits,
): TiltSignal | null {
  const losses = closed.filter(
    ({ closeAt, net }) =>
      closeAt !== null && closeAt <= at && at - closeAt <= REVENGE_WINDOW_MS && Number(net) < 0,
  );
  if (losses.length === 0) return null;
  const median = medianVolume(habits, symbol);
  const usual = median ?? losses.findLast((loss) => loss.symbol === symbol)?.volume;
  if (usual === undefined) return null;
  const against = median === null ? `the ${usual} that just lost` : `your usual ${usual}`;
  return {
    kind: habits.lossesInARow >= 2 ? 'tilt' : 'revenge',
    ...scored(volume, big(usual).times(REVENGE_FACTOR).toFixed()),
    message: `${lotsText(volume)} of ${symbol} within ${REVENGE_WINDOW_MS / MINUTE_MS} minutes of a loss, against ${against}.`,
  };
}
