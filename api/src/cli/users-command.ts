import { DAY_MS } from '@risk-guardian/core/values';
import { emailAddress } from '@risk-guardian/core/wire';
import { grant, revoke } from '../billing/grants';
import type { Database } from '../db/database';
import { systemClock } from '../time/clock';
import { withDatabase } from './operator-database';

async function userIdOf(db: Database, email: string): Promise<string> {
  const address = emailAddress.safeParse(email).data ?? email;
  const user = await db.read.selectFrom('users').select('id').where('email', '=', address).executeTakeFirst();
  if (!user)
    throw new Error(`No user has the address ${email}. They must sign up and enter their code first.`);
  return user.id;
}

export async function grantCommand(email: string, { days }: { days?: string }): Promise<void> {
  if (days !== undefined && !/^[1-9]\d{0,3}$/.test(days))
    throw new Error('--days must be a whole number, 1 to 9999.');
  const until = days === undefined ? null : systemClock.now() + Number(days) * DAY_MS;
  await withDatabase(async (db) => grant(db, await userIdOf(db, email), until));
  console.log(
    `${email} is entitled until ${until === null ? 'you revoke it' : new Date(until).toISOString()}.`,
  );
}

export async function revokeCommand(email: string): Promise<void> {
  const wasGranted = await withDatabase(async (db) =>
    revoke(db, await userIdOf(db, email), systemClock.now()),
  );
  if (!wasGranted) throw new Error(`${email} has no grant. A purchase can be cancelled only in its store.`);
  console.log(
    `The grant to ${email} has ended. Unless they have a subscription, their entitlement now lapses.`,
  );
}
