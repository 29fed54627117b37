import { MINUTE, SECOND } from '@cafe/domain/duration';
import { type RawBuilder, sql } from 'kysely';
import type { Services } from '../services';
import type { Row } from './schema';

/** How many due rows one pass takes, and so how many calls it makes at once. */
const BATCH_SIZE = 20;

export const FIRST_RETRY = 30 * SECOND;
const LONGEST_WAIT = 30 * MINUTE;

/** The rows themselves are the queue: each has `attempts` and `next_attempt_at`. */
type QueueTable = 'payments' | 'refunds' | 'savedCards' | 'notifications';

export interface Queue<Table extends QueueTable> {
  table: Table;
  waiting?: RawBuilder<unknown>;
  /** While `when` holds, a row is tried at this steady interval and its attempts are not counted. */
  steady?: { when: RawBuilder<unknown>; intervalMs: number };
}

/**
 * Works through the rows that are due. Claiming one moves its next attempt on and commits, so no
 * other server takes it and a crash only delays it. The wait doubles each time.
 */
export async function drain<Table extends QueueTable>(
  { db, clock }: Services,
  { table, waiting = sql`true`, steady = { when: sql`false`, intervalMs: 0 } }: Queue<Table>,
  work: (row: Row<Table>) => Promise<unknown>,
): Promise<void> {
  for (;;) {
    const now = clock.now();
    const { rows } = await sql<Row<Table>>`
      with due as materialized (
        select id from ${sql.table(table)} where ${waiting} and next_attempt_at <= ${now}
        order by next_attempt_at limit ${sql.lit(BATCH_SIZE)} for no key update skip locked)
      update ${sql.table(table)} set
        attempts = attempts + case when ${steady.when} then 0 else 1 end,
        next_attempt_at = ${now}::timestamptz + interval '1 millisecond' * case
          when ${steady.when} then ${steady.intervalMs}::float
          else least(${sql.lit(FIRST_RETRY)} * power(2, least(attempts, 6)), ${sql.lit(LONGEST_WAIT)}) end
      where id = any (array(select id from due)) returning *`.execute(db);
    await finishAll(rows.map(work));
    if (rows.length < BATCH_SIZE) return;
  }
}

/** Lets every piece of work end before reporting the first failure, so one bad row blocks no other. */
export async function finishAll(work: Promise<unknown>[]): Promise<void> {
  const failure = (await Promise.allSettled(work)).find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
