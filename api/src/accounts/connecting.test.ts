import { HOUR_MS, MINUTE_MS } from '@risk-guardian/core/values';
import { describe, expect, test, vi } from 'vitest';
import { failsToConnect, holdAnswer, rowsOf, shows, SILENCE, withTrader } from './testing/connections';

describe('connecting', () => {
  test('goes through connecting, deployed and connected, and follows the link', async () => {
    const { server, provider, trader, credentials } = await withTrader();
    const provisioned = holdAnswer(server.bridge, provider.provision, 'provision');
    const deployed = holdAnswer(server.bridge, provider.deploy, 'deploy');

    const typed = { ...credentials, server: ' Sandbox ', login: `${credentials.login} ` };
    const { id, status } = await trader.ok('POST', '/accounts', typed);
    expect(status).toBe('connecting');
    provisioned();
    await shows(trader, id, { status: 'deployed', balance: null });
    deployed();
    await shows(trader, id, { status: 'connected', mode: 'trade', balance: '10000', server: 'Sandbox' });

    const link = (up) =>
      trader.ok('POST', `/sandbox/accounts/${credentials.login}/actions`, { type: 'link', up });
    await link(false);
    await shows(trader, id, { status: 'disconnected', failure: null });
    await link(true);
    await shows(trader, id, { status: 'connected' });
    expect((await trader.ok('GET', '/accounts')).accounts).toMatchObject([{ id }]);
  });

  test('needs an entitlement, and an account is its owner’s alone', async () => {
    const { server, trader, credentials } = await withTrader();
    const stranger = await server.signUp({ entitled: false });
    await expect(stranger.ok('POST', '/accounts', credentials)).rejects.toMatchObject({ status: 402 });
    const id = await trader.connectTo(credentials);
    for (const [method, path, body] of [
      ['GET', ''],
      ['DELETE', ''],
      ['PUT', '/password', { password: 'x' }],
    ]) {
      await expect(stranger.ok(method, `/accounts/${id}${path}`, body)).rejects.toMatchObject({
        status: 404,
      });
    }
    expect(await stranger.ok('GET', '/accounts')).toEqual({ accounts: [] });
  });

  test.each([
    [{ login: '12a' }, 'login'],
    [{ server: '  ' }, 'server'],
    [{ server: 'a\nb' }, 'server'],
    [{ password: 'x'.repeat(129) }, 'password'],
    [{ platform: 'cTrader' }, 'platform'],
    [{ firmId: 'no-such-firm' }, 'firmId'],
  ])('refuses %o before the provider is asked', async (fields, field) => {
    const { provider, trader, credentials } = await withTrader();
    const { status, body } = await trader.request('POST', '/accounts', { ...credentials, ...fields });
    expect([status, body.error.fields]).toEqual([400, [field]]);
    expect(provider.provision).not.toHaveBeenCalled();
  });

  test('a firm that forbids hosted access must be acknowledged first', async () => {
    const { provider, trader, credentials } = await withTrader();
    const request = { ...credentials, firmId: 'fundingpips' };
    await expect(trader.ok('POST', '/accounts', request)).rejects.toThrow('hosted access');
    expect(provider.provision).not.toHaveBeenCalled();
    const { firm } = await trader.ok('POST', '/accounts', { ...request, acknowledgesHostedAccess: true });
    expect(firm).toEqual({ id: 'fundingpips', name: 'FundingPips' });
  });

  test('a double tap makes one account, and a burst does not pass the limit', async () => {
    const { provider, server, trader, credentials } = await withTrader({
      env: { TRG_ACCOUNTS_PER_USER: '2' },
    });
    const statusesOf = async (requests) =>
      (await Promise.all(requests.map((body) => trader.request('POST', '/accounts', body)))).map(
        ({ status }) => status,
      );
    expect((await statusesOf([credentials, credentials])).toSorted()).toEqual([201, 409]);
    const more = [await server.openAtBroker(), await server.openAtBroker()];
    expect((await statusesOf(more)).toSorted()).toEqual([201, 409]);
    expect(provider.provision).toHaveBeenCalledTimes(2);
  });

  test('the password is stored only sealed and only until the provider has it, and is never told', async () => {
    const { server, provider, trader } = await withTrader();
    const password = 'Tr1cky-broker-secret';
    const provisioned = holdAnswer(server.bridge, provider.provision, 'provision');
    const answer = await trader.ok('POST', '/accounts', await server.openAtBroker({ password }));
    const [pending] = await rowsOf(server, 'accounts');
    expect(pending.sealed_password).not.toBeNull();
    provisioned();
    const view = await shows(trader, answer.id, { status: 'connected' });
    expect(await rowsOf(server, 'accounts')).toMatchObject([{ sealed_password: null, attempt_hash: null }]);
    expect(JSON.stringify([answer, view, pending, server.logLines])).not.toContain(password);
  });
});

