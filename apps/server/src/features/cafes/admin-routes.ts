import type { adminCafeEndpoints } from '@cafe/contract/admin/cafes';
import type { Handlers } from '../../platform/http/handlers';

export const adminCafeRoutes: Handlers<typeof adminCafeEndpoints> = {
  'GET /api/admin/cafes': async ({ db }) => ({
    cafes: await db.selectFrom('cafes').selectAll().orderBy('sortOrder').orderBy('name').execute(),
  }),
};
