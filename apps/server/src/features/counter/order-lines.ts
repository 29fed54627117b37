import type { Row } from '../../platform/database/schema';
import type { Tx } from '../../platform/transaction';

export type LineRow = Row<'orderLines'> & { refunded: boolean };

export async function orderLines(tx: Tx, orderId: string): Promise<LineRow[]> {
  const lines = await tx.db
    .selectFrom('orderLines')
    .selectAll()
    .where('orderId', '=', orderId)
    .execute();
  return lines.map((line) => ({ ...line, refunded: line.refundedAt !== null }));
}
