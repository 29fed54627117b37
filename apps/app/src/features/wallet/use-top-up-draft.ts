import type { Site } from '@cafe/contract/site';
import type { Wallet } from '@cafe/contract/wallet';
import { useState } from 'react';
import { useOnline } from '../../state/online';
import { offeredAmount } from './amount-choice';
import { useAttempt } from './top-up-attempt';

export interface TopUpDraft {
  amountCents: number;
  /** The site has amounts to offer, and a way to pay for them. */
  offered: boolean;
  overCap: boolean;
  blocked: boolean;
  confirming: boolean;
  chooseAmount: (amountCents: number) => void;
  setConfirming: (confirming: boolean) => void;
}

export function useTopUpDraft(site: Site, wallet: Wallet): TopUpDraft {
  const online = useOnline();
  const attempt = useAttempt();
  const [wanted, chooseAmount] = useState(attempt?.amountCents ?? null);
  const [confirming, setConfirming] = useState(false);
  const amountCents = offeredAmount(wallet.topUpAmountsCents, wanted);
  const overCap = wallet.balanceCents + amountCents > wallet.balanceCapCents;
  const waiting = attempt?.topUp ? attempt.topUp.status === 'pending' : attempt?.notFound === false;
  return {
    amountCents,
    offered: amountCents > 0 && (site.takesCards || site.takesPayPal),
    overCap,
    blocked: !online || overCap || waiting,
    confirming,
    chooseAmount,
    setConfirming,
  };
}
