import type { Category, DietaryTag, Menu, MenuItem } from '@cafe/domain/menu';

const DRAWN_WHOLE_UP_TO = 100;
const NEARBY_ITEMS = 24;

export interface Section {
  category: Category;
  items: MenuItem[];
}

/** The categories that have an item matching every word typed and every diet ticked. */
export function menuSections(menu: Menu, search: string, diets: readonly DietaryTag[]): Section[] {
  const words = plain(search).split(/\s+/).filter(Boolean);
  const matches = (item: MenuItem, category: Category): boolean => {
    if (!diets.every((diet) => item.dietaryTags.includes(diet))) return false;
    if (words.length === 0) return true;
    const text = plain([item.name, item.description, category.name, ...item.dietaryTags].join(' '));
    return words.every((word) => text.includes(word));
  };
  return menu.categories
    .map((category) => ({
      category,
      items: menu.items.filter(
        (item) => item.categoryId === category.id && matches(item, category),
      ),
    }))
    .filter(({ items }) => items.length > 0);
}

/** The sections cut off after `count` items. */
export function firstItems(sections: readonly Section[], count: number): Section[] {
  let left = count;
  return sections.flatMap(({ category, items }) => {
    const kept = items.slice(0, left);
    left -= kept.length;
    return kept.length > 0 ? [{ category, items: kept }] : [];
  });
}

/**
 * The categories worth drawing: all of an ordinary menu, and of a very long one those near the
 * current category. Hundreds of cards would slow every tap.
 */
export function nearbyCategories(
  sections: readonly Section[],
  current: string | undefined,
): Set<string> {
  const ids = sections.flatMap(({ category, items }) => items.map(() => category.id));
  if (ids.length <= DRAWN_WHOLE_UP_TO || current === undefined) return new Set(ids);
  return new Set(
    ids.slice(
      Math.max(0, ids.indexOf(current) - NEARBY_ITEMS),
      ids.lastIndexOf(current) + NEARBY_ITEMS,
    ),
  );
}

/** So that "Caffè" finds "caffe", and a phone's curly apostrophe finds a straight one. */
function plain(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['’]/g, '')
    .replace(/-/g, ' ')
    .toLowerCase();
}
