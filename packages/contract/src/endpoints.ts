import { adminCafeEndpoints } from './admin/cafes';
import { adminMenuEndpoints } from './admin/menus';
import { orderDeskEndpoints } from './admin/orders';
import { reportEndpoints } from './admin/reports';
import { cafeEndpoints } from './cafes';
import { checkoutEndpoints } from './checkout';
import { counterEndpoints } from './counter';
import { accountClosureEndpoints, identityEndpoints } from './identity';
import { invoiceEndpoints } from './invoices';
import { menuEndpoints } from './menu';
import { notificationEndpoints } from './notifications';
import { orderEndpoints } from './orders';
import { paymentEndpoints } from './payments';
import { rewardEndpoints } from './rewards';
import { siteEndpoints } from './site';
import { topUpEndpoints, walletEndpoints } from './wallet';

export const endpoints = {
  ...siteEndpoints,
  ...cafeEndpoints,
  ...menuEndpoints,
  ...checkoutEndpoints,
  ...orderEndpoints,
  ...invoiceEndpoints,
  ...orderDeskEndpoints,
  ...reportEndpoints,
  ...paymentEndpoints,
  ...notificationEndpoints,
  ...counterEndpoints,
  ...identityEndpoints,
  ...accountClosureEndpoints,
  ...walletEndpoints,
  ...topUpEndpoints,
  ...rewardEndpoints,
  ...adminCafeEndpoints,
  ...adminMenuEndpoints,
};

export type Endpoints = typeof endpoints;
