import { randomBytes } from 'node:crypto';
import { MINUTE_MS } from '@risk-guardian/core/values';
import { expect, test } from 'vitest';
import { PASSWORD, providerWorld, until } from './testing/provider-world';
import { STAND_IN_TOKEN } from './testing/stand-in';
import { invalid, ok } from './testing/stand-in-routes';

const CREATE = /^POST \/users\/current\/accounts$/;
const NOT_YET = { status: 202, headers: { 'retry-after': '60' }, body: { message: 'In progress' } };

async function provisioning() {
  const world = await providerWorld();
  const { credentials } = world.openAccount();
  const transactionId = randomBytes(16).toString('hex');
  const provision = (bridge = world.bridge) => bridge.provision(transactionId, credentials);
  const creations = () => world.calls.filter(({ method, path }) => CREATE.test(`${method} ${path}`));
  return { ...world, transactionId, provision, creations };
}

test('a terminal is asked for every tick, and a 202 is polled under one id after the wait it names', async () => {
  const { standIn, clock, provision, creations, transactionId, awaited } = await provisioning();
  standIn.intercept(CREATE, () => NOT_YET, 2);
  const askedAt = [];
  const { onCall } = standIn;
  standIn.onCall = (call) => onCall(call) && call.method === 'POST' && askedAt.push(clock.now());
  expect(await awaited(provision(), 2000)).toEqual({ terminalId: expect.any(String) });
  expect(creations().map(({ headers }) => headers['transaction-id'])).toEqual(Array(3).fill(transactionId));
  expect(askedAt[2] - askedAt[0]).toBeGreaterThanOrEqual(2 * MINUTE_MS);
  expect(creations()[0].body).toMatchObject({
    quoteStreamingIntervalInSeconds: 0,
    type: 'cloud-g2',
    platform: 'mt5',
  });
});

test('our trades are marked as a program’s, also after a change of password', async () => {
  const { bridge, provision, calls } = await provisioning();
  await bridge.changePassword((await provision()).terminalId, PASSWORD);
  const settings = calls.filter(({ body }) => body.password).map(({ body }) => body);
  const marked = { manualTrades: false, magic: expect.toSatisfy((magic) => magic > 0) };
  expect(settings).toMatchObject([marked, marked]);
});

test('more resource slots are bought only up to the operator’s limit, and are kept', async () => {
  const { standIn, provision, creations, newBridge, logLines } = await provisioning();
  standIn.neededSlots = 3;
  const allowing = (maxResourceSlots) => newBridge(STAND_IN_TOKEN, { maxResourceSlots });
  expect(await provision(allowing(2))).toEqual({ failure: { code: 'needsMoreResources', resourceSlots: 3 } });
  expect(creations()).toHaveLength(1);
  expect(logLines.join()).toContain('needs 3 resource slots. Set TRG_METAAPI_MAX_RESOURCE_SLOTS');

  const bridge = allowing(4);
  const { terminalId } = await provision(bridge);
  const [, refused, taken] = creations().map(({ headers }) => headers['transaction-id']);
  expect(taken).not.toBe(refused);
  expect(await provision(bridge)).toEqual({ terminalId });
  await bridge.changePassword(terminalId, PASSWORD);
  expect(standIn.terminals.get(terminalId).record().resourceSlots).toBe(3);
});

test.each([
  ['E_AUTH', 'badCredentials'],
  ['E_SERVER_TIMEZONE', 'brokerSettings'],
  ['ERR_OTP_REQUIRED', 'oneTimePassword'],
  [{ code: 'E_PASSWORD_CHANGE_REQUIRED' }, 'passwordChangeRequired'],
  ['E_TRADING_ACCOUNT_DISABLED', 'accountDisabled'],
  ['E_NO_SYMBOLS', 'noSymbols'],
  [[{ parameter: 'password', value: PASSWORD }], 'providerUnavailable'],
])('%j is %s, is not sent again, and logs no secret', async (details, code) => {
  const { standIn, provision, creations, logLines } = await provisioning();
  standIn.intercept(CREATE, () => invalid(details));
  expect(await provision()).toEqual({ failure: { code } });
  expect(creations()).toHaveLength(1);
  for (const secret of [PASSWORD, STAND_IN_TOKEN]) expect(logLines.join()).not.toContain(secret);
});

test("a wrong token is the provider's failure, not the trader's, and the log says why", async () => {
  const { provision, newBridge, logLines } = await provisioning();
  expect(await provision(newBridge('a.wrong.token'))).toEqual({ failure: { code: 'providerUnavailable' } });
  expect(logLines.join()).toContain('HTTP 401');
});

test('a provider that keeps failing is given up on after five tries', async () => {
  const { standIn, provision, creations, awaited } = await provisioning();
  standIn.intercept(CREATE, () => ({ status: 503 }), Infinity);
  expect(await awaited(provision(), 200)).toEqual({ failure: { code: 'providerUnavailable' } });
  expect(creations()).toHaveLength(5);
});

test('a lost answer makes no second terminal', async () => {
  const { standIn, provision, awaited } = await provisioning();
  standIn.intercept(CREATE, (_call, usual) => usual() && null);
  const { terminalId } = await awaited(provision());
  expect([...standIn.terminals.keys()]).toEqual([terminalId]);
});

test('a bridge closed while provisioning reports no failure, and the next one finds the terminal', async () => {
  const { standIn, bridge, newBridge, provision } = await provisioning();
  standIn.intercept(CREATE, (_call, usual) => usual() && new Promise(() => {}));
  const interrupted = expect(provision()).rejects.toThrow('closed');
  await until(() => expect(standIn.terminals.size).toBe(1));
  await Promise.all([bridge.close(), interrupted]);
  const { terminalId } = await provision(newBridge());
  expect([...standIn.terminals.keys()]).toEqual([terminalId]);
});

test('a terminal can be removed by its transaction, and a failed removal rejects', async () => {
  const { standIn, bridge, provision, transactionId } = await provisioning();
  await provision();
  standIn.intercept(/^DELETE/, () => ({ status: 500 }));
  await expect(bridge.remove(transactionId)).rejects.toThrow('HTTP 500');
  await bridge.remove(transactionId);
  expect(standIn.terminals.size).toBe(0);
});

test('a stopped terminal is started, and one that fails to start is reported without waiting', async () => {
  const { standIn, bridge, prepared, awaited } = await provisioning();
  const { terminal } = prepared();
  await bridge.undeploy(terminal.id);
  expect(terminal.state).toBe('UNDEPLOYED');
  expect(await bridge.deploy(terminal.id)).toBeNull();
  standIn.intercept(/^GET/, () => ok({ ...terminal.record(), state: 'DEPLOYING' }), 3);
  expect(await awaited(bridge.deploy(terminal.id), 500)).toBeNull();
  standIn.intercept(/^GET/, () => ok({ ...terminal.record(), state: 'DEPLOY_FAILED' }), 2);
  expect(await bridge.deploy(terminal.id)).toEqual({ code: 'deployFailed' });
});
