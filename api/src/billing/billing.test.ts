import { DAY_MS, HOUR_MS, MINUTE_MS } from '@risk-guardian/core/values';
import { pino } from 'pino';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { openTestDatabase } from '../db/testing/test-database';
import { insertUser } from '../db/testing/users';
import { ManualClock } from '../time/manual-clock';
import { Billing } from './billing';
import { grant, revoke } from './grants';
import { startGoogleStandIn } from './testing/google-stand-in';

const NOW = Date.parse('2027-01-24T10:00:00Z');
const EXPIRY = NOW + HOUR_MS;

async function setUp({ isLocal = false } = {}) {
  const db = await openTestDatabase();
  const google = await startGoogleStandIn();
  onTestFinished(() => google.close());
  const [clock, realClock] = [new ManualClock(NOW), new ManualClock(0)];
  const alerts: string[] = [];
  const outbox = {
    addAlert: async (_: unknown, { userId }: { userId: string }) => void alerts.push(userId),
    wake() {},
  };
  const stores = isLocal ? {} : { google: await google.open(clock) };
  const logged: string[] = [];
  const log = pino({}, { write: (line) => void logged.push(line) });

  async function start() {
    const billing = new Billing({ clock, realClock, db, log, outbox, stores, isLocal });
    onTestFinished(() => billing.close());
    await billing.start();
    return billing;
  }
  const billing = await start();
  const userId = await insertUser(db);
  return {
    db,
    google,
    clock,
    realClock,
    alerts,
    logged,
    billing,
    userId,
    start,
    buy: (token: string, buyer = userId) => billing.purchase(buyer, 'monthly', { store: 'google', token }),
    shows: (expected: object) =>
      vi.waitFor(() => expect(billing.entitlements.describe(userId)).toMatchObject(expected)),
    /** Moves the clock, and waits until nothing is due. */
    async moveTo(at: number) {
      await clock.advanceTo(at);
      await vi.waitFor(async () => {
        await clock.advanceTo(at);
        expect(
          billing.entitlements.subscriptionsOf(userId).filter((one) => (one.check_at ?? Infinity) <= at),
        ).toEqual([]);
      });
    },
  };
}

describe('local billing', () => {
  test('gives one trial, then renews by calendar months', async () => {
    const { billing, userId, moveTo, shows, alerts } = await setUp({ isLocal: true });
    expect(billing.offer(userId).plans.map(({ id, trialDays }) => [id, trialDays])).toEqual([
      ['monthly', 7],
      ['yearly', 7],
    ]);
    await shows({ active: false, source: null, protectionEndsBy: null });

    await billing.purchase(userId, 'yearly', undefined);
    await moveTo(NOW + DAY_MS);
    await billing.purchase(userId, 'monthly', undefined);
    await shows({ active: true, planId: 'monthly', isTrial: true, expiresAt: NOW + 7 * DAY_MS });
    expect(billing.offer(userId).plans[0].trialDays).toBeNull();

    await moveTo(NOW + 8 * DAY_MS);
    await shows({ active: true, isTrial: false, expiresAt: Date.parse('2027-02-28T10:00:00Z') });
    expect(alerts).toEqual([]);
  });

  test('can be ended, which is a lapse, and bought again without a second trial', async () => {
    const { billing, userId, moveTo, shows, alerts } = await setUp({ isLocal: true });
    await expect(billing.endLocal(userId)).rejects.toMatchObject({ code: 'conflict' });
    await billing.purchase(userId, 'monthly', undefined);
    await billing.endLocal(userId);
    await moveTo(NOW + 8 * DAY_MS);
    await shows({ active: false, isOnHold: false, expiresAt: NOW, protectionEndsBy: NOW + 7 * DAY_MS });
    expect(alerts).toEqual([userId]);
    expect(await billing.purchase(userId, 'monthly', undefined)).toMatchObject({
      active: true,
      isTrial: false,
    });
  });

  test('does not exist in live mode', async () => {
    const { billing, userId } = await setUp();
    expect(billing.offer(userId)).toMatchObject({ billing: 'stores', stores: ['google'] });
    await expect(billing.purchase(userId, 'monthly', undefined)).rejects.toMatchObject({ code: 'invalid' });
    expect(billing.entitlements.isEntitled(userId)).toBe(false);
  });
});

