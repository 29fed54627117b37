import type { Order } from '@cafe/contract/orders';
import { type RefusalCode, Refused } from '@cafe/contract/refusals';
import { MINUTE, SECOND } from '@cafe/domain/duration';
import { go } from '../../navigation/go';
import { openPayPal } from '../../platform/paypal';
import { api } from '../../state/api';
import { aboutOrder, cancelOrder } from '../../state/orders';
import { useSession } from '../../state/session';
import { isCurrent, retireKey, useAttempt } from './attempt';
import { awaitedKey, enter, usePhase } from './phase';
import { keepToken, settle } from './settle';

/** A request from another tab, or from just before a reload, may be this far behind our question. */
const ON_ITS_WAY_FOR = 8 * SECOND;
const KEEP_LOOKING_FOR = 2 * MINUTE;
/** The server may be waiting on the gateway, which it gives up on first. */
export const PAYMENT_TIMEOUT = 20 * SECOND;
const NO_ORDER_FOR_US: readonly RefusalCode[] = ['not_found', 'sign_in_required', 'forbidden'];
const NOT_ARRIVED =
  'Your order has not reached the cafe, and you have not been charged. It is safe to place it again.';
const SIGNED_OUT =
  'You were signed out while paying. Sign in and look in Orders before you order again.';

/** Asks what became of a key. It carries no cart or card, so it can never make an order. */
export async function followUp(key: string): Promise<void> {
  const phase = usePhase.getState();
  try {
    const order =
      phase.name === 'pending' ? await askGateway(phase.order.id, false) : await recover(key);
    await settleIfAwaited(key, order);
  } catch (error) {
    const unknown = error instanceof Refused && NO_ORDER_FOR_US.includes(error.refusal.code);
    if (unknown && isAwaited(key)) await noteNoOrder(key);
  }
}

/** A phone comes back here when PayPal's page closes. The website is loaded afresh instead. */
export async function approveAtPayPal(orderId: string, approvalUrl: string): Promise<void> {
  await openPayPal(approvalUrl);
  if (usePhase.getState().name === 'pending') go('PayPalOrder', { orderId });
}

export async function returnFromPayPal(orderId: string): Promise<Order> {
  const order = await askGateway(orderId, true);
  const attempt = useAttempt.getState();
  if (attempt.key && attempt.orderId === orderId) await settle(attempt.key, order);
  return order;
}

export async function giveUp(key: string, orderId: string): Promise<void> {
  await settleIfAwaited(key, await cancelOrder(orderId));
}

async function recover(idempotencyKey: string): Promise<Order> {
  const placed = await api('POST /api/orders/recover', { body: { idempotencyKey } });
  await keepToken(placed);
  return placed.order;
}

function askGateway(orderId: string, returnedFromPayPal: boolean): Promise<Order> {
  return api('POST /api/orders/:orderId/confirm', {
    ...aboutOrder(orderId),
    body: { returnedFromPayPal },
    timeoutMs: PAYMENT_TIMEOUT,
  });
}

/** A slow answer must not undo what has happened since it was asked for. */
async function settleIfAwaited(key: string, order: Order): Promise<void> {
  if (isAwaited(key)) await settle(key, order);
}

function isAwaited(key: string): boolean {
  return awaitedKey(usePhase.getState()) === key;
}

async function noteNoOrder(key: string): Promise<void> {
  const { sentAt, userId } = useAttempt.getState();
  // Another tab heard a refusal.
  if (!isCurrent(key) || sentAt === null) return enter({ name: 'editing' });
  if (userId !== null && userId !== useSession.getState().session?.user.id) {
    enter({ name: 'editing', problem: SIGNED_OUT });
    return retireKey(key);
  }
  const phase = usePhase.getState();
  if (phase.name === 'pending') return;
  const problem = phase.name === 'missing' ? phase.problem : NOT_ARRIVED;
  const waited = Math.abs(Date.now() - sentAt);
  if (waited >= KEEP_LOOKING_FOR) {
    enter({ name: 'editing', problem });
    await useAttempt.setState({ sentAt: null });
  } else if (waited >= ON_ITS_WAY_FOR) enter({ name: 'missing', key, problem });
}
