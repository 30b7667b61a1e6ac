import { MINUTE_MS } from '@cafeteria/contract';
import { sendDueMail, type Mailer } from '../notifications/outbox';
import { eraseDueUsers } from '../privacy/erasure';
import { deleteExpired } from '../privacy/retention';
import type { Services } from '../services';
import { sweepPayments } from '../topups/sweep';

type JobName = 'payments' | 'privacy' | 'mail';

export interface Jobs {
  /** Runs the named jobs, or all, after any run that is under way. */
  run(...names: JobName[]): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

/** Any number of processes may run these: each claims the rows that it works on. */
export function createJobs(services: Services, mailer: Mailer): Jobs {
  const stopping = new AbortController();
  const { signal } = stopping;
  const jobs: Record<JobName, { everyMs: number; work: () => Promise<void> }> =
    {
      payments: { everyMs: 2000, work: () => sweepPayments(services, signal) },
      privacy: {
        everyMs: 10 * MINUTE_MS,
        work: () => eraseDueUsers(services).then(() => deleteExpired(services)),
      },
      mail: { everyMs: 250, work: () => sendDueMail(services, mailer, signal) },
    };
  const allNames = Object.keys(jobs) as JobName[];
  const latestRuns = new Map<JobName, Promise<void>>();

  function runOne(job: JobName): Promise<void> {
    const run = Promise.resolve(latestRuns.get(job))
      .then(() => (signal.aborted ? undefined : jobs[job].work()))
      .catch((err: unknown) => services.log.error({ err, job }, 'job failed'));
    latestRuns.set(job, run);
    return run;
  }

  function repeat(job: JobName): void {
    if (signal.aborted) return;
    void runOne(job).then(() =>
      setTimeout(repeat, jobs[job].everyMs, job).unref(),
    );
  }

  return {
    async run(...names) {
      for (const name of names.length > 0 ? names : allNames)
        await runOne(name);
    },
    start: () => allNames.forEach(repeat),
    async stop() {
      stopping.abort();
      await Promise.all(latestRuns.values());
    },
  };
}
