import type { AuditArea } from '@cafe/domain/audit';
import type { GeneratedAlways } from 'kysely';

export interface BackOfficeTables {
  auditEntries: {
    id: GeneratedAlways<number>;
    area: AuditArea;
    summary: string;
    details: string[];
    actorId: string | null;
    actorName: string;
    actorEmail: string;
    at: Date;
  };
  invitations: {
    id: string;
    tokenHash: string;
    email: string;
    role: 'staff' | 'admin';
    staffCafeId: string | null;
    invitedBy: string;
    expiresAt: Date;
  };
  rewardGrants: { idempotencyKey: string; fingerprint: string; granted: number };
}
