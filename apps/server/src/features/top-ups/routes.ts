import type { topUpEndpoints } from '@cafe/contract/wallet';
import type { Handlers } from '../../platform/http/handlers';
import { confirmTopUp, recoverTopUp, topUp } from './manual-top-up';

export const topUpRoutes: Handlers<typeof topUpEndpoints> = {
  'POST /api/wallet/top-ups': (services, { account, body, client }) =>
    topUp(services, account.id, body, client.origin),

  'POST /api/wallet/top-ups/recover': (services, { account, body }) =>
    recoverTopUp(services, account.id, body.idempotencyKey),

  'POST /api/wallet/top-ups/:topUpId/confirm': (services, { account, params, body }) =>
    confirmTopUp(services, account.id, params.topUpId, body.returnedFromPayPal),
};
