import { MINUTE_MS } from '@risk-guardian/core/values';
import { expect, test, vi } from 'vitest';
import { alertKinds, failsToConnect, holdAnswer, shows, SILENCE, withTrader } from './testing/connections';

async function withAccount(options = {}) {
  const { server, provider, trader } = await withTrader();
  const account = await trader.connect({ rules: { dailyLossLimit: '500' }, ...options });
  return {
    server,
    provider,
    trader,
    account,
    enter: (password, kind?) => trader.ok('PUT', `${account.path}/password`, { password, kind }),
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

test.each([
  ['a typo', 'typo', 'badCredentials'],
  ['the investor password, given as the master,', 'investor', 'investorPassword'],
])('%s is refused, and the password that works stays', async (_, password, code) => {
  const { server, provider, trader, enter, becomes } = await withAccount();
  await enter(password, 'master');
  const newPassword = { status: 'refused', failure: { code } };
  await becomes({ status: 'connected', mode: 'trade', protection: 'protected', failure: null, newPassword });
  expect(provider.changePassword).not.toHaveBeenCalled();
  expect(await alertKinds(server, trader)).not.toContain('unprotected');
  expect(provider.remove).toHaveBeenCalledTimes(1);

  await enter('master', 'master');
  await vi.waitFor(() => expect(provider.changePassword).toHaveBeenCalledTimes(1));
  await becomes({ status: 'connected', newPassword: null });
});

test('a trial that a restart cuts short goes on with the same terminal, while the account is guarded', async () => {
  const { server, provider, enter, becomes } = await withAccount();
  holdAnswer(server.bridge, provider.provision, 'provision');
  expect(await enter('investor')).toMatchObject({
    protection: 'protected',
    newPassword: { status: 'checking' },
  });
  await expect(enter('master')).rejects.toMatchObject({ code: 'conflict' });
  await server.restart();
  await becomes({ mode: 'trade', newPassword: { failure: { code: 'investorPassword' } } });
  const [, [first], [second]] = provider.provision.mock.calls;
  expect(second).toBe(first);
  await vi.waitFor(() => expect(provider.remove).toHaveBeenCalledWith(`terminal-${first}`));
});

test('the investor password in place of a lost master password is taken, and the trader is told', async () => {
  const { server, trader, enter, becomes, changeAtBroker } = await withAccount();
  await changeAtBroker('new');
  await becomes({ status: 'failed' });
  await enter('investor', 'master');
  await becomes({ status: 'connected', mode: 'monitor' });
  await server.settle();
  const { notifications } = await trader.ok('GET', '/notifications');
  expect(notifications).toContainEqual(
    expect.objectContaining({ body: expect.stringContaining('investor password') }),
  );
});

test('no number of failed logins bars restoring an account that has been connected', async () => {
  const { server, trader, enter, becomes, changeAtBroker } = await withAccount();
  await changeAtBroker('new');
  await becomes({ status: 'failed' });
  for (const typo of ['a', 'b', 'c', 'd', 'e', 'new ', 'new ']) {
    await enter(typo);
    await becomes({ status: 'failed' });
  }
  const other = await server.openAtBroker();
  await expect(trader.ok('POST', '/accounts', other)).rejects.toMatchObject({ code: 'rateLimited' });
  await enter('new');
  await becomes({ status: 'connected', protection: 'protected' });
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
  await becomes({ status: 'connecting' });
  await server.advance(30 * MINUTE_MS);
  expect(await account.view()).toMatchObject({ status: 'connecting', protection: 'protected' });
  provider.changePassword.mockReset();
  await server.advance(5 * MINUTE_MS);
  await becomes({ status: 'connected', mode: 'monitor' });
});

test('a lock set while a change waits for the provider calls the change off', async () => {
  const { server, provider, account, enter, becomes } = await withAccount();
  provider.changePassword.mockResolvedValueOnce(SILENCE);
  await enter('investor');
  await becomes({ status: 'connecting' });
  await account.lock();
  await server.advance(MINUTE_MS);
  await becomes({ status: 'connected', protection: 'protected' });
  expect(provider.changePassword).toHaveBeenCalledTimes(1);
});
