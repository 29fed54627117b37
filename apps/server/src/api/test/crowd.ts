import { Refused } from '@cafe/contract/refusals';
import pLimit from 'p-limit';
import { BY_PAYPAL, byCard, CARDS } from '../../test/test-people';
import { perth } from '../../test/test-site';

export const DECLINED = { payment: byCard(CARDS.declined) };
export const AT_NOON = {
  pickup: { mode: 'scheduled', at: perth('12:00').toISOString() },
  payment: BY_PAYPAL,
} as const;

export const outcome = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    (error) => (error instanceof Refused ? error.refusal.code : error),
  );
export const mobile = (n: number) => ({
  guest: { name: 'Sam', phone: `0412${String(n).padStart(6, '0')}` },
});

/** How often each outcome came, from `count` calls made a few at a time. */
export async function tally(count: number, call: (n: number) => Promise<unknown>, atOnce = 8) {
  const inTurn = pLimit(atOnce);
  const outcomes = await Promise.all(
    Array.from({ length: count }, (_, n) => inTurn(() => outcome(call(n)))),
  );
  const counts: Record<string, number> = {};
  for (const each of outcomes) counts[each] = (counts[each] ?? 0) + 1;
  return counts;
}
