import { PGlite } from '@electric-sql/pglite';
import { inject } from 'vitest';
import type { Database } from '../platform/database/database';
import { wrapPglite } from '../platform/database/embedded';
import { openPostgres } from '../platform/database/postgres';
import { createLog } from '../platform/log';
import { createPostgresDatabase, emptyTables } from './scratch-database';

/** Races show only on real PostgreSQL, since PGlite has one connection. */
export const postgresUrl = inject('postgresUrl');

let pglite: Database | undefined;
let databaseUrl: string | undefined;

/** This test process's database, emptied. */
export async function emptyDatabase(): Promise<Database> {
  const database = await connect();
  await emptyTables(database.db);
  return database;
}

async function connect(): Promise<Database> {
  if (postgresUrl) {
    databaseUrl ??= await createPostgresDatabase(postgresUrl);
    return openPostgres(databaseUrl, createLog('silent'));
  }
  pglite ??= wrapPglite(await PGlite.create());
  return { ...pglite, close: async () => {} };
}
