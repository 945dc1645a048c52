import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { postgresUrl, takeDown, testDatabaseUrl } from '../db/testing/test-database';
import { ApiClient, eventually, PASSWORD } from '../testing/api-client';
import { busyTrader } from '../testing/busy-trader';
import { scratchFolder } from '../testing/scratch-folder';
import { startTestServer } from '../testing/test-server';

const TRG_METRICS_TOKEN = 'sixteen characters or more';
const plan = { trigger: 'news', action: 'Wait' };

async function startOn(databaseUrl) {
  const server = await startTestServer({ databaseUrl, env: { TRG_METRICS_TOKEN } });
  const scraper = new ApiClient(server.url, TRG_METRICS_TOKEN);
  const isUp = async () => /^trg_database_up (\d)$/m.exec(await scraper.ok('GET', '/metrics'))[1] === '1';
  return { server, isUp };
}

function lockFile(path) {
  const other = new Sqlite(path);
  onTestFinished(() => void other.close());
  other.exec('begin immediate');
  return () => other.exec('rollback');
}

it('goes on reading while another process holds SQLite’s write lock, and writes once it lets go', async () => {
  const path = join(scratchFolder(), 'guardian.sqlite');
  const { server } = await startOn(path);
  const trader = await server.signUp();
  await server.settle();
  const unlock = lockFile(path);
  // The lock's holder shares this thread, so a server that blocked on the lock could only time out.
  const saving = trader.request('POST', '/plans', plan);
  for (let reads = 0; reads < 5; reads++) expect(await trader.ok('GET', '/plans')).toEqual({ plans: [] });
  unlock();
  expect((await saving).status).toBe(201);
});

it('answers 503 and says so in the metrics when the lock is kept, or the disk is full', async () => {
  const path = join(scratchFolder(), 'guardian.sqlite');
  const { server, isUp } = await startOn(path);
  const trader = await server.signUp();
  await server.settle();
  const unlock = lockFile(path);
  expect(await Promise.all([trader.request('POST', '/plans', plan), isUp()])).toMatchObject([
    { status: 503 },
    false,
  ]);
  unlock();
  expect(await isUp()).toBe(true);

  await sql`pragma max_page_count = 1`.execute(server.db.read);
  const long = { ...plan, action: '→'.repeat(280) };
  const answers = await Promise.all(Array.from({ length: 10 }, () => trader.request('POST', '/plans', long)));
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([201, 503]));
});

it(
  'closes at a line and mails the alert while nothing can be written, and lists it later without mailing it again',
  { timeout: 60_000 },
  async () => {
    const path = join(scratchFolder(), 'guardian.sqlite');
    const { server } = await startOn(path);
    const trader = await server.signUp();
    const account = await trader.connect({ rules: { dailyLossLimit: '500' } });
    await account.order();
    await server.settle();
    const mailed = () =>
      server.mailer.messagesTo(trader.email).filter(({ subject }) => /auto-protect/i.test(subject));

    const unlock = lockFile(path);
    server.bridge.broker
      .account(account.login)
      .market.setPrices([{ symbol: 'EURUSD', bid: '1.0952', ask: '1.0952' }]);
    await eventually('the mail', () => mailed().length > 0);
    expect(server.parts.guards.unwrittenCount).toBe(1);
    unlock();
    await server.advance(5000);

    expect((await account.view()).positions).toEqual([]);
    expect((await trader.ok('GET', '/notifications')).notifications.map(({ kind }) => kind)).toContain(
      'autoClose',
    );
    expect(mailed()).toHaveLength(1);
  },
);

it.runIf(postgresUrl)(
  'answers reads with 503 while Postgres is down, and says so in the metrics',
  async () => {
    const url = await testDatabaseUrl();
    const { server, isUp } = await startOn(url);
    const trader = await server.signUp();
    const account = await trader.connect();
    const bringBack = await takeDown(url);
    for (const path of ['/me', '/notifications', `${account.path}/trades`, `${account.path}/events`]) {
      expect((await trader.request('GET', path)).body.error.code).toBe('unavailable');
    }
    expect(await isUp()).toBe(false);
    await bringBack();
    expect(await isUp()).toBe(true);
  },
);

it(
  'leaves a deleted user’s text in none of SQLite’s files, with the server still running',
  { timeout: 60_000 },
  async () => {
    const folder = scratchFolder();
    const { server } = await startOn(join(folder, 'guardian.sqlite'));
    const { trader } = await busyTrader(server, { email: 'leaving@example.com' });
    const traces = () => {
      const bytes = Buffer.concat(
        readdirSync(folder)
          .filter((name) => !name.endsWith('-shm'))
          .map((name) => readFileSync(join(folder, name))),
      );
      return ['leaving@example.com', 'Held too long', 'Go for a walk'].filter((text) => bytes.includes(text));
    };
    expect(traces()).toHaveLength(3);
    await trader.ok('POST', '/me/delete', { password: PASSWORD });
    await eventually('the text to be gone', () => traces().length === 0, 40_000);
  },
);
