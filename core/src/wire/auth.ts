import { z } from 'zod';
import { timeZone } from '../values';
import { emptyAnswer, endpoint, id } from './endpoint';

export const emailAddress = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: 'must be at most 254 characters', abort: true })
  .regex(z.regexes.email, 'must look like name@example.com');

/** A password to check. It is never trimmed. */
export const givenPassword = z.string().min(1, 'is required').max(256, 'must be at most 256 characters');

export const MIN_PASSWORD_LENGTH = 10;
export const newPassword = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `must be at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(256, 'must be at most 256 characters');

/** A code is long while its address gets more requests than its owner would make. */
export const CODE_LENGTH = { usual: 6, long: 12 } as const;

/** Spaces and hyphens, as in a pasted "123 456", are dropped. */
export const mailedCode = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^(\d{6}|\d{12})$/, 'must be all the digits from the e-mail');

const attempt = z.object({
  /**
   * Names the request that a code was mailed for. Sent back with the code, it keeps a stranger's wrong codes from
   * counting against the request, and a stranger's request from being accepted in its place. A long code needs it.
   */
  attemptId: id,
  /** A long code is mailed once in five minutes at most, so the one to enter may already be in the mailbox. */
  codeLength: z.number().default(CODE_LENGTH.usual),
});
const signedIn = z.object({ token: z.string() });
const codeEntry = z.strictObject({ email: emailAddress, code: mailedCode, attemptId: id.optional() });

export const signUp = endpoint({
  method: 'POST',
  path: '/auth/signup',
  summary: 'Start signing up. A code is mailed; the answer is the same for an address in use',
  access: 'public',
  status: 202,
  body: z.strictObject({ email: emailAddress, password: newPassword, resetTimezone: timeZone.optional() }),
  response: attempt,
});

export const signIn = endpoint({
  method: 'POST',
  path: '/auth/login',
  summary:
    'Start signing in. A code is mailed; a wrong address or password is `wrongPassword`, or with a long code gets no mail',
  access: 'public',
  status: 202,
  body: z.strictObject({ email: emailAddress, password: givenPassword }),
  response: attempt,
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/auth/verify',
  summary: 'Finish signing up or in. A code lasts 10 minutes and 5 tries; a wrong one is `invalid`',
  access: 'public',
  body: codeEntry,
  response: signedIn,
});

export const resendCode = endpoint({
  method: 'POST',
  path: '/auth/resend',
  summary: 'Mail a new code in place of the last, within an hour of the first request',
  access: 'public',
  status: 202,
  body: z.strictObject({ email: emailAddress, attemptId: id }),
  response: emptyAnswer,
});

export const forgotPassword = endpoint({
  method: 'POST',
  path: '/auth/forgot',
  summary: 'Mail a code for choosing a new password. The answer is the same for an unknown address',
  access: 'public',
  status: 202,
  body: z.strictObject({ email: emailAddress }),
  response: attempt,
});

export const resetPassword = endpoint({
  method: 'POST',
  path: '/auth/reset',
  summary: 'Set a new password with a mailed code. It signs in, and signs every other device out',
  access: 'public',
  body: codeEntry.extend({ password: newPassword }),
  response: signedIn,
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End this session, and its pushes',
  access: 'user',
  response: emptyAnswer,
});
