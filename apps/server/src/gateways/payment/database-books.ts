import { sql } from 'kysely';
import { json } from '../../platform/database/columns';
import type { Db } from '../../platform/database/schema';
import type { GatewayBooks } from './gateway-books';

/** Each write commits by itself, as a real gateway's would, whatever becomes of our own transaction. */
export function createDatabaseBooks(db: Db): GatewayBooks {
  const values = async <T>(statement: ReturnType<typeof sql>): Promise<T[]> =>
    ((await statement.execute(db)).rows as { value: T }[]).map(({ value }) => value);

  return {
    get: async <T>(key: string) =>
      (await values<T>(sql`select value from gateway_books where key = ${key}`))[0],

    async putIfAbsent<T>(key: string, value: T): Promise<T> {
      const [stored = value] = await values<T>(sql`
        insert into gateway_books values (${key}, ${json(value)})
        on conflict (key) do update set value = gateway_books.value returning value`);
      return stored;
    },

    update: <T>(key: string, change: (value: T) => T) =>
      db.transaction().execute(async (tx) => {
        const row = await tx
          .selectFrom('gatewayBooks')
          .select('value')
          .where('key', '=', key)
          .forUpdate()
          .executeTakeFirst();
        if (!row) return undefined;
        const value = change(row.value as T);
        await tx
          .updateTable('gatewayBooks')
          .set({ value: json<unknown>(value) })
          .where('key', '=', key)
          .execute();
        return value;
      }),

    list: <T>(prefix: string) =>
      values<T>(
        sql`select value from gateway_books where starts_with(key, ${prefix}) order by key`,
      ),
  };
}
