import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Db } from '../platform/database/schema';

/** For a load balancer. Unlike `/api/health`, it fails while the database is away. */
export function registerReadiness(http: FastifyInstance, db: Db): void {
  http.get('/api/ready', { schema: { hide: true } }, async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    try {
      await sql`select 1`.execute(db);
      return { status: 'ready' };
    } catch {
      return reply.code(503).send({ status: 'no_database' });
    }
  });
}
