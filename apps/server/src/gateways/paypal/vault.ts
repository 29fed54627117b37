import { type Card, expiryMonthOf } from '@cafe/domain/card';
import { z } from 'zod';
import type { SaveCardOutcome, SaveCardRequest } from '../payment/gateway';
import { AUTHENTICATION_REQUIRED, type Declined, outcomeOfRefusal } from './charge-outcome';
import type { PayPalClient, PayPalReply } from './client';

const UNAVAILABLE: Declined = { kind: 'declined', reason: 'unavailable' };

export function cardFields(card: Card): object {
  return { number: card.number, expiry: expiryMonthOf(card), security_code: card.securityCode };
}

/** Saves a card without a purchase: a short-lived setup token, exchanged for a lasting one. */
export async function saveCard(
  client: PayPalClient,
  { cardId, card }: SaveCardRequest,
): Promise<SaveCardOutcome> {
  const call = client.begin();
  const setup = await call({
    method: 'POST',
    path: '/v3/vault/setup-tokens',
    requestId: `setup-${cardId}`,
    body: {
      // Without a verification method, PayPal would check only the card's format.
      payment_source: { card: { ...cardFields(card), verification_method: 'SCA_WHEN_REQUIRED' } },
    },
    reply: z.object({ id: z.string(), status: z.string() }),
  });
  if (setup.kind !== 'answered') return notSaved(setup);
  if (setup.body.status === 'PAYER_ACTION_REQUIRED') return AUTHENTICATION_REQUIRED;
  // A repeat finds the setup token already exchanged.
  if (!['APPROVED', 'VAULTED', 'TOKENIZED'].includes(setup.body.status)) return UNAVAILABLE;

  const token = await call({
    method: 'POST',
    path: '/v3/vault/payment-tokens',
    requestId: `save-${cardId}`,
    body: { payment_source: { token: { id: setup.body.id, type: 'SETUP_TOKEN' } } },
    reply: z.object({ id: z.string() }),
  });
  return token.kind === 'answered' ? { kind: 'saved', cardRef: token.body.id } : notSaved(token);
}

export async function removeCard(
  client: PayPalClient,
  cardRef: string,
): Promise<'removed' | 'unknown'> {
  const reply = await client.begin()({
    method: 'DELETE',
    path: `/v3/vault/payment-tokens/${encodeURIComponent(cardRef)}`,
    reply: z.unknown(),
  });
  const alreadyGone = reply.kind === 'refused' && reply.status === 404;
  return reply.kind === 'answered' || alreadyGone ? 'removed' : 'unknown';
}

function notSaved(reply: Exclude<PayPalReply<unknown>, { kind: 'answered' }>): Declined {
  return reply.kind === 'refused' ? outcomeOfRefusal(reply) : UNAVAILABLE;
}
