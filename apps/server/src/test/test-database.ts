import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import { sql } from 'kysely';
import pg from 'pg';
import { afterAll, inject } from 'vitest';
import type { Database } from '../platform/database/database';
import { wrapPglite } from '../platform/database/embedded';
import { openPostgres } from '../platform/database/postgres';
import { createLog } from '../platform/log';

/** Races show only on real PostgreSQL, since PGlite has one connection. */
export const postgresUrl = inject('postgresUrl');

let pglite: Database | undefined;
let databaseUrl: string | undefined;
afterAll(() => pglite?.close());

/** This test file's database, emptied. */
export async function emptyDatabase(): Promise<Database> {
  const database = await connect();
  const { rows } = await sql<{ name: string }>`
    select quote_ident(tablename) as name from pg_tables
    where schemaname = 'public' and tablename not like 'kysely%'`.execute(database.db);
  if (rows.length > 0)
    await sql.raw(`truncate ${rows.map(({ name }) => name).join()}`).execute(database.db);
  return database;
}

export async function createPostgresDatabase(clusterUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(clusterUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return new URL(name, clusterUrl).href;
}

async function connect(): Promise<Database> {
  if (postgresUrl) {
    databaseUrl ??= await createPostgresDatabase(postgresUrl);
    return openPostgres(databaseUrl, createLog('silent'));
  }
  pglite ??= wrapPglite(await PGlite.create());
  return { ...pglite, close: async () => {} };
}
