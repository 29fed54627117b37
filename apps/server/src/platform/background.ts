import type { Log } from './log';

/** Work that no reply waits for, but shutdown does. */
export interface Background {
  run(task: () => Promise<unknown>): void;
  idle(): Promise<void>;
}

export function createBackground(log: Log): Background {
  const running = new Set<Promise<unknown>>();
  return {
    run(task: () => Promise<unknown>): void {
      const done = task()
        .catch((err: unknown) => log.error({ err }, 'background task failed'))
        .finally(() => running.delete(done));
      running.add(done);
    },
    async idle(): Promise<void> {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
