// `serve --live` as a process of its own, in real time: the provider's SDK, the thread that sends closes, and SMTP.
import { existsSync } from 'node:fs';
import { HOUR_MS, MINUTE_MS } from '@risk-guardian/core/values';
import { expect, onTestFinished, test, vi } from 'vitest';
import { OUTSIDE_BUY, confinedCommand, openProvider, until } from '../bridge/metaapi/testing/provider-world';
import { testDatabaseUrl } from '../db/testing/test-database';
import { smtpInbox } from '../notify/testing/smtp-inbox';
import { codeIn } from '../testing/api-client';
import { scratchFolder } from '../testing/scratch-folder';
import { runCommand, ServerProcess } from '../testing/server-process';
import { systemClock } from '../time/clock';
import { LIVE_SETTINGS } from './testing/live-settings';

vi.setConfig({ testTimeout: 120_000 });

/** Slow enough to stay under a route's rate limit. */
const polled = (check) => vi.waitFor(check, { timeout: 30_000, interval: 150 });

/** A connected account of 10,000, whose floor is 9,500 and whose line is 9,550. */
async function guarded(rules, { outputFile } = {}) {
  let backdatedMs = 0;
  const provider = await openProvider(systemClock, { ...systemClock, now: () => Date.now() - backdatedMs });
  onTestFinished(provider.close);
  const { account, price, credentials } = provider.openAccount({ deposit: '10000' });
  const { host, received } = await smtpInbox();
  const { command, env: providerSettings } = await confinedCommand(provider.standIn);
  const env = {
    ...LIVE_SETTINGS,
    ...providerSettings,
    TRG_SMTP_URL: `smtp://${host}`,
    TRG_DATA_DIR: scratchFolder(),
    TRG_DATABASE_URL: await testDatabaseUrl(''),
    TRG_LOG_LEVEL: 'debug',
  };
  async function start() {
    const started = await ServerProcess.start(env, { args: ['--live'], command, outputFile });
    onTestFinished(() => started.stop('SIGKILL'));
    return started;
  }

  const server = await start();
  const trader = await server.signUpWith(() => codeIn(received.at(-1)?.raw), { entitled: false });
  const shows = (path, expected) =>
    polled(async () => expect(await trader.ok('GET', path)).toMatchObject(expected));
  await runCommand(['users', 'grant', trader.email], env);
  await shows('/billing/entitlement', { active: true });
  const path = `/accounts/${(await trader.ok('POST', '/accounts', credentials)).id}`;
  await shows(path, { status: 'connected' });
  const resetTime = new Date(Date.now() + 12 * HOUR_MS).toISOString().slice(11, 16);
  const limit = { armed: true, dailyLossLimit: '500', autoProtectBufferPct: '10', resetTime };
  await trader.ok('PATCH', `${path}/rules`, { ...limit, ...rules });

  return {
    account,
    price,
    server,
    trader,
    path,
    shows,
    restart: async () => void (trader.url = (await start()).url),
    autoCloseMails: () => received.filter(({ raw }) => /^Subject: .*auto-protect/im.test(raw)),
    /** Backdated, so that the test need not wait out the 30 s in which the trader may add a stop. */
    async buyElsewhere() {
      backdatedMs = MINUTE_MS;
      account.execute(OUTSIDE_BUY);
      backdatedMs = 0;
      await shows(path, { positions: [{}] });
    },
  };
}

test('a fitted stop saves the account while the server is killed, and the receipt follows the restart', async () => {
  const it = await guarded({ protectiveStops: true });
  await it.buyElsewhere();
  // The commission has taken 5 of the 450 to the line.
  await it.shows(it.path, { positions: [{ sl: '1.09555' }] });

  await it.server.stop('SIGKILL');
  for (const bid of ['1.098', '1.09555', '1.09', '1.08']) it.price(bid);
  expect(it.account.record).toMatchObject({ holdings: [], balance: '9550' });

  await it.restart();
  await polled(async () => {
    const { events } = await it.trader.ok('GET', `${it.path}/events`);
    expect(events.filter(({ kind }) => kind === 'autoClose' || kind === 'breach')).toMatchObject([
      { kind: 'autoClose', detail: { receipt: { balanceAfter: '9550' } } },
    ]);
    const { notifications } = await it.trader.ok('GET', '/notifications');
    expect(notifications.map(({ kind }) => kind)).toEqual(expect.arrayContaining(['stopSet', 'autoClose']));
  });
});

test.runIf(existsSync('/dev/full'))(
  'with its log’s disk full, it closes at the line, mails the alert, and stops when told',
  async () => {
    const it = await guarded({}, { outputFile: '/dev/full' });
    await it.buyElsewhere();
    it.price('1.0955');
    await until(() => expect(it.account.record).toMatchObject({ holdings: [], balance: '9545' }));
    await until(() => expect(it.autoCloseMails()).toHaveLength(1));
    expect(await it.server.stop()).toBe(0);
  },
);
