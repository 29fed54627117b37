import type { Db } from './schema';

/** Several reads that all see the same instant, so that their figures agree. It takes no locks. */
export function readSnapshot<Result>(db: Db, read: (db: Db) => Promise<Result>): Promise<Result> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(read);
}
