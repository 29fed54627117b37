/** Takes rows fetched one beyond `size`. Gives the page and the id to ask for what comes before. */
export function toPage<Item extends { id: string }>(
  rows: Item[],
  size: number,
): [page: Item[], next: string | null] {
  const page = rows.slice(0, size);
  return [page, rows.length > size ? (page.at(-1)?.id ?? null) : null];
}
