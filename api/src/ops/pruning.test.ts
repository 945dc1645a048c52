import { DAY_MS } from '@risk-guardian/core/values';
import { expect, it } from 'vitest';
import { eventually } from '../testing/api-client';
import { startTestServer } from '../testing/test-server';

it('prunes old orders and notifications, keeps the activity log, and reuses no notification’s id', async () => {
  const server = await startTestServer();
  const trader = await server.signUp();
  const account = await trader.connect({ rules: { requireSL: true } });
  const alert = { userId: trader.id, accountId: null, kind: 'lockout', title: '', body: '', isUrgent: false };
  const notify = (daysAgo) =>
    server.db.write((queries) =>
      server.parts.outbox.addAlert(queries, { ...alert, at: server.clock.now() - daysAgo * DAY_MS }),
    );
  const idsIn = async (table, column) =>
    (await server.db.read.selectFrom(table).select(column).execute()).map((row) => row[column]);

  await account.order({ id: 'old' });
  await Promise.all(Array.from({ length: 250 }, () => notify(101)));
  await notify(100);
  await server.restart(() => server.clock.advanceBy(29 * DAY_MS));
  await account.order({ id: 'recent' });
  await server.restart(() => server.clock.advanceBy(2 * DAY_MS));
  await server.advance(1);

  await eventually('the pruning', async () => (await idsIn('notifications', 'serial')).length === 1);
  expect(await idsIn('orders', 'id')).toEqual(['recent']);
  expect(await account.events()).toContainEqual(
    expect.objectContaining({ kind: 'blocked', at: '2027-01-12T10:00:00.000Z' }),
  );
  await notify(0);
  expect((await trader.ok('GET', '/notifications')).notifications.map(({ id }) => id)).toEqual([
    '252',
    '251',
  ]);
});
