import { z } from 'zod';
import { instant, timeZone } from '../values';
import { givenPassword } from './auth';
import { emptyAnswer, endpoint } from './endpoint';

/** Alerts always show in the app, whatever is set here. */
const preferences = z.strictObject({
  resetTimezone: timeZone,
  notifyByPush: z.boolean(),
  /** Only urgent alerts are mailed: an auto-close, a close that keeps failing, lost protection. */
  notifyByEmail: z.boolean(),
});

const userProfile = z.object({
  id: z.string(),
  email: z.string(),
  createdAt: instant,
  entitlementActive: z.boolean(),
  ...preferences.shape,
});
export type UserProfile = z.output<typeof userProfile>;

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in user',
  access: 'user',
  response: userProfile,
});

export const editMe = endpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Change settings. A new zone moves the reset of each unlocked account that followed the old one',
  access: 'user',
  body: preferences.partial(),
  response: userProfile.extend({
    /** The accounts whose reset stayed where it was, when the zone changed. */
    unmovedAccounts: z.array(
      z.object({
        accountId: z.string(),
        label: z.string(),
        reason: z.enum(['locked', 'ownClock', 'wouldClose']),
      }),
    ),
  }),
});

export const deleteMe = endpoint({
  method: 'POST',
  path: '/me/delete',
  summary:
    'Disconnect every broker account and delete the user with all records, also while rules are locked',
  access: 'user',
  body: z.strictObject({ password: givenPassword }),
  response: emptyAnswer,
});
