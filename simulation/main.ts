import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { findPostgres, startCluster } from '@cafe/server/test/postgres-cluster';
import { InvalidArgumentError, program } from 'commander';
import { EXPECTED_EVENTS } from './audit';
import type { Assignment, RunResult } from './worker';

const ENOUGH_TO_REACH_EVERYTHING = 200;
const FAILURES_SHOWN = 5;

const { seed, runs, workers } = program
  .name('npm run simulate --')
  .description(
    'Plays customers, staff and failing gateways against the server, then audits the money',
  )
  .option('--seed <number>', 'the first seed; each further run takes the next', wholeNumber(0), 1)
  .option('--runs <number>', 'how many runs', wholeNumber(1), ENOUGH_TO_REACH_EVERYTHING)
  .option(
    '--workers <number>',
    'how many processes share them',
    wholeNumber(1),
    availableParallelism(),
  )
  .parse()
  .opts<{ seed: number; runs: number; workers: number }>();

const results = await runAll();
const failed = results.filter(({ faults }) => faults.length > 0).sort((a, b) => a.seed - b.seed);
const hits = EXPECTED_EVENTS.map((event) => ({
  event,
  times: results.reduce((total, { counts }) => total + (counts[event] ?? 0), 0),
}));
const missed = runs >= ENOUGH_TO_REACH_EVERYTHING ? hits.filter(({ times }) => times === 0) : [];

for (const { event, times } of hits) console.log(`${String(times).padStart(8)}  ${event}`);
for (const { event } of missed) console.log(`\nNever reached: ${event}`);
for (const { seed: failedSeed, faults } of failed.slice(0, FAILURES_SHOWN)) {
  console.log(
    `\nSeed ${failedSeed} failed. Replay it with: npm run simulate -- --seed ${failedSeed} --runs 1`,
  );
  for (const fault of faults) console.log(`  ${fault}`);
}
console.log(`\n${results.length - failed.length} of ${runs} runs kept every promise.`);
process.exitCode = results.length === runs && failed.length === 0 && missed.length === 0 ? 0 : 1;

async function runAll(): Promise<RunResult[]> {
  const binaries = findPostgres();
  const cluster = binaries === null ? null : await startCluster(binaries, { fsync: false });
  const finished: RunResult[] = [];
  const seeds = Array.from({ length: runs }, (_, run) => seed + run);
  const shares = Array.from({ length: Math.min(workers, runs) }, (_, worker) =>
    seeds.filter((_seed, run) => run % workers === worker),
  );
  // Ctrl-C ends the workers, and we stay to stop the database and report the runs so far.
  process.on('SIGINT', () => {});
  try {
    await Promise.all(
      shares.map((share) => {
        const worker = fork(new URL('worker.ts', import.meta.url));
        worker.on('message', (result: RunResult) => finished.push(result));
        worker.send({ seeds: share, clusterUrl: cluster?.url ?? null } satisfies Assignment);
        return once(worker, 'close');
      }),
    );
  } finally {
    cluster?.remove();
  }
  return finished;
}

function wholeNumber(least: number): (text: string) => number {
  return (text) => {
    if (/^\d{1,9}$/.test(text) && Number(text) >= least) return Number(text);
    throw new InvalidArgumentError(`Give a whole number from ${least}.`);
  };
}
