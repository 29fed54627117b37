import type { PaymentGateway } from '../gateways/payment/gateway';

type Operation = 'prepare' | 'charge' | 'lookUp' | 'refund' | 'removeCard';

/** `slow_request` times out for us, and reaches the gateway only at `deliverSlowRequests`. */
type Fault = 'lost_request' | 'lost_reply' | 'slow_request' | 'refused';

export interface CardFaults {
  add(operation: Operation, fault: Fault, times?: number): void;
  clear(): void;
  deliverSlowRequests(): Promise<void>;
}

/** Puts a bad network between the server and a card gateway. */
export function withFaults(gateway: PaymentGateway): {
  gateway: PaymentGateway;
  faults: CardFaults;
} {
  const queue: { operation: Operation; fault: Fault; times: number }[] = [];
  const slow: (() => Promise<unknown>)[] = [];

  async function send<Outcome>(
    operation: Operation,
    request: () => Promise<Outcome>,
  ): Promise<Outcome> {
    const next = queue.find((entry) => entry.operation === operation && entry.times > 0);
    if (!next) return request();
    next.times -= 1;
    if (next.fault === 'refused')
      return { kind: 'refused', detail: 'Too old to refund' } as Outcome;
    if (next.fault === 'lost_reply') await request();
    if (next.fault === 'slow_request') slow.push(request);
    return { kind: 'unknown' } as Outcome;
  }

  return {
    gateway: {
      ...gateway,
      prepare: async (request) => {
        const outcome = await send('prepare', () => gateway.prepare(request));
        return outcome.kind === 'prepared' ? outcome : { kind: 'unavailable' };
      },
      charge: (charge, source) => send('charge', () => gateway.charge(charge, source)),
      lookUp: (charge) => send('lookUp', () => gateway.lookUp(charge)),
      removeCard: async (cardRef) =>
        (await send('removeCard', () => gateway.removeCard(cardRef))) === 'removed'
          ? 'removed'
          : 'unknown',
      refund: (refund) => send('refund', () => gateway.refund(refund)),
    },
    faults: {
      add: (operation, fault, times = 1) => void queue.push({ operation, fault, times }),
      clear: () => void queue.splice(0),
      deliverSlowRequests: async () => {
        for (const request of slow.splice(0)) await request();
      },
    },
  };
}
