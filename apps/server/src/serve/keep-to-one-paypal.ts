import { sql } from 'kysely';
import type { Db } from '../platform/database/schema';
import { StartupError } from '../platform/startup-error';

/** Ties a database for good to the first PayPal that serves it, so that sandbox credit never becomes real. */
export async function keepToOnePayPal(db: Db, payPalUrl: string): Promise<void> {
  const { hostname } = new URL(payPalUrl);
  const { rows } = await sql<{ host: string }>`
    insert into paypal_host (host) values (${hostname})
    on conflict (singleton) do update set host = paypal_host.host returning host`.execute(db);
  const first = rows[0]?.host;
  if (first === hostname) return;
  throw new StartupError(
    `This database took its payments from ${first}, so they mean nothing at ${hostname}. Set PAYPAL_URL back, or use a new, empty database.`,
  );
}
