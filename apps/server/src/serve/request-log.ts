import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Monitors and the app's own connection check ask for these all day. */
const PROBES = ['/api/health', '/api/ready'];

/** The route's pattern, since the address itself can hold ids, tokens and search terms. */
export function routeOf(request: FastifyRequest): string {
  return request.routeOptions.url ?? 'unknown';
}

/** One line for each request, with the id that the caller gets back as `X-Request-Id`. */
export function logRequests(http: FastifyInstance): void {
  http.addHook(
    'onRequest',
    async (request, reply) => void reply.header('x-request-id', request.id),
  );
  http.addHook('onResponse', async (request, { statusCode: status, elapsedTime }) => {
    const route = routeOf(request);
    const level = PROBES.includes(route) && status === 200 ? 'debug' : 'info';
    request.log[level](
      { method: request.method, route, status, ms: Math.round(elapsedTime) },
      'request',
    );
  });
}
