import { MAX_NAME_LENGTH } from '@cafe/domain/account';
import { ALLERGENS } from '@cafe/domain/allergens';
import type { Moment } from '@cafe/domain/moment';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

const MAX_CENTS = 10_000_000;

export const id = z.string().regex(/^[\w-]{1,64}$/, 'That is not a valid id.');

export const cents = z.int().min(0).max(MAX_CENTS);

/** Typed text. PostgreSQL can store neither NUL nor half of a surrogate pair. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((value) => !/[\0\p{Surrogate}]/u.test(value), 'Remove the unreadable characters.');
}

export const personName = text(MAX_NAME_LENGTH).min(1, 'Enter a name.');

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters.')
  .pipe(z.email('Enter a valid email address.'));

/** Read as Australian unless it has a country code, and stored as E.164. */
export const mobileNumber = text(40).transform((typed, context) => {
  const number = parsePhoneNumberFromString(typed, 'AU');
  if (number?.isValid()) return String(number.number);
  context.addIssue('Enter a mobile number such as 0412 345 678, or start with + if overseas.');
  return z.NEVER;
});

/** Made and stored by the client before it sends. Whoever holds it can recover the result. */
export const idempotencyKey = z
  .string()
  .regex(/^[\w-]{21,64}$/, 'Send 21 to 64 random URL-safe characters.');

/** PostgreSQL has no year 0000, which the formats allow. */
const THIS_MILLENNIUM = z.startsWith('2', 'Enter a date in the years 2000 to 2999.');

export const calendarDate = z.iso.date('Enter a date as YYYY-MM-DD.').check(THIS_MILLENNIUM);

export const instant = z.iso
  .datetime({ offset: true })
  .check(THIS_MILLENNIUM)
  .transform((iso) => new Date(iso));

export const moment = z
  .object({ at: z.string(), time: z.string(), date: z.string(), minuteOfDay: z.int() })
  .meta({ id: 'Moment' }) satisfies z.ZodType<Moment>;

export const allergenList = z.array(z.enum(ALLERGENS)).max(ALLERGENS.length);

/** Pass it to `GET /api/live` to hear when the thing that carries it changes. */
export const topic = z.string();

export const done = z.object({});

export const pageQuery = z.object({ before: id.optional() });
