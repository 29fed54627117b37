import { spawnSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { passwordMatches } from '../features/identity/passwords';
import { createLog } from '../platform/log';
import { createPostgresDatabase } from '../test/scratch-database';
import { postgresUrl } from '../test/test-database';
import { openDatabase } from './open-database';

const MAIN = fileURLToPath(new URL('main.ts', import.meta.url));
const PASSWORD = 'three quiet herons';

async function start() {
  const folder = await mkdtemp(path.join(tmpdir(), 'cafe-admin-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const env = {
    ...process.env,
    DATA_DIR: folder,
    DATABASE_URL: postgresUrl ? await createPostgresDatabase(postgresUrl) : '',
  };
  return {
    open: () => openDatabase(env, createLog('silent')),
    create: (email: string, input = `${PASSWORD}\n`) =>
      spawnSync(
        process.execPath,
        ['--import', 'tsx', MAIN, 'admin', 'create', '--email', email, '--name', 'Robyn'],
        { env, input, encoding: 'utf8' },
      ),
  };
}

test('makes an administrator in a new database, and leaves it for either command to claim', async () => {
  const { create, open } = await start();
  expect(create('robyn').stderr).toContain('--email: Enter a valid email address.');
  expect(create('robyn@example.com', 'short').stderr).toContain('Password: Use at least 8');
  expect(create('Robyn@Example.com')).toMatchObject({ status: 0, stderr: '' });
  expect(create('robyn@example.com')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('already has an account'),
  });

  const { db, close } = await open();
  onTestFinished(close);
  const users = await db.selectFrom('users').selectAll().execute();
  expect(users).toMatchObject([{ email: 'robyn@example.com', role: 'admin' }]);
  expect(await passwordMatches(users[0]?.passwordHash, PASSWORD)).toBe(true);
  expect(await db.selectFrom('site').select('mode').execute()).toEqual([]);
}, 180_000);

test.skipIf(postgresUrl)('says what to do when a demo has the embedded database', async () => {
  const { create, open } = await start();
  onTestFinished((await open()).close);
  expect(create('robyn@example.com').stderr).toContain('Stop the demo with Ctrl+C');
});
