import { expect, vi } from 'vitest';
import { startTestServer } from '../../testing/test-server';

export const SILENCE = { code: 'providerUnavailable' };

/** A server with one trader, an account at the broker that is not connected yet, and the provider's calls counted. */
export async function withTrader(options?) {
  const server = await startTestServer(options);
  const provider = Object.fromEntries(
    ['provision', 'deploy', 'changePassword', 'undeploy', 'remove'].map((name) => [
      name,
      vi.spyOn(server.bridge, name),
    ]),
  );
  return { server, provider, trader: await server.signUp(), credentials: await server.openAtBroker() };
}

export function shows(trader, accountId, expected) {
  const read = async () => {
    const view = await trader.ok('GET', `/accounts/${accountId}`);
    expect(view).toMatchObject(expected);
    return view;
  };
  return vi.waitFor(read, { timeout: 5000, interval: 10 });
}

/** Starts a connection that must fail with `code`, and gives the account's view. */
export async function failsToConnect(trader, request, code) {
  const { id } = await trader.ok('POST', '/accounts', request);
  return shows(trader, id, { status: 'failed', failure: { code } });
}

export async function alertKinds(server, trader) {
  await server.settle();
  return (await trader.ok('GET', '/notifications')).notifications.map(({ kind }) => kind);
}

export async function rowsOf(server, table) {
  await server.settle();
  return server.db.read.selectFrom(table).selectAll().execute();
}

/** Makes the next call of a spied provider step wait. The real call is made first, so only its answer is held up. */
export function holdAnswer(bridge, spy, name) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  spy.mockImplementationOnce(async (...args) => {
    const answer = await Object.getPrototypeOf(bridge)[name].apply(bridge, args);
    await released;
    return answer;
  });
  return release;
}
