import type { Generated } from 'kysely';

export interface CounterTables {
  /** Whether anyone is watching a cafe's queue. A staff screen that connects clears the mail columns. */
  attendance: {
    cafeId: string;
    screenSeenAt: Date | null;
    mailTriedAt: Date | null;
    mailed: Generated<boolean>;
  };
}
