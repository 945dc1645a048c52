import { MINUTE_MS } from '@risk-guardian/core/values';
import { expect, test } from 'vitest';
import { alertKinds, failsToConnect, shows, SILENCE, withTrader } from './testing/connections';

async function withAccount(options = {}) {
  const { server, provider, trader } = await withTrader();
  const account = await trader.connect({ rules: { dailyLossLimit: '500' }, ...options });
  return {
    server,
    provider,
    trader,
    account,
    enter: (password) => trader.ok('PUT', `${account.path}/password`, { password }),
    becomes: (expected) => shows(trader, account.id, expected),
    async changeAtBroker(password) {
      server.bridge.broker.account(account.login).setPassword('trade', password);
      await account.act('link', { up: true });
    },
  };
}

test('a password changed at the broker is entered again, keeping terminal, history and lock', async () => {
  const { server, provider, account, enter, becomes, changeAtBroker } = await withAccount();
  await account.order();
  const { rules } = await account.lock();
  const events = await account.events();
  await changeAtBroker('new');
  await becomes({ status: 'failed', failure: { code: 'badCredentials' } });
  await server.restart();

  await enter('typo');
  await becomes({ status: 'failed', failure: { code: 'badCredentials' } });
  await enter('new');
  await becomes({ status: 'connected', failure: null, rules, tradesToday: 1, protection: 'protected' });
  expect(await account.events()).toEqual(events);
  expect(provider.provision).toHaveBeenCalledTimes(1);
});

test('unlocked, the trader may move between master and investor', async () => {
  const { enter, becomes } = await withAccount();
  await enter('investor');
  await becomes({ status: 'connected', mode: 'monitor' });
  await enter('master');
  await becomes({ status: 'connected', mode: 'trade' });
});

test('a mistyped password on a working account is told as lost protection', async () => {
  const { server, trader, enter, becomes } = await withAccount();
  await enter('typo');
  await becomes({ status: 'failed' });
  expect(await alertKinds(server, trader)).toContain('unprotected');
});

test('locked, a working password cannot be replaced, even in a short outage', async () => {
  const { provider, account, enter } = await withAccount();
  await account.lock();
  await expect(enter('investor')).rejects.toMatchObject({ code: 'rulesLocked' });
  await account.act('link', { up: false });
  await expect(enter('wrong')).rejects.toMatchObject({ code: 'rulesLocked' });
  expect(provider.changePassword).not.toHaveBeenCalled();
});

test('locked, the investor password is not taken in place of a lost master password, by either route', async () => {
  const { trader, account, enter, becomes, changeAtBroker } = await withAccount();
  await account.lock();
  await changeAtBroker('new');
  await becomes({ status: 'failed' });
  const request = { platform: 'MT5', server: 'Sandbox', login: account.login, password: 'investor' };
  expect(await failsToConnect(trader, request, 'masterPasswordNeeded')).toMatchObject({ id: account.id });
  await expect(enter('investor')).rejects.toThrow('investor password');
  await enter('new');
  await becomes({ status: 'connected', mode: 'trade', rules: { lockedUntil: expect.any(String) } });
});

test('locked, a monitored account may take the master password', async () => {
  const { account, enter, becomes } = await withAccount({ asInvestor: true });
  await account.lock();
  await enter('master');
  await becomes({ status: 'connected', mode: 'trade' });
});

test('while the provider is silent the guard goes on, and the change is retried until it is taken', async () => {
  const { server, provider, account, enter, becomes } = await withAccount();
  provider.changePassword.mockResolvedValue(SILENCE);
  await enter('investor');
  await server.advance(30 * MINUTE_MS);
  expect(await account.view()).toMatchObject({ status: 'connecting', protection: 'protected' });
  provider.changePassword.mockReset();
  await server.advance(5 * MINUTE_MS);
  await becomes({ status: 'connected', mode: 'monitor' });
});

test('a lock set while a change waits for the provider calls the change off', async () => {
  const { server, provider, account, enter, becomes } = await withAccount();
  provider.changePassword.mockResolvedValueOnce(SILENCE);
  await enter('wrong');
  await account.lock();
  await server.advance(MINUTE_MS);
  await becomes({ status: 'connected', protection: 'protected' });
  expect(provider.changePassword).toHaveBeenCalledTimes(1);
});
