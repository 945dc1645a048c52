import type { TradeDayResult } from '@risk-guardian/core/coach';
import { conductOf, dayRecordOf, disciplineOf } from '@risk-guardian/core/discipline';
import { type ResetClock, tradingDayAt } from '@risk-guardian/core/limits';
import type { Instant } from '@risk-guardian/core/values';
import type { DayRecord, Discipline } from '@risk-guardian/core/wire';
import type { Database } from '../db/database';
import { conductEventsByDate, resultsByDay } from '../db/history';
import type { AccountGuard } from '../guard/account-guard';
import type { Guards } from '../guard/guards';
import type { Clock } from '../time/clock';
import { pacer } from '../time/pacer';
import { rememberedTradingDays } from '../time/trading-days';
import { UnwatchedDays } from './unwatched-days';

export interface DisciplineServices {
  db: Database;
  clock: Clock;
  guards: Guards;
}

/** Each date on which a trade opened or closed, with the results of its closes; and which dates were not watched. */
async function tradingSince(
  db: Database,
  accountId: string,
  clock: ResetClock,
  { from, now }: { from: Instant; now: Instant },
): Promise<{ byDate: Map<string, TradeDayResult[]>; unwatched: Set<string> }> {
  const byDate = new Map<string, TradeDayResult[]>();
  const unwatched = await UnwatchedDays.read(db, accountId, clock, now);
  const dayAt = rememberedTradingDays(clock);
  function countHeld(openAt: Instant, until: Instant): void {
    unwatched.addHeld(openAt, until);
    if (openAt >= from && !byDate.has(dayAt(openAt).date)) byDate.set(dayAt(openAt).date, []);
  }
  for await (const { day, results } of resultsByDay(db, accountId, clock, { from })) {
    byDate.set(day.date, results);
    for (const { openAt, closeAt } of results) countHeld(openAt, closeAt);
  }
  const stillOpen = await db.read
    .selectFrom('trades')
    .select('open_at as openAt')
    .where('account_id', '=', accountId)
    .where('close_at', 'is', null)
    .execute();
  for (const { openAt } of stillOpen) countHeld(openAt, now);
  return { byDate, unwatched: unwatched.dates };
}

/** Worked out from trades and events at each reading, so history that syncs late is never missing from it. */
export async function readDiscipline(
  { db, clock }: DisciplineServices,
  guard: AccountGuard,
): Promise<Discipline> {
  await guard.flush();
  const { account, rules } = guard;
  const today = tradingDayAt(clock.now(), rules).date;
  const row = await db.read
    .selectFrom('accounts')
    .select('connected_at')
    .where('id', '=', account.id)
    .executeTakeFirst();
  if (row?.connected_at == null) return disciplineOf([], today);

  const from = tradingDayAt(row.connected_at, rules).startsAt;
  const { byDate, unwatched } = await tradingSince(db, account.id, rules, { from, now: clock.now() });
  const events = await conductEventsByDate(db, account.id, rules, { from });
  const pause = pacer();
  const days: DayRecord[] = [];
  for (const date of [...new Set([...byDate.keys(), ...events.keys()])].sort()) {
    days.push(dayRecordOf(date, today, byDate.get(date) ?? [], conductOf(events.get(date) ?? [])));
    await pause();
  }
  return disciplineOf(days, today, unwatched);
}

/** One for each of a trader's accounts that has ever connected, oldest first. */
export async function readDisciplines(services: DisciplineServices, userId: string): Promise<Discipline[]> {
  const accounts = await services.db.read
    .selectFrom('accounts')
    .select('id')
    .where('user_id', '=', userId)
    .where('connected_at', 'is not', null)
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  const disciplines: Discipline[] = [];
  for (const { id } of accounts) {
    const guard = services.guards.get(id);
    if (guard) disciplines.push(await readDiscipline(services, guard));
  }
  return disciplines;
}
