import type { AdminItem, AdminMenu } from '@cafe/contract/admin/menus';
import { searchFor } from '@cafe/domain/search';

export const FILTERS = {
  'All items': () => true,
  'Allergens not declared': (item) => item.allergens === null,
  'No photo': (item) => item.imageUrl === null,
  'No Healthy Options colour': (item) => item.healthRating === null,
  'Sold out': (item) => item.soldOut,
} satisfies Record<string, (item: AdminItem) => boolean>;
export type Filter = keyof typeof FILTERS;

/** Those that pass the filter, and whose name or category holds every word typed. */
export function findItems(menu: AdminMenu, filter: Filter, search: string): AdminItem[] {
  const categories = new Map(menu.categories.map(({ id, name }) => [id, name]));
  const matches = searchFor(search);
  return menu.items.filter(
    (item) => FILTERS[filter](item) && matches(`${item.name} ${categories.get(item.categoryId)}`),
  );
}
