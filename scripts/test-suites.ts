import fs from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import type { JSONReport, JSONReportSuite } from '@playwright/test/reporter';
import { findPostgres } from '../apps/server/src/test/postgres-cluster';
import { findChromium } from '../e2e/chromium';
import { binOf, runNode } from './programs';
import { buildStaleWebsites } from './websites';

export interface Result {
  /** The same wherever the test runs: on each database, platform or screen size. */
  name: string;
  outcome: 'passed' | 'failed' | 'skipped';
}

export interface Suite {
  title: string;
  /** What cannot run here and what to install, if anything. */
  lacks: string | null;
  /** Writes a JSON report to `file`, and says whether it succeeded. Null when none of it can run. */
  run: ((file: string) => Promise<boolean>) | null;
  read(file: string): Result[];
}

export const server: Suite = {
  title: 'Rules and server',
  lacks: findPostgres()
    ? null
    : 'the server on real PostgreSQL. Install PostgreSQL 15 or later (Debian: apt install postgresql).',
  run: (file) =>
    runNode([
      binOf('vitest'),
      ...['run', '--reporter=default', '--reporter=json', `--outputFile.json=${file}`],
      `--maxWorkers=${availableParallelism()}`,
    ]),
  read: readJestReport,
};

export const phones: Suite = {
  title: 'App on iOS and Android',
  lacks: null,
  run: (file) => runNode([binOf('jest'), '--json', `--outputFile=${file}`], { cwd: 'apps/app' }),
  read: readJestReport,
};

export function browser(...args: string[]): Suite {
  async function run(file: string): Promise<boolean> {
    await buildStaleWebsites();
    const playwright = binOf('@playwright/test', 'playwright');
    return runNode([playwright, 'test', '--reporter=list,json', ...args], {
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: file },
    });
  }
  const chromium = findChromium();
  return {
    title: 'Browser',
    lacks: chromium
      ? null
      : 'the browser tests. Install Chromium (Debian: apt install chromium), or set CHROMIUM_PATH.',
    run: chromium ? run : null,
    read: (file) => readJson<JSONReport>(file).suites.flatMap(readPlaywrightSuite),
  };
}

interface JestReport {
  testResults: { name: string; assertionResults: { fullName: string; status: string }[] }[];
}

/** Vitest writes this format too. */
function readJestReport(file: string): Result[] {
  return readJson<JestReport>(file).testResults.flatMap(({ name, assertionResults }) =>
    assertionResults.map(({ fullName, status }) => ({
      name: `${path.basename(name)}: ${fullName}`,
      outcome: status === 'passed' || status === 'failed' ? status : 'skipped',
    })),
  );
}

const PLAYWRIGHT_OUTCOMES = {
  expected: 'passed',
  unexpected: 'failed',
  flaky: 'failed',
  skipped: 'skipped',
} as const;

function readPlaywrightSuite({ specs, suites = [] }: JSONReportSuite): Result[] {
  const own = specs.flatMap(({ file, title, tests }) =>
    tests.map(({ status }) => ({
      name: `${file}: ${title}`,
      outcome: PLAYWRIGHT_OUTCOMES[status],
    })),
  );
  return [...own, ...suites.flatMap(readPlaywrightSuite)];
}

function readJson<Report>(file: string): Report {
  return JSON.parse(fs.readFileSync(file, 'utf8'));
}
