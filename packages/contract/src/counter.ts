import { ORDER_STATUSES } from '@cafe/domain/order-status';
import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { moment, text, topic } from './fields';
import { orderLine } from './orders';

const ticket = z.object({
  id: z.string(),
  number: z.string(),
  version: z.int(),
  status: z.enum(ORDER_STATUSES),
  customerName: z.string(),
  customerPhone: z.string().nullable(),
  pickupMode: z.enum(['asap', 'scheduled']),
  pickupAt: moment,
  lines: z.array(orderLine),
});
export type Ticket = z.infer<typeof ticket>;

const queue = z.object({ cafeName: z.string(), tickets: z.array(ticket), topic, asOf: moment });
export type Queue = z.infer<typeof queue>;

/** The version that the staff member saw, so that two taps or two tablets act once. */
const seen = z.object({ version: z.int32() });

const orderState = z.object({ version: z.int(), status: z.enum(ORDER_STATUSES) });

export const counterEndpoints = {
  'GET /api/cafes/:cafeId/queue': {
    summary: "A cafe's paid, unfinished orders, in due order",
    access: 'staff',
    response: queue,
  },
  'POST /api/cafes/:cafeId/orders/:orderId/advance': {
    summary: 'Move an order to its next stage',
    access: 'staff',
    body: seen,
    response: orderState,
  },
  'POST /api/cafes/:cafeId/orders/:orderId/cancel': {
    summary: 'Cancel an order that is not yet ready, and refund it in full',
    access: 'staff',
    body: seen.extend({ reason: text(140).min(1, 'Give a reason.') }),
    response: orderState,
  },
} as const satisfies EndpointTable;
