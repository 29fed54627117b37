import { isDeepStrictEqual } from 'node:util';
import type { Declaration } from '@cafe/domain/allergens';
import type { SheetDeclaration } from '../sheet';

export type FieldChange<Thing> = {
  [Key in keyof Thing]-?: { field: Key; from: Thing[Key]; to: Thing[Key] };
}[keyof Thing];

export function changesBetween<Thing extends object>(
  before: Thing,
  after: Thing,
): FieldChange<Thing>[] {
  return (Object.keys(after) as (keyof Thing)[])
    .filter((field) => !isDeepStrictEqual(before[field], after[field]))
    .map((field) => ({ field, from: before[field], to: after[field] }));
}

/** Unlike `??`, this lets a sheet say `null`. */
export function saidOr<Value>(said: Value | undefined, current: Value): Value {
  return said === undefined ? current : said;
}

/** The same labels in another order are no change. */
export function mergeLabels<Label>(said: Label[] | undefined, current: Label[]): Label[] {
  return said === undefined || isDeepStrictEqual(new Set(said), new Set(current)) ? current : said;
}

export function mergeDeclaration(
  said: SheetDeclaration | undefined,
  current: Declaration,
): Declaration {
  if (!said) return saidOr(said, current);
  return {
    contains: mergeLabels(said.contains, current?.contains ?? []),
    mayContain: mergeLabels(said.mayContain, current?.mayContain ?? []),
  };
}
