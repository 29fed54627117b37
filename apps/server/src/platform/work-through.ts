import pLimit from 'p-limit';
import { finishAll } from './database/retry-queue';

/** A sweep's rows, one at a time so that requests keep their share of the database's connections. */
export function workThrough<Item>(
  items: readonly Item[],
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  const inTurn = pLimit(1);
  return finishAll(items.map((item) => inTurn(() => work(item))));
}
