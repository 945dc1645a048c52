import { DAY_MS, HOUR_MS, MINUTE_MS } from '@risk-guardian/core/values';
import { expect, test, vi } from 'vitest';
import { grant } from '../billing/grants';
import { START } from '../testing/test-server';
import { alertKinds, holdAnswer, rowsOf, shows, withTrader } from './testing/connections';

const LAPSE = START + HOUR_MS;
const RESET = Date.parse('2027-01-13T00:00:00Z');

async function withLapsedAccount({ isHolding = false } = {}) {
  const { server, provider } = await withTrader();
  const trader = await server.signUp({ entitled: false });
  await grant(server.db, trader.id, LAPSE);
  await server.parts.billing.entitlements.settle(trader.id);
  const account = await trader.connect({ rules: { dailyLossLimit: '500' } });
  if (isHolding) await account.order();
  await server.moveTo(LAPSE);
  return {
    server,
    provider,
    trader,
    account,
    becomes: (expected) => shows(trader, account.id, expected),
    renew: () => trader.ok('POST', '/billing/purchases', { planId: 'monthly' }),
  };
}

test('a lapsed trader is told, can open nothing, and is still protected', async () => {
  const { server, trader, account } = await withLapsedAccount({ isHolding: true });
  expect(await alertKinds(server, trader)).toEqual(['entitlementLapsed']);
  expect(await trader.ok('GET', '/billing/entitlement')).toMatchObject({
    active: false,
    protectionEndsBy: new Date(LAPSE + 7 * DAY_MS).toISOString(),
  });
  await expect(account.order()).rejects.toMatchObject({ status: 402 });
  await account.quote('1.0952');
  expect(await account.atBroker()).toMatchObject({ positions: [] });
});

test('protection ends at the first reset with nothing open, and renewal brings the same terminal back', async () => {
  const { server, provider, trader, account, becomes, renew } = await withLapsedAccount({ isHolding: true });
  await server.moveTo(RESET + HOUR_MS);
  const { positions } = await becomes({ status: 'connected' });
  await trader.ok('POST', `${account.path}/positions/${positions[0].id}/close`, {});
  await server.moveTo(RESET + DAY_MS + HOUR_MS);
  const lapsed = {
    status: 'disconnected',
    protection: 'unprotected',
    protectionReasons: [{ code: 'lapsed' }],
  };
  await becomes(lapsed);
  expect(await alertKinds(server, trader)).toEqual(['protectionEnded', 'entitlementLapsed']);
  expect(provider.undeploy.mock.calls).toEqual(provider.deploy.mock.calls);

  await server.restart();
  await becomes(lapsed);
  await expect(trader.ok('PUT', `${account.path}/password`, { password: 'master' })).rejects.toMatchObject({
    status: 402,
  });
  await renew();
  await becomes({ status: 'connected', protection: 'protected', rules: { dailyLossLimit: '500' } });
  expect(provider.provision).toHaveBeenCalledTimes(1);
});

test('with a position open it ends after seven days, across a restart', async () => {
  const { server, becomes } = await withLapsedAccount({ isHolding: true });
  await server.restart();
  await server.moveTo(LAPSE + 7 * DAY_MS - MINUTE_MS);
  await becomes({ status: 'connected' });
  await server.advance(MINUTE_MS);
  await becomes({ status: 'disconnected' });
});

test('renewing before the reset interrupts nothing', async () => {
  const { server, provider, becomes, renew } = await withLapsedAccount();
  await renew();
  await server.moveTo(LAPSE + 8 * DAY_MS);
  await becomes({ status: 'connected' });
  expect(provider.undeploy).not.toHaveBeenCalled();
});

test('a stop that is still being retried is called off by renewal', async () => {
  const { server, provider, becomes, renew } = await withLapsedAccount();
  provider.undeploy.mockRejectedValue(new Error('provider down'));
  await server.moveTo(RESET + MINUTE_MS);
  await renew();
  provider.undeploy.mockReset();
  await server.advance(HOUR_MS);
  await becomes({ status: 'connected' });
  expect(provider.undeploy).not.toHaveBeenCalled();
  expect(await rowsOf(server, 'terminal_chores')).toEqual([]);
});

test('renewal waits for a stop that is under way', async () => {
  const { server, provider, becomes, renew } = await withLapsedAccount();
  const stopped = holdAnswer(server.bridge, provider.undeploy, 'undeploy');
  await server.moveTo(RESET);
  await vi.waitFor(() => expect(provider.undeploy).toHaveBeenCalled());
  await renew();
  await becomes({ status: 'deployed' });
  expect(provider.deploy).toHaveBeenCalledTimes(1);
  stopped();
  await becomes({ status: 'connected' });
});

test('a terminal that was still starting when protection ended is stopped afterwards', async () => {
  const { server, provider, trader, account, becomes } = await withLapsedAccount({ isHolding: true });
  const started = holdAnswer(server.bridge, provider.deploy, 'deploy');
  await trader.ok('PUT', `${account.path}/password`, { password: 'master' });
  await server.moveTo(LAPSE + 7 * DAY_MS);
  provider.undeploy.mockClear();
  started();
  await vi.waitFor(() => expect(provider.undeploy).toHaveBeenCalled());
  await becomes({ status: 'disconnected' });
});
