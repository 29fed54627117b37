import type { PushAddress } from '@cafe/contract/notifications';
import type { Role } from '@cafe/domain/account';
import type { RewardTerms } from '@cafe/domain/rewards';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Json } from '../columns';

export interface AccountTables {
  users: {
    id: string;
    email: string | null;
    displayName: string;
    passwordHash: string | null;
    role: Role;
    staffCafeId: string | null;
    balanceCents: GeneratedAlways<number>;
    stamps: Generated<number>;
    autoTopUpCents: number | null;
    /** Set exactly while auto top-up is on. */
    autoTopUpCardId: string | null;
    autoTopUpConsentedAt: Date | null;
    createdAt: Date;
    deletedAt: Date | null;
    /** A deleted account's email, kept only while it is owed money. */
    payoutContact: string | null;
  };
  sessions: { id: string; userId: string; startedAt: Date; expiresAt: Date };
  passwordResets: { tokenHash: string; userId: string; expiresAt: Date };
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
  notifications: {
    id: string;
    position: GeneratedAlways<number>;
    orderId: string | null;
    userId: string | null;
    title: string;
    body: string;
    read: Generated<boolean>;
    attempts: Generated<number>;
    /** Set while it has still to be pushed. */
    nextAttemptAt: Date | null;
    createdAt: Date;
  };
  pushDevices: {
    id: string;
    address: Json<PushAddress>;
    orderId: string | null;
    userId: string | null;
    sessionId: string | null;
    receiptId: string | null;
    receiptDueAt: Date | null;
    createdAt: Date;
  };
}