describe('a failed connection', () => {
  test('says why and what to do, and is corrected in place', async () => {
    const { server, trader, credentials } = await withTrader();
    const misspelt = await failsToConnect(trader, { ...credentials, server: 'Sandbx' }, 'unknownServer');
    expect(misspelt.failure).toMatchObject({
      suggestions: ['Sandbox'],
      nextStep: expect.stringContaining('MetaTrader'),
    });
    const wrong = await failsToConnect(
      trader,
      { ...credentials, password: 'x', replaces: misspelt.id },
      'badCredentials',
    );
    expect(await rowsOf(server, 'accounts')).toMatchObject([{ id: wrong.id, sealed_password: null }]);
    expect(await trader.connectTo(credentials)).toBe(wrong.id);
  });

  test('cannot be used to replace a working account', async () => {
    const { trader, credentials } = await withTrader();
    const account = await trader.connect();
    const request = { ...credentials, replaces: account.id };
    await expect(trader.ok('POST', '/accounts', request)).rejects.toMatchObject({ code: 'conflict' });
    expect(await account.view()).toMatchObject({ status: 'connected' });
  });

  test('leaves no terminal behind', async () => {
    const { provider, trader, credentials } = await withTrader();
    provider.deploy.mockResolvedValueOnce({ code: 'oneTimePassword' });
    await failsToConnect(trader, credentials, 'oneTimePassword');
    await vi.waitFor(() => expect(provider.remove.mock.calls).toEqual(provider.deploy.mock.calls));
  });

  test('is not sent again for ten minutes, even after a removal and a restart', async () => {
    const { server, provider, trader, credentials } = await withTrader();
    const wrong = { ...credentials, password: 'wrong' };
    const { id } = await failsToConnect(trader, wrong, 'badCredentials');
    await trader.ok('DELETE', `/accounts/${id}`);
    await server.restart();
    await expect(trader.ok('POST', '/accounts', wrong)).rejects.toThrow(/just failed.*10 minutes/);
    expect(provider.provision).toHaveBeenCalledTimes(1);
    await server.advance(10 * MINUTE_MS);
    await failsToConnect(trader, wrong, 'badCredentials');
  });

  test('five times in an hour stops that trader, and no other', async () => {
    const { server, trader, credentials } = await withTrader();
    for (const password of 'abcde')
      await failsToConnect(trader, { ...credentials, password }, 'badCredentials');
    await expect(trader.ok('POST', '/accounts', credentials)).rejects.toMatchObject({ status: 429 });
    await (await server.signUp()).connect();
    await server.advance(HOUR_MS);
    await trader.connectTo(credentials);
  });

  test('for the provider’s silence is retried under one transaction, whose terminal is then removed, and costs no attempt', async () => {
    const { server, provider, trader, credentials } = await withTrader();
    provider.provision.mockResolvedValue({ failure: SILENCE });
    const { id } = await trader.ok('POST', '/accounts', credentials);
    await server.advance(10_000);
    await shows(trader, id, { status: 'connecting' });
    await server.advance(MINUTE_MS);
    await shows(trader, id, { status: 'failed', failure: SILENCE });

    const transactions = new Set(provider.provision.mock.calls.map(([transactionId]) => transactionId));
    expect(transactions.size).toBe(1);
    await vi.waitFor(() => expect(provider.remove.mock.calls).toEqual([[...transactions]]));
    provider.provision.mockReset();
    await trader.connectTo(credentials);
  });
});

describe('a restart', () => {
  test('during provisioning resumes the same transaction', async () => {
    const { server, provider, trader, credentials } = await withTrader();
    const lateAnswer = holdAnswer(server.bridge, provider.provision, 'provision');
    const { id } = await trader.ok('POST', '/accounts', credentials);
    await server.restart(lateAnswer);
    await shows(trader, id, { status: 'connected' });
    const [first, second, ...others] = provider.provision.mock.calls;
    expect([second, others]).toEqual([first, []]);
    expect(provider.remove).not.toHaveBeenCalled();
  });

  test('during deployment provisions nothing more', async () => {
    const { server, provider, trader, credentials } = await withTrader();
    holdAnswer(server.bridge, provider.deploy, 'deploy');
    const { id } = await trader.ok('POST', '/accounts', credentials);
    await shows(trader, id, { status: 'deployed' });
    await server.restart();
    await shows(trader, id, { status: 'connected' });
    expect(provider.provision).toHaveBeenCalledTimes(1);
  });

  test('guards the others when one account will not open, tells its owner, and tries it again', async () => {
    const { server, provider, trader } = await withTrader();
    const [broken, sound] = [await trader.connect({ rules: {} }), await trader.connect()];
    const { rules } = (await rowsOf(server, 'guards')).find((row) => row.account_id === broken.id);
    const storeRules = (text) =>
      server.db.write((queries) =>
        queries.updateTable('guards').set({ rules: text }).where('account_id', '=', broken.id).execute(),
      );
    await server.restart(() => storeRules('{'));
    await shows(trader, sound.id, { status: 'connected' });
    await expect(broken.view()).rejects.toMatchObject({ status: 503 });
    expect((await server.mailTo(trader.email)).at(-1).subject).toContain('not protected');

    await storeRules(rules);
    await server.advance(MINUTE_MS);
    await shows(trader, broken.id, { status: 'connected', rules: { armed: true } });
    expect(provider.deploy).toHaveBeenCalledTimes(2);
  });
});

test('a connection made while the database refuses writes is stored once it takes them', async () => {
  const { server, provider, trader, credentials } = await withTrader();
  const provisioned = holdAnswer(server.bridge, provider.provision, 'provision');
  const { id } = await trader.ok('POST', '/accounts', credentials);
  const write = vi.spyOn(server.db, 'write').mockRejectedValue(new Error('disk full'));
  provisioned();
  await shows(trader, id, { status: 'connected' });
  write.mockRestore();
  await server.advance(MINUTE_MS);
  expect(await rowsOf(server, 'accounts')).toMatchObject([
    { phase: 'running', mode: 'trade', sealed_password: null },
  ]);
});
