import { execFileSync } from 'node:child_process';
import { copyFileSync, cpSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { postgresUrl, takeDown, testDatabaseUrl } from '../db/testing/test-database';
import { ApiClient, eventually } from '../testing/api-client';
import { armedSandboxAccount, sendOversizedOrder } from '../testing/oversized-order';
import { scratchFolder } from '../testing/scratch-folder';
import { runCommand, ServerProcess } from '../testing/server-process';
import { LIVE_SETTINGS } from './testing/live-settings';

vi.setConfig({ testTimeout: 120_000 });

const emptyStorage = async () => ({
  TRG_DATA_DIR: scratchFolder(),
  TRG_DATABASE_URL: await testDatabaseUrl(''),
});

async function start(env, options) {
  const server = await ServerProcess.start(env, options);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

async function guardedAgain(server, { token }, path) {
  const trader = new ApiClient(server.url, token);
  await eventually('the account', async () => (await trader.ok('GET', path)).status === 'connected');
  return trader;
}

it('keeps a second server off its database, comes back at once when killed, and stops cleanly', async () => {
  const env = { ...(await emptyStorage()), TRG_DATA_DIR: join(scratchFolder(), 'not-made-yet') };
  const first = await start(env);
  const trader = await first.signUp();
  const path = await armedSandboxAccount(trader);
  expect(await runCommand(['serve'], env)).toEqual({
    code: 1,
    output: expect.stringContaining('Another server is using'),
  });

  await first.stop('SIGKILL');
  const second = await start(env);
  expect(await sendOversizedOrder(await guardedAgain(second, trader, path), path)).toMatchObject({
    reason: 'drawdown',
  });
  expect((await second.request('POST', '/sandbox/reset')).status).toBe(404);
  expect(await second.stop()).toBe(0);
  expect(await runCommand(['serve', '--live'], { ...env, ...LIVE_SETTINGS })).toEqual({
    code: 1,
    output: expect.stringContaining('belongs to a sandbox server'),
  });
});

it('restores from a backup taken while it ran', async () => {
  const [env, restoredEnv] = [await emptyStorage(), await emptyStorage()];
  const server = await start(env);
  const trader = await server.signUp();
  const path = await armedSandboxAccount(trader);
  await trader.ok('POST', `${path}/rules/lock`);
  const file = join(scratchFolder(), 'backup');
  expect(await runCommand(['backup', file], env)).toMatchObject({ code: 0 });
  expect(statSync(file).mode & 0o077).toBe(0);
  expect(await runCommand(['backup', file], env)).toEqual({
    code: 1,
    output: expect.stringContaining('already exists'),
  });
  await server.stop();

  // The broker is not ours to back up: it goes on as it was.
  cpSync(env.TRG_DATA_DIR, restoredEnv.TRG_DATA_DIR, {
    recursive: true,
    filter: (name) => !name.includes('guardian.sqlite'),
  });
  if (postgresUrl)
    execFileSync('pg_restore', ['--no-owner', `--dbname=${restoredEnv.TRG_DATABASE_URL}`, file]);
  else copyFileSync(file, join(restoredEnv.TRG_DATA_DIR, 'guardian.sqlite'));
  const restored = await guardedAgain(await start(restoredEnv), trader, path);
  expect((await restored.ok('GET', path)).rules).toMatchObject({
    dailyLossLimit: '500',
    lockedUntil: expect.any(String),
  });
});

it.runIf(postgresUrl)(
  'closes positions and refuses orders while Postgres is down, and recovers',
  async () => {
    const env = await emptyStorage();
    const server = await start(env);
    const trader = await server.signUp();
    const path = await armedSandboxAccount(trader);
    const order = (id) =>
      trader.request('POST', `${path}/orders`, {
        id,
        symbol: 'BTCUSD',
        side: 'buy',
        type: 'market',
        volume: '0.01',
      });
    expect((await order('first')).body.result).toBe('placed');

    const bringBack = await takeDown(env.TRG_DATABASE_URL);
    expect((await order('second')).body.error.code).toBe('unavailable');
    expect(await trader.ok('POST', `${path}/positions/close`)).toMatchObject({ result: 'placed' });
    await bringBack();

    await eventually(
      'the close in the journal',
      async () => (await trader.ok('GET', `${path}/trades`)).trades.length,
    );
    expect((await order('second')).body.result).toBe('placed');
    expect(await server.stop()).toBe(0);
  },
);

it('runs no operator’s command on a database that no server has used', async () => {
  const env = await emptyStorage();
  for (const args of [
    ['backup', join(env.TRG_DATA_DIR, 'backup')],
    ['users', 'grant', 'ana@example.com'],
  ]) {
    expect(await runCommand(args, env)).toEqual({
      code: 1,
      output: expect.stringContaining('No server has used'),
    });
  }
  expect(readdirSync(env.TRG_DATA_DIR)).toEqual([]);
});

it('says which database it cannot open, and keeps the password out', async () => {
  const TRG_DATA_DIR = scratchFolder();
  writeFileSync(join(TRG_DATA_DIR, 'guardian.sqlite'), 'Not a database. '.repeat(100));
  expect(await runCommand(['serve'], { TRG_DATA_DIR })).toEqual({
    code: 1,
    output: `Cannot open the database at ${TRG_DATA_DIR}/guardian.sqlite: file is not a database\n`,
  });
  expect(
    await runCommand(['serve'], {
      TRG_DATA_DIR,
      TRG_DATABASE_URL: 'postgres://guardian:pass/word#@127.0.0.1/guardian',
    }),
  ).toEqual({
    code: 1,
    output: 'Cannot open the database in TRG_DATABASE_URL: Invalid URL\n',
  });
});

it('has no simulated broker in live mode, and logs only JSON', async () => {
  const server = await start({ ...(await emptyStorage()), ...LIVE_SETTINGS }, { args: ['--live'] });
  expect(await server.ok('GET', '/server')).toMatchObject({ mode: 'live' });
  for (const path of ['/sandbox/reset', '/simulated-accounts'])
    expect((await server.request('POST', path)).status).toBe(404);
  expect(await server.stop()).toBe(0);
  expect(
    server.output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).msg),
  ).toEqual(expect.arrayContaining(['listening', 'stopping']));
});
