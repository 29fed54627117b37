import { z } from 'zod';
import type { EndpointTable } from '../endpoint';

const period = z.object({ open: z.string(), close: z.string() });

const adminCafe = z.object({
  id: z.string(),
  version: z.int(),
  name: z.string(),
  locationHint: z.string(),
  hours: z.array(period.extend({ weekday: z.int() })),
  exceptions: z.array(z.object({ date: z.string(), periods: z.array(period) })),
  prepMinutesBase: z.int(),
  minutesPerOrder: z.int(),
  slotCap: z.int().nullable(),
  isOpen: z.boolean(),
});
export type AdminCafe = z.infer<typeof adminCafe>;

export const adminCafeEndpoints = {
  'GET /api/admin/cafes': {
    summary: 'Every cafe, with its settings',
    access: 'admin',
    response: z.object({ cafes: z.array(adminCafe) }),
  },
} as const satisfies EndpointTable;
