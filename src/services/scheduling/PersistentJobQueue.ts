import { SerialQueue } from '@/models/SerialQueue';
import type { Clock } from '@/platform/Clock';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { Database } from '@/storage/Database';
import type { RecordKey } from '@/storage/recordKeys';
import type { RecordReader, Transaction } from '@/storage/Transaction';

import { computeBackoffMs } from './computeBackoffMs';
import { Timer } from './Timer';

interface JobQueueDependencies<Job> {
  clock: Clock;
  crashLog: CrashLog;
  database: Database;
  jobsRecord: RecordKey<Job[]>;
  /** Must be idempotent: it runs again after a rejection or a crash. */
  runJob: (job: Job) => Promise<void>;
  /** Runs in the transaction that removes `job`, for a step after which it must not run again. */
  completeJob?: (transaction: Transaction, job: Job, remainingJobs: Job[]) => Promise<void>;
  /** While it returns false, jobs wait for the next `resumeJobs`. */
  canRunJobs?: () => boolean;
}

/** Runs stored jobs in order, and retries each with backoff until it succeeds. */
export class PersistentJobQueue<Job> {
  private readonly runQueue = new SerialQueue();
  private readonly retryTimer: Timer;
  private failureCount = 0;
  private isStopped = false;

  constructor(private readonly dependencies: JobQueueDependencies<Job>) {
    this.retryTimer = new Timer(dependencies.clock);
  }

  async enqueueJob(transaction: Transaction, job: Job): Promise<void> {
    transaction.set(this.dependencies.jobsRecord, [...(await this.readJobs(transaction)), job]);
    transaction.afterCommit(() => this.resumeJobs());
  }

  resumeJobs(): void {
    this.retryTimer.cancel();
    this.runQueue
      .runTask(() => this.runJobs())
      .catch((error: unknown) => this.scheduleRetry(error));
  }

  stop(): void {
    this.isStopped = true;
    this.retryTimer.cancel();
  }

  private async runJobs(): Promise<void> {
    const {
      canRunJobs = () => true,
      completeJob,
      database,
      jobsRecord,
      runJob,
    } = this.dependencies;
    while (!this.isStopped && canRunJobs()) {
      const [job] = await this.readJobs(database);
      if (job === undefined) return;
      await runJob(job);
      await database.runTransaction(async (transaction) => {
        const remainingJobs = (await this.readJobs(transaction)).slice(1);
        transaction.set(jobsRecord, remainingJobs);
        await completeJob?.(transaction, job, remainingJobs);
      });
      this.failureCount = 0;
    }
  }

  /** After `stop`, the closed database makes a running job reject; the next launch repeats it. */
  private scheduleRetry(error: unknown): void {
    if (this.isStopped) return;
    const { crashLog, jobsRecord } = this.dependencies;
    crashLog.recordError(`jobs.${jobsRecord.name}`, error);
    this.failureCount += 1;
    this.retryTimer.start(computeBackoffMs(this.failureCount), () => this.resumeJobs());
  }

  private async readJobs(reader: RecordReader): Promise<Job[]> {
    return (await reader.get(this.dependencies.jobsRecord)) ?? [];
  }
}
