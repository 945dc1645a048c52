import { z } from 'zod';
import { instant } from '../values';
import { emailAddress } from './auth';
import { emptyAnswer, endpoint } from './endpoint';

const partner = z.object({
  email: z.string(),
  /** `undeliverable`: the mail server refused the address, or would not take the invitation for three days. */
  status: z.enum(['invited', 'accepted', 'declined', 'undeliverable']),
  invitedAt: instant,
  lastCheckInAt: instant.nullable(),
});
export type Partner = z.output<typeof partner>;

export const partnerInvitation = z.strictObject({ email: emailAddress });

export const getPartner = endpoint({
  method: 'GET',
  path: '/partner',
  summary: 'The accountability partner, if there is one',
  access: 'user',
  response: z.object({ partner: partner.nullable() }),
});

export const invitePartner = endpoint({
  method: 'POST',
  path: '/partner',
  summary: 'Invite an accountability partner by e-mail: one at a time, and three invitations a day at most',
  access: 'entitled',
  status: 201,
  body: partnerInvitation,
  response: z.object({ partner }),
});

export const removePartner = endpoint({
  method: 'DELETE',
  path: '/partner',
  summary: 'Remove the partner, whose links stop working',
  access: 'user',
  response: emptyAnswer,
});
