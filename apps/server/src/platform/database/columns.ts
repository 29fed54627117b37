import type { ColumnType } from 'kysely';

declare const holds: unique symbol;
type JsonText<Value> = string & { [holds]: Value };

/** A `jsonb` column. It is written as text because `pg` would send an array as a SQL array. */
export type Json<Value> = ColumnType<Value, JsonText<Value>, JsonText<Value>>;

export type DefaultedJson<Value> = ColumnType<Value, JsonText<Value> | undefined, JsonText<Value>>;

export type NullableJson<Value> = ColumnType<
  Value | null,
  JsonText<Value> | null | undefined,
  JsonText<Value> | null
>;

export function json<Value>(value: Value): JsonText<Value> {
  return JSON.stringify(value) as JsonText<Value>;
}

export function jsonOrNull<Value>(value: Value | null): JsonText<Value> | null {
  return value === null ? null : json(value);
}
