import type { Endpoints } from '@cafe/contract/endpoints';
import { accountClosureRoutes } from '../features/account-closure/routes';
import { adminCafeRoutes } from '../features/cafes/admin-routes';
import { cafeRoutes } from '../features/cafes/routes';
import { checkoutRoutes } from '../features/checkout/routes';
import { counterRoutes } from '../features/counter/routes';
import { identityRoutes } from '../features/identity/routes';
import { invoiceRoutes } from '../features/invoices/routes';
import { menuRoutes } from '../features/menu/routes';
import { menuEditingRoutes } from '../features/menu-editing/routes';
import { notificationRoutes } from '../features/notifications/routes';
import { orderDeskRoutes } from '../features/order-desk/routes';
import { orderRoutes } from '../features/orders/routes';
import { paymentRoutes } from '../features/payments/routes';
import { reportRoutes } from '../features/reports/routes';
import { rewardRoutes } from '../features/rewards/routes';
import { siteRoutes } from '../features/site/routes';
import { topUpRoutes } from '../features/top-ups/routes';
import { walletRoutes } from '../features/wallet/routes';
import type { Handlers } from '../platform/http/handlers';

export const handlers: Handlers<Endpoints> = {
  ...siteRoutes,
  ...cafeRoutes,
  ...menuRoutes,
  ...checkoutRoutes,
  ...orderRoutes,
  ...invoiceRoutes,
  ...orderDeskRoutes,
  ...reportRoutes,
  ...paymentRoutes,
  ...notificationRoutes,
  ...counterRoutes,
  ...identityRoutes,
  ...accountClosureRoutes,
  ...walletRoutes,
  ...topUpRoutes,
  ...rewardRoutes,
  ...adminCafeRoutes,
  ...menuEditingRoutes,
};
