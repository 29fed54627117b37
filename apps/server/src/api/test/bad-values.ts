import fc from 'fast-check';
import type { Request } from './scene';

const nested = (depth: number): unknown => (depth === 0 ? 1 : [nested(depth - 1)]);

/** Each of these is tried in every place whose schema lets it through. */
export const AWKWARD: unknown[] = [
  ...[undefined, null, false, [], {}],
  ...[0, -1, 1.5, 2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1, Number.MAX_SAFE_INTEGER, 1e308],
  ...['', 'a\0b', 'a\ud800', '☕👩‍⚕️', "'; --%_\\", '__proto__', 'constructor', '9'.repeat(30)],
  ...[
    '0000-01-01',
    '2999-12-31',
    '9999-12-31',
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
  ],
];

export const anyValue = fc.oneof(
  fc.constantFrom(...AWKWARD, nested(40), Array(3000).fill('a'), 'x'.repeat(6000)),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

const JSON_TYPE = 'application/json';

export const UNREADABLE: NonNullable<Request['raw']>[] = [
  ...[
    '',
    '{"a":',
    'null',
    '1e999',
    '{"__proto__":{"role":"admin"}}',
    '{"constructor":{"prototype":{"a":1}}}',
    '['.repeat(5000) + ']'.repeat(5000),
  ].map((content) => ({ type: JSON_TYPE, content })),
  { type: JSON_TYPE, content: Uint8Array.of(0xff, 0xfe, 0) },
  { type: 'text/plain', content: 'hello' },
  { type: 'multipart/form-data', content: '--' },
  { type: 'application/octet-stream', content: Uint8Array.of(0x50, 0x4b, 3, 4, 0) },
];

export type Path = string[];

/** Every place in a value. Of a list, only the first member. */
export function placesIn(value: unknown, path: Path = []): Path[] {
  if (typeof value !== 'object' || value === null) return [path];
  const entries = Object.entries(value).slice(0, Array.isArray(value) ? 1 : undefined);
  return [path, ...entries.flatMap(([key, inner]) => placesIn(inner, [...path, key]))];
}

export function replaced<Whole>(whole: Whole, [key, ...rest]: Path, value: unknown): Whole {
  if (key === undefined) return value as Whole;
  const copy = (Array.isArray(whole) ? [...whole] : { ...whole }) as Record<string, unknown>;
  copy[key] = replaced(copy[key], rest, value);
  return copy as Whole;
}
