import { type RawBuilder, sql } from 'kysely';

const MAX_WORDS = 8;

/** Whether `text` holds every word of what was typed, in any case. No character is a wildcard. */
export function holdsWords(text: RawBuilder<string>, typed: string): RawBuilder<boolean> {
  const words = typed.split(/\s+/, MAX_WORDS).filter(Boolean);
  const tests = words.map((word) => sql`strpos(lower(${text}), lower(${word})) > 0`);
  return sql`(${sql.join([sql`true`, ...tests], sql` and `)})`;
}
