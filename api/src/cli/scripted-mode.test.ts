import { expect, it } from 'vitest';
import { startTestServer } from '../testing/test-server';

it('forgets everything at a reset, and may go back in time', async () => {
  const server = await startTestServer({ databaseUrl: ':memory:' });
  const trader = await server.signUp();
  const { login } = await trader.connect();

  await server.ok('POST', '/sandbox/reset', { now: '2020-03-02T08:00:00Z' });

  expect(await server.ok('GET', '/server')).toMatchObject({ serverTime: '2020-03-02T08:00:00.000Z' });
  expect((await trader.request('GET', '/me')).status).toBe(401);
  expect((await server.request('GET', `/sandbox/accounts/${login}`)).status).toBe(404);
  expect(await server.ok('GET', `/sandbox/mail?to=${trader.email}`)).toEqual({ messages: [] });
});
