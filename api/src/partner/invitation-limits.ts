import { DAY_MS, type Instant } from '@risk-guardian/core/values';
import { RequestError } from '@risk-guardian/core/wire';
import type { Queries } from '../db/database';
import type { Tables } from '../db/tables';
import { hashOf } from './links';

const INVITATIONS_A_DAY = 3;
const REFUSAL_DAYS = 30;

type Kind = Tables['invitation_log']['kind'];
const COUNTS_FOR_MS: Record<Kind, number> = { invited: DAY_MS, declined: REFUSAL_DAYS * DAY_MS };

/** The trader's address and the partner's. The limits go by these, so that signing up again does not lift them. */
interface Addresses {
  sender: string;
  recipient: string;
}

function hashesOf({ sender, recipient }: Addresses): { sender_hash: string; recipient_hash: string } {
  return { sender_hash: hashOf(sender), recipient_hash: hashOf(`${sender} ${recipient}`) };
}

export async function logInvitation(
  queries: Queries,
  addresses: Addresses,
  kind: Kind,
  at: Instant,
): Promise<void> {
  await queries
    .insertInto('invitation_log')
    .values({ ...hashesOf(addresses), kind, at })
    .execute();
}

export async function checkInvitationLimits(
  queries: Queries,
  addresses: Addresses,
  now: Instant,
): Promise<void> {
  const hashes = hashesOf(addresses);
  const logged = await queries
    .selectFrom('invitation_log')
    .selectAll()
    .where('sender_hash', '=', hashes.sender_hash)
    .execute();
  const counting = (kind: Kind): Tables['invitation_log'][] =>
    logged.filter((row) => row.kind === kind && row.at > now - COUNTS_FOR_MS[kind]);
  if (counting('declined').some((row) => row.recipient_hash === hashes.recipient_hash)) {
    throw new RequestError(
      'conflict',
      `They declined, so they cannot be invited again for ${REFUSAL_DAYS} days.`,
      ['email'],
    );
  }
  if (counting('invited').length >= INVITATIONS_A_DAY) {
    throw new RequestError(
      'rateLimited',
      `You can send ${INVITATIONS_A_DAY} invitations a day. Try again tomorrow.`,
    );
  }
}

/** Drops what no limit needs any more. */
export async function pruneInvitationLog(queries: Queries, now: Instant): Promise<void> {
  for (const [kind, countsForMs] of Object.entries(COUNTS_FOR_MS)) {
    await queries
      .deleteFrom('invitation_log')
      .where('kind', '=', kind as Kind)
      .where('at', '<=', now - countsForMs)
      .execute();
  }
}
