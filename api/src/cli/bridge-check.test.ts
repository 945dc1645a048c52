import { expect, onTestFinished, test } from 'vitest';
import { PASSWORD, confinedCommand, openProvider } from '../bridge/metaapi/testing/provider-world';
import { STAND_IN_TOKEN } from '../bridge/metaapi/testing/stand-in';
import { runCommand } from '../testing/server-process';
import { systemClock } from '../time/clock';
import { BridgeCheck } from './bridge-check';

async function tickingProvider(terms) {
  const provider = await openProvider(systemClock);
  const opened = provider.openAccount(terms);
  const ticker = setInterval(() => opened.price('1.1'), 20);
  onTestFinished(() => {
    clearInterval(ticker);
    return provider.close();
  });
  return { ...provider, ...opened };
}

async function checked({ newBridge, credentials }, request = {}) {
  const results = {};
  const whole = { credentials, quoteWindowMs: 500, shouldTrade: true, ...request };
  const check = new BridgeCheck(newBridge(), systemClock, whole, (result) => (results[result.name] = result));
  await check.run();
  await check.remove();
  return results;
}

test('the command passes each step, trades once, prints no secret, leaves nothing and ends', async () => {
  const { standIn, account, credentials } = await tickingProvider();
  const { command, env } = await confinedCommand(standIn);
  const args = `bridge check --platform MT5 --server Sandbox --login ${credentials.login} --seconds 1 --trade`;
  const { code, output } = await runCommand(
    args.split(' '),
    { ...env, TRG_BROKER_PASSWORD: PASSWORD },
    command,
  );
  const steps = [
    'provision',
    'deploy',
    'sync',
    'quotes',
    'history',
    'candles',
    'margin',
    'quotas',
    'open',
    'close',
    'remove',
  ];
  expect(
    [...output.matchAll(/^pass +(\w+) +\d+ ms/gm)].map(([, name]) => name),
    output,
  ).toEqual(steps);
  expect(output).toContain('perServer 2000/1s, 18000/1m');
  expect(code).toBe(0);
  for (const secret of [PASSWORD, STAND_IN_TOKEN]) expect(output).not.toContain(secret);
  expect(account.dealsFrom(0).slice(1)).toMatchObject([{ volume: '0.01' }, { entry: 'out' }]);
  expect(standIn.terminals.size).toBe(0);
}, 90_000);

test('it trades on no real account, and says when candles are built from quotes', async () => {
  const provider = await tickingProvider({ login: '0123' });
  provider.standIn.intercept(/candles$/, () => ({ status: 400 }), Infinity);
  const { open, close, candles } = await checked(provider);
  expect(open).toMatchObject({ hasPassed: false, detail: 'not sent: this is not a demo account' });
  expect(close).toBeUndefined();
  expect(candles).toMatchObject({ hasPassed: true, detail: expect.stringContaining('built from quotes') });
  expect(provider.account.dealsFrom(0)).toHaveLength(1);
});

test('it trades only when asked, and fails a symbol that does not tick', async () => {
  const results = await checked(await tickingProvider(), { symbol: 'XAUUSD', shouldTrade: false });
  expect(results.quotes).toMatchObject({ hasPassed: false, detail: expect.stringContaining('throttled') });
  expect(Object.keys(results)).toEqual([
    'provision',
    'deploy',
    'sync',
    'quotes',
    'history',
    'quotas',
    'remove',
  ]);
});

test('it stops at an unknown server, and names similar ones', async () => {
  const provider = await tickingProvider();
  const results = await checked(provider, { credentials: { ...provider.credentials, server: 'Sandbx' } });
  expect(Object.values(results)).toMatchObject([
    { hasPassed: false, detail: 'unknownServer; similar servers: Sandbox' },
    { name: 'remove', hasPassed: true },
  ]);
});
