import type { ComponentType } from 'react';

/** What other features show at the top of a cafe's menu. Each draws nothing when it has no offer. */
export const MENU_BANNERS: Record<string, ComponentType<{ cafeId: string }>> = {};
