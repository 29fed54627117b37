import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import type { Log } from '../log';
import { StartupError } from '../startup-error';
import { type Bus, createDb, type Database, PARSERS } from './database';

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 5000;
const KEEP_ALIVE_AFTER_MS = 10_000;
/** Neither a runaway statement nor a frozen server may hold its locks for longer. */
const STALL_LIMIT_MS = 60_000;
const RELISTEN_DELAY_MS = 500;
const MAX_PREPARED_STATEMENTS = 400;
const MAX_PREPARED_LENGTH = 6000;
const CHANNEL = 'hospital_cafe_live';

/** Opens the database that `DATABASE_URL` names, or says in one line why it cannot. */
export async function connectPostgres(url: string, log: Log): Promise<Database> {
  if (!/^postgres(ql)?:\/\//.test(url))
    throw new StartupError('DATABASE_URL must look like postgres://user:password@host/database.');
  const database = openPostgres(url, log);
  try {
    await sql`select 1`.execute(database.db);
    return database;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot connect to the database in DATABASE_URL: ${message || code}.`);
  }
}

export function openPostgres(connectionString: string, log: Log): Database {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(PARSERS)) types.setTypeParser(Number(oid), parse);
  const config = {
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_AFTER_MS,
  };
  const pool = new pg.Pool({
    ...config,
    max: POOL_SIZE,
    statement_timeout: STALL_LIMIT_MS,
    idle_in_transaction_session_timeout: STALL_LIMIT_MS,
    // The compiler takes longer to start than any of our statements takes to run. And the default
    // page cost is for spinning disks: it plans scans that are kept after a small table has grown.
    options: '-c jit=off -c random_page_cost=1.1',
  });
  // Without listeners, a database restart would end this process. The failed query reports it too.
  pool.on('error', () => {});
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'database connection lost')),
  );

  const nameFor = statementNamer();
  const db = createDb(async () => {
    const client = await pool.connect();
    return {
      query: (text, values) => client.query({ text, values, name: nameFor(text, values) }),
      release: (discard) => client.release(discard),
    };
  });
  const bus = createBus(pool, config, log);
  return {
    db,
    bus,
    async close(): Promise<void> {
      await bus.close();
      await pool.end();
    },
  };
}

/** Named statements are planned once for each connection, which halves the cost of the hot ones. */
function statementNamer(): (text: string, values: unknown[]) => string | undefined {
  const names = new Map<string, string>();
  return (text, values) => {
    if (values.length === 0 || text.length > MAX_PREPARED_LENGTH) return undefined;
    if (!names.has(text) && names.size < MAX_PREPARED_STATEMENTS) names.set(text, `s${names.size}`);
    return names.get(text);
  };
}

function createBus(
  pool: pg.Pool,
  config: pg.ClientConfig,
  log: Log,
): Bus & Pick<Database, 'close'> {
  let listener: pg.Client | null = null;
  let closed = false;

  async function listen(onMessage: (message: string) => void, onGap: () => void): Promise<void> {
    const client = new pg.Client(config);
    listener = client;
    client.on('error', (err) =>
      log.warn({ err }, 'live updates from other servers were interrupted'),
    );
    client.on('notification', ({ payload }) => onMessage(payload ?? ''));
    client.once('end', async () => {
      await sleep(RELISTEN_DELAY_MS, null, { ref: false });
      // A failed attempt also ends its client, which brings us back here.
      if (!closed) await listen(onMessage, onGap).then(onGap, () => {});
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  return {
    listen,
    async send(message: string): Promise<void> {
      await pool.query('select pg_notify($1, $2)', [CHANNEL, message]);
    },
    async close(): Promise<void> {
      closed = true;
      await listener?.end();
    },
  };
}
