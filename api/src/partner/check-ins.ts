import { daysAfter, mondayOf } from '@risk-guardian/core/discipline';
import { HOUR_MS, type Instant } from '@risk-guardian/core/values';
import { newLink } from './links';
import type { PartnerServices } from './ports';
import { checkInMail } from './wording';

/** By noon UTC on Monday, Sunday is over in every zone. */
const WEEK_TURNS_AFTER_MS = 12 * HOUR_MS;
const SLICE_ROWS = 100;

interface DuePartner {
  id: string;
  userId: string;
  to: string;
  traderEmail: string;
}

/** The Monday of the week that is still running, as far as check-ins go. */
export function checkInWeekAt(now: Instant): string {
  return mondayOf(new Date(now - WEEK_TURNS_AFTER_MS).toISOString().slice(0, 10));
}

/** The mail and the mark that it was sent are one write, so neither a restart nor a second run can repeat it. */
async function checkIn(
  services: PartnerServices,
  { id, userId, to, traderEmail }: DuePartner,
  week: string,
): Promise<void> {
  const { db, clock, outbox } = services;
  // Nobody was watching a lapsed trader's week, so a grade for it would be made up.
  const accounts = services.isEntitled(userId) ? await services.disciplinesOf(userId) : null;
  // An account that resets late in the morning may still be in last week.
  if (accounts?.some(({ today }) => today < week)) return;
  await db.write(async (queries) => {
    const { numUpdatedRows } = await queries
      .updateTable('partners')
      .set({ next_week: week, ...(accounts && { last_check_in_at: clock.now() }) })
      .where('id', '=', id)
      .where('status', '=', 'accepted')
      .where('next_week', '<', week)
      .executeTakeFirst();
    if (numUpdatedRows === 0n || !accounts) return;
    const link = await newLink(queries, id, services.publicUrl());
    await outbox.addMail(queries, {
      userId,
      partnerId: id,
      to,
      ...checkInMail(traderEmail, daysAfter(week, -7), accounts, link),
    });
  });
  outbox.wake();
}

/** Sends last week's check-in to each partner who has not had it. One at a time, so ticks pass between any two. */
export async function sendCheckIns(services: PartnerServices, stopped: AbortSignal): Promise<void> {
  const { db, clock, log } = services;
  const week = checkInWeekAt(clock.now());
  let due: DuePartner[] = [];
  do {
    due = await db.read
      .selectFrom('partners')
      .innerJoin('users', 'users.id', 'partners.user_id')
      .select(['partners.id', 'user_id as userId', 'partners.email as to', 'users.email as traderEmail'])
      .where('status', '=', 'accepted')
      .where('next_week', '<', week)
      .where('partners.id', '>', due.at(-1)?.id ?? '')
      .orderBy('partners.id')
      .limit(SLICE_ROWS)
      .execute();
    for (const partner of due) {
      if (stopped.aborted) return;
      await checkIn(services, partner, week).catch((error: unknown) =>
        log.error(
          { err: error, userId: partner.userId },
          'A weekly check-in failed, and will be tried again',
        ),
      );
    }
  } while (due.length === SLICE_ROWS);
}
