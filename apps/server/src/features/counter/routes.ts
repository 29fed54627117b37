import type { counterEndpoints } from '@cafe/contract/counter';
import type { Handlers } from '../../platform/http/handlers';
import { cancelOrder } from '../cancellation/cancel-order';
import { viewQueue } from './queue';
import { advanceOrder, workOrder } from './work-order';

export const counterRoutes: Handlers<typeof counterEndpoints> = {
  'GET /api/cafes/:cafeId/queue': (services, { params }) => viewQueue(services, params.cafeId),

  'POST /api/cafes/:cafeId/orders/:orderId/advance': (services, { account, params, body }) =>
    workOrder(services, params, body.version, (tx, order) => advanceOrder(tx, order, account.id)),

  'POST /api/cafes/:cafeId/orders/:orderId/cancel': (services, { account, params, body }) =>
    workOrder(services, params, body.version, (tx, order) =>
      cancelOrder(tx, order, { reason: 'by_cafe', note: body.reason, actorId: account.id }),
    ),
};
