import type { Generated } from 'kysely';

export interface LimitTables {
  attemptCounts: { key: string; attempts: number; resetsAt: Date; blocked: Generated<boolean> };
  /** `person` and `address` are hashes. */
  slotHolds: { idempotencyKey: string; person: string; address: string; expiresAt: Date };
  /** The last pickup date whose orders have had their personal details erased. */
  erasureMarks: { cafeId: string; erasedThrough: string };
  /** Guests' orders that are past erasure, but are still owed a refund. */
  contactsKept: { orderId: string };
}
