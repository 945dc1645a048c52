import type { NewsEvent } from '@risk-guardian/core/market';
import { DAY_MS, type Instant, MINUTE_MS, isoWeekday, minutesOfDay } from '@risk-guardian/core/values';

/** Monday first; times are UTC. */
const WEEK = [
  { time: '14:00', currency: 'USD', title: 'Factory survey' },
  { time: '07:00', currency: 'GBP', title: 'Inflation report' },
  { time: '18:00', currency: 'USD', title: 'Rate decision' },
  { time: '12:15', currency: 'EUR', title: 'Rate decision' },
  { time: '12:30', currency: 'USD', title: 'Jobs report' },
];

/** The sandbox's calendar: one event each weekday, whose title says that it is not real. */
export function madeUpNews(from: Instant, until: Instant): NewsEvent[] {
  const events: NewsEvent[] = [];
  for (let day = Math.floor(from / DAY_MS); day * DAY_MS <= until; day += 1) {
    const planned = WEEK[isoWeekday(day) - 1];
    if (!planned) continue;
    const at = day * DAY_MS + minutesOfDay(planned.time) * MINUTE_MS;
    const title = `${planned.title} (made up)`;
    if (from <= at && at <= until) events.push({ currency: planned.currency, title, impact: 'high', at });
  }
  return events;
}
