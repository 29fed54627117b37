import { Refused } from '@cafe/contract/refusals';
import type { FastifyInstance } from 'fastify';

/** Keeps sockets free for orders. A screen that is refused still polls. Returns a count of the open streams. */
export function limitEventStreams(http: FastifyInstance, most: number): () => number {
  let open = 0;
  http.addHook('onRequest', async (request, reply) => {
    if (request.routeOptions.url !== '/api/live') return;
    if (open >= most)
      throw new Refused('too_many_attempts', {
        message: 'Too many live connections. Poll for now.',
      });
    open += 1;
    reply.raw.once('close', () => {
      open -= 1;
    });
  });
  return () => open;
}
