import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { inject, onTestFinished, vi } from 'vitest';

export const PATIENTLY = { timeout: 120_000, interval: 50 };

export function temporaryFolder(): string {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'hospital-cafe-test-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** `hospital-cafe` as a real process, which sees only the settings given. */
export function runCommand(
  args: string[],
  settings: NodeJS.ProcessEnv = {},
  ...preloads: string[]
) {
  const env = { PATH: process.env.PATH, ...settings };
  const imports = preloads.map((module) => `--import=${module}`);
  return follow(spawn(process.execPath, [...imports, inject('command'), ...args], { env }));
}

/** Collects what a process prints, and ends it when the test does. */
export function follow(child: ChildProcess) {
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text) => {
      output += text;
    });
  }
  let running = true;
  const exited = once(child, 'close').then(([status]) => {
    running = false;
    return { status, output };
  });
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return exited;
  };
  onTestFinished(async () => void (await stop('SIGKILL')));

  return {
    exited,
    stop,
    output: () => output,
    /** Types `text` and ends the input. */
    type: (text: string) => void child.stdin?.on('error', () => {}).end(text),
    /** Waits until the output matches, and gives the match's first group. */
    async prints(pattern: RegExp) {
      await vi.waitUntil(() => !running || pattern.test(output), PATIENTLY);
      const match = pattern.exec(output);
      if (!match) throw new Error(`It ended without printing ${pattern}:\n${output}`);
      return match[1] ?? '';
    },
  };
}
