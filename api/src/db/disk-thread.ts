// The program that `SqliteDisk` runs: all of SQLite's waiting for the disk.
import { closeSync, fdatasyncSync, openSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

/** Small and frequent, since the next flush waits behind a checkpoint. */
const CHECKPOINT_PAGES = 300;

const connection = new Sqlite(workerData as string, { fileMustExist: true });
// The log exists from the first read until the last connection closes.
connection.pragma('schema_version');
// SQLite follows links, so the log may not lie beside the path that we were given.
const path = connection.prepare("select file from pragma_database_list where name = 'main'").pluck().get();
const log = openSync(`${path}-wal`, 'r+');

function checkpointIfDue(): void {
  try {
    const [pages] = connection.pragma('wal_checkpoint(NOOP)') as [{ log: number; checkpointed: number }];
    if (pages.log - pages.checkpointed >= CHECKPOINT_PAGES) connection.pragma('wal_checkpoint(PASSIVE)');
  } catch {
    // The log still holds everything, as when SQLite's own checkpoint meets a full disk.
  }
}

parentPort?.on('message', (request: 'flush' | 'close') => {
  if (request === 'flush') {
    fdatasyncSync(log);
    parentPort?.postMessage('flushed');
    checkpointIfDue();
  } else {
    closeSync(log);
    connection.close();
    parentPort?.close();
  }
});
