import { copyFileSync, existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import Sqlite from 'better-sqlite3';
import { expect, it, onTestFinished } from 'vitest';
import { ApiClient, codeIn, eventually, PASSWORD } from '../testing/api-client';
import { busyTrader } from '../testing/busy-trader';
import { scratchFolder } from '../testing/scratch-folder';
import { ServerProcess } from '../testing/server-process';
import { startTestServer } from '../testing/test-server';
import { backUp } from './backup';
import { STORAGE_FORMAT } from './migrate';
import { copyOfFixture } from './testing/stored-copy';
import { postgresUrl } from './testing/test-database';

/** One database of each format that was ever released. None is ever changed or removed. */
const FIXTURES = fileURLToPath(new URL('testing/formats', import.meta.url));
/** A sandbox's files as release 0.2.0 left them, with a partial close on one day and a position still open. */
const OLD_FOLDER = fileURLToPath(new URL('testing/data-0.2.0', import.meta.url));
const email = 'trader@example.com';

it('has a fixture of the current format, and writes one to commit if not', async () => {
  const fixture = join(FIXTURES, `format-${STORAGE_FORMAT}.sqlite`);
  const wasThere = existsSync(fixture);
  if (!wasThere) {
    const databaseUrl = join(scratchFolder(), 'guardian.sqlite');
    await busyTrader(await startTestServer({ databaseUrl }), { email });
    await backUp(databaseUrl, fixture);
  }
  expect(wasThere).toBe(true);
});

async function signedInTo(fixture) {
  const server = await startTestServer({ databaseUrl: await copyOfFixture(fixture) });
  await server.ok('POST', '/auth/login', { email, password: PASSWORD });
  const { token } = await server.ok('POST', '/auth/verify', { email, code: await server.lastCode(email) });
  return { server, get: (path) => new ApiClient(server.url, token).ok('GET', path) };
}

it('keeps the last breach that format 6 logged on show', async () => {
  const fixture = join(scratchFolder(), 'breached.sqlite');
  copyFileSync(join(FIXTURES, 'format-6.sqlite'), fixture);
  new Sqlite(fixture)
    .exec(
      `insert into guard_events select account_id, 900 + day, 'breach', 'dailyLoss', 'Breach ' || day, '{}', day
      from guards, (select 1 as day union select 2)`,
    )
    .close();
  const { get } = await signedInTo(fixture);
  const account = (await get('/accounts')).accounts.find(({ connectedAt }) => connectedAt);
  expect(account.protection).toBe('breached');
  expect(account.protectionReasons[0]).toMatchObject({
    code: 'breach',
    message: expect.stringContaining('Breach 2'),
  });
});

it.each(readdirSync(FIXTURES))('opens %s with everything in it', async (name) => {
  const { server, get } = await signedInTo(join(FIXTURES, name));
  const account = (await get('/accounts')).accounts.find(({ connectedAt }) => connectedAt);
  expect(account).toMatchObject({
    rules: { armed: true, dailyLossLimit: '500', lockedUntil: '2027-01-13T00:00:00.000Z' },
    lockouts: [{ cause: 'dailyLoss', until: '2027-01-13T00:00:00.000Z' }],
  });
  expect((await get(`/accounts/${account.id}/trades`)).trades).toMatchObject([
    { net: '-480', tags: ['late'] },
    { net: '120.5' },
  ]);
  expect((await get(`/accounts/${account.id}/events`)).events.map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['blocked', 'autoClose', 'ruleChange']),
  );
  expect((await get('/notifications')).notifications.map(({ kind }) => kind)).toContain('autoClose');
  expect((await get('/plans')).plans).toMatchObject([{ action: 'Go for a walk' }]);
  expect((await get('/partner')).partner).toMatchObject({ status: 'invited' });
  expect(server.logLines.filter(({ level }) => level === 'error')).toEqual([]);
});

it(
  'serves a data folder of release 0.2.0, and splits its partial close by day',
  { timeout: 120_000 },
  async () => {
    const folder = scratchFolder();
    copyFileSync(join(OLD_FOLDER, 'simulated-broker.db'), join(folder, 'simulated-broker.db'));
    const url = await copyOfFixture(join(OLD_FOLDER, 'guardian.sqlite'), folder);
    const server = await ServerProcess.start({
      TRG_DATA_DIR: folder,
      TRG_DATABASE_URL: postgresUrl ? url : '',
    });
    onTestFinished(() => server.stop('SIGKILL'));
    await server.ok('POST', '/auth/login', { email, password: PASSWORD });
    const code = await eventually('the code', () => codeIn(server.output));
    const trader = new ApiClient(
      server.url,
      (await server.ok('POST', '/auth/verify', { email, code })).token,
    );

    const account = await eventually('the account', async () =>
      (await trader.ok('GET', '/accounts')).accounts.find(({ status }) => status === 'connected'),
    );
    expect(account).toMatchObject({
      positions: [{ symbol: 'EURUSD', volume: '0.01' }],
      rules: {
        presetId: 'ftmo:2-step:phase-1:100000',
        armed: true,
        maxTradesPerDay: 5,
        protectiveStops: false,
      },
    });
    const get = (path) => trader.ok('GET', `/accounts/${account.id}/${path}`);
    expect(await get('trades')).toMatchObject({
      trades: [{ net: '-208.9', note: 'Held too long', tags: ['late'] }],
      partialCloses: [{ date: '2026-01-06', volume: '0.4' }],
    });
    expect((await get('discipline')).days[0]).toMatchObject({ date: '2026-01-06', blocks: 1 });
    expect((await trader.ok('GET', '/plans')).plans).toMatchObject([{ action: 'Go for a walk' }]);
    expect((await trader.ok('GET', '/partner')).partner).toMatchObject({ email: 'friend@example.com' });
    expect(await server.stop()).toBe(0);
    expect(server.output).not.toMatch(/"level":"(error|fatal)"/);
  },
);
