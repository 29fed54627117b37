import type { Category, DietaryTag, Menu, MenuItem } from '@cafe/domain/menu';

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
  const sections = new Map<string, Section>(
    menu.categories.map((category) => [category.id, { category, items: [] }]),
  );
  for (const item of menu.items) {
    const section = sections.get(item.categoryId);
    if (section && matches(item, section.category)) section.items.push(item);
  }
  return [...sections.values()].filter(({ items }) => items.length > 0);
}

/** So that "Caffè" finds "caffe", and a phone's curly apostrophe finds a straight one. */
function plain(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['’]/g, '')
    .replace(/-/g, ' ')
    .toLowerCase();
}
