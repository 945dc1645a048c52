import type { Instant } from '@risk-guardian/core/values';
import type { Database } from '../db/database';
import { operatorGrant, storeSubscription } from './subscription';

// These only store. A running server notices within seconds, and tells the trader of a lapse.

export async function grant(db: Database, userId: string, until: Instant | null): Promise<void> {
  await db.write((queries) => storeSubscription(queries, operatorGrant(userId, until)));
}

/** Answers whether there was a grant to end. What the trader bought is left alone. */
export async function revoke(db: Database, userId: string, now: Instant): Promise<boolean> {
  const result = await db.write((queries) =>
    queries
      .updateTable('subscriptions')
      .set({ is_active: 0, expires_at: now, check_at: null })
      .where('source', '=', 'operator')
      .where('reference', '=', userId)
      .where('is_active', '=', 1)
      .executeTakeFirst(),
  );
  return result.numUpdatedRows > 0n;
}
