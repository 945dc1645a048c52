import { hash, randomBytes } from 'node:crypto';
import type { Queries } from '../db/database';
import type { Tables } from '../db/tables';

export const LINK_PATH = '/check-in';

export const hashOf = (text: string): string => hash('sha256', text, 'base64url');

export interface LinkedPartner extends Pick<Tables['partners'], 'id' | 'user_id' | 'email' | 'status'> {
  traderEmail: string;
}

export async function newLink(queries: Queries, partnerId: string, publicUrl: string): Promise<string> {
  // Hex, since mail programs cut a link that ends in a hyphen or an underscore.
  const token = randomBytes(20).toString('hex');
  await queries
    .insertInto('partner_links')
    .values({ token_hash: hashOf(token), partner_id: partnerId })
    .execute();
  return `${publicUrl}${LINK_PATH}/${token}`;
}

export function partnerBehind(queries: Queries, token: string): Promise<LinkedPartner | undefined> {
  return queries
    .selectFrom('partner_links')
    .innerJoin('partners', 'partners.id', 'partner_id')
    .innerJoin('users', 'users.id', 'partners.user_id')
    .select(['partners.id', 'user_id', 'partners.email', 'status', 'users.email as traderEmail'])
    .where('token_hash', '=', hashOf(token))
    .executeTakeFirst();
}
