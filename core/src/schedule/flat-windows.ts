import type { NewsEvent, SymbolSpec } from '../market';
import type { RuleSet } from '../rules';
import { type Instant, MINUTE_MS } from '../values';
import { blackoutsOf, eventsAffecting } from './blackouts';
import { longBreaksFrom } from './long-breaks';

export type FlatReason = 'news' | 'marketBreak';
export type FlatRules = Pick<RuleSet, 'flatBeforeNews' | 'flatBeforeBreaks' | 'newsBlackoutMinutes'>;
type Listing = Pick<SymbolSpec, 'baseCurrency' | 'profitCurrency' | 'tradingHours'>;

/** How long before a blackout or a break its window starts. */
export const FLAT_LEAD_MS: Record<FlatReason, number> = { news: MINUTE_MS, marketBreak: 15 * MINUTE_MS };
/** How long before the window holders are told. */
const NOTICE_MS: Record<FlatReason, number> = { news: 15 * MINUTE_MS, marketBreak: 45 * MINUTE_MS };

/** A time in which a symbol must not be held. `until` is the first instant after it. */
export interface FlatWindow {
  /** Of windows that overlap, the earliest one's. */
  reason: FlatReason;
  noticeAt: Instant;
  from: Instant;
  until: Instant;
  events: NewsEvent[];
}

function windowBefore(reason: FlatReason, start: Instant, until: Instant, events: NewsEvent[]): FlatWindow {
  const from = start - FLAT_LEAD_MS[reason];
  return { reason, noticeAt: from - NOTICE_MS[reason], from, until, events };
}

function merged(windows: readonly FlatWindow[]): FlatWindow[] {
  const joined: FlatWindow[] = [];
  for (const window of [...windows].sort((first, second) => first.from - second.from)) {
    const last = joined.at(-1);
    if (last && window.from < last.until) {
      last.noticeAt = Math.min(last.noticeAt, window.noticeAt);
      last.until = Math.max(last.until, window.until);
      last.events = [...last.events, ...window.events];
    } else joined.push({ ...window });
  }
  return joined;
}

/** `events` are those that affect the symbol, oldest first. */
export function newsWindows(rules: FlatRules, events: readonly NewsEvent[]): FlatWindow[] {
  if (!rules.flatBeforeNews) return [];
  return merged(
    blackoutsOf(events, rules.newsBlackoutMinutes).map((blackout) =>
      windowBefore('news', blackout.from, blackout.until + 1, blackout.events),
    ),
  );
}

/** Those that have not ended by `now`. */
export function breakWindows(
  rules: FlatRules,
  symbol: Pick<SymbolSpec, 'tradingHours'>,
  now: Instant,
): FlatWindow[] {
  if (!rules.flatBeforeBreaks) return [];
  return merged(
    longBreaksFrom(now, symbol).map(({ from, until }) => windowBefore('marketBreak', from, until, [])),
  );
}

export function windowAt(windows: readonly FlatWindow[], at: Instant): FlatWindow | null {
  return windows.find(({ from, until }) => from <= at && at < until) ?? null;
}

/** A symbol's windows that have not ended, soonest first, with those that overlap as one. `events` may be any currency's. */
export function flatWindows(
  rules: FlatRules,
  symbol: Listing,
  events: readonly NewsEvent[],
  now: Instant,
): FlatWindow[] {
  const news = newsWindows(rules, eventsAffecting(symbol, events));
  return merged([...news, ...breakWindows(rules, symbol, now)]).filter(({ until }) => until > now);
}
