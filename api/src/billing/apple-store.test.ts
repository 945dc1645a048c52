import { Status } from '@apple/app-store-server-library';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startAppleStandIn } from './testing/apple-stand-in';

const EXPIRY = Date.parse('2027-02-12T10:00:00Z');
let apple: Awaited<ReturnType<typeof startAppleStandIn>>;
let store: Awaited<ReturnType<typeof apple.open>>;

beforeAll(async () => {
  apple = await startAppleStandIn();
  store = await apple.open();
});
beforeEach(() => void Object.assign(apple.outage, { api: false, ocsp: false }));
afterAll(() => apple.close());

test('a signed transaction gives its plan, trial, expiry and buyer', async () => {
  const { token } = apple.sell({
    expiresDate: EXPIRY,
    offerDiscountType: 'FREE_TRIAL',
    appAccountToken: 'buyer',
  });
  const standing = await store.verify(token);
  expect(standing).toMatchObject({
    planId: 'monthly',
    state: 'active',
    expiresAt: EXPIRY,
    isTrial: true,
    willRenew: true,
    buyerToken: 'buyer',
  });
  expect(await store.recheck(standing!.reference)).toEqual(standing);
});

test.each([
  [Status.EXPIRED, 'ended', EXPIRY],
  [Status.REVOKED, 'ended', EXPIRY],
  [Status.BILLING_RETRY, 'waiting', EXPIRY],
  [Status.BILLING_GRACE_PERIOD, 'active', EXPIRY + 1000],
])('Apple’s status %i counts, not the phone’s older copy', async (status, state, expiresAt) => {
  const { token, purchase } = apple.sell({ expiresDate: EXPIRY });
  purchase.status = status;
  purchase.renewal.gracePeriodExpiresDate = EXPIRY + 1000;
  expect(await store.verify(token)).toMatchObject({ state, expiresAt });
});

test('what Apple did not sign for this app and its plans is no purchase', async () => {
  const { token, purchase } = apple.sell({ expiresDate: EXPIRY });
  const [header, , signature] = token.split('.');
  const edited = Buffer.from(JSON.stringify({ ...purchase.transaction, expiresDate: 2 * EXPIRY }));
  const tokens = [
    'nonsense',
    `${header}.${edited.toString('base64url')}.${signature}`,
    apple.signedByAnotherRoot(purchase.transaction),
    apple.sell({ bundleId: 'another.app' }).token,
    apple.sell({ productId: 'coins' }).token,
  ];
  for (const bad of tokens) expect(await store.verify(bad)).toBeNull();
  expect(await store.recheck('Production:999999')).toBeNull();
});

test('a sandbox purchase counts only where the operator allows it', async () => {
  const { token } = apple.sell({ environment: 'Sandbox', expiresDate: EXPIRY });
  expect(await store.verify(token)).toBeNull();
  const standing = await (await apple.open({ acceptsSandbox: true })).verify(token);
  expect(standing).toMatchObject({ state: 'active' });
  expect(await store.recheck(standing!.reference)).toBeNull();
});

test.each(['api', 'ocsp'] as const)('an outage of the %s is not taken for a refusal', async (part) => {
  const { token } = apple.sell({ expiresDate: EXPIRY });
  apple.outage[part] = true;
  await expect((await apple.open()).verify(token)).rejects.toBeInstanceOf(Error);
});
