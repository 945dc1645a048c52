import { DAY_MS, HOUR_MS, MINUTE_MS } from '@risk-guardian/core/values';
import { expect, test, vi } from 'vitest';
import { PASSWORD } from '../testing/api-client';
import { holdAnswer, rowsOf, shows, SILENCE, withTrader } from './testing/connections';

test('removal is refused while locked, and after the reset deletes records and terminal', async () => {
  const { server, provider, trader } = await withTrader();
  const account = await trader.connect({ rules: {} });
  await account.lock();
  await expect(trader.ok('DELETE', account.path)).rejects.toMatchObject({ status: 409, code: 'rulesLocked' });
  await server.advance(DAY_MS);
  await trader.ok('DELETE', account.path);

  await expect(account.view()).rejects.toMatchObject({ status: 404 });
  expect(provider.remove.mock.calls).toEqual(provider.deploy.mock.calls);
  expect([...server.parts.guards.all()]).toEqual([]);
  for (const table of ['accounts', 'guards', 'guard_events', 'terminal_chores']) {
    expect(await rowsOf(server, table)).toEqual([]);
  }
});

test('of a deleted user only the terminal’s id is kept, until the provider confirms, across a restart', async () => {
  const { server, provider, trader } = await withTrader();
  await (await trader.connect({ rules: {} })).lock();
  const [terminalId] = provider.deploy.mock.calls[0];
  provider.remove.mockRejectedValue(new Error('provider down'));
  await trader.ok('POST', '/me/delete', { password: PASSWORD });
  await server.advance(HOUR_MS);
  expect(provider.remove.mock.calls.length).toBeLessThan(25);
  expect(await rowsOf(server, 'accounts')).toEqual([]);
  expect(await rowsOf(server, 'terminal_chores')).toEqual([{ terminal_id: terminalId, chore: 'remove' }]);

  await server.restart();
  provider.remove.mockReset();
  await server.advance(MINUTE_MS);
  expect(provider.remove.mock.calls).toEqual([[terminalId]]);
  expect(await rowsOf(server, 'terminal_chores')).toEqual([]);
});

test('a terminal that arrives after its account was removed is removed too', async () => {
  const { server, provider, trader, credentials } = await withTrader();
  const provisioned = holdAnswer(server.bridge, provider.provision, 'provision');
  const { id } = await trader.ok('POST', '/accounts', credentials);
  await trader.ok('DELETE', `/accounts/${id}`);
  provisioned();
  const { terminalId } = await provider.provision.mock.results[0].value;
  await vi.waitFor(() => expect(provider.remove).toHaveBeenCalledWith(terminalId));
  expect(provider.deploy).not.toHaveBeenCalled();
});

test('a removal that cannot be stored leaves the account guarded, while the database stays down too', async () => {
  const { server, provider, trader } = await withTrader();
  const account = await trader.connect({ rules: { dailyLossLimit: '500' } });
  await account.order();
  const down = new Error('the database is down');
  const faults = [
    vi.spyOn(server.db, 'write').mockRejectedValue(down),
    vi.spyOn(server.db.read, 'selectFrom').mockThrow(down),
  ];
  await expect(trader.ok('DELETE', account.path)).rejects.toMatchObject({ status: 500 });
  const atBroker = server.bridge.broker.account(account.login);
  atBroker.market.setPrices([{ symbol: 'EURUSD', bid: '1.0952', ask: '1.0952' }]);
  await vi.waitFor(() => expect(atBroker.positions()).toEqual([]));

  for (const fault of faults) fault.mockRestore();
  await shows(trader, account.id, { status: 'connected', protection: 'protected' });
  expect(provider.remove).not.toHaveBeenCalled();
});

test('an account removed while the provider is silent has its terminal looked for by transaction', async () => {
  const { provider, trader, credentials } = await withTrader();
  provider.provision.mockResolvedValue({ failure: SILENCE });
  const { id } = await trader.ok('POST', '/accounts', credentials);
  await trader.ok('DELETE', `/accounts/${id}`);
  const [transactionId] = provider.provision.mock.calls[0];
  expect(transactionId).toMatch(/^[0-9a-f]{32}$/);
  await vi.waitFor(() => expect(provider.remove).toHaveBeenCalledWith(transactionId));
});

test('a long log is deleted in slices, and a removal that a restart cuts short is finished', async () => {
  const { server, trader, credentials } = await withTrader();
  const id = await trader.connectTo(credentials);
  await trader.ok('PATCH', `/accounts/${id}/rules`, { maxTradesPerDay: 3 });
  const [event] = await rowsOf(server, 'guard_events');
  const copies = Array.from({ length: 3000 }, (_, index) => ({ ...event, serial: 1000 + index }));
  await server.db.write((queries) => queries.insertInto('guard_events').values(copies).execute());

  const write = server.db.write.bind(server.db);
  const fault = vi.spyOn(server.db, 'write').mockImplementation(async (work) => {
    const left = await server.db.read.selectFrom('guard_events').select('serial').execute();
    if (left.length < 3000) throw new Error('the database is down');
    return write(work);
  });
  await trader.ok('DELETE', `/accounts/${id}`);
  await vi.waitFor(() => expect(server.logLines.map(({ msg }) => msg).join()).toContain('not deleted yet'));
  fault.mockRestore();
  expect((await rowsOf(server, 'guard_events')).length).toBeGreaterThan(500);

  await server.restart();
  expect(await trader.ok('GET', '/accounts')).toEqual({ accounts: [] });
  const again = await trader.connectTo(credentials);
  await server.advance(MINUTE_MS);
  await vi.waitFor(async () => expect(await rowsOf(server, 'accounts')).toMatchObject([{ id: again }]));
  expect((await rowsOf(server, 'guard_events')).filter((row) => row.account_id === id)).toEqual([]);
  expect(await rowsOf(server, 'users')).toMatchObject([{ id: trader.id }]);
});