describe('a store purchase', () => {
  test('entitles by the store’s plan, is acknowledged, and outlasts a restart', async () => {
    const { google, buy, userId, start } = await setUp();
    const { token, purchase } = google.sell(EXPIRY, userId);
    expect(await buy(token)).toMatchObject({
      active: true,
      source: 'google',
      planId: 'yearly',
      expiresAt: EXPIRY,
    });
    expect(purchase.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
    expect((await start()).entitlements.isEntitled(userId)).toBe(true);
  });

  test('that fails changes nothing, says why, and logs no token', async () => {
    const { google, billing, buy, userId, shows, logged, alerts } = await setUp();
    const { token, purchase } = google.sell(EXPIRY, userId);
    await expect(buy('forged')).rejects.toThrow('not a subscription to this app');
    await expect(billing.purchase(userId, 'monthly', { store: 'apple', token })).rejects.toThrow(
      'takes no purchases',
    );
    purchase.subscriptionState = 'SUBSCRIPTION_STATE_PENDING';
    await expect(buy(token)).rejects.toThrow('has not gone through');
    purchase.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
    await expect(buy(token)).rejects.toThrow('expired or been refunded');
    google.outage.api = true;
    await expect(buy(token)).rejects.toMatchObject({ code: 'unavailable' });

    await shows({ active: false, source: null });
    expect(alerts).toEqual([]);
    expect(logged.join()).toContain('503');
    expect(logged.join()).not.toMatch(/token\.0|granted/);
  });

  test('on hold says so, until the store revives or ends it', async () => {
    const { google, buy, userId, moveTo, shows } = await setUp();
    const { token, purchase } = google.sell(EXPIRY, userId);
    await buy(token);
    purchase.subscriptionState = 'SUBSCRIPTION_STATE_ON_HOLD';
    await moveTo(EXPIRY);
    await shows({ active: false, isOnHold: true });
    purchase.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
    await moveTo(EXPIRY + HOUR_MS);
    await shows({ active: false, isOnHold: false });
  });

  test('made again in the store goes to the earlier buyer, and is acknowledged even if the first try fails', async () => {
    const { db, google, buy, userId, moveTo } = await setUp();
    const { token, purchase } = google.sell(NOW + 30 * DAY_MS);
    purchase.outOfAppPurchaseContext = {
      expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: userId },
    };
    await expect(buy(token, await insertUser(db))).rejects.toThrow('belongs to another user');
    google.outage.acknowledging = true;
    expect(await buy(token)).toMatchObject({ active: true });
    expect(purchase.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_PENDING');
    google.outage.acknowledging = false;
    await moveTo(NOW + DAY_MS);
    expect(purchase.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });

  test('belongs to its buyer, or else to the first who presents it', async () => {
    const { db, google, billing, buy, userId } = await setUp();
    const other = await insertUser(db);
    await expect(buy(google.sell(EXPIRY, userId).token, other)).rejects.toThrow('belongs to another user');

    const { token } = google.sell(EXPIRY);
    await Promise.allSettled([buy(token), buy(token, other)]);
    expect([userId, other].filter((id) => billing.entitlements.isEntitled(id))).toHaveLength(1);
  });

  test('can be restored by a new user once its buyer is deleted', async () => {
    const { db, google, billing, buy, userId } = await setUp();
    const { token } = google.sell(EXPIRY, userId);
    await buy(token);
    await db.write((queries) => queries.deleteFrom('users').where('id', '=', userId).execute());
    expect(await billing.restore(await insertUser(db), [{ store: 'google', token }])).toMatchObject({
      active: true,
    });
  });

  test('bought again for another user moves, and the first user lapses', async () => {
    const { db, google, buy, userId, shows, alerts } = await setUp();
    const { token, purchase } = google.sell(EXPIRY, userId);
    await buy(token);
    const other = await insertUser(db);
    purchase.externalAccountIdentifiers = { obfuscatedExternalAccountId: other };
    expect(await buy(token, other)).toMatchObject({ active: true });
    await shows({ active: false, protectionEndsBy: NOW + 7 * DAY_MS });
    expect(alerts).toEqual([userId]);
  });

  test('is rechecked at expiry: renewed, then on hold, then recovered', async () => {
    const { google, buy, userId, moveTo, shows, alerts } = await setUp();
    const { token, item, purchase } = google.sell(EXPIRY, userId);
    await buy(token);
    item.expiryTime = new Date(EXPIRY + HOUR_MS).toISOString();
    await moveTo(EXPIRY);
    await shows({ active: true, expiresAt: EXPIRY + HOUR_MS });

    purchase.subscriptionState = 'SUBSCRIPTION_STATE_ON_HOLD';
    await moveTo(EXPIRY + HOUR_MS);
    await moveTo(EXPIRY + 2 * HOUR_MS);
    await shows({ active: false, protectionEndsBy: EXPIRY + HOUR_MS + 7 * DAY_MS });
    expect(alerts).toEqual([userId]);

    purchase.subscriptionState = 'SUBSCRIPTION_STATE_ACTIVE';
    await moveTo(EXPIRY + 3 * HOUR_MS);
    await shows({ active: true, protectionEndsBy: null });
  });

  test('that is refunded lapses within a day', async () => {
    const { google, buy, userId, moveTo, shows } = await setUp();
    const { token, purchase } = google.sell(NOW + 365 * DAY_MS, userId);
    await buy(token);
    purchase.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
    await moveTo(NOW + DAY_MS);
    await shows({ active: false });
  });

  test('outlasts a store outage for three days past its expiry, and Restore brings it back', async () => {
    const { google, billing, buy, userId, moveTo, shows } = await setUp();
    const { token } = google.sell(EXPIRY, userId);
    await buy(token);
    google.outage.api = true;
    await moveTo(EXPIRY + 3 * DAY_MS - MINUTE_MS);
    await shows({ active: true });
    await moveTo(EXPIRY + 3 * DAY_MS + 15 * MINUTE_MS);
    await shows({ active: false });

    google.outage.api = false;
    expect(await billing.restore(userId, [])).toMatchObject({ active: true });
  });
});

describe('an operator’s grant', () => {
  test('and its end are noticed by a running server', async () => {
    const { db, realClock, billing, userId, alerts } = await setUp();
    const polled = (isEntitled: boolean) =>
      vi.waitFor(async () => {
        await realClock.advanceBy(2000);
        expect(billing.entitlements.isEntitled(userId)).toBe(isEntitled);
      });
    expect(await revoke(db, userId, NOW)).toBe(false);
    await grant(db, userId, null);
    await polled(true);
    expect(await revoke(db, userId, NOW)).toBe(true);
    await polled(false);
    expect(alerts).toEqual([userId]);
  });

  test('that ended while no server ran is a lapse at the next start, told once', async () => {
    const { db, clock, billing, userId, start, alerts } = await setUp();
    billing.close();
    await grant(db, userId, EXPIRY);
    await clock.advanceTo(EXPIRY);
    const restarted = await start();
    await vi.waitFor(() => expect(restarted.entitlements.protectionEndsBy(userId)).toBe(EXPIRY + 7 * DAY_MS));
    expect((await start()).entitlements.protectionEndsBy(userId)).toBe(EXPIRY + 7 * DAY_MS);
    expect(alerts).toEqual([userId]);
  });
});
