// `npm test` runs every suite, and `npm test -- server app` only those named.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { secondsSince } from './programs';
import { browser, phones, type Result, type Suite, server } from './test-suites';

const EVERY_SUITE = { server, app: phones, browser: browser() };
const SUITES: Record<string, Suite> = {
  ...EVERY_SUITE,
  acceptance: browser('--grep', 'check \\d+:'),
};

function chooseSuites(names: string[]): Suite[] {
  if (names.length === 0) return Object.values(EVERY_SUITE);
  return names.map((name) => {
    if (SUITES[name]) return SUITES[name];
    console.error(`There is no suite "${name}". Choose from ${Object.keys(SUITES).join(', ')}.`);
    return process.exit(1);
  });
}

async function runSuite({ title, run, read }: Suite): Promise<Result[]> {
  if (!run) return [];
  console.log(`\n=== ${title} ===\n`);
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'hospital-cafe-tests-'));
  const report = path.join(folder, 'report.json');
  const start = performance.now();
  const succeeded = await run(report);
  const results = fs.existsSync(report) ? read(report) : [];
  fs.rmSync(folder, { recursive: true });
  console.log(`\n${title} took ${secondsSince(start)}.`);
  // A runner can fail with no failed test, as when a file does not load.
  if (!succeeded && namesOf(results, 'failed').length === 0)
    results.push({ name: `${title}: see the error above`, outcome: 'failed' });
  return results;
}

function namesOf(results: Result[], wanted: Result['outcome']): string[] {
  return results.filter(({ outcome }) => outcome === wanted).map(({ name }) => name);
}

const suites = chooseSuites(process.argv.slice(2));
const results: Result[] = [];
for (const suite of suites) results.push(...(await runSuite(suite)));

const passed = namesOf(results, 'passed');
const failed = namesOf(results, 'failed');
// A test that sits out on one database but runs on the other has not been skipped.
const ran = new Set([...passed, ...failed]);
const skipped = [
  ...new Set(namesOf(results, 'skipped').filter((name) => !ran.has(name))),
  ...suites.flatMap(({ lacks }) => lacks ?? []),
];
if (process.env.CI) failed.push(...skipped.splice(0).map((name) => `CI may not skip ${name}`));

console.log();
for (const name of skipped) console.log(`Skipped: ${name}`);
for (const name of failed) console.log(`Failed: ${name}`);
const skips = skipped.length > 0 ? `, ${skipped.length} skipped` : '';
console.log(`${passed.length} passed, ${failed.length} failed${skips}`);
process.exitCode = failed.length > 0 ? 1 : 0;
