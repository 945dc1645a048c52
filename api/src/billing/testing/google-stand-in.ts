import { generateKeyPairSync, verify } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import type { Clock } from '../../time/clock';
import { openGoogleStore } from '../google-store';
import { startLoopback } from './loopback';

type Purchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

const PACKAGE = 'example.guardian';
const PURCHASES = `/androidpublisher/v3/applications/${PACKAGE}/purchases/`;

/** Google's token route and Play's subscription routes, built from the library's types. */
export async function startGoogleStandIn() {
  const purchases = new Map<string, Purchase>();
  const key = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const outage = { api: false, key: false, acknowledging: false };

  const server = await startLoopback((request, body) => {
    const path = new URL(request.url!, 'http://127.0.0.1').pathname;
    if (path === '/token') {
      const [header, payload, signature] = new URLSearchParams(String(body)).get('assertion')!.split('.');
      const signed = Buffer.from(`${header}.${payload}`);
      const isOurs =
        !outage.key && verify('sha256', signed, key.publicKey, Buffer.from(signature, 'base64url'));
      return isOurs
        ? [200, { access_token: 'granted', expires_in: 3600 }]
        : [400, { error: 'invalid_grant' }];
    }
    if (outage.api || (outage.acknowledging && path.endsWith(':acknowledge')))
      return [503, { error: { code: 503, message: 'Unavailable' } }];
    if (request.headers.authorization !== 'Bearer granted' || !path.startsWith(PURCHASES)) return [401, {}];
    const [token, action] = path.split('/tokens/')[1].split(':');
    const purchase = purchases.get(token);
    if (!purchase) return [400, { error: { code: 400, message: 'Invalid Value' } }];
    if (action === 'acknowledge') {
      purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      delete purchase.outOfAppPurchaseContext;
    }
    return [200, action ? {} : purchase];
  });
  const serviceAccountFile = join(server.folder, 'account.json');
  const privateKey = key.privateKey.export({ type: 'pkcs8', format: 'pem' });
  writeFileSync(
    serviceAccountFile,
    JSON.stringify({ client_email: 'a@example.com', private_key: privateKey }),
  );

  const toStandIn: typeof fetch = (url, init) => fetch(server.url + new URL(String(url)).pathname, init);

  return {
    outage,
    folder: server.folder,
    close: server.close,
    open: (clock: Clock, file = serviceAccountFile) =>
      openGoogleStore({ packageName: PACKAGE, serviceAccountFile: file }, clock, toStandIn),
    /** Changing the purchase changes what the store says from then on. */
    sell(expiresAt: number, buyerToken?: string) {
      const token = `token.${purchases.size}-a_b`;
      const item: androidpublisher_v3.Schema$SubscriptionPurchaseLineItem = {
        productId: 'risk_guardian_yearly',
        expiryTime: new Date(expiresAt).toISOString(),
        autoRenewingPlan: { autoRenewEnabled: true },
      };
      const purchase: Purchase = {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        externalAccountIdentifiers: { obfuscatedExternalAccountId: buyerToken },
        lineItems: [item],
      };
      purchases.set(token, purchase);
      return { purchase, item, token };
    },
  };
}
