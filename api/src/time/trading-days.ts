import { type ResetClock, type TradingDay, tradingDayAt } from '@risk-guardian/core/limits';
import { DAY_MS, type Instant } from '@risk-guardian/core/values';

const MOST_REMEMBERED = 50_000;

/** By clock, then by a UTC date on which they were asked for. Accounts on one firm's clock share them. */
const remembered = new Map<string, Map<number, TradingDay[]>>();
let count = 0;

/** Finds trading days across years of history, where working each out again would be most of the cost. */
export function rememberedTradingDays(clock: ResetClock): (at: Instant) => TradingDay {
  if (count > MOST_REMEMBERED) {
    remembered.clear();
    count = 0;
  }
  const key = `${clock.resetTimezone} ${clock.resetTime}`;
  const byDate = remembered.get(key) ?? new Map<number, TradingDay[]>();
  remembered.set(key, byDate);
  return (at) => {
    const date = Math.floor(at / DAY_MS);
    const days = byDate.get(date) ?? [];
    const known = days.find(({ startsAt, resetsAt }) => startsAt <= at && at < resetsAt);
    if (known) return known;
    const day = tradingDayAt(at, clock);
    byDate.set(date, [...days, day]);
    count += 1;
    return day;
  };
}
