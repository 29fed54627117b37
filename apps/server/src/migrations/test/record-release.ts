import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { expect } from 'vitest';
import { tablesHolding } from '../../api/test/stored';
import { openPostgres } from '../../platform/database/postgres';
import { createLog } from '../../platform/log';
import { digest } from '../../platform/signer';
import { findPostgres } from '../../test/postgres-cluster';
import { createPostgresDatabase } from '../../test/scratch-database';
import { postgresUrl } from '../../test/test-database';
import { perth, startSite } from '../../test/test-site';
import { MIGRATIONS } from '../migrations';
import { fillEveryTable } from './fill-every-table';

export const RELEASES = path.join(import.meta.dirname, 'releases');

export const MIGRATION_DIGESTS = Object.fromEntries(
  Object.entries(MIGRATIONS).map(([name, script]) => [name, digest(script)]),
);

/** Writes a dump of a site on today's schema and, beside it, what the API said of that site. */
export async function recordRelease(version: string) {
  const databaseUrl = await createPostgresDatabase(postgresUrl);
  const site = await startSite(perth('10:00'), openPostgres(databaseUrl, createLog('silent')));
  const { cafe, line, admin, staff, customer, collected, open, unpaid, shared, visit } =
    await fillEveryTable(site);
  const tables = (await site.db.introspection.getTables()).map(({ name }) => name);
  expect(await tablesHolding(site.db, /./)).toEqual(expect.arrayContaining(tables));

  const params = { cafeId: cafe.id };
  const questions = [
    [null, 'GET /api/cafes/:cafeId/menu', { params }],
    [null, 'GET /api/orders/:orderId', unpaid.own],
    [null, 'POST /api/shared-pickups/view', { body: shared }],
    [null, 'POST /api/ward-runs/view', { body: visit }],
    [customer, 'GET /api/me'],
    [customer, 'GET /api/me/orders'],
    [customer, 'GET /api/me/usuals'],
    [customer, 'GET /api/wallet'],
    [customer, 'GET /api/wallet/ledger'],
    [customer, 'GET /api/rewards'],
    [staff, 'GET /api/cafes/:cafeId/queue', { params }],
    [admin, 'GET /api/me/second-factor'],
    [admin, 'GET /api/admin/orders/:orderId', collected.own],
  ];
  const calls = [];
  for (const [caller, route, input] of questions) {
    const token = caller?.token ?? null;
    calls.push({ route, token, input, reply: await site.as(token)(route, input) });
  }
  const release = {
    migrations: MIGRATION_DIGESTS,
    recordedAt: site.services.clock.now(),
    customerEmail: customer.email,
    openOrderId: open.id,
    cafeId: cafe.id,
    line,
    calls,
  };

  const file = path.join(RELEASES, version);
  fs.mkdirSync(RELEASES, { recursive: true });
  fs.writeFileSync(`${file}.sql`, dump(databaseUrl));
  fs.writeFileSync(`${file}.json`, JSON.stringify(release));
  execFileSync('npx', ['biome', 'format', '--write', `${file}.json`]);
}

/** Without the comments, session settings and `psql` commands, so that either driver can run it. */
function dump(databaseUrl: string): string {
  const flags = ['--no-owner', '--no-privileges', '--column-inserts', '--rows-per-insert=100'];
  return execFileSync(path.join(findPostgres(), 'pg_dump'), [...flags, databaseUrl], {
    encoding: 'utf8',
  })
    .replace(/^(--|\\|SET |SELECT pg_catalog.set_config).*\n/gm, '')
    .replace(/\n{3,}/g, '\n\n')
    .trim()
    .concat('\n');
}
