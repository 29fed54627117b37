import type { Section } from './sections';

/** Even, so that cards still pair up across a break. */
const ITEMS_A_BLOCK = 6;
const DRAWN_WHOLE_UP_TO = 100;
const NEARBY_ITEMS = 15;

/** A run of a category's items, drawn together. The first takes the category's id and heading. */
export interface Block extends Section {
  id: string;
}

export function blocksOf(sections: readonly Section[]): Block[] {
  return sections.flatMap(({ category, items }) =>
    Array.from({ length: Math.ceil(items.length / ITEMS_A_BLOCK) }, (_, at) => ({
      id: at === 0 ? category.id : `${category.id} ${at}`,
      category,
      items: items.slice(at * ITEMS_A_BLOCK, (at + 1) * ITEMS_A_BLOCK),
    })),
  );
}

/** The blocks that hold so many items before and after the top of the given one. */
export function blocksAround(
  blocks: readonly Block[],
  id: string | undefined,
  before: number,
  after: number,
): Set<Block> {
  const byItem = blocks.flatMap((block) => block.items.map(() => block));
  const top = Math.max(
    0,
    byItem.findIndex((block) => block.id === id),
  );
  return new Set(byItem.slice(Math.max(0, top - before), top + after));
}

/** All of an ordinary menu, but only part of a very long one: hundreds of cards slow every tap. */
export function nearbyBlocks(blocks: readonly Block[], id: string | undefined): Set<Block> {
  if (blocks.flatMap(({ items }) => items).length <= DRAWN_WHOLE_UP_TO) return new Set(blocks);
  return blocksAround(blocks, id, NEARBY_ITEMS, 2 * NEARBY_ITEMS);
}
