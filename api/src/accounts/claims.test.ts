import { expect, test, vi } from 'vitest';
import { alertKinds, failsToConnect, holdAnswer, rowsOf, shows, withTrader } from './testing/connections';

const asInvestor = (credentials) => ({ ...credentials, password: 'investor' });

test('a server and login are connected once, however they are typed, also after a restart', async () => {
  const { server, provider, trader, credentials } = await withTrader();
  await trader.connectTo(credentials);
  await server.restart();
  const retyped = { ...credentials, server: 'SAND box', login: `0${credentials.login}` };
  for (const user of [trader, await server.signUp()]) {
    await expect(user.ok('POST', '/accounts', retyped)).rejects.toMatchObject({
      status: 409,
      code: 'alreadyConnected',
    });
  }
  expect(provider.provision).toHaveBeenCalledTimes(1);
});

test('a wrong password claims nothing, and removal frees the claim', async () => {
  const { server, trader, credentials } = await withTrader();
  const other = await server.signUp();
  await failsToConnect(other, { ...credentials, password: 'guess' }, 'badCredentials');
  await trader.ok('DELETE', `/accounts/${await trader.connectTo(credentials)}`);
  await shows(other, await other.connectTo(credentials), { status: 'connected' });
});

test('of two users connecting at once, the first that the broker accepts keeps it', async () => {
  const { server, provider, trader, credentials } = await withTrader();
  const slow = await server.signUp();
  const deployed = holdAnswer(server.bridge, provider.deploy, 'deploy');
  const { id } = await slow.ok('POST', '/accounts', credentials);
  const winner = await trader.connectTo(credentials);
  deployed();
  await shows(slow, id, { status: 'failed', failure: { code: 'alreadyConnected' }, isLive: false });
  await shows(trader, winner, { status: 'connected' });
  await vi.waitFor(() => expect(provider.remove.mock.calls).toEqual([provider.deploy.mock.calls[0]]));
});

test('a master password displaces another user’s investor connection, who is told and cannot return', async () => {
  const { server, provider, trader, credentials } = await withTrader();
  const watcher = await server.signUp();
  const watched = await watcher.connectTo(asInvestor(credentials));
  const owned = await trader.connectTo(credentials);

  await shows(watcher, watched, { status: 'failed', failure: { code: 'displaced' }, isLive: false });
  expect(await alertKinds(server, watcher)).toEqual(['displaced']);
  await vi.waitFor(() => expect(provider.remove.mock.calls).toEqual([provider.deploy.mock.calls[0]]));
  expect((await rowsOf(server, 'accounts')).filter(({ claim }) => claim)).toMatchObject([{ id: owned }]);

  await server.restart();
  const again = watcher.ok('PUT', `/accounts/${watched}/password`, { password: 'investor' });
  await expect(again).rejects.toMatchObject({ code: 'alreadyConnected' });
  await shows(watcher, watched, { status: 'failed', isLive: false });
});

test('an investor password displaces nobody', async () => {
  const { server, trader, credentials } = await withTrader();
  const id = await trader.connectTo(asInvestor(credentials));
  await failsToConnect(await server.signUp(), asInvestor(credentials), 'alreadyConnected');
  await shows(trader, id, { status: 'connected', mode: 'monitor' });
});
