import { ConcurrencyLimit } from './ConcurrencyLimit';

/** From the highest to the lowest. */
const PRIORITIES = ['clip', 'small_file', 'large_file', 'background'] as const;
export type TransferPriority = (typeof PRIORITIES)[number];

interface ScheduledRequest {
  priority: TransferPriority;
  start: () => void;
}

/** Decides when each blob request in one direction of the link starts. */
export class RequestScheduler {
  readonly concurrencyLimit = new ConcurrencyLimit();
  /** Ordered by priority, then by arrival. */
  private readonly waitingRequests: ScheduledRequest[] = [];
  private activeRequestCount = 0;
  private activeClipCount = 0;
  private suspensionCount = 0;

  async runRequest<Result>(
    priority: TransferPriority,
    sendRequest: () => Promise<Result>,
  ): Promise<Result> {
    await new Promise<void>((start) => {
      this.waitingRequests.push({ priority, start });
      this.waitingRequests.sort(
        (first, second) => PRIORITIES.indexOf(first.priority) - PRIORITIES.indexOf(second.priority),
      );
      this.startWaitingRequests();
    });
    try {
      return await sendRequest();
    } finally {
      this.activeRequestCount -= 1;
      if (priority === 'clip') this.activeClipCount -= 1;
      this.startWaitingRequests();
    }
  }

  /** Starts only clip requests until `operation` settles. */
  async suspendDuring(operation: Promise<unknown>): Promise<void> {
    this.suspensionCount += 1;
    await Promise.allSettled([operation]);
    this.suspensionCount -= 1;
    this.startWaitingRequests();
  }

  private startWaitingRequests(): void {
    const [request] = this.waitingRequests;
    if (!request || !this.canStart(request.priority)) return;
    this.waitingRequests.shift();
    this.activeRequestCount += 1;
    if (request.priority === 'clip') this.activeClipCount += 1;
    request.start();
    this.startWaitingRequests();
  }

  /** A clip does not wait for the part of a file in flight, which takes 35 s at 20 kbps. */
  private canStart(priority: TransferPriority): boolean {
    const limit = this.concurrencyLimit.value;
    if (priority === 'clip') return this.activeClipCount < limit;
    return (
      this.suspensionCount === 0 && this.activeClipCount === 0 && this.activeRequestCount < limit
    );
  }
}
