import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT: string = path.join(import.meta.dirname, '..');

export const EXPO_ENV = { EXPO_NO_TELEMETRY: '1' };

/** The script behind an installed package's command. Node runs it the same way on every system. */
export function binOf(name: string, command: string = name): string {
  const folder = path.join(ROOT, 'node_modules', name);
  const { bin } = JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8'));
  return path.join(folder, typeof bin === 'string' ? bin : bin[command]);
}

interface RunOptions {
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  /** Shows only its errors. */
  quiet?: boolean;
}

/** Runs a script on this terminal, and says whether it succeeded. */
export async function runNode(
  args: string[],
  { cwd = '.', env, quiet }: RunOptions = {},
): Promise<boolean> {
  const child = spawn(process.execPath, args, {
    cwd: path.join(ROOT, cwd),
    env: { ...process.env, ...env },
    stdio: quiet ? ['ignore', 'ignore', 'inherit'] : 'inherit',
  });
  process.once('exit', () => child.kill());
  const [status] = await once(child, 'exit');
  return status === 0;
}

export function secondsSince(start: number): string {
  return `${Math.round((performance.now() - start) / 1000)} s`;
}
