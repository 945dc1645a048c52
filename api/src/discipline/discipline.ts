import { conductOf, dayRecordOf, disciplineOf } from '@risk-guardian/core/discipline';
import { type ResetClock, tradingDayAt, tradingDayFinder } from '@risk-guardian/core/limits';
import type { Decimal, Instant } from '@risk-guardian/core/values';
import type { DayRecord, Discipline } from '@risk-guardian/core/wire';
import type { Database } from '../db/database';
import { closedByDay, conductEventsByDate } from '../db/history';
import type { AccountGuard } from '../guard/account-guard';
import type { Guards } from '../guard/guards';
import type { Clock } from '../time/clock';
import { pacer } from '../time/pacer';

export interface DisciplineServices {
  db: Database;
  clock: Clock;
  guards: Guards;
}

/** Each date on which a trade opened or closed, with the nets of those that closed. */
async function netsByDate(
  db: Database,
  accountId: string,
  clock: ResetClock,
  from: Instant,
): Promise<Map<string, Decimal[]>> {
  const nets = new Map<string, Decimal[]>();
  const dayAt = tradingDayFinder(clock);
  const countEntry = ({ openAt }: { openAt: Instant }): void => {
    if (openAt >= from && !nets.has(dayAt(openAt).date)) nets.set(dayAt(openAt).date, []);
  };
  for await (const { day, trades } of closedByDay(db, accountId, clock, { from })) {
    nets.set(
      day.date,
      trades.map(({ net }) => net),
    );
    trades.forEach(countEntry);
  }
  const stillOpen = await db.read
    .selectFrom('trades')
    .select('open_at as openAt')
    .where('account_id', '=', accountId)
    .where('close_at', 'is', null)
    .execute();
  stillOpen.forEach(countEntry);
  return nets;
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
  const nets = await netsByDate(db, account.id, rules, from);
  const events = await conductEventsByDate(db, account.id, rules, { from });
  const pause = pacer();
  const days: DayRecord[] = [];
  for (const date of [...new Set([...nets.keys(), ...events.keys()])].sort()) {
    days.push(dayRecordOf(date, today, nets.get(date) ?? [], conductOf(events.get(date) ?? [])));
    await pause();
  }
  return disciplineOf(days, today);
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
