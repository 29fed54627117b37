import type { PushAddress } from '@cafe/contract/notifications';

export interface PushMessage {
  /** The notification record's id, which lets a device drop a second copy. */
  id: string;
  orderId: string | null;
  title: string;
  body: string;
}

export type PushOutcome =
  /** `receiptId` is set when the service reports on delivery later. */
  | { kind: 'sent'; receiptId: string | null }
  /** The device has gone, so stop using its address. */
  | { kind: 'dead' }
  | { kind: 'retry' };

/** Methods never throw for a fault at the push service. */
export interface PushSender {
  /** The VAPID public key, when browsers can subscribe. */
  readonly webPushKey: string | null;
  /** Whether we would ever send to this address. Checked before it is stored. */
  accepts(address: PushAddress): boolean;
  send(address: PushAddress, message: PushMessage): Promise<PushOutcome>;
  /** Those of the receipts that say their device has gone. */
  deadReceipts(receiptIds: string[]): Promise<string[]>;
}
