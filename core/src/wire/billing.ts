import { z } from 'zod';
import { decimal, instant } from '../values';
import { endpoint } from './endpoint';

export const planId = z.enum(['monthly', 'yearly']);
export type PlanId = z.output<typeof planId>;

export const appStore = z.enum(['apple', 'google']);
export type AppStore = z.output<typeof appStore>;

const plan = z.object({
  id: planId,
  /** The same in both stores. */
  productId: z.string(),
  /** Price and trial are local billing's. With the stores they are null, and the store states its own. */
  price: z.object({ amount: decimal, currency: z.string() }).nullable(),
  /** Null too once the trader has had their trial. */
  trialDays: z.number().nullable(),
});
export type Plan = z.output<typeof plan>;

const entitlement = z.object({
  active: z.boolean(),
  /** Of the subscription that counts, or else of the last one. Null for a trader who never had one. */
  source: z.enum(['local', 'apple', 'google', 'operator']).nullable(),
  planId: planId.nullable(),
  isTrial: z.boolean(),
  /** The end of the paid period or trial. Null for a grant without an end. */
  expiresAt: instant.nullable(),
  willRenew: z.boolean(),
  /** Not active, but the store may revive it: on hold, paused or in billing retry. Buying again would pay twice. */
  isOnHold: z.boolean().default(false),
  /** After a lapse, protection ends at each account's first reset with nothing open, and at this time at the latest. */
  protectionEndsBy: instant.nullable(),
});
export type Entitlement = z.output<typeof entitlement>;

/** `token` is Apple's signed transaction (JWS), or Google's purchase token. */
const storeReceipt = z.strictObject({
  store: appStore,
  token: z
    .string()
    .max(16_384, { abort: true })
    .regex(/^[\w-][\w.-]*$/, 'is not a store’s purchase token'),
});
export type StoreReceipt = z.output<typeof storeReceipt>;

export const listPlans = endpoint({
  method: 'GET',
  path: '/billing/plans',
  summary: 'The plans on sale, and how they are paid for',
  access: 'user',
  response: z.object({
    /** `local` takes no money, and exists outside live mode only. */
    billing: z.enum(['local', 'stores']),
    /** The stores whose purchases this server can verify. */
    stores: z.array(appStore),
    /** Give it to the store with a purchase, as Apple's `appAccountToken` or Google's `obfuscatedAccountId`. */
    buyerToken: z.string(),
    plans: z.array(plan),
  }),
});

export const getEntitlement = endpoint({
  method: 'GET',
  path: '/billing/entitlement',
  summary: 'Whether the trader’s subscription is active',
  access: 'user',
  response: entitlement,
});

export const recordPurchase = endpoint({
  method: 'POST',
  path: '/billing/purchases',
  summary: 'Buy a plan with local billing, or verify a purchase made in a store',
  access: 'user',
  body: z.strictObject({ planId, receipt: storeReceipt.optional() }),
  response: entitlement,
});

export const restorePurchases = endpoint({
  method: 'POST',
  path: '/billing/restore',
  summary: 'Verify the purchases that the phone’s store account holds, and recheck those already known',
  access: 'user',
  body: z.strictObject({ receipts: z.array(storeReceipt).max(4).optional() }),
  response: entitlement,
});

export const endLocalSubscription = endpoint({
  method: 'DELETE',
  path: '/billing/local-subscription',
  summary: 'End a trial or subscription of local billing now, to try what a lapse does',
  access: 'user',
  response: entitlement,
});
