import { later } from '@cafe/domain/duration';
import { RUN_KEPT_FOR } from '@cafe/domain/ward-run';
import { sql } from 'kysely';
import type { Services } from '../../platform/services';
import { transact } from '../../platform/transaction';
import { erasePersonalDetails } from '../orders/erase-details';

/** What colleagues typed goes from the run's orders too. The host keeps those in their history. */
export function eraseOldRuns(services: Services): Promise<void> {
  return transact(services, async (tx) => {
    const cutOff = later(tx.now, -RUN_KEPT_FOR);
    await erasePersonalDetails(
      tx,
      sql`ward_run_id in (select id from ward_runs where created_at <= ${cutOff})`,
    );
    await tx.db.deleteFrom('wardRuns').where('createdAt', '<=', cutOff).execute();
  });
}
