import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import os from 'node:os';
import path from 'node:path';

export interface Cluster {
  /** Connects as the superuser to the `postgres` database. */
  url: string;
  dataDir: string;
  /** Runs `pg_ctl` on it, such as `control('restart')`. */
  control(...args: string[]): void;
  remove(): void;
}

/** The folder that holds `initdb`. Debian keeps it off the PATH. */
export function findPostgres(): string | null {
  const debian = '/usr/lib/postgresql';
  const versions = fs.existsSync(debian) ? fs.readdirSync(debian).sort().reverse() : [];
  const folders = [
    ...versions.map((version) => path.join(debian, version, 'bin')),
    ...(process.env.PATH ?? '').split(path.delimiter),
  ];
  return (
    folders.find((folder) =>
      ['initdb', 'postgres'].every((tool) => fs.existsSync(path.join(folder, tool))),
    ) ?? null
  );
}

/** A private server on a free loopback port. */
export async function startCluster(
  binaries: string,
  { fsync }: { fsync: boolean },
): Promise<Cluster> {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'hospital-cafe-pg-'));
  const dataDir = path.join(folder, 'data');
  // PostgreSQL refuses to run as root.
  const nobody = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;
  if (nobody) fs.chownSync(folder, nobody.uid, nobody.gid);
  const run = (tool: string, ...args: string[]): void =>
    void execFileSync(path.join(binaries, tool), ['-D', dataDir, ...args], {
      ...nobody,
      cwd: folder,
      stdio: 'pipe',
    });
  const control = (...args: string[]): void =>
    run('pg_ctl', '--wait', '-l', path.join(folder, 'log'), ...args);

  const port = await freePort();
  run(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--locale=C',
    '--no-sync',
  );
  fs.appendFileSync(
    path.join(dataDir, 'postgresql.conf'),
    `port = ${port}\nlisten_addresses = '127.0.0.1'\nunix_socket_directories = ''\nmax_connections = 200\nfsync = ${fsync}\n`,
  );
  control('start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    dataDir,
    control,
    remove(): void {
      control('stop', '--mode=immediate');
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
}

export async function freePort(): Promise<number> {
  const server = createServer();
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;
  await new Promise((resolve) => server.close(resolve));
  return port;
}
