import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';
import type { Db } from '../platform/database/schema';

/** Returns the new database's URL. */
export async function createPostgresDatabase(clusterUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(clusterUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return new URL(name, clusterUrl).href;
}

/** Quoted for SQL, and without the migrator's own. */
export async function tableNames(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select quote_ident(tablename) as name from pg_tables
    where schemaname = 'public' and tablename not like 'kysely%'`.execute(db);
  return rows.map(({ name }) => name);
}

/** Far quicker than making and migrating another database. */
export async function emptyTables(db: Db): Promise<void> {
  const tables = await tableNames(db);
  if (tables.length > 0) await sql.raw(`truncate ${tables.join()} restart identity`).execute(db);
}
