import { readFile } from 'node:fs/promises';
import { androidpublisher, type androidpublisher_v3, auth } from '@googleapis/androidpublisher';
import { z } from 'zod';
import type { Clock } from '../time/clock';
import { planOfProduct } from './plans';
import type { Store, StoreStanding } from './store';

export interface GoogleSettings {
  packageName: string;
  serviceAccountFile: string;
}

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** A bad token, and one that expired too long ago. Any other refusal may be the fault of our own settings. */
const NO_SUCH_PURCHASE = new Set<unknown>([400, 410]);

const STATES: Record<string, StoreStanding['state']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  SUBSCRIPTION_STATE_EXPIRED: 'ended',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'ended',
};

const serviceAccount = z.object({ client_email: z.string(), private_key: z.string() });

async function readServiceAccount(file: string): Promise<z.output<typeof serviceAccount>> {
  const text = await readFile(file, 'utf8');
  try {
    return serviceAccount.parse(JSON.parse(text));
  } catch {
    // The parser's own message would quote the key.
    throw new Error(`${file} is not a Google service account’s JSON key, with client_email and private_key.`);
  }
}

function stateOf(name: string, expiresAt: number | null, now: number): StoreStanding['state'] {
  // Cancelled means only that it will not renew.
  if (name === 'SUBSCRIPTION_STATE_CANCELED')
    return expiresAt !== null && expiresAt > now ? 'active' : 'ended';
  return STATES[name] ?? 'waiting';
}

/** Every request, the one for an access token included, goes through `send`. */
export async function openGoogleStore(
  settings: GoogleSettings,
  clock: Clock,
  send: typeof fetch,
): Promise<Store> {
  const { packageName } = settings;
  const account = await readServiceAccount(settings.serviceAccountFile);
  const signIn = new auth.JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: [SCOPE],
    transporterOptions: { fetchImplementation: send },
  });
  const { purchases } = androidpublisher({ version: 'v3', auth: signIn, retry: false });

  async function read(token: string): Promise<androidpublisher_v3.Schema$SubscriptionPurchaseV2 | null> {
    // Apart from the call, so that a refused key is never taken for a refused purchase.
    await signIn.getAccessToken();
    try {
      return (await purchases.subscriptionsv2.get({ packageName, token })).data;
    } catch (error) {
      if (NO_SUCH_PURCHASE.has((error as { status?: number }).status)) return null;
      throw error;
    }
  }

  async function standingOf(token: string): Promise<StoreStanding | null> {
    const purchase = await read(token);
    const ours = (purchase?.lineItems ?? []).flatMap((item) => {
      const planId = planOfProduct(item.productId);
      return planId
        ? [{ ...item, planId, expiresAt: item.expiryTime ? Date.parse(item.expiryTime) : null }]
        : [];
    });
    // A deferred change of plan lists the coming plan too.
    const [item] = ours.toSorted((first, second) => (second.expiresAt ?? 0) - (first.expiresAt ?? 0));
    if (!purchase || !item) return null;
    const subscriptionId = item.productId ?? '';
    // One bought again in the store carries no id from the app, only that of the subscription before it.
    const buyer =
      purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
      purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers?.obfuscatedExternalAccountId;
    return {
      reference: token,
      planId: item.planId,
      state: stateOf(purchase.subscriptionState ?? '', item.expiresAt, clock.now()),
      expiresAt: item.expiresAt,
      isTrial: item.offerPhase?.freeTrial !== undefined,
      willRenew: ours.some((one) => one.autoRenewingPlan?.autoRenewEnabled),
      buyerToken: buyer ?? null,
      ...(purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && {
        acknowledge: () =>
          purchases.subscriptions.acknowledge({ packageName, subscriptionId, token, requestBody: {} }),
      }),
    };
  }

  return { verify: standingOf, recheck: standingOf };
}
