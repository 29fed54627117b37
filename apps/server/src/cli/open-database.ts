import path from 'node:path';
import type { Database } from '../platform/database/database';
import type { Log } from '../platform/log';

/** PostgreSQL when `DATABASE_URL` is set, and otherwise the embedded database in `DATA_DIR`. */
export async function openDatabase(env: NodeJS.ProcessEnv, log: Log): Promise<Database> {
  // Each is loaded only if used: the embedded one alone would double a real server's memory.
  if (env.DATABASE_URL)
    return (await import('../platform/database/postgres')).connectPostgres(env.DATABASE_URL, log);
  return (await import('../platform/database/embedded')).openEmbedded(
    path.resolve(env.DATA_DIR || '.data'),
    log,
  );
}
