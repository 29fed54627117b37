import { exec } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { ROOT, secondsSince } from './programs';

const WEBSITES = { 'apps/app': 'website', 'apps/back-office': 'back office' };
const SHARED_INPUTS = ['packages', 'package-lock.json', 'tsconfig.base.json'];
const NOT_AN_INPUT = /^(\..*|node_modules|dist|test|android|ios)$|\.(test\.tsx?|tsbuildinfo)$/;

/** Builds the website and the back office, unless they were built from the files as they now are. */
export async function buildStaleWebsites(): Promise<void> {
  await Promise.all(Object.entries(WEBSITES).map(([folder, name]) => buildIfStale(folder, name)));
}

async function buildIfStale(folder: string, name: string): Promise<void> {
  // It lives among the output, so whatever clears or replaces the output also removes it.
  const stamp = path.join(ROOT, folder, 'dist', '.built-from');
  const inputs = fingerprint([folder, ...SHARED_INPUTS]);
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === inputs) return;

  console.error(`Building the ${name}…`);
  const start = performance.now();
  await promisify(exec)('npm run build', {
    cwd: path.join(ROOT, folder),
    env: { ...process.env, NODE_ENV: 'production' },
    maxBuffer: Number.POSITIVE_INFINITY,
  }).catch(({ stdout, stderr }) => {
    console.error(`${stdout}${stderr}\nThe ${name} could not be built.`);
    process.exit(1);
  });
  fs.writeFileSync(stamp, inputs);
  console.error(`Built the ${name} in ${secondsSince(start)}.`);
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesIn).sort())
    hash.update(`${file}\0`).update(fs.readFileSync(path.join(ROOT, file)));
  return hash.digest('hex');
}

function filesIn(input: string): string[] {
  if (!fs.statSync(path.join(ROOT, input)).isDirectory()) return [input];
  return fs
    .readdirSync(path.join(ROOT, input))
    .filter((name) => !NOT_AN_INPUT.test(name))
    .flatMap((name) => filesIn(path.join(input, name)));
}
