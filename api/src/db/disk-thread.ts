// The program that `SqliteDisk` runs: all of SQLite's waiting for the disk.
import { closeSync, fdatasyncSync, openSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

/** Small and frequent, since the next flush waits behind a checkpoint. */
const CHECKPOINT_PAGES = 300;

/** The log keeps old copies of pages, deleted text among them, until it is emptied: in a lull, or else once a minute. */
const LULL_MS = 2000;
const LONGEST_UNEMPTIED_MS = 60_000;

const connection = new Sqlite(workerData as string, { fileMustExist: true });
// The log exists from the first read until the last connection closes.
connection.pragma('schema_version');
// SQLite follows links, so the log may not lie beside the path that we were given.
const path = connection.prepare("select file from pragma_database_list where name = 'main'").pluck().get();
const log = openSync(`${path}-wal`, 'r+');
// Emptying the log bars writers, so it waits only briefly for other connections.
connection.pragma('busy_timeout = 20');
let lull: NodeJS.Timeout | undefined;
let emptiedAtMs = performance.now();

function checkpointIfDue(): void {
  try {
    const [pages] = connection.pragma('wal_checkpoint(NOOP)') as [{ log: number; checkpointed: number }];
    if (pages.log - pages.checkpointed >= CHECKPOINT_PAGES) connection.pragma('wal_checkpoint(PASSIVE)');
  } catch {
    // The log still holds everything, as when SQLite's own checkpoint meets a full disk.
  }
}

function emptyLogSoon(): void {
  clearTimeout(lull);
  if (performance.now() - emptiedAtMs > LONGEST_UNEMPTIED_MS) emptyLog();
  else lull = setTimeout(emptyLog, LULL_MS);
}

function emptyLog(): void {
  emptiedAtMs = performance.now();
  try {
    // This does most of the copying, and bars nobody.
    connection.pragma('wal_checkpoint(PASSIVE)');
    if (connection.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) !== 0) emptyLogSoon();
  } catch {
    emptyLogSoon();
  }
}

parentPort?.on('message', (request: 'flush' | 'close') => {
  if (request === 'flush') {
    fdatasyncSync(log);
    parentPort?.postMessage('flushed');
    checkpointIfDue();
    emptyLogSoon();
  } else {
    clearTimeout(lull);
    closeSync(log);
    connection.close();
    parentPort?.close();
  }
});
