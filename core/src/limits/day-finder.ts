import type { Instant } from '../values';
import { type ResetClock, type TradingDay, tradingDayAt } from './trading-day';

/** `tradingDayAt` for many instants in order, doing the time-zone work once a day. */
export function tradingDayFinder(clock: ResetClock): (at: Instant) => TradingDay {
  let day: TradingDay | undefined;
  return (at) => (day && day.startsAt <= at && at < day.resetsAt ? day : (day = tradingDayAt(at, clock)));
}
