import { type Migration, Migrator, sql } from 'kysely';
import { StartupError } from '../startup-error';
import type { Db } from './schema';

/** Building an index on years of orders can take longer than any request may. */
const NO_TIME_LIMIT = 'set local statement_timeout = 0;';

/** Kysely holds an advisory lock throughout, so servers that start together take turns. */
export async function migrate(db: Db, scripts: Record<string, string>): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(scripts).map(([name, script]): [string, Migration] => [
      name,
      { up: async (tx) => void (await sql.raw(`${NO_TIME_LIMIT} ${script}`).execute(tx)) },
    ]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  if (await isNewerThan(db, scripts)) {
    throw new StartupError(
      'This database was upgraded by a newer release. Run that release, or restore a backup from before the upgrade.',
    );
  }
  throw error;
}

async function isNewerThan(db: Db, scripts: Record<string, string>): Promise<boolean> {
  return sql<{ name: string }>`select name from kysely_migration`.execute(db).then(
    ({ rows }) => rows.some(({ name }) => !(name in scripts)),
    () => false,
  );
}
