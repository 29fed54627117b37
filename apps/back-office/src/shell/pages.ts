import {
  ChartColumn,
  LayoutDashboard,
  type LucideIcon,
  ReceiptText,
  TriangleAlert,
} from 'lucide-react';
import type { ComponentType } from 'react';
import { AttentionCount } from '../attention/attention-count';

interface Page {
  /** Under /admin. */
  path: string;
  load(): Promise<{ default: ComponentType }>;
  /** Its entry in the navigation, if it has one. */
  nav?: [label: string, icon: LucideIcon, count?: ComponentType];
}

/** In the navigation's order. Each page's code is fetched when it is first opened. */
export const PAGES: Page[] = [
  {
    path: '/',
    load: () => import('../overview/overview-page'),
    nav: ['Overview', LayoutDashboard],
  },
  {
    path: '/attention',
    load: () => import('../attention/attention-page'),
    nav: ['Needs attention', TriangleAlert, AttentionCount],
  },
  { path: '/orders', load: () => import('../orders/orders-page'), nav: ['Orders', ReceiptText] },
  { path: '/orders/:orderId', load: () => import('../orders/order-page') },
  {
    path: '/reports',
    load: () => import('../reports/reports-page'),
    nav: ['Reports', ChartColumn],
  },
];
