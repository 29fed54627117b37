import type { PGlite } from '@electric-sql/pglite';
import type { Db } from '../apps/server/src/platform/database/schema';
import { tableNames } from '../apps/server/src/test/scratch-database';

/**
 * Copies every table aside, and returns the function that puts the copies back, or leaves the tables
 * empty. That takes a fraction of the time of starting another database.
 */
export async function keepRows(pglite: PGlite, db: Db) {
  const tables = await tableNames(db);
  const forEachTable = (statement: (table: string) => string) => tables.map(statement).join(';');
  await pglite.exec(`create schema kept;
    ${forEachTable((table) => `create table kept.${table} as table ${table}`)}`);

  const refill = forEachTable(
    (table) => `insert into ${table} overriding system value table kept.${table}`,
  );
  // As a replica, it runs no triggers and checks no foreign keys.
  return async (rowsToo: boolean) =>
    void (await pglite.exec(`begin; set local session_replication_role = replica;
      ${forEachTable((table) => `delete from ${table}`)}; ${rowsToo ? refill : ''}; commit`));
}
