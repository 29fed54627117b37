import type { Endpoints } from '@cafe/contract/endpoints';
import { accountClosureRoutes } from '../features/account-closure/routes';
import { auditRoutes } from '../features/audit/routes';
import { adminCafeRoutes } from '../features/cafe-settings/routes';
import { cafeRoutes } from '../features/cafes/routes';
import { checkoutRoutes } from '../features/checkout/routes';
import { counterRoutes } from '../features/counter/routes';
import { customerRoutes } from '../features/customers/routes';
import { identityRoutes } from '../features/identity/routes';
import { invoiceRoutes } from '../features/invoices/routes';
import { menuRoutes } from '../features/menu/routes';
import { menuEditingRoutes } from '../features/menu-editing/routes';
import { notificationRoutes } from '../features/notifications/routes';
import { orderDeskRoutes } from '../features/order-desk/routes';
import { orderRoutes } from '../features/orders/routes';
import { paymentRoutes } from '../features/payments/routes';
import { reportRoutes } from '../features/reports/routes';
import { adminRewardRoutes } from '../features/rewards/admin-routes';
import { rewardRoutes } from '../features/rewards/routes';
import { runningLateRoutes } from '../features/running-late/routes';
import { secondFactorRoutes } from '../features/second-factor/routes';
import { sharedPickupRoutes } from '../features/shared-pickups/routes';
import { adminSiteRoutes } from '../features/site/admin-routes';
import { siteRoutes } from '../features/site/routes';
import { teamRoutes } from '../features/team/routes';
import { topUpRoutes } from '../features/top-ups/routes';
import { usualRoutes } from '../features/usuals/routes';
import { walletRoutes } from '../features/wallet/routes';
import { wardRunRoutes } from '../features/ward-runs/routes';
import type { Handlers } from '../platform/http/handlers';

export const handlers: Handlers<Endpoints> = {
  ...siteRoutes,
  ...cafeRoutes,
  ...menuRoutes,
  ...checkoutRoutes,
  ...orderRoutes,
  ...wardRunRoutes,
  ...runningLateRoutes,
  ...sharedPickupRoutes,
  ...usualRoutes,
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
  ...adminSiteRoutes,
  ...adminRewardRoutes,
  ...teamRoutes,
  ...customerRoutes,
  ...auditRoutes,
  ...secondFactorRoutes,
  ...adminCafeRoutes,
  ...menuEditingRoutes,
};
