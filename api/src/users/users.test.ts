import { describe, expect, it } from 'vitest';
import { PASSWORD } from '../testing/api-client';
import { busyTrader } from '../testing/busy-trader';
import { startTestServer } from '../testing/test-server';

describe('settings', () => {
  it('are kept', async () => {
    const trader = await (await startTestServer()).signUp();
    await trader.ok('PATCH', '/me', { notifyByEmail: false });
    await trader.ok('PATCH', '/me', {});
    expect(await trader.ok('GET', '/me')).toMatchObject({
      notifyByEmail: false,
      notifyByPush: true,
      entitlementActive: true,
    });
  });

  it('move the reset only of unlocked accounts that follow the user’s zone', async () => {
    const server = await startTestServer();
    const trader = await server.signUp({ resetTimezone: 'Europe/Prague' });
    const { presets } = await trader.ok('GET', '/presets');
    const preset = presets.find(
      ({ size, values }) => size === '10000' && values.resetTimezone === 'Europe/Prague',
    );
    const following = await trader.connect();
    const locked = await trader.connect({ rules: {} });
    await locked.lock();
    const onPreset = await trader.connect({ rules: { presetId: preset.id } });
    const ownClock = await trader.connect({ rules: { resetTime: '17:00' } });

    const { unmovedAccounts } = await trader.ok('PATCH', '/me', { resetTimezone: 'Asia/Tokyo' });

    expect(Object.fromEntries(unmovedAccounts.map(({ accountId, reason }) => [accountId, reason]))).toEqual({
      [locked.id]: 'locked',
      [onPreset.id]: 'ownClock',
      [ownClock.id]: 'ownClock',
    });
    expect((await following.view()).resetsAt).toBe('2027-01-12T15:00:00.000Z');
    for (const account of [locked, onPreset, ownClock])
      expect((await account.view()).rules.resetTimezone).toBe('Europe/Prague');
    expect((await following.events())[0].kind).toBe('ruleChange');
  });
});

describe('deleting a user', () => {
  async function rowsByTable({ read }) {
    const names = (await read.introspection.getTables()).map(({ name }) => name);
    const rows = await Promise.all(names.map((name) => read.selectFrom(name).selectAll().execute()));
    return Object.fromEntries(
      names.map((name, index) => [name, rows[index].map((row) => JSON.stringify(row)).toSorted()]),
    );
  }

  it('needs the password', async () => {
    const trader = await (await startTestServer()).signUp();
    await expect(trader.ok('POST', '/me/delete', { password: 'not the password' })).rejects.toMatchObject({
      code: 'wrongPassword',
    });
    expect((await trader.request('GET', '/me')).status).toBe(200);
  });

  it('works under a lock, leaves no row of theirs in any table, and takes none of another’s', async () => {
    const server = await startTestServer();
    await busyTrader(server);
    const before = await rowsByTable(server.db);
    const { trader, account } = await busyTrader(server);
    const during = await rowsByTable(server.db);

    await trader.ok('POST', '/me/delete', { password: PASSWORD });
    expect((await rowsByTable(server.db)).users.join()).not.toContain(trader.email);
    await account.quote('1.05');

    // A new table has to be filled by `busyTrader`, or be named here.
    expect(
      Object.keys(before)
        .filter((name) => during[name].length === before[name].length)
        .toSorted(),
    ).toEqual([
      'heartbeat',
      'lapses',
      'news_events',
      'news_revision',
      'outbox',
      'storage',
      'terminal_chores',
      'unwatched',
    ]);
    expect(await rowsByTable(server.db)).toEqual({ ...before, invitation_log: during.invitation_log });
    expect((await trader.request('GET', '/me')).status).toBe(401);
    expect(server.parts.guards.get(account.id)).toBeUndefined();
    expect((await server.signUp({ email: trader.email })).id).not.toBe(trader.id);
  });

  it('also drops a lapse, and mail that is still waiting', async () => {
    const server = await startTestServer();
    const before = await rowsByTable(server.db);
    const trader = await server.signUp();
    server.mailer.send = () => Promise.reject(new Error('down'));
    await server.parts.billing.entitlements.settle(trader.id, (queries) =>
      queries.updateTable('subscriptions').set({ is_active: 0 }).execute(),
    );
    await server.settle();
    expect(await rowsByTable(server.db)).toMatchObject({
      lapses: [expect.any(String)],
      outbox: [expect.any(String)],
    });
    await trader.ok('POST', '/me/delete', { password: PASSWORD });
    expect(await rowsByTable(server.db)).toEqual(before);
  });
});
