import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { openDatabase } from '../open';

/** When set, tests run on this Postgres server, each in a database of its own. */
export const postgresUrl = process.env.TRG_TEST_POSTGRES_URL;

async function administer(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The address of an empty database that lasts until the test ends. */
export async function testDatabaseUrl(sqlitePath = ':memory:') {
  if (!postgresUrl) return sqlitePath;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  onTestFinished(() => administer(`drop database ${name} with (force)`));
  return Object.assign(new URL(postgresUrl), { pathname: `/${name}` }).href;
}

/** Takes a Postgres test database away from its clients, and gives the way to bring it back. */
export async function takeDown(url) {
  const name = new URL(url).pathname.slice(1);
  await administer(`alter database ${name} allow_connections false`);
  await administer(`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`);
  return () => administer(`alter database ${name} allow_connections true`);
}

/** Call it in a test or in `beforeEach`; it closes by itself. */
export async function openTestDatabase() {
  const db = await openDatabase(await testDatabaseUrl());
  onTestFinished(() => db.close());
  return db;
}
