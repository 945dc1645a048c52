// The parts of the SDK that are private, or missing from its typings. If one fails, look before changing the version.
import { expect, onTestFinished, test, vi } from 'vitest';
import { providerWorld, until } from '../testing/provider-world';
import { STAND_IN_TOKEN } from '../testing/stand-in';
import { loadSdk, newSdkClient } from './sdk';
import { RAISED_BY_SDK } from './stream';

const sdk = loadSdk();

async function connected() {
  const world = await providerWorld();
  const { terminal, price } = world.prepared();
  const client = newSdkClient(sdk, { token: STAND_IN_TOKEN, domain: world.standIn.domain });
  onTestFinished(() => client.close());
  const names = new Set<string>();
  const storage = Object.assign(new sdk.HistoryStorage(), {
    lastDealTime: async () => new Date(),
    lastHistoryOrderTime: async () => new Date(),
    onDealsSynchronized: async (name) => void names.add(name),
  });
  const connection = (await client.metatraderAccountApi.getAccount(terminal.id)).getStreamingConnection(
    storage,
  );
  await connection.connect();
  await until(() => expect(names.size).toBe(2));
  const sockets = client._metaApiWebsocketClient;
  return { ...world, terminal, price, connection, sockets, storage, names: [...names] };
}

test('`_processEvent`, which we replace, runs each listener and takes what ours takes', async () => {
  const { sockets, storage, connection } = await connected();
  const original = Object.getPrototypeOf(sockets)._processEvent;
  const failing = () => Promise.reject(new Error('failed'));
  await expect(original.call(sockets, failing, 'label')).resolves.toBeUndefined();
  await expect(original.call(sockets, failing, 'label', true)).rejects.toThrow('failed');

  const ours = vi.spyOn(sockets, '_processEvent');
  storage.onSymbolPricesUpdated = vi.fn();
  await connection.subscribeToMarketData('EURUSD');
  await until(() => expect(storage.onSymbolPricesUpdated).toHaveBeenCalled());
  expect(ours).toHaveBeenCalledWith(expect.any(Function), expect.stringContaining('onSymbolPricesUpdated'));
});

test('`_synchronizationListeners` lists an account’s listeners, until an authorization error drops them', async () => {
  const { connection, terminal, storage, standIn } = await connected();
  const listeners = () => connection._websocketClient._synchronizationListeners[terminal.id] ?? [];
  const own = [connection.terminalState, connection.healthMonitor];
  expect([storage, ...own].map((listener) => listeners().includes(listener))).toEqual([true, true, true]);
  for (const listener of own) connection.removeSynchronizationListener(listener);
  expect([storage, ...own].map((listener) => listeners().includes(listener))).toEqual([true, false, false]);

  standIn.sockets.errors.set('subscribeToMarketData', [{ error: 'UnauthorizedError' }]);
  connection.subscribeToMarketData('EURUSD').catch(() => {});
  await until(() => expect(listeners()).toHaveLength(0));
});

test('a fourth parameter keeps `subscribeToMarketData` from waiting for a quote', async () => {
  const { connection } = await connected();
  const waitForPrice = vi.spyOn(connection.terminalState, 'waitForPrice');
  await connection.subscribeToMarketData('EURUSD', [{ type: 'quotes' }], undefined, false);
  expect(waitForPrice).not.toHaveBeenCalled();
  await connection.subscribeToMarketData('GBPUSD');
  expect(waitForPrice).toHaveBeenCalled();
});

test('`waitSynchronized` takes a replica’s name, and its own errors read unlike the provider’s', async () => {
  const { connection, names, standIn, sockets } = await connected();
  const probe = (instanceIndex) =>
    connection.waitSynchronized({ instanceIndex, timeoutInSeconds: 0.1, intervalInMilliseconds: 10 });
  const asked = vi.spyOn(sockets, 'waitSynchronized');
  for (const name of names) await probe(name);
  expect(asked.mock.calls.map(([, replica]) => Number(replica)).sort()).toEqual([0, 1]);

  standIn.sockets.errors.set('waitSynchronized', [{ error: 'InternalError' }]);
  await expect(probe(names[0])).rejects.toThrow(/^Refused/);
  await expect(probe('no such replica')).rejects.toThrow(RAISED_BY_SDK);
  const cutShort = expect(probe(names[0])).rejects.toThrow(RAISED_BY_SDK);
  standIn.sockets.silence();
  await until(() => expect(asked).toHaveBeenCalledTimes(4));
  sockets.close();
  await cutShort;
});
