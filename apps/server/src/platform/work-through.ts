/**
 * A sweep's rows, one at a time so that requests keep their share of the database's connections.
 * The first failure is reported only at the end, or one bad row would block the rest at every run.
 */
export async function workThrough<Item>(
  items: readonly Item[],
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  const failures: unknown[] = [];
  for (const item of items) await work(item).catch((error: unknown) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}
