/** Runs asynchronous tasks one at a time, in the order of submission. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  /** A task's failure rejects its own promise and does not affect later tasks. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    this.tail = Promise.allSettled([result]);
    return result;
  }

  /** Resolves when the tasks submitted so far have settled. */
  async waitUntilIdle(): Promise<void> {
    await this.tail;
  }
}
