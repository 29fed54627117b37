import type { Insertable, Kysely, Selectable, Updateable } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { BackOfficeTables } from './tables/back-office';
import type { CatalogueTables } from './tables/catalogue';
import type { CounterTables } from './tables/counter';
import type { HospitalTables } from './tables/hospital';
import type { LimitTables } from './tables/limits';
import type { MoneyTables } from './tables/money';
import type { OrderTables } from './tables/orders';

/** Names are camelCase here and snake_case in SQL. */
export interface Tables
  extends CatalogueTables,
    AccountTables,
    BackOfficeTables,
    OrderTables,
    CounterTables,
    HospitalTables,
    LimitTables,
    MoneyTables {}

export type Db = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
export type NewRow<Table extends keyof Tables> = Insertable<Tables[Table]>;
export type RowChange<Table extends keyof Tables> = Updateable<Tables[Table]>;
