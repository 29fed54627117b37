import type { Category, DietaryTag, Menu, MenuItem } from '@cafe/domain/menu';
import { searchFor } from '@cafe/domain/search';

export interface Section {
  category: Category;
  items: MenuItem[];
}

/** The categories that have an item matching every word typed and every diet ticked. */
export function menuSections(menu: Menu, search: string, diets: readonly DietaryTag[]): Section[] {
  const holdsWords = searchFor(search);
  const matches = (item: MenuItem, category: Category): boolean =>
    diets.every((diet) => item.dietaryTags.includes(diet)) &&
    holdsWords([item.name, item.description, category.name, ...item.dietaryTags].join(' '));
  const sections = new Map<string, Section>(
    menu.categories.map((category) => [category.id, { category, items: [] }]),
  );
  for (const item of menu.items) {
    const section = sections.get(item.categoryId);
    if (section && matches(item, section.category)) section.items.push(item);
  }
  return [...sections.values()].filter(({ items }) => items.length > 0);
}
