import fs from 'node:fs';
import path from 'node:path';
import type { TestProject } from 'vitest/node';
import { bundleServer } from '../../../../scripts/bundle-server';

declare module 'vitest' {
  interface ProvidedContext {
    command: string;
  }
}

/** Tests start the command as it ships. From source, each start would take several times as long. */
export default async function bundleCommand(project: TestProject) {
  const cache = path.join(import.meta.dirname, '../../.cache');
  fs.mkdirSync(cache, { recursive: true });
  const folder = fs.mkdtempSync(path.join(cache, 'cli-'));
  await bundleServer(folder);
  project.provide('command', path.join(folder, 'main.js'));
  return () => fs.rmSync(folder, { recursive: true });
}
