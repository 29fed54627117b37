import type { LedgerEntry } from '@cafe/contract/wallet';
import type { PaymentMethod, RefundReason, RefundStatus } from '@cafe/domain/books';
import type { CancelReason } from '@cafe/domain/order-status';
import type { RewardTerms } from '@cafe/domain/rewards';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Json } from '../columns';

export interface MoneyTables {
  payments: {
    id: string;
    purpose: 'order' | 'topup' | 'auto_topup';
    method: PaymentMethod;
    status: 'pending' | 'succeeded' | 'failed';
    orderId: string | null;
    userId: string | null;
    /** A manual top-up's key. An order keeps its own. */
    idempotencyKey: string | null;
    amountCents: number;
    /** The sum of its refunds, finished or not. */
    refundedCents: Generated<number>;
    savedCardId: string | null;
    cardBrand: string | null;
    cardLast4: string | null;
    providerRef: string | null;
    /** On a pending payment, one that an administrator found in the gateway's records. */
    captureRef: string | null;
    approvalUrl: string | null;
    /** No charge is sent after this, or once it is `null`. We may still be asking about an earlier one. */
    chargeableUntil: Date | null;
    /** Counted before each call that could move money, so zero proves that none has. */
    chargesSent: Generated<number>;
    lastSentAt: Date | null;
    failure: CancelReason | null;
    attempts: Generated<number>;
    nextAttemptAt: Date;
    createdAt: Date;
    settledAt: Date | null;
  };
  refunds: {
    id: string;
    paymentId: string;
    orderId: string | null;
    amountCents: number;
    gstCents: number;
    reason: RefundReason;
    note: string;
    /** `needs_payout`: the gateway refused, so an administrator pays it and marks it `paid_out`. */
    status: RefundStatus;
    providerRef: string | null;
    failure: string | null;
    attempts: Generated<number>;
    nextAttemptAt: Date;
    createdAt: Date;
    settledAt: Date | null;
  };
  ledgerEntries: {
    id: GeneratedAlways<number>;
    userId: string;
    deltaCents: number;
    balanceAfterCents: GeneratedAlways<number>;
    reason: LedgerEntry['reason'];
    refId: string;
    createdAt: Date;
  };
  stamps: { orderId: string; userId: string };
  rewards: RewardTerms & {
    id: string;
    userId: string;
    /** Zero for a reward that an administrator granted. */
    stampsSpent: number;
    state: 'available' | 'used' | 'expired' | 'revoked';
    usedOrderId: string | null;
    createdAt: Date;
    expiresAt: Date;
  };
  gatewayBooks: { key: string; value: Json<unknown> };
}
