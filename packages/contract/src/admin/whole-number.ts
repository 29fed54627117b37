import { z } from 'zod';

export function wholeNumber(least: number, most: number): z.ZodInt {
  const message = `Enter a whole number from ${least} to ${most}.`;
  return z.int(message).min(least, message).max(most, message);
}
