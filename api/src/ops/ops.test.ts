import { PassThrough } from 'node:stream';
import { expect, it } from 'vitest';
import { ApiClient } from '../testing/api-client';
import { busyTrader } from '../testing/busy-trader';
import { startTestServer } from '../testing/test-server';
import { createLog } from './log';
import { lossyDestination } from './lossy-destination';

const TRG_METRICS_TOKEN = 'sixteen characters or more';

it('tells anyone its mode and time, and has no metrics without a token for them', async () => {
  const server = await startTestServer();
  expect(await server.ok('GET', '/server')).toMatchObject({
    mode: 'scripted',
    serverTime: '2027-01-12T10:00:00.000Z',
  });
  expect((await server.request('GET', '/metrics')).status).toBe(404);
});

it('gives the token’s holder the figures to alert on', async () => {
  const server = await startTestServer({ env: { TRG_METRICS_TOKEN } });
  const { trader, account } = await busyTrader(server);
  server.mailer.send = () => Promise.reject(new Error('down'));
  await account.act('link', { up: false });
  await server.advance(31_000);

  for (const client of [server, trader]) expect((await client.request('GET', '/metrics')).status).toBe(401);
  const metrics = await new ApiClient(server.url, TRG_METRICS_TOKEN).ok('GET', '/metrics');
  expect(metrics.match(/^trg_.*/gm)).toEqual(
    expect.arrayContaining([
      'trg_accounts_unprotected 1',
      'trg_news_known 0',
      'trg_clock_skew_seconds 0',
      'trg_trade_requests_max 2',
      'trg_tick_to_close_seconds_count 1',
      'trg_verdicts_total{result="refused",reason="drawdown"} 1',
      'trg_outbox_depth{channel="mail"} 1',
    ]),
  );
});

it('keeps secrets out of the log', () => {
  const lines = [];
  const err = Object.assign(new Error('refused'), { config: { headers: { 'auth-token': 'secret' } } });
  createLog('info', { write: (line) => lines.push(line) }).error({
    err,
    token: 'secret',
    account: { password: 'secret' },
  });
  expect(JSON.parse(lines[0])).toMatchObject({ level: 'error', err: { message: 'refused' } });
  expect(lines[0]).not.toContain('secret');
});

it('holds only so much of a log that nothing reads', () => {
  const unread = new PassThrough();
  const log = createLog('info', lossyDestination(unread));
  for (let count = 0; count < 100; count++) log.info('x'.repeat(100_000));
  expect(unread.writableLength).toBeLessThan(4_400_000);
});

it('counts an account whose guard did not start as unprotected', async () => {
  const server = await startTestServer({ env: { TRG_METRICS_TOKEN } });
  await (await server.signUp()).connect();
  await server.restart(() =>
    server.db.write((queries) => queries.updateTable('guards').set({ rules: 'damaged' }).execute()),
  );
  const metrics = await new ApiClient(server.url, TRG_METRICS_TOKEN).ok('GET', '/metrics');
  expect(metrics.match(/^trg_accounts.*/gm)).toEqual([
    'trg_accounts 1',
    'trg_accounts_guarded 0',
    'trg_accounts_unprotected 1',
    'trg_accounts_unsaved 0',
  ]);
});
