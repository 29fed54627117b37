import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Tx } from '../transaction';

type Name = string | Expression<string>;

export function lockKey(name: Name): RawBuilder<number> {
  return sql`hashtextextended(${name}, 0)`;
}

/** Waits in turn for a lock that belongs to no row, and holds it until the transaction ends. */
export async function lockName(tx: Tx, name: Name): Promise<void> {
  await sql`select pg_advisory_xact_lock(${lockKey(name)})`.execute(tx.db);
}
