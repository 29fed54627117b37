import type { PGlite } from '@electric-sql/pglite';

/**
 * Copies every table aside, and returns the function that puts the copies back, or leaves the tables
 * empty. That takes a fraction of the time of starting another database.
 */
export async function keepRows(pglite: PGlite) {
  const { rows } = await pglite.query<{ name: string }>(`
    select quote_ident(tablename) as name from pg_tables
    where schemaname = 'public' and tablename not like 'kysely%'`);
  const forEachTable = (statement: (table: string) => string) =>
    rows.map(({ name }) => statement(name)).join(';');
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
