interface Archivable {
  id: string;
  archived: boolean;
}

interface ArchivableMenu {
  categories: Archivable[];
  items: (Archivable & { categoryId: string })[];
  optionGroups: Archivable[];
}

/** What customers see. An archived category takes its items with it. */
export function withoutArchived<Menu extends ArchivableMenu>(menu: Menu): Menu {
  const categories = menu.categories.filter(({ archived }) => !archived);
  const shown = new Set(categories.map(({ id }) => id));
  return {
    ...menu,
    categories,
    items: menu.items.filter(({ archived, categoryId }) => !archived && shown.has(categoryId)),
    optionGroups: menu.optionGroups.filter(({ archived }) => !archived),
  };
}
