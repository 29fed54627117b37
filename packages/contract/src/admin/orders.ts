import { PAYMENT_METHODS, REFUND_REASONS, REFUND_STATUSES } from '@cafe/domain/books';
import { CANCEL_REASONS, ORDER_STATUSES } from '@cafe/domain/order-status';
import { z } from 'zod';

/** In the site's zone, with the year: "Wed 6 Jan 2027, 9:54 am". */
const dateTime = z.string();

const orderRecord = z.object({
  id: z.string(),
  version: z.int(),
  number: z.string().nullable(),
  status: z.enum(ORDER_STATUSES),
  noShow: z.boolean(),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  cafeName: z.string(),
  /** Empty once it has been erased. */
  customerName: z.string(),
  userId: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  pickupMode: z.enum(['asap', 'scheduled']),
  pickupAt: dateTime,
  paidAt: dateTime.nullable(),
  subtotalCents: z.int(),
  discountCents: z.int(),
  totalCents: z.int(),
  gstCents: z.int(),
  /** What has been paid and not refunded. */
  keptCents: z.int(),
  lines: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      optionNames: z.array(z.string()),
      quantity: z.int(),
      unitPriceCents: z.int(),
      discountCents: z.int(),
      gstFree: z.boolean(),
      refunded: z.boolean(),
    }),
  ),
  payments: z.array(
    z.object({
      id: z.string(),
      method: z.enum(PAYMENT_METHODS),
      label: z.string(),
      status: z.enum(['pending', 'succeeded', 'failed']),
      amountCents: z.int(),
      refundedCents: z.int(),
      /** The gateway's name for it. */
      reference: z.string().nullable(),
      at: dateTime,
    }),
  ),
  refunds: z.array(
    z.object({
      id: z.string(),
      /** Of the payment that it goes back to. */
      label: z.string(),
      status: z.enum(REFUND_STATUSES),
      reason: z.enum(REFUND_REASONS),
      note: z.string(),
      amountCents: z.int(),
      gstCents: z.int(),
      reference: z.string().nullable(),
      at: dateTime,
    }),
  ),
  events: z.array(
    z.object({
      version: z.int(),
      status: z.enum(ORDER_STATUSES),
      note: z.string(),
      actorName: z.string().nullable(),
      at: dateTime,
    }),
  ),
});
export type OrderRecord = z.infer<typeof orderRecord>;
