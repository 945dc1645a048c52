import { z } from 'zod';
import { instant } from '../values';
import { emptyAnswer, endpoint, pageQuery } from './endpoint';

const notificationKind = z.enum([
  'autoClose',
  'closeFailing',
  'breach',
  'lockout',
  'coolOff',
  'orderCancelled',
  'ruleBreak',
  'limitNear',
  'resetRisk',
  'unprotected',
  'protectionRestored',
  'entitlementLapsed',
  'protectionEnded',
  'displaced',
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
  summary: 'Mark a notification, and all before it, as seen',
  access: 'user',
  body: z.strictObject({ upToId: serial }),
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
