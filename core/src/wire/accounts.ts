import { z } from 'zod';
import { platform } from '../market';
import { instant } from '../values';
import { connectionFailure } from './connection';
import { accountParams, emptyAnswer, endpoint, id } from './endpoint';
import { guardView } from './guard-view';

/**
 * `connecting`: its terminal is being made. `deployed`: the terminal exists, and the account has not been read yet.
 * `disconnected`: the link is down and comes back by itself, or protection ended with the subscription.
 * `failed`: it stays down until the trader acts.
 */
const accountStatus = z.enum(['connecting', 'deployed', 'connected', 'failed', 'disconnected']);
export type AccountStatus = z.output<typeof accountStatus>;

const explainedFailure = z.object({
  code: z.enum([...connectionFailure.shape.code.options, 'masterPasswordNeeded', 'investorPassword']),
  message: z.string(),
  nextStep: z.string(),
  /** Server names like the one given, for `unknownServer`. */
  suggestions: z.array(z.string()),
});
export type ExplainedFailure = z.output<typeof explainedFailure>;

export const accountView = z.object({
  id: z.string(),
  /** For headers, alerts and mail: the trader's own, or else its firm, size and phase. */
  name: z.string().default(''),
  customName: z.string().nullable().default(null),
  platform,
  server: z.string(),
  login: z.string(),
  firm: z.object({ id: z.string(), name: z.string() }).nullable(),
  status: accountStatus,
  /** Set while the status is `failed`. */
  failure: explainedFailure.nullable(),
  /** A new password for a working account: it is being tried on a second terminal, or was not taken. The old one holds. */
  newPassword: z
    .discriminatedUnion('status', [
      z.object({ status: z.literal('checking') }),
      z.object({ status: z.literal('refused'), failure: explainedFailure }),
    ])
    .nullable()
    .default(null),
  /** When the broker was first read. Null for an account that has never connected. */
  connectedAt: instant.nullable(),
  ...guardView.shape,
});
export type AccountView = z.output<typeof accountView>;

const NO_CONTROL_CHARACTERS = /^\P{Cc}*$/u;

const brokerPassword = z
  .string()
  .min(1, 'Enter the account’s password')
  .max(128, 'A password has at most 128 characters')
  .regex(NO_CONTROL_CHARACTERS, 'A password cannot hold line breaks or tabs');

const accountName = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(40, 'A name has at most 40 characters')
  .regex(NO_CONTROL_CHARACTERS, 'A name cannot hold line breaks or tabs');

const firmChoice = {
  firmId: id.nullish(),
  /** Needed where the firm forbids hosted access. */
  acknowledgesHostedAccess: z.boolean().optional(),
};

export const connectionRequest = z.strictObject({
  platform,
  server: z
    .string()
    .trim()
    .min(1, 'Enter the server’s name as MetaTrader shows it')
    .max(100, 'A server’s name has at most 100 characters')
    .regex(NO_CONTROL_CHARACTERS, 'A server’s name cannot hold line breaks or tabs'),
  login: z
    .string()
    .trim()
    .regex(/^\d{1,20}$/, 'A login is the account’s number, in digits only'),
  password: brokerPassword,
  name: accountName.nullish(),
  ...firmChoice,
  /** A failed account that never connected, which this request corrects. It is removed. */
  replaces: id.nullish(),
});
export type ConnectionRequest = z.output<typeof connectionRequest>;

// Reading and removing need no entitlement, so that a lapsed trader can still see and close positions.

export const listAccounts = endpoint({
  method: 'GET',
  path: '/accounts',
  summary: 'The trader’s broker accounts, oldest first',
  access: 'user',
  response: z.object({ accounts: z.array(accountView) }),
});

export const getAccount = endpoint({
  method: 'GET',
  path: '/accounts/:accountId',
  summary: 'One account: its connection, figures, rules, positions and lockouts',
  access: 'user',
  params: accountParams,
  response: accountView,
});

export const connectAccount = endpoint({
  method: 'POST',
  path: '/accounts',
  summary: 'Start connecting a broker account. For a failed account of the same server and login, try again',
  access: 'entitled',
  status: 201,
  body: connectionRequest,
  response: accountView,
});

/** What is left out stays, and null clears it. */
const accountChange = z.strictObject({ name: accountName.nullish(), ...firmChoice });
export type AccountChange = z.output<typeof accountChange>;

export const updateAccount = endpoint({
  method: 'PATCH',
  path: '/accounts/:accountId',
  summary: 'Rename an account or change its firm. Its rules stay',
  access: 'user',
  params: accountParams,
  body: accountChange,
  response: accountView,
});

const passwordChange = z.strictObject({
  password: brokerPassword,
  /** With `master`, an investor password does not replace a password that works. */
  kind: z.enum(['master', 'investor']).optional(),
});
export type PasswordChange = z.output<typeof passwordChange>;

export const changeBrokerPassword = endpoint({
  method: 'PUT',
  path: '/accounts/:accountId/password',
  summary:
    'Reconnect with another broker password. One that works stays until the broker has accepted the new one',
  access: 'user',
  status: 202,
  params: accountParams,
  body: passwordChange,
  response: accountView,
});

export const removeAccount = endpoint({
  method: 'DELETE',
  path: '/accounts/:accountId',
  summary: 'Disconnect an account and delete its records. Refused while its rules are locked',
  access: 'user',
  params: accountParams,
  response: emptyAnswer,
});
