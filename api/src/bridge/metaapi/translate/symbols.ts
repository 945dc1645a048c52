import type { SymbolSpec, WeeklySpan } from '@risk-guardian/core/market';
import { MINUTE_MS, big } from '@risk-guardian/core/values';
import type { MetatraderSessions } from 'metaapi.cloud-sdk';
import type { ProviderSymbol, ProviderTime } from './provider-types';
import { toSwapTerms } from './swap';
import { DAY_MINUTES, WEEKDAYS, decimalOf, instantOf } from './values';

const WEEK_MINUTES = 7 * DAY_MINUTES;
const ZONE_STEP_MINUTES = 15;

/** One moment, as a true instant and on the broker's wall clock. */
export interface BrokerMoment {
  time: ProviderTime;
  brokerTime: string;
}

/** How far the broker's clock is ahead of UTC; NaN if the moment cannot be read. */
export function utcOffsetMinutes({ time, brokerTime }: BrokerMoment): number {
  const aheadMs = Date.parse(`${brokerTime?.replace(' ', 'T')}Z`) - instantOf(time);
  return Math.round(aheadMs / MINUTE_MS / ZONE_STEP_MINUTES) * ZONE_STEP_MINUTES;
}

/** "23:59:59.999" is the end of the day. The provider's typings write it with dots, and its SDK with colons. */
function minuteOfDay(time: string): number {
  const [hours = 0, minutes = 0, seconds = 0] = time.split(/[:.]/).map(Number);
  return Math.round(hours * 60 + minutes + seconds / 60);
}

/** Null where the symbol always trades, or the provider gives no hours. */
export function tradingHours(sessions: MetatraderSessions, offsetMinutes: number): WeeklySpan[] | null {
  const pieces = WEEKDAYS.flatMap((weekday, day) =>
    (sessions[weekday] ?? []).flatMap((session) => {
      const start = minuteOfDay(session.from);
      const length = (minuteOfDay(session.to) - start + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES;
      const from = (day * DAY_MINUTES + start - offsetMinutes + WEEK_MINUTES) % WEEK_MINUTES;
      const overflow = from + length - WEEK_MINUTES;
      if (overflow <= 0) return [{ from, to: from + length }];
      return [
        { from, to: WEEK_MINUTES },
        { from: 0, to: overflow },
      ];
    }),
  );
  const spans: WeeklySpan[] = [];
  for (const piece of pieces.sort((first, second) => first.from - second.from)) {
    const last = spans.at(-1);
    if (last && last.to >= piece.from) last.to = Math.max(last.to, piece.to);
    else spans.push(piece);
  }
  const [first] = spans;
  return !first || first.to - first.from === WEEK_MINUTES ? null : spans;
}

/** Without the broker's offset the hours and swap are left out: its wall time is never taken for UTC. */
export function toSymbolSpec(symbol: ProviderSymbol, offsetMinutes: number | null): SymbolSpec {
  const point = decimalOf(symbol.point ?? 10 ** -symbol.digits);
  const { tradeSessions } = symbol;
  return {
    name: symbol.symbol,
    description: symbol.description ?? '',
    baseCurrency: symbol.baseCurrency ?? '',
    profitCurrency: symbol.profitCurrency ?? symbol.baseCurrency ?? '',
    digits: symbol.digits,
    // MetaTrader reports a tick size of 0 where a tick is one point.
    tickSize: symbol.tickSize ? decimalOf(symbol.tickSize) : point,
    contractSize: decimalOf(symbol.contractSize),
    minVolume: decimalOf(symbol.minVolume),
    maxVolume: decimalOf(symbol.maxVolume),
    volumeStep: decimalOf(symbol.volumeStep),
    minDistance: big(symbol.stopsLevel ?? 0)
      .times(point)
      .toFixed(),
    tradingHours: tradeSessions && offsetMinutes !== null ? tradingHours(tradeSessions, offsetMinutes) : null,
    swap: offsetMinutes === null ? undefined : toSwapTerms(symbol, point, offsetMinutes),
  };
}

export function isTradable({ contractSize, minVolume, maxVolume, volumeStep }: ProviderSymbol): boolean {
  return contractSize > 0 && minVolume >= 0 && maxVolume > 0 && volumeStep > 0;
}
