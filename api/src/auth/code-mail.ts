import { CODE_LENGTH } from '@risk-guardian/core/wire';
import type { Tables } from '../db/tables';

export type Purpose = Tables['auth_attempts']['purpose'];

export const CODE_LIFETIME_MINUTES = 10;

const WORDING: Record<Purpose, { action: string; otherwise: string }> = {
  signUp: { action: 'finish signing up', otherwise: 'ignore this mail: no account is made without the code' },
  signIn: {
    action: 'sign in',
    otherwise: 'someone knows your password. Choose a new one with "Forgot password"',
  },
  reset: { action: 'choose a new password', otherwise: 'ignore this mail: your password stays as it is' },
};

export function codeMail(purpose: Purpose, code: string): { subject: string; text: string } {
  const { action, otherwise } = WORDING[purpose];
  const isLong = code.length === CODE_LENGTH.long;
  return {
    subject: `Your Trading Risk Guardian code to ${action}`,
    text:
      `Your code is ${isLong ? code.replace(/\d{4}(?!$)/g, '$& ') : code}\n\nEnter it in the app within ${CODE_LIFETIME_MINUTES} minutes to ${action}.\n` +
      (isLong ? 'It is longer than usual because there have been many requests for this address.\n' : '') +
      `If you did not ask for it, ${otherwise}.`,
  };
}

export const ALREADY_REGISTERED_MAIL = {
  subject: 'You already have a Trading Risk Guardian account',
  text:
    'Someone asked to sign up with this address, which already has an account. Nothing has changed.\n\n' +
    'If it was you, sign in instead, or use "Forgot password" there.',
};
