import { Refused } from '@cafe/contract/refusals';
import { later } from '@cafe/domain/duration';
import { sql } from 'kysely';
import type { Services } from './services';
import { digest } from './signer';

export interface Limit {
  /** What is being counted, and for whom. Stored only as a hash. */
  key: string;
  most: number;
  windowMs: number;
}

/** Counts in the database, so every server shares them, and before the attempt, so a burst cannot slip past. */
export async function countAttempt(
  { db, clock }: Services,
  limits: readonly Limit[],
): Promise<void> {
  const now = clock.now();
  for (const { key, most, windowMs } of limits) {
    const { attempts } = await db
      .insertInto('attemptCounts')
      .values({ key: digest(key), attempts: 1, resetsAt: later(now, windowMs) })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          attempts: sql`case when attempt_counts.resets_at > ${now} then attempt_counts.attempts + 1 else 1 end`,
          resetsAt: sql`case when attempt_counts.resets_at > ${now} then attempt_counts.resets_at else excluded.resets_at end`,
        }),
      )
      .returning('attempts')
      .executeTakeFirstOrThrow();
    if (attempts > most) throw new Refused('too_many_attempts');
  }
}

/** Takes back an attempt that turned out to be honest. */
export async function forgiveAttempt({ db }: Services, limits: readonly Limit[]): Promise<void> {
  for (const { key } of limits) {
    await db
      .updateTable('attemptCounts')
      .set({ attempts: sql`greatest(attempts - 1, 0)` })
      .where('key', '=', digest(key))
      .execute();
  }
}

export async function forgetOldAttempts({ db, clock }: Services): Promise<void> {
  await db.deleteFrom('attemptCounts').where('resetsAt', '<=', clock.now()).execute();
}
