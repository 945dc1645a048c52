import { once } from 'node:events';
import * as wire from '@risk-guardian/core/wire';
import { io } from 'socket.io-client';
import { expect, it, onTestFinished } from 'vitest';
import { ApiClient, pathOf } from '../testing/api-client';
import { busyTrader } from '../testing/busy-trader';
import { startTestServer } from '../testing/test-server';

const ENDPOINTS = Object.entries(wire).filter(([, value]) => value.method && value.path);
const namesOf = (entries) => entries.map(([name]) => name).toSorted();
const withAccess = (...levels) => ENDPOINTS.filter(([, { access }]) => levels.includes(access));

/** Needed where a route reads its body before it can refuse. */
const BODIES = {
  placeOrder: { id: 'o', symbol: 'EURUSD', side: 'buy', type: 'market', volume: '1' },
  previewOrder: { symbol: 'EURUSD', side: 'buy', type: 'market', volume: '1' },
  editIfThenPlan: { active: false },
};

async function setUp() {
  const server = await startTestServer();
  const { trader, account, tradeId, planId } = await busyTrader(server);
  const params = { accountId: account.id, tradeId, planId, positionId: '1', orderId: '1' };
  /** The error code that each endpoint gives this client for the owner's things. */
  async function codesFor(client, entries) {
    const codes = {};
    for (const [name, endpoint] of entries) {
      codes[name] = (
        await client.request(endpoint.method, pathOf(endpoint, params), BODIES[name])
      ).body.error?.code;
    }
    return codes;
  }
  const lapse = () =>
    server.parts.billing.entitlements.settle(trader.id, (queries) =>
      queries.updateTable('subscriptions').set({ is_active: 0 }).execute(),
    );
  return { server, owner: trader, account, codesFor, lapse };
}

const all = (entries, code) => Object.fromEntries(entries.map(([name]) => [name, code]));

it('serves and describes exactly the declared endpoints', async () => {
  const { app } = (await startTestServer()).parts;
  expect(new Set(app.endpoints)).toEqual(new Set(ENDPOINTS.map(([, endpoint]) => endpoint)));
  const { paths } = (await app.inject('/docs/openapi.json')).json();
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(ENDPOINTS.length);
});

it('asks no token only for signing in and for scripted mode', () => {
  expect(namesOf(withAccess('public').filter(([, { path }]) => !path.startsWith('/sandbox/')))).toEqual([
    'forgotPassword',
    'getServer',
    'resendCode',
    'resetPassword',
    'signIn',
    'signUp',
    'verifyCode',
  ]);
});

it('refuses no token, a made-up one and a signed-out one on every other route', async () => {
  const { server, owner, codesFor } = await setUp();
  await owner.ok('POST', '/auth/logout');
  const entries = withAccess('user', 'entitled');
  for (const client of [server, new ApiClient(server.url, 'made-up'), owner]) {
    expect(await codesFor(client, entries)).toEqual(all(entries, 'unauthorized'));
  }
});

it('shows another user nothing on any route that names a thing', async () => {
  const { server, codesFor } = await setUp();
  const entries = withAccess('user', 'entitled').filter(([, { params }]) => params);
  expect(await codesFor(await server.signUp(), entries)).toEqual(all(entries, 'notFound'));
});

it('refuses a lapsed trader every paid route, and neither a way out of a trade, their alerts nor removing their partner', async () => {
  const { owner, codesFor, lapse } = await setUp();
  await lapse();
  const [paid, exits] = [withAccess('entitled'), ENDPOINTS.filter(([, { isExit }]) => isExit)];
  expect(await codesFor(owner, paid)).toEqual(all(paid, 'entitlementRequired'));
  expect(namesOf(exits)).toEqual(['cancelOrder', 'closeAll', 'closePosition', 'moveStops']);
  expect(Object.values(await codesFor(owner, exits))).not.toContain('entitlementRequired');
  expect((await owner.ok('GET', '/notifications')).notifications[0].kind).toBe('entitlementLapsed');
  await owner.ok('DELETE', '/partner');
  expect(await owner.ok('GET', '/partner')).toEqual({ partner: null });
});

it('lets only its owner into an account’s room, lapsed or not', async () => {
  const { server, owner, account, lapse } = await setUp();
  async function join(token) {
    const socket = io(server.url, {
      auth: { token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    onTestFinished(() => void socket.close());
    return Promise.race([
      once(socket, 'connect_error').then(([error]) => error.message),
      socket.emitWithAck('join', { accountId: account.id }).then(({ error }) => error?.code ?? 'joined'),
    ]);
  }
  await lapse();
  const tokens = [undefined, 'made-up', (await server.signUp()).token, owner.token];
  expect(await Promise.all(tokens.map(join))).toEqual(['unauthorized', 'unauthorized', 'notFound', 'joined']);
});
