import type { Reward } from '@cafe/contract/rewards';
import type { Site } from '@cafe/contract/site';
import type { Wallet } from '@cafe/contract/wallet';
import { type PricedCart, priceCart } from '@cafe/domain/pricing';
import { splitTender, type Tender } from '@cafe/domain/tender';
import { useState } from 'react';
import type { Cart } from '../../state/cart';
import { useRewards } from '../../state/rewards';
import { describeCard, useWallet } from '../../state/wallet';

export interface Method {
  /** A saved card's id, or else the kind. */
  id: string;
  kind: 'saved_card' | 'card' | 'paypal';
  label: string;
}

interface Choices {
  rewardId?: string;
  credit?: boolean;
  methodId?: string;
  saveCard?: boolean;
}

export interface Bill extends Tender {
  price: PricedCart;
  /** The rewards that would take something off this cart. */
  rewards: Reward[];
  reward: Reward | undefined;
  balanceCents: number;
  usesCredit: boolean;
  methods: Method[];
  /** What pays the rest. There is none when nothing is left to pay. */
  method: Method | undefined;
  saveCard: boolean;
  choose: (change: Choices) => void;
}

/** What the cart costs and how it will be paid. Until they choose, it is the way they last paid. */
export function useBill(cart: Cart, site: Site): Bill {
  const wallet = useWallet().data;
  const available = useRewards().data?.available ?? [];
  const [choices, setChoices] = useState<Choices>({});

  const lines = cart.entries.flatMap(({ resolved }) => resolved ?? []);
  const rewards = available.filter((each) => priceCart(lines, each).discountCents > 0);
  const reward = rewards.find(({ id }) => id === choices.rewardId);
  const price = priceCart(lines, reward ?? null);

  const balanceCents = wallet?.balanceCents ?? 0;
  const neverPaid = wallet?.lastUsed.method === null;
  const usesCredit = balanceCents > 0 && (choices.credit ?? (wallet?.lastUsed.credit || neverPaid));
  const spendable = usesCredit ? balanceCents : 0;
  const tender = splitTender(price.totalCents, spendable, site.minimumChargeCents);

  const methods = methodsFor(site, wallet);
  const wanted = choices.methodId ?? wallet?.lastUsed.cardId ?? lastPayPal(wallet);
  const method = methods.find(({ id }) => id === wanted) ?? methods[0];
  return {
    ...tender,
    price,
    rewards,
    reward,
    balanceCents,
    usesCredit,
    methods,
    method: tender.restCents > 0 ? method : undefined,
    saveCard: wallet !== undefined && choices.saveCard === true,
    choose: (change) => setChoices((before) => ({ ...before, ...change })),
  };
}

function lastPayPal(wallet: Wallet | undefined): 'paypal' | undefined {
  return wallet?.lastUsed.method === 'paypal' ? 'paypal' : undefined;
}

function methodsFor(site: Site, wallet: Wallet | undefined): Method[] {
  const saved = (wallet?.cards ?? []).map(
    (card): Method => ({ id: card.id, kind: 'saved_card', label: describeCard(card) }),
  );
  const newCard: Method = { id: 'card', kind: 'card', label: 'New card' };
  const payPal: Method = { id: 'paypal', kind: 'paypal', label: 'PayPal' };
  return [...(site.takesCards ? [...saved, newCard] : []), ...(site.takesPayPal ? [payPal] : [])];
}
