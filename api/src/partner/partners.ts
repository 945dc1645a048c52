import { DAY_MS } from '@risk-guardian/core/values';
import { type Partner, RequestError } from '@risk-guardian/core/wire';
import { randomUUID } from 'node:crypto';
import type { Queries } from '../db/database';
import { checkInWeekAt } from './check-ins';
import { newLink } from './links';
import type { PartnerServices } from './ports';
import { invitationMail } from './wording';

const INVITATIONS_A_DAY = 3;
const REFUSAL_DAYS = 30;

export async function partnerOf({ db }: PartnerServices, userId: string): Promise<Partner | null> {
  const row = await db.read
    .selectFrom('partners')
    .select(['email', 'status', 'invited_at as invitedAt', 'last_check_in_at as lastCheckInAt'])
    .where('user_id', '=', userId)
    .where('status', '!=', 'removed')
    .$narrowType<{ status: Partner['status'] }>()
    .executeTakeFirst();
  return row ?? null;
}

async function endPartnership(queries: Queries, userId: string): Promise<void> {
  const theirs = queries.selectFrom('partners').select('id').where('user_id', '=', userId);
  await queries.deleteFrom('partner_links').where('partner_id', 'in', theirs).execute();
  await queries.updateTable('partners').set({ status: 'removed' }).where('user_id', '=', userId).execute();
}

export function remove({ db }: PartnerServices, userId: string): Promise<void> {
  return db.write((queries) => endPartnership(queries, userId));
}

/** Counts invitations in the database, so that a restart does not lift the limit. */
async function checkMayInvite(queries: Queries, userId: string, email: string, now: number): Promise<void> {
  const earlier = await queries.selectFrom('partners').selectAll().where('user_id', '=', userId).execute();
  if (earlier.some(({ status }) => status === 'invited' || status === 'accepted')) {
    throw new RequestError('conflict', 'You already have a partner. Remove them before inviting another.');
  }
  const refusedSince = now - REFUSAL_DAYS * DAY_MS;
  if (
    earlier.some((row) => row.email === email && row.declined_at !== null && row.declined_at > refusedSince)
  ) {
    throw new RequestError(
      'conflict',
      `They declined, so they cannot be invited again for ${REFUSAL_DAYS} days.`,
      ['email'],
    );
  }
  if (earlier.filter(({ invited_at }) => invited_at > now - DAY_MS).length >= INVITATIONS_A_DAY) {
    throw new RequestError(
      'rateLimited',
      `You can send ${INVITATIONS_A_DAY} invitations a day. Try again tomorrow.`,
    );
  }
}

export async function invite(services: PartnerServices, userId: string, email: string): Promise<Partner> {
  const { db, clock, outbox } = services;
  const now = clock.now();
  await db.write(async (queries) => {
    const trader = await queries
      .selectFrom('users')
      .select('email')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    if (trader.email === email)
      throw new RequestError('invalid', 'Invite someone other than yourself.', ['email']);
    await checkMayInvite(queries, userId, email, now);
    await endPartnership(queries, userId);
    const id = randomUUID();
    await queries
      .insertInto('partners')
      .values({ id, user_id: userId, email, status: 'invited', invited_at: now })
      .execute();
    const link = await newLink(queries, id, services.publicUrl());
    await outbox.addMail(queries, { userId, to: email, ...invitationMail(trader.email, link) });
  });
  outbox.wake();
  return { email, status: 'invited', invitedAt: now, lastCheckInAt: null };
}

export async function accept({ db, clock }: PartnerServices, partnerId: string): Promise<void> {
  await db.write((queries) =>
    queries
      .updateTable('partners')
      .set({ status: 'accepted', next_week: checkInWeekAt(clock.now()) })
      .where('id', '=', partnerId)
      .where('status', '=', 'invited')
      .execute(),
  );
}

export async function decline({ db, clock }: PartnerServices, partnerId: string): Promise<void> {
  await db.write((queries) =>
    queries
      .updateTable('partners')
      .set({ status: 'declined', declined_at: clock.now() })
      .where('id', '=', partnerId)
      .where('status', 'in', ['invited', 'accepted'])
      .execute(),
  );
}

/** Drops the addresses of removed partners once no limit needs them. */
export async function forgetRemoved({ db, clock }: PartnerServices): Promise<void> {
  await db.write((queries) =>
    queries
      .deleteFrom('partners')
      .where('status', '=', 'removed')
      .where((row) =>
        row(row.fn.coalesce('declined_at', 'invited_at'), '<', clock.now() - REFUSAL_DAYS * DAY_MS),
      )
      .execute(),
  );
}
