import { randomUUID } from 'node:crypto';
import { countText, HOUR_MS, type Instant, MINUTE_MS } from '@risk-guardian/core/values';
import { RequestError } from '@risk-guardian/core/wire';
import type { Queries } from '../db/database';
import type { Failure } from './account-row';
import { explainFailure } from './failure-text';

const FAILURES_AN_HOUR = 5;
const RESEND_AFTER_MS = 10 * MINUTE_MS;

interface Attempt {
  userId: string;
  /** The vault's fingerprint of the credentials. */
  hash: string;
  at: Instant;
}

function waitText(waitMs: number): string {
  return countText(Math.ceil(waitMs / MINUTE_MS), 'minute');
}

/** The provider may bill each failed login, so hopeless and excessive attempts stop here. */
export async function checkAttemptAllowed(queries: Queries, { userId, hash, at }: Attempt): Promise<void> {
  const failures = await queries
    .selectFrom('connection_failures')
    .select(['attempt_hash', 'code', 'at'])
    .where('user_id', '=', userId)
    .where('at', '>', at - HOUR_MS)
    .orderBy('at', 'desc')
    .execute();

  const oldestThatCounts = failures[FAILURES_AN_HOUR - 1];
  if (oldestThatCounts) {
    throw new RequestError(
      'rateLimited',
      `${FAILURES_AN_HOUR} attempts to connect failed within an hour. Check the details in MetaTrader, and try again in ${waitText(oldestThatCounts.at + HOUR_MS - at)}.`,
    );
  }

  // The operator mends a lack of resources, after which the same details work.
  const same = failures.find(
    (failure) => failure.attempt_hash === hash && failure.code !== 'needsMoreResources',
  );
  if (same && at < same.at + RESEND_AFTER_MS) {
    const { message } = explainFailure({ code: same.code as Failure['code'] });
    throw new RequestError(
      'conflict',
      `These same details have just failed. ${message} Correct them, or try them again in ${waitText(same.at + RESEND_AFTER_MS - at)}.`,
    );
  }
}

export async function storeFailedAttempt(
  queries: Queries,
  { userId, hash, at }: Attempt,
  code: Failure['code'],
): Promise<void> {
  if (code === 'providerUnavailable') return;
  await queries
    .deleteFrom('connection_failures')
    .where('user_id', '=', userId)
    .where('at', '<=', at - HOUR_MS)
    .execute();
  await queries
    .insertInto('connection_failures')
    .values({ id: randomUUID(), user_id: userId, attempt_hash: hash, code, at })
    .execute();
}
