import { type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';

export function isPostgres(url: string): boolean {
  return /^postgres(ql)?:\/\//.test(url);
}

export function postgresSettings(url: string): pg.ClientConfig {
  return { connectionString: url, keepAlive: true, connectionTimeoutMillis: 5000, query_timeout: 30_000 };
}

export function postgresDialect(url: string): Dialect {
  const types = new pg.TypeOverrides();
  // Every bigint here is an instant, a serial or a count, all far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ ...postgresSettings(url), types });
  // A broken connection fails the query that uses it and is replaced. Unheard, its event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
