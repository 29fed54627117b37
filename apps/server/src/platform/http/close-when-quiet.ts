import type { FastifyInstance } from 'fastify';

/** Browsers and proxies hold spare connections open, and `close` would wait for every one of them. */
export function closeWhenQuiet(http: FastifyInstance): void {
  let inProgress = 0;
  let closing = false;
  const dropIfQuiet = (): void => {
    if (closing && inProgress === 0) http.server.closeAllConnections();
  };
  http.server.on('request', (_request, response) => {
    inProgress += 1;
    response.once('close', () => {
      inProgress -= 1;
      dropIfQuiet();
    });
  });
  http.addHook('preClose', async () => {
    closing = true;
    dropIfQuiet();
  });
}
