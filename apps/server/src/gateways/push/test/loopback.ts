import Fastify, { type FastifyInstance } from 'fastify';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { generateVAPIDKeys } from 'web-push';
import { createRemotePushSender, type RemotePushOptions } from '../remote-push-sender';

export const MESSAGE = {
  id: 'note-1',
  orderId: 'order-1',
  title: 'Order 0042 is ready',
  body: 'Collect it from Café Atrium',
};

export const vapid = { subject: 'mailto:it@hospital.example', ...generateVAPIDKeys() };

export type Trouble = number | 'drop' | 'hang' | 'redirect';

/** The real sender, with every request carried to a loopback server in place of its vendor. */
export async function startSender(
  addRoutes: (app: FastifyInstance) => void,
  options: Partial<RemotePushOptions>,
) {
  const troubles: Trouble[] = [];
  const urls: string[] = [];
  const app = Fastify({ forceCloseConnections: true });
  app.addHook('onRequest', async (request, reply) => {
    urls.push(`${request.headers['x-meant-for']}${request.url}`);
    const trouble = troubles.shift();
    if (typeof trouble === 'number') return reply.code(trouble).send();
    if (trouble === 'redirect') return reply.redirect(request.url, 307);
    if (trouble) reply.hijack();
    if (trouble === 'drop') reply.raw.destroy();
  });
  addRoutes(app);
  const loopback = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());

  let now = Date.now();
  const clock = {
    now: () => new Date(now),
    advance: (ms: number) => {
      now += ms;
    },
  };
  const logged: string[] = [];
  const sender = createRemotePushSender({
    vapid,
    ...options,
    clock,
    log: pino({}, { write: (line) => logged.push(line) }),
    fetch(url, init) {
      const { origin, pathname } = new URL(String(url));
      return fetch(loopback + pathname, {
        ...init,
        headers: { ...init?.headers, 'x-meant-for': origin },
      });
    },
  });
  return { sender, troubles, urls, clock, logged };
}
