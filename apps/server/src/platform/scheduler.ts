import { Cron } from 'croner';
import type { Services } from './services';

/** A job must be safe to run on several servers at once, and to be cut off at any point. */
export interface Job {
  everySeconds: number;
  run(services: Services): Promise<void>;
}

/** Returns the function that stops it. Runs in progress finish as background work. */
export function startScheduler(services: Services, jobs: Record<string, Job>): () => void {
  const timers = Object.entries(jobs).map(
    ([name, job]) =>
      new Cron('* * * * * *', { interval: job.everySeconds, protect: true }, () => {
        const running = job
          .run(services)
          .catch((err: unknown) => services.log.error({ err, job: name }, 'job failed'));
        services.background.run(() => running);
        return running;
      }),
  );
  return () => {
    for (const timer of timers) timer.stop();
  };
}
