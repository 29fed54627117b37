import type { Queue, Ticket } from '@cafe/contract/counter';
import { Refused } from '@cafe/contract/refusals';
import { formatOrderNumber } from '@cafe/domain/order-status';
import { toMoment } from '@cafe/domain/site-time';
import { sql } from 'kysely';
import type { Services } from '../../platform/services';
import { signTopic, topics } from '../../platform/topics';
import { linesOfOrder } from '../orders/order-view';

type TicketRow = Omit<Ticket, 'number' | 'pickupAt'> & { number: number; pickupAt: string };

/** Every staff screen reloads this at each change, so it is one hand-written statement. */
export async function viewQueue(
  { db, clock, site, signer }: Services,
  cafeId: string,
): Promise<Queue> {
  const { rows } = await sql<{ cafeName: string; tickets: TicketRow[] }>`
    select name as cafe_name,
      (select coalesce(json_agg(json_build_object(
          'id', id, 'number', number, 'version', version, 'status', status, 'customerName', customer_name,
          'customerPhone', guest_phone, 'pickupMode', pickup_mode, 'pickupAt', pickup_at,
          'lines', ${linesOfOrder}) order by pickup_at, number), '[]')
        from orders where cafe_id = cafes.id and status in ('received', 'preparing', 'ready')) as tickets
    from cafes where id = ${cafeId}`.execute(db);
  if (!rows[0]) throw new Refused('not_found');
  const zone = site.current().timeZone;
  return {
    cafeName: rows[0].cafeName,
    tickets: rows[0].tickets.map((ticket) => ({
      ...ticket,
      number: formatOrderNumber(ticket.number),
      pickupAt: toMoment(zone, new Date(ticket.pickupAt)),
    })),
    topic: signTopic(signer, topics.queue(cafeId)),
    asOf: toMoment(zone, clock.now()),
  };
}
