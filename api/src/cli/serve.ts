import { once } from 'node:events';
import { createLog } from '../ops/log';
import { startLive, startSandbox } from './persistent-modes';
import { ScriptedServer } from './scripted-mode';
import { readLiveSettings, readSettings } from './settings';
import { Teardown } from './teardown';

/** Longer than an order or a mail may take, and shorter than the 30 s after which supervisors usually kill. */
const SHUTDOWN_LIMIT_MS = 20_000;

/** Serves until it is told to stop. Requests in flight are answered, and all that was recorded is written. */
export async function serve({ live = false }: { live?: boolean }): Promise<void> {
  const liveSettings = live ? readLiveSettings() : undefined;
  const settings = liveSettings ?? readSettings();
  const log = createLog(settings.TRG_LOG_LEVEL ?? (live ? 'info' : 'warn'));
  const teardown = new Teardown();
  const stop = new AbortController();
  const stopped = once(stop.signal, 'abort');

  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop.abort());
  // A stray rejection in one account's work must not end the protection of all the others.
  process.on('unhandledRejection', (error) => log.error({ err: error }, 'unhandled rejection'));
  process.on('uncaughtException', (error) => {
    log.fatal({ err: error }, 'uncaught exception');
    process.exit(1);
  });
  function onDatabaseTaken(error: Error): void {
    log.fatal({ err: error }, 'another server has taken the database');
    process.exit(1);
  }

  try {
    if (liveSettings) {
      log.info({ url: await startLive(liveSettings, { log, teardown, onDatabaseTaken }) }, 'listening');
    } else if (settings.TRG_SCRIPTED) {
      const { url } = teardown.closes(await ScriptedServer.start({ settings, log }));
      announce(url, 'Scripted mode: nothing is saved, and the clock and prices move only through /sandbox.');
    } else {
      const url = await startSandbox(settings, { log, teardown, onDatabaseTaken });
      announce(url, 'Sandbox: the broker is simulated, and mail, with its sign-in codes, is printed here.');
    }
    await stopped;
    log.info('stopping');
  } finally {
    setTimeout(() => {
      log.fatal('did not stop in time');
      process.exit(1);
    }, SHUTDOWN_LIMIT_MS);
    await teardown.run();
  }
}

function announce(url: string, note: string): void {
  console.log(
    `\nTrading Risk Guardian is at ${url}\nThe API is described at ${url}/docs\n${note}\nCtrl-C stops it.`,
  );
}
