import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@risk-guardian/core/values';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { ManualClock } from '../time/manual-clock';
import { startGoogleStandIn } from './testing/google-stand-in';

const NOW = Date.parse('2027-01-12T10:00:00Z');
const clock = new ManualClock(NOW);
let google: Awaited<ReturnType<typeof startGoogleStandIn>>;
let store: Awaited<ReturnType<typeof google.open>>;

beforeAll(async () => {
  google = await startGoogleStandIn();
  store = await google.open(clock);
});
beforeEach(() => void Object.assign(google.outage, { api: false, key: false }));
afterAll(() => google.close());

test('a token gives its plan, trial, expiry and buyer, and is acknowledged once', async () => {
  const { token, item } = google.sell(NOW + DAY_MS, 'buyer');
  item.offerPhase = { freeTrial: {} };
  const standing = await store.verify(token);
  expect(standing).toMatchObject({
    reference: token,
    planId: 'yearly',
    state: 'active',
    expiresAt: NOW + DAY_MS,
    isTrial: true,
    willRenew: true,
    buyerToken: 'buyer',
  });
  await standing!.acknowledge!();
  expect(await store.recheck(token)).not.toHaveProperty('acknowledge');
});

test.each([
  ['CANCELED', DAY_MS, 'active'],
  ['CANCELED', -DAY_MS, 'ended'],
  ['IN_GRACE_PERIOD', DAY_MS, 'active'],
  ['PENDING', DAY_MS, 'waiting'],
  ['ON_HOLD', -DAY_MS, 'waiting'],
  ['PAUSED', -DAY_MS, 'waiting'],
  ['EXPIRED', -DAY_MS, 'ended'],
])('%s with %i ms left is %s', async (name, leftMs, state) => {
  const { token, purchase } = google.sell(NOW + leftMs);
  purchase.subscriptionState = `SUBSCRIPTION_STATE_${name}`;
  expect(await store.verify(token)).toMatchObject({ state });
});

test('an unknown token or product is no purchase', async () => {
  const { token, item } = google.sell(NOW + DAY_MS);
  item.productId = 'coins';
  expect(await store.verify(token)).toBeNull();
  expect(await store.verify('unknown')).toBeNull();
});

test.each(['api', 'key'] as const)('a failure of the %s is not taken for a refusal', async (part) => {
  const { token } = google.sell(NOW + DAY_MS);
  google.outage[part] = true;
  await expect((await google.open(clock)).verify(token)).rejects.toBeInstanceOf(Error);
});

test('a key file that is not one is named, and never quoted', async () => {
  const file = join(google.folder, 'broken.json');
  writeFileSync(file, 'secret-key-text');
  await expect(google.open(clock, file)).rejects.toThrow(
    /^\S+broken\.json is not a Google service account’s JSON key/,
  );
});
