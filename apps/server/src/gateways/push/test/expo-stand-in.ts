import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

const message = z.strictObject({
  to: z.string().regex(/^Expo(nent)?PushToken\[.+\]$/),
  title: z.string().optional(),
  body: z.string().optional(),
  data: z.record(z.string(), z.unknown()).optional(),
  sound: z.literal('default').optional(),
  ttl: z.int().nonnegative().optional(),
  priority: z.enum(['default', 'normal', 'high']).optional(),
  channelId: z.string().optional(),
});

const failure = (error: string, token: string) => ({
  status: 'error',
  message: `"${token}" failed`,
  details: { error },
});

/** Expo's push API, for a project with push security on. */
export function createExpoStandIn(accessToken: string) {
  const delivered: z.infer<typeof message>[] = [];
  /** By device token: the error that its ticket, or else its receipt, reports. */
  const ticketErrors = new Map<string, string>();
  const receiptErrors = new Map<string, string>();
  const receipts = new Map<string, object>();

  function ticketFor(sent: z.infer<typeof message>) {
    const tooBig = Buffer.byteLength(JSON.stringify(sent)) > 4096;
    const error = tooBig ? 'MessageTooBig' : ticketErrors.get(sent.to);
    if (error) return failure(error, sent.to);
    const id = `receipt-${delivered.push(sent)}`;
    const laterError = receiptErrors.get(sent.to);
    receipts.set(id, laterError ? failure(laterError, sent.to) : { status: 'ok' });
    return { status: 'ok', id };
  }

  function addRoutes(app: FastifyInstance) {
    function route<T>(action: string, schema: z.ZodType<T>, answer: (body: T) => unknown) {
      app.post(`/--/api/v2/push/${action}`, async (request, reply) => {
        if (request.headers.authorization !== `Bearer ${accessToken}`) {
          return reply.code(401).send({ errors: [{ code: 'UNAUTHORIZED' }] });
        }
        const body = schema.safeParse(request.body);
        if (!body.success) return reply.code(400).send({ errors: [{ code: 'VALIDATION_ERROR' }] });
        return { data: answer(body.data) };
      });
    }
    route('send', z.array(message).min(1).max(100), (messages) => messages.map(ticketFor));
    route('getReceipts', z.strictObject({ ids: z.array(z.string()).min(1).max(1000) }), ({ ids }) =>
      Object.fromEntries([...receipts].filter(([id]) => ids.includes(id))),
    );
  }

  return { addRoutes, delivered, ticketErrors, receiptErrors };
}
