import { z } from 'zod';
import { type NewsEvent, type SymbolSpec, newsEvent } from '../market';
import { type Instant, MINUTE_MS, instant } from '../values';

/** Both edges are inside it. */
export const blackout = z.object({ from: instant, until: instant, events: z.array(newsEvent) });
export type Blackout = z.output<typeof blackout>;

/** How calendars mark a summit or the like. */
const EVERY_CURRENCY = 'ALL';

type Currencies = Pick<SymbolSpec, 'baseCurrency' | 'profitCurrency'>;

/** Whether an event blocks a symbol, by the currencies that the broker gives it. */
export function affects({ currency }: NewsEvent, { baseCurrency, profitCurrency }: Currencies): boolean {
  return currency === baseCurrency || currency === profitCurrency || currency === EVERY_CURRENCY;
}

export function eventsAffecting(symbol: Currencies, events: readonly NewsEvent[]): NewsEvent[] {
  return events.filter((event) => affects(event, symbol));
}

/** The blackouts of high-impact events, given oldest first. Those that overlap are one. */
export function blackoutsOf(events: readonly NewsEvent[], minutes: number | null): Blackout[] {
  if (minutes === null) return [];
  const blackouts: Blackout[] = [];
  for (const event of events) {
    const [from, until] = [event.at - minutes * MINUTE_MS, event.at + minutes * MINUTE_MS];
    const last = blackouts.at(-1);
    if (last && from <= last.until) {
      last.until = until;
      last.events.push(event);
    } else blackouts.push({ from, until, events: [event] });
  }
  return blackouts;
}

export function blackoutAt(
  events: readonly NewsEvent[],
  minutes: number | null,
  at: Instant,
): Blackout | null {
  return blackoutsOf(events, minutes).find(({ from, until }) => from <= at && at <= until) ?? null;
}

/** The blackout under way and those that begin before `before`, such as the end of tomorrow. */
export function upcomingBlackouts(
  events: readonly NewsEvent[],
  minutes: number | null,
  now: Instant,
  before: Instant,
): Blackout[] {
  return blackoutsOf(events, minutes).filter(({ from, until }) => until >= now && from < before);
}

const MOST_EVENTS_NAMED = 2;

/** Such as "CPI (USD), Retail Sales (USD) and 2 more". */
export function eventsText(events: readonly NewsEvent[]): string {
  const named = events.slice(0, MOST_EVENTS_NAMED).map(({ title, currency }) => `${title} (${currency})`);
  const more = events.length - named.length;
  return more > 0 ? `${named.join(', ')} and ${more} more` : named.join(' and ');
}
