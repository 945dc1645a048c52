import { reviewSession } from '@risk-guardian/core/coach';
import { conductOf } from '@risk-guardian/core/discipline';
import { type AnswerOf, RequestError, type SessionReview, type listReviews } from '@risk-guardian/core/wire';
import type { Database } from '../db/database';
import { resultsByDay, conductEventsByDate } from '../db/history';
import type { AccountGuard } from '../guard/account-guard';

const REVIEWS_A_PAGE = 7;

export async function reviewsPage(
  db: Database,
  guard: AccountGuard,
  { cursor, limit = REVIEWS_A_PAGE }: { cursor?: string | undefined; limit?: number | undefined },
): Promise<AnswerOf<typeof listReviews>> {
  if (cursor !== undefined && !/^\d{1,15}$/.test(cursor)) {
    throw new RequestError('invalid', 'cursor must be the nextCursor of an earlier page', ['cursor']);
  }
  const { id } = guard.account;
  const { rules, currency, serverTime } = guard.view();
  const reviews: SessionReview[] = [];
  const span = cursor === undefined ? {} : { until: Number(cursor) };
  for await (const { day, results } of resultsByDay(db, id, rules, span)) {
    if (reviews.length === limit) return { reviews, nextCursor: String(day.resetsAt) };
    const events = await conductEventsByDate(db, id, rules, { from: day.startsAt, until: day.resetsAt });
    const conduct = conductOf(events.get(day.date) ?? []);
    const session = {
      date: day.date,
      isOngoing: serverTime < day.resetsAt,
      startsAt: day.startsAt,
      results,
      conduct,
    };
    reviews.push(reviewSession(session, rules, currency ?? ''));
  }
  return { reviews, nextCursor: null };
}
