import type { PlacedOrder } from '@cafe/contract/checkout';
import { type Refusal, Refused } from '@cafe/contract/refusals';
import { SECOND } from '@cafe/domain/duration';
import { isTurnedDown } from '@cafe/domain/turned-down';
import { api } from '../../state/api';
import { useCartStore } from '../../state/cart-store';
import { useSession } from '../../state/session';
import { askAboutChange, type Draft } from './ask-about-change';
import { currentKey, isCurrent, retireKey, useAttempt } from './attempt';
import { approveAtPayPal, PAYMENT_TIMEOUT } from './follow-up';
import { canPlace, enter, usePhase } from './phase';
import { keepToken, settle } from './settle';

const RESEND_FOR = 30 * SECOND;
const RESEND_PAUSE = 2 * SECOND;
const CANNOT_STORE =
  'This device has no room to keep your order, so it was not sent. Free some space, then try again.';

interface Customer {
  /** Whether they are still looking at Checkout. Nothing is sent again once they have left. */
  isWaiting: () => boolean;
  onRefused: (refused: Refused) => void;
}

/** The draft may hold a card, so it stays in this call's memory and goes when the call ends. */
export async function placeOrder(draft: Draft, customer: Customer): Promise<void> {
  if (!canPlace(usePhase.getState())) return;
  enter({ name: 'sending' });
  const cart = JSON.stringify(useCartStore.getState().lines);
  const key = await currentKey().catch(() => null);
  await useCartStore.persist.rehydrate();
  if (cart !== JSON.stringify(useCartStore.getState().lines)) {
    return enter({ name: 'editing', problem: 'Your cart changed in another tab. Check it first.' });
  }
  if (key === null) return enter({ name: 'editing', problem: CANNOT_STORE });
  await submit(key, draft, customer);
}

async function submit(key: string, draft: Draft, customer: Customer): Promise<void> {
  const before = useAttempt.getState();
  const userId = before.userId ?? useSession.getState().session?.user.id ?? null;
  try {
    if (isCurrent(key)) await useAttempt.setState({ sentAt: Date.now(), userId });
  } catch {
    return enter({ name: 'editing', problem: CANNOT_STORE });
  }
  const reply = await send(key, draft, customer);
  if (reply === null) return enter({ name: 'confirming', key });
  if (!(reply instanceof Refused)) return accept(key, reply);

  const { refusal } = reply;
  if (refusal.code === 'key_reused') return enter({ name: 'confirming', key });
  // The key made an order, which is now closed.
  if (isTurnedDown(refusal.code)) await retireKey(key);
  // After a resend, the first request may yet arrive, so the key still counts as sent.
  else if (isCurrent(key) && usePhase.getState().name === 'sending') {
    await useAttempt.setState(before);
  }
  customer.onRefused(reply);
  const agreed = customer.isWaiting() && (await askAboutChange(refusal, draft));
  if (agreed) return submit(key, agreed, customer);
  const problem = describeRefusal(refusal);
  const inDoubt = isCurrent(key) && useAttempt.getState().sentAt !== null;
  enter(inDoubt ? { name: 'missing', key, problem } : { name: 'editing', problem });
}

/** Adds what is wrong with any part of the request that has no field on the screen. */
function describeRefusal({ code, message, problems }: Refusal): string {
  const unplaced = problems.filter(({ field }) => !/^(guest|payment\.card)\./.test(field));
  const details = code === 'invalid_request' ? unplaced.map((each) => each.message) : [];
  return [...new Set([message, ...details])].join(' ');
}

/** `null` when no answer came, so that the order may or may not exist. */
async function send(
  idempotencyKey: string,
  draft: Draft,
  { isWaiting }: Customer,
): Promise<PlacedOrder | Refused | null> {
  const lastTry = Date.now() + RESEND_FOR;
  do {
    try {
      const body = { ...draft, idempotencyKey };
      return await api('POST /api/orders', { body, timeoutMs: PAYMENT_TIMEOUT });
    } catch (error) {
      if (error instanceof Refused) return error;
    }
    enter({ name: 'resending' });
    await new Promise((resolve) => setTimeout(resolve, RESEND_PAUSE));
  } while (isWaiting() && Date.now() < lastTry);
  return null;
}

async function accept(key: string, placed: PlacedOrder): Promise<void> {
  const { order } = placed;
  await keepToken(placed);
  await settle(key, order);
  if (order.approvalUrl) await approveAtPayPal(order.id, order.approvalUrl);
}
