import { generateKeyPairSync, verify } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { APIError, AppStoreServerAPIClient, Status } from '@apple/app-store-server-library';
import { openAppleStore } from '../apple-store';
import { makeChain } from './certificate-chain';
import { startLoopback } from './loopback';

const BUNDLE_ID = 'example.guardian';

interface Purchase {
  status: Status;
  transaction: Record<string, unknown>;
  renewal: Record<string, unknown>;
}

/** The App Store's subscription status route, built from the library's types. The library itself runs unmodified. */
export async function startAppleStandIn() {
  const purchases = new Map<string, Purchase>();
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const outage = { api: false, ocsp: false };

  function isOurs(authorization = '') {
    const [header, payload, signature = ''] = authorization.replace('Bearer ', '').split('.');
    const key = { key: apiKey.publicKey, dsaEncoding: 'ieee-p1363' } as const;
    return verify('sha256', Buffer.from(`${header}.${payload}`), key, Buffer.from(signature, 'base64url'));
  }

  const server = await startLoopback((request, body) => {
    const [, area, ...path] = new URL(request.url!, 'http://127.0.0.1').pathname.split('/');
    if (area === 'ocsp') return outage.ocsp ? [503, {}] : [200, chain.ocspAnswer(path[0], body)];
    if (outage.api) return [500, { errorCode: APIError.GENERAL_INTERNAL_RETRYABLE }];
    if (!isOurs(request.headers.authorization)) return [401, {}];
    const originalTransactionId = path.at(-1)!;
    const purchase = purchases.get(originalTransactionId);
    if (purchase?.transaction.environment !== area)
      return [404, { errorCode: APIError.TRANSACTION_ID_NOT_FOUND }];
    const latest = {
      originalTransactionId,
      status: purchase.status,
      signedTransactionInfo: chain.signed(purchase.transaction),
      signedRenewalInfo: chain.signed({ environment: area, ...purchase.renewal }),
    };
    return [200, { environment: area, bundleId: BUNDLE_ID, data: [{ lastTransactions: [latest] }] }];
  });
  const chain = makeChain(server.folder, 'trusted', `${server.url}/ocsp`);
  const keyFile = join(server.folder, 'key.p8');
  writeFileSync(keyFile, apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }));

  // The library has no option for its address.
  for (const [name, area] of [
    ['PRODUCTION_URL', 'Production'],
    ['SANDBOX_URL', 'Sandbox'],
  ]) {
    if (!(name in AppStoreServerAPIClient)) throw new Error(`Apple’s library no longer has ${name}`);
    Object.assign(AppStoreServerAPIClient, { [name]: `${server.url}/${area}` });
  }

  return {
    outage,
    close: server.close,
    open: ({ acceptsSandbox = false } = {}) =>
      openAppleStore({
        bundleId: BUNDLE_ID,
        appId: 1,
        issuerId: 'issuer',
        keyId: 'key',
        keyFile,
        rootCertificateFile: chain.rootFile,
        acceptsSandbox,
      }),
    /** Changing the purchase changes what the store says from then on. */
    sell(fields: Record<string, unknown>) {
      const originalTransactionId = String(1000 + purchases.size);
      const defaults = { bundleId: BUNDLE_ID, environment: 'Production', productId: 'risk_guardian_monthly' };
      const transaction: Purchase['transaction'] = { ...defaults, originalTransactionId, ...fields };
      const purchase: Purchase = { status: Status.ACTIVE, transaction, renewal: { autoRenewStatus: 1 } };
      purchases.set(originalTransactionId, purchase);
      return { purchase, token: chain.signed(transaction) };
    },
    signedByAnotherRoot: (transaction: object) =>
      makeChain(server.folder, 'untrusted', `${server.url}/ocsp`).signed(transaction),
  };
}
