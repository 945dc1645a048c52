import { worstFirst } from '@risk-guardian/core/wire';
import { expect, it } from 'vitest';
import { startTestServer } from '../testing/test-server';

it('pages a user’s own notifications, and remembers which were seen', async () => {
  const server = await startTestServer();
  const [ana, ben] = [await server.signUp({ entitled: false }), await server.signUp({ entitled: false })];
  const alert = { accountId: null, kind: 'lockout', title: 'Locked', body: '', at: 0, isUrgent: false };
  await server.db.write(async (queries) => {
    for (const { id } of [ana, ben, ana, ana])
      await server.parts.outbox.addAlert(queries, { ...alert, userId: id });
  });
  async function page(user, query = '') {
    const { notifications, unseenCount, nextCursor } = await user.ok('GET', `/notifications${query}`);
    return [notifications.map(({ id }) => id), unseenCount, nextCursor];
  }

  expect(await page(ana, '?limit=2')).toEqual([['3', '2'], 3, '2']);
  expect(await page(ana, '?limit=2&cursor=2')).toEqual([['1'], 3, null]);
  await ana.ok('POST', '/notifications/seen', { ids: ['2'] });
  expect(await page(ana, '?only=unseen')).toEqual([['3', '1'], 2, null]);
  await ana.ok('POST', '/notifications/seen', { upToId: '2' });
  expect(await page(ana, '?only=unseen')).toEqual([['3'], 1, null]);
  expect(await page(ben)).toEqual([['1'], 1, null]);
});

it('gives a phone’s token to whoever signed in on it last', async () => {
  const server = await startTestServer();
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  for (const user of [ana, ben])
    await user.ok('PUT', '/devices/current', { platform: 'android', token: 'phone' });
  expect(await server.db.read.selectFrom('devices').select('user_id').execute()).toEqual([
    { user_id: ben.id },
  ]);
});

it('sorts a breach before later good news, and the newest of a kind first', () => {
  const kinds = ['autoClose', 'breach', 'protectionRestored', 'autoClose'];
  const sorted = kinds.map((kind, index) => ({ kind, id: String(index + 8) })).toSorted(worstFirst);
  expect(sorted.map(({ id }) => id)).toEqual(['9', '11', '8', '10']);
});
