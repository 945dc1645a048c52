import { type Partner, RequestError } from '@risk-guardian/core/wire';
import { randomUUID } from 'node:crypto';
import type { Queries } from '../db/database';
import { checkInWeekAt } from './check-ins';
import { checkInvitationLimits, logInvitation } from './invitation-limits';
import { type LinkedPartner, newLink } from './links';
import type { PartnerServices } from './ports';
import { invitationMail } from './wording';

export async function partnerOf(queries: Queries, userId: string): Promise<Partner | null> {
  const row = await queries
    .selectFrom('partners')
    .select(['email', 'status', 'invited_at as invitedAt', 'last_check_in_at as lastCheckInAt'])
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return row ?? null;
}

/** Their links, and any mail to them that is still waiting, go with the row. */
async function endPartnership(queries: Queries, userId: string): Promise<void> {
  await queries.deleteFrom('partners').where('user_id', '=', userId).execute();
}

export function remove({ db }: PartnerServices, userId: string): Promise<void> {
  return db.write((queries) => endPartnership(queries, userId));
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
    const status = (await partnerOf(queries, userId))?.status;
    if (status === 'invited' || status === 'accepted') {
      throw new RequestError('conflict', 'You already have a partner. Remove them before inviting another.');
    }
    const addresses = { sender: trader.email, recipient: email };
    await checkInvitationLimits(queries, addresses, now);
    await logInvitation(queries, addresses, 'invited', now);
    await endPartnership(queries, userId);
    const id = randomUUID();
    await queries
      .insertInto('partners')
      .values({ id, user_id: userId, email, status: 'invited', invited_at: now })
      .execute();
    const link = await newLink(queries, id, services.publicUrl());
    await outbox.addMail(queries, {
      userId,
      partnerId: id,
      to: email,
      ...invitationMail(trader.email, link),
    });
  });
  outbox.wake();
  return { email, status: 'invited', invitedAt: now, lastCheckInAt: null };
}

export async function accept({ db, clock }: PartnerServices, { id }: LinkedPartner): Promise<void> {
  await db.write((queries) =>
    queries
      .updateTable('partners')
      .set({ status: 'accepted', next_week: checkInWeekAt(clock.now()) })
      .where('id', '=', id)
      .where('status', 'in', ['invited', 'undeliverable'])
      .execute(),
  );
}

export async function decline(
  { db, clock }: PartnerServices,
  { id, email, traderEmail }: LinkedPartner,
): Promise<void> {
  await db.write(async (queries) => {
    const { numUpdatedRows } = await queries
      .updateTable('partners')
      .set({ status: 'declined' })
      .where('id', '=', id)
      .where('status', '!=', 'declined')
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return;
    await queries.deleteFrom('outbox').where('partner_id', '=', id).execute();
    await logInvitation(queries, { sender: traderEmail, recipient: email }, 'declined', clock.now());
  });
}

/** For an invitation that the outbox has given up on. */
export async function markUndeliverable(queries: Queries, partnerId: string): Promise<void> {
  await queries
    .updateTable('partners')
    .set({ status: 'undeliverable' })
    .where('id', '=', partnerId)
    .where('status', '=', 'invited')
    .execute();
}
