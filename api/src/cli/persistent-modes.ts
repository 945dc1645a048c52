import { mkdir } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { openStores } from '../billing/open-stores';
import { openSandboxBridge } from '../bridge/simulated/sandbox-bridge';
import type { Database } from '../db/database';
import { claimMode } from '../db/migrate';
import { openDatabase } from '../db/open';
import { lockDatabase } from '../db/server-lock';
import { drainOnClose } from '../http/draining';
import { smtpMailer, terminalMailer } from '../notify/mailer';
import { registerSimulatedAccountRoutes } from '../sandbox/simulated-account-routes';
import { registerSimulationRoutes } from '../sandbox/simulation-routes';
import { systemClock as clock } from '../time/clock';
import { assembleServer } from './assemble';
import { explainingFailure } from './database-failure';
import { listenAsSet } from './listen';
import { sandboxKey } from './sandbox-key';
import { databaseUrlOf, type LiveSettings, type Settings } from './settings';
import { storeSettingsOf } from './store-settings';
import type { Teardown } from './teardown';

interface Run {
  log: Logger;
  teardown: Teardown;
  onDatabaseTaken(reason: Error): void;
}

/** Returns the address it listens on. */
export async function startSandbox(settings: Settings, run: Run): Promise<string> {
  const { log, teardown } = run;
  const db = await openOwnDatabase('sandbox', settings, run);
  // The simulated broker keeps its file there on Postgres too.
  await mkdir(settings.TRG_DATA_DIR, { recursive: true, mode: 0o700 });
  const bridge = teardown.closes(
    await openSandboxBridge(clock, { dataDir: settings.TRG_DATA_DIR, replay: settings.TRG_SANDBOX_REPLAY }),
  );
  settings.TRG_ENCRYPTION_KEY ??= await sandboxKey(settings.TRG_DATA_DIR);
  const mailer = terminalMailer(console.log);
  let url = '';
  const publicUrl = (): string => settings.TRG_PUBLIC_URL ?? url;
  const { app, accounts } = await assembleServer(
    { mode: 'sandbox', settings, log, clock, db, bridge, mailer, stores: {}, hasRateLimits: true, publicUrl },
    teardown,
  );
  registerSimulatedAccountRoutes(app, { clock, broker: bridge.broker, isScripted: false });
  registerSimulationRoutes(app, { bridge, accounts });
  url = await listen(app, settings);
  return url;
}

/** Returns the address it listens on. */
export async function startLive(settings: LiveSettings, run: Run): Promise<string> {
  const { log, teardown } = run;
  const db = await openOwnDatabase('live', settings, run);
  const { openProviderBridge } = await import('./provider-bridge');
  const bridge = teardown.closes(openProviderBridge(settings.TRG_METAAPI_TOKEN, settings, clock, log));
  const mailer = teardown.closes(smtpMailer(settings.TRG_SMTP_URL, settings.TRG_MAIL_FROM));
  const stores = await openStores(storeSettingsOf(settings), clock);
  const publicUrl = (): string => settings.TRG_PUBLIC_URL;
  const { app } = await assembleServer(
    { mode: 'live', settings, log, clock, db, bridge, mailer, stores, hasRateLimits: true, publicUrl },
    teardown,
  );
  return listen(app, settings);
}

async function openOwnDatabase(mode: 'sandbox' | 'live', settings: Settings, run: Run): Promise<Database> {
  const url = databaseUrlOf(settings);
  const lock = await explainingFailure(url, () => lockDatabase(url, run.onDatabaseTaken));
  run.teardown.add(() => lock.release());
  const db = run.teardown.closes(await explainingFailure(url, () => openDatabase(url)));
  await claimMode(db, mode);
  return db;
}

function listen(app: FastifyInstance, settings: Settings): Promise<string> {
  drainOnClose(app);
  return listenAsSet(settings, app.server, (address) => app.listen(address));
}
