import type { Clock } from '@/platform/Clock';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import { computeBackoffMs } from '@/services/scheduling/computeBackoffMs';
import { Timer } from '@/services/scheduling/Timer';
import type { Database } from '@/storage/Database';
import type { Transaction } from '@/storage/Transaction';

import { type AttachmentTask, attachmentTasksRecord } from './records';

/** Stores a task's outcome, in the transaction that removes the task. */
export type TaskCommit = (transaction: Transaction) => Promise<void>;

interface AttachmentTaskQueueDependencies {
  clock: Clock;
  crashLog: CrashLog;
  database: Database;
  /** A task that rejects, or whose commit fails, runs again after a backoff. */
  runTask: (task: AttachmentTask, signal: AbortSignal) => Promise<TaskCommit | void>;
}

interface TaskRun {
  controller: AbortController;
  retryTimer: Timer;
  /** Never rejects. */
  completion: Promise<void>;
}

/** Runs tasks that survive a restart. Tasks with different ids run concurrently. */
export class AttachmentTaskQueue {
  private readonly runs = new Map<string, TaskRun>();
  private isStopped = false;

  constructor(private readonly dependencies: AttachmentTaskQueueDependencies) {}

  async start(): Promise<void> {
    const [tasks = {}] = await this.dependencies.database.getReadable([attachmentTasksRecord]);
    for (const [taskId, task] of Object.entries(tasks)) this.startRun(taskId, task);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await Promise.all([...this.runs.keys()].map((taskId) => this.abortRun(taskId)));
  }

  /** A running task with the same id is aborted, and has ended before `task` starts. */
  async scheduleTask(
    transaction: Transaction,
    taskId: string,
    task: AttachmentTask,
  ): Promise<void> {
    await this.scheduleTaskForNextLaunch(transaction, taskId, task);
    transaction.afterCommit(() => this.startRun(taskId, task));
  }

  async scheduleTaskForNextLaunch(
    transaction: Transaction,
    taskId: string,
    task: AttachmentTask,
  ): Promise<void> {
    const tasks = await transaction.get(attachmentTasksRecord);
    transaction.set(attachmentTasksRecord, { ...tasks, [taskId]: task });
  }

  async removeTask(transaction: Transaction, taskId: string): Promise<void> {
    const tasks = { ...(await transaction.get(attachmentTasksRecord)) };
    delete tasks[taskId];
    transaction.set(attachmentTasksRecord, tasks);
    transaction.afterCommit(() => void this.abortRun(taskId));
  }

  /** Resolves when the run has ended. */
  private async abortRun(taskId: string): Promise<void> {
    const run = this.runs.get(taskId);
    if (!run) return;
    run.controller.abort();
    run.retryTimer.cancel();
    await run.completion;
    if (this.runs.get(taskId) === run) this.runs.delete(taskId);
  }

  private startRun(taskId: string, task: AttachmentTask, attemptNumber = 1): void {
    if (this.isStopped) return;
    const { clock, crashLog } = this.dependencies;
    const controller = new AbortController();
    const retryTimer = new Timer(clock);
    const completion = this.abortRun(taskId)
      .then(() => this.executeTask(taskId, task, controller.signal))
      .catch((error: unknown) => {
        if (controller.signal.aborted) return;
        crashLog.recordError(`attachments.${task.type}`, error);
        retryTimer.start(computeBackoffMs(attemptNumber), () =>
          this.startRun(taskId, task, attemptNumber + 1),
        );
      });
    this.runs.set(taskId, { controller, retryTimer, completion });
  }

  private async executeTask(
    taskId: string,
    task: AttachmentTask,
    signal: AbortSignal,
  ): Promise<void> {
    const { database, runTask } = this.dependencies;
    const commitOutcome = await runTask(task, signal);
    await database.runTransaction(async (transaction) => {
      if (signal.aborted) return;
      if (commitOutcome) await commitOutcome(transaction);
      await this.removeTask(transaction, taskId);
    });
  }
}
