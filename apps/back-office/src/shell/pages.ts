import { LayoutDashboard, type LucideIcon } from 'lucide-react';
import type { ComponentType } from 'react';

interface Page {
  /** Under /admin. */
  path: string;
  load(): Promise<{ default: ComponentType }>;
  /** Its entry in the navigation, if it has one. */
  nav?: [label: string, icon: LucideIcon];
}

/** In the navigation's order. Each page's code is fetched when it is first opened. */
export const PAGES: Page[] = [
  {
    path: '/',
    load: () => import('../overview/overview-page'),
    nav: ['Overview', LayoutDashboard],
  },
];
