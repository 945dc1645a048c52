import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { Mutex } from 'async-mutex';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
  type SqliteStatement,
} from 'kysely';

export const IN_MEMORY = ':memory:';
const MOST_STATEMENTS = 500;
const POSTGRES_PLACEHOLDER = /\$\d+/g;

export function sqliteDialect(path: string): Dialect {
  const connection = openFile(path, { timeout: 1000 });
  connection.pragma('journal_mode = WAL');
  // No write is acknowledged before `SqliteDisk` has flushed it.
  connection.pragma('synchronous = NORMAL');
  connection.pragma('foreign_keys = ON');
  // Only when writes never pause for long enough that the disk's thread can finish a checkpoint.
  connection.pragma('wal_autocheckpoint = 4000');
  // Deleted text is overwritten. The disk's thread empties the log, which holds older copies of it.
  connection.pragma('secure_delete = ON');
  // `GroupCommitDatabase` waits for the write lock, without holding the thread.
  connection.pragma('busy_timeout = 0');
  const config = { database: withStatementCache(connection) };
  return new (class extends SqliteDialect {
    override createDriver(): Driver {
      return new QueuedDriver(config);
    }
  })(config);
}

/** The folder holds password hashes and trading records, so only its owner may enter it. */
export function openFile(path: string, options: Sqlite.Options): Sqlite.Database {
  if (path !== IN_MEMORY) mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  return new Sqlite(path, options);
}

/** Rows are made here from arrays, in about half the time that the binding takes to make them. */
function withQuickRows(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  return {
    reader: true,
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
    all(parameters) {
      const rows = statement.raw().all(parameters) as unknown[][];
      const names = rows.length > 0 ? statement.columns().map(({ name }) => name) : [];
      return rows.map((values) => {
        const row: Record<string, unknown> = {};
        names.forEach((name, column) => (row[name] = values[column]));
        return row;
      });
    },
  };
}

function withStatementCache(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  return {
    get inTransaction() {
      return connection.inTransaction;
    },
    close: () => void connection.close(),
    prepare(sql) {
      let statement = statements.get(sql);
      if (!statement) {
        if (statements.size >= MOST_STATEMENTS) statements.clear();
        statement = withQuickRows(connection.prepare(sql.replaceAll(POSTGRES_PLACEHOLDER, '?')));
        statements.set(sql, statement);
      }
      return statement;
    },
  };
}

const BEGIN = CompiledQuery.raw('begin immediate');

/** Kysely's own lock wakes every waiter at each release, which is quadratic when a thousand accounts read at once. */
class QueuedDriver extends SqliteDriver {
  readonly #turn = new Mutex();

  override async acquireConnection(): Promise<DatabaseConnection> {
    await this.#turn.acquire();
    return super.acquireConnection();
  }

  override async releaseConnection(): Promise<void> {
    await super.releaseConnection();
    this.#turn.release();
  }

  /** Takes the write lock at once, so that an operator's command in another process cannot fail it halfway. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(BEGIN);
  }
}
