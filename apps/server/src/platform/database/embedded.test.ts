import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { MINUTE } from '@cafe/domain/duration';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createLog } from '../log';
import type { Database } from './database';
import { openEmbedded } from './embedded';

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'hospital-cafe-test-'));
const log = createLog('silent');
let database: Database;

const query = async (text: string) => (await sql.raw(text).execute(database.db)).rows;

beforeAll(async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  database = await openEmbedded(folder, log);
  await query('create table cups (id int)');
}, 180_000);

afterAll(async () => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  await database.close();
  fs.rmSync(folder, { recursive: true });
});

test('a folder has one user at a time', async () => {
  await expect(openEmbedded(folder, log)).rejects.toThrow('is in use by another server');
  await database.close();
  database = await openEmbedded(folder, log);
  expect(await query('select * from cups')).toEqual([]);
});

test('a commit flushes the write-ahead log to the disk', async () => {
  const walFolder = path.join(folder, 'postgres/pg_wal');
  const wal = fs.readdirSync(walFolder).map((file) => fs.statSync(path.join(walFolder, file)).ino);
  const fsync = vi.spyOn(fs, 'fsyncSync');
  const walFlushes = () => fsync.mock.calls.filter(([fd]) => wal.includes(fs.fstatSync(fd).ino));

  await database.db.transaction().execute(async (tx) => {
    await sql`insert into cups values (1)`.execute(tx);
    fsync.mockClear();
  });
  expect(walFlushes()).not.toEqual([]);
  fsync.mockRestore();
});

test('tables are vacuumed and checkpoints made without being asked', async () => {
  const state = async () =>
    (
      await query(`select reltuples, (select checkpoint_lsn::text from pg_control_checkpoint()) as checkpoint
        from pg_class where relname = 'saucers'`)
    )[0];
  await query('create table saucers as select generate_series(1, 50) as id');
  const before = await state();
  expect(before.reltuples).toBe(-1);

  vi.advanceTimersByTime(5 * MINUTE);
  await expect
    .poll(async () => (await state()).checkpoint, { timeout: 50_000 })
    .not.toBe(before.checkpoint);
  expect((await state()).reltuples).toBe(50);
});

test('a query never lands inside the transaction of another caller', async () => {
  let outside: Promise<unknown> | undefined;
  const abandoned = database.db.transaction().execute(async (tx) => {
    await sql`insert into cups values (2)`.execute(tx);
    outside = query('insert into cups values (3)');
    for (let turn = 0; turn < 5; turn++) await sql`select 1`.execute(tx);
    throw new Error('Roll back');
  });
  await expect(abandoned).rejects.toThrow('Roll back');
  await outside;
  expect(await query('select id from cups where id > 1')).toEqual([{ id: 3 }]);
});
