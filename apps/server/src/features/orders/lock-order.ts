import { Refused } from '@cafe/contract/refusals';
import { sql } from 'kysely';
import type { Row } from '../../platform/database/schema';
import type { Tx } from '../../platform/transaction';

export interface LockedOrder extends Row<'orders'> {
  cafeName: string;
}

/** Locks an order and, before it, the account that placed it. */
export async function lockOrder(tx: Tx, orderId: string): Promise<LockedOrder> {
  // The filter needs the count, so the account's lock is taken before any order row is returned.
  const { rows } = await sql<LockedOrder>`
    with account as (
      select from users where id = (select user_id from orders where id = ${orderId}) for no key update)
    select orders.*, (select name from cafes where id = cafe_id) as cafe_name
    from orders where id = ${orderId} and (select count(*) from account) >= 0
    for no key update of orders`.execute(tx.db);
  if (!rows[0]) throw new Refused('not_found');
  return rows[0];
}
