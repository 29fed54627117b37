import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { moment, topic } from './fields';

const cafe = z.object({
  id: z.string(),
  name: z.string(),
  locationHint: z.string(),
  /** Within its hours and switched on. */
  openNow: z.boolean(),
  /** "Today 6:00 am to 5:00 pm" */
  todayHours: z.string(),
  asap: z.discriminatedUnion('available', [
    z.object({ available: z.literal(true), minutes: z.int(), readyAt: moment }),
    z.object({
      available: z.literal(false),
      reason: z.enum(['switched_off', 'paused', 'closed', 'closing_soon']),
      /** "Opens Wednesday 7:00 am" */
      message: z.string(),
    }),
  ]),
  /** Full slots are left out. */
  slots: z.array(moment),
});
export type Cafe = z.infer<typeof cafe>;

export const cafeEndpoints = {
  'GET /api/cafes': {
    summary: 'The cafes, with the pickup times that each can offer now',
    access: 'anyone',
    response: z.object({ cafes: z.array(cafe), asOf: moment, topic }),
  },
} as const satisfies EndpointTable;
