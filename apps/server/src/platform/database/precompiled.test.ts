import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { startSite } from '../../test/test-site';
import { precompiled, type Slots } from './precompiled';

it('builds a statement once for each set of fields, and gives each run its own values', async () => {
  const { db } = await startSite();
  let builds = 0;
  const echo = precompiled((_db, ...rows: Slots<{ a?: string; b?: string }>[]) => {
    builds++;
    const cells = rows.flatMap(({ a, b }) => [
      sql`${b ?? 'no b'}::text`,
      sql`${a ?? 'no a'}::text`,
    ]);
    return sql<{ cells: string[] }>`select array[${sql.join(cells)}] as cells`;
  });

  expect(await echo(db, { a: '1', b: '2' })).toEqual([{ cells: ['2', '1'] }]);
  expect(await echo(db, { a: "'; --", b: '$1' })).toEqual([{ cells: ['$1', "'; --"] }]);
  expect(builds).toBe(1);
  expect(await echo(db, { b: '3', a: '4' })).toEqual([{ cells: ['3', '4'] }]);
  expect(await echo(db, { a: undefined, b: '5' })).toEqual([{ cells: ['5', 'no a'] }]);
  expect(await echo(db, { a: '6' }, { b: '7' })).toEqual([{ cells: ['no b', '6', '7', 'no a'] }]);
});
