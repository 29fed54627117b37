import { Refused } from '@cafe/contract/refusals';
import type { z } from 'zod';

const MAX_DEPTH = 10;
const MAX_VALUES = 10_000;
const MAX_PROBLEMS = 20;

/** The input as its schema reads it, or why it is refused. */
export function checkInput(
  schema: z.ZodType,
  input: unknown,
): { value: unknown } | { error: Refused } {
  const message = describeExcess(input);
  if (message) return { error: new Refused('too_large', { message }) };
  const { data, error } = schema.safeParse(input, { error: plainWords });
  if (!error) return { value: data };
  const problems = error.issues
    .slice(0, MAX_PROBLEMS)
    .map((issue) => ({ field: issue.path.join('.'), code: issue.code, message: issue.message }));
  return { error: new Refused('invalid_request', { problems }) };
}

/** Zod describes every bad member of a list before it looks at the length, which is slow for a long one. */
function describeExcess(input: unknown): string | null {
  let level = [input];
  let values = 0;
  for (let depth = 0; level.length > 0; depth++) {
    if (depth > MAX_DEPTH) return `A request can be nested up to ${MAX_DEPTH} levels deep.`;
    values += level.length;
    if (values > MAX_VALUES) return `A request can hold up to ${MAX_VALUES} values.`;
    level = level.flatMap((value) =>
      typeof value === 'object' && value !== null ? Object.values(value) : [],
    );
  }
  return null;
}

const KINDS: Partial<Record<string, string>> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a set of named fields',
};

const FORMATS: Partial<Record<string, string>> = {
  date: 'Enter a date as YYYY-MM-DD.',
  datetime: 'Enter a date and time with its zone, such as 2027-01-06T09:30:00+08:00.',
};

/** For the rules that have no words of their own in the contract. */
function plainWords(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'invalid_type':
      return issue.input === undefined
        ? 'This is required.'
        : `This must be ${KINDS[issue.expected] ?? 'another kind of value'}.`;
    case 'too_big':
      return bound('at most', issue.maximum, issue.origin);
    case 'too_small':
      return bound('at least', issue.minimum, issue.origin);
    case 'invalid_value':
      return `This must be ${issue.values.length > 1 ? 'one of: ' : ''}${issue.values.join(', ')}.`;
    case 'invalid_union':
      return 'This is not one of the choices.';
    case 'invalid_format':
      return FORMATS[issue.format] ?? 'This is not in the right form.';
    default:
      return 'This is not valid.';
  }
}

function bound(side: string, limit: number | bigint, origin: string): string {
  if (origin === 'string') return `Use ${side} ${limit} characters.`;
  return origin === 'array' ? `List ${side} ${limit}.` : `This must be ${side} ${limit}.`;
}
