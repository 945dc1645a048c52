import { z } from 'zod';
import { instant } from '../values';
import { emptyAnswer, endpoint, pageQuery } from './endpoint';

/** Worst first: money lost, then money at risk, then warnings, then good news. */
const notificationKind = z.enum([
  'breach',
  'closeFailing',
  'autoClose',
  'protectionEnded',
  'displaced',
  'unprotected',
  'notFlat',
  'outage',
  'stopOverridden',
  'entitlementLapsed',
  'lockout',
  'ruleBreak',
  'coolOff',
  'limitNear',
  'resetRisk',
  'flatSoon',
  'limitUsed',
  'stopSet',
  'orderCancelled',
  'passed',
  'closeCompleted',
  'protectionRestored',
  'linkRestored',
]);
export type NotificationKind = z.output<typeof notificationKind>;

/** A user's notifications are numbered from 1, in the order they were made. */
const serial = z.string().regex(/^\d{1,15}$/, 'must be a notification’s id');

export const notification = z.object({
  id: z.string(),
  kind: notificationKind,
  accountId: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  at: instant,
  isUrgent: z.boolean(),
  isSeen: z.boolean(),
});
export type Notification = z.output<typeof notification>;

/** Sorts the most severe kind to the front, and within a kind the newest. */
export function worstFirst(
  a: Pick<Notification, 'kind' | 'id'>,
  b: Pick<Notification, 'kind' | 'id'>,
): number {
  const kinds = notificationKind.options;
  return kinds.indexOf(a.kind) - kinds.indexOf(b.kind) || Number(b.id) - Number(a.id);
}

export const listNotifications = endpoint({
  method: 'GET',
  path: '/notifications',
  summary: 'Every alert made for the user, newest first',
  access: 'user',
  query: pageQuery.extend({ cursor: serial.optional(), only: z.literal('unseen').optional() }),
  response: z.object({
    notifications: z.array(notification),
    unseenCount: z.number(),
    nextCursor: z.string().nullable(),
  }),
});

export const markNotificationsSeen = endpoint({
  method: 'POST',
  path: '/notifications/seen',
  summary: 'Mark as seen the notifications in `ids`, or `upToId` and all before it',
  access: 'user',
  body: z
    .strictObject({ ids: z.array(serial).min(1).max(200).optional(), upToId: serial.optional() })
    .refine(({ ids, upToId }) => (ids === undefined) !== (upToId === undefined), 'give either ids or upToId'),
  response: emptyAnswer,
});

export const registerDevice = endpoint({
  method: 'PUT',
  path: '/devices/current',
  summary: 'Store this session’s push token. Signing out forgets it',
  access: 'user',
  body: z.strictObject({
    platform: z.enum(['ios', 'android', 'web']),
    token: z
      .string()
      .max(1024)
      .regex(/^[\x21-\x7e]+$/, 'must be printable ASCII without spaces'),
  }),
  response: emptyAnswer,
});
