import { type Dialect, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { DatabaseUnavailable } from './database';

export function isPostgres(url: string): boolean {
  return /^postgres(ql)?:\/\//.test(url);
}

export function postgresSettings(url: string): pg.ClientConfig {
  return { connectionString: url, keepAlive: true, connectionTimeoutMillis: 5000, query_timeout: 30_000 };
}

/** Postgres's classes for a lost connection, a lack of resources, a shutdown and a system error, and a read-only standby. */
const OUTAGE_CODE = /^(08|53|57|58|25006)/;

function throwOutage(error: NodeJS.ErrnoException): never {
  throw new DatabaseUnavailable(error.message || error.code, { cause: error });
}

/** The driver's errors for a lost connection have no code, so any error that Postgres did not send counts as one. */
function throwQueryError(error: Error): never {
  if (error instanceof pg.DatabaseError && !OUTAGE_CODE.test(error.code ?? '')) throw error;
  return throwOutage(error);
}

export function postgresDialect(url: string): Dialect {
  const types = new pg.TypeOverrides();
  // Every bigint here is an instant, a serial or a count, all far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ ...postgresSettings(url), types });
  // A broken connection fails the query that uses it and is replaced. Unheard, its event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect().catch(throwOutage);
    const query = (text: string, values: unknown[]) => client.query(text, values).catch(throwQueryError);
    return { query: query as unknown as PostgresPoolClient['query'], release: () => client.release() };
  }
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
