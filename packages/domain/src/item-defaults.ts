import type { MenuItem } from './menu';

/** What a new item starts as, whether it is typed in or imported. */
export const ITEM_DEFAULTS = {
  description: '',
  imageUrl: null,
  optionGroupIds: [],
  gstFree: false,
  rewardEligible: true,
  allergens: null,
  dietaryTags: [],
  kilojoules: null,
  healthRating: null,
} satisfies Partial<MenuItem> & { healthRating: null };
