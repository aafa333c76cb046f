import type { Backend } from '@/backend/Backend';
import type { AppErrorCode } from '@/models/AppError';

/** The name of any gateway method, such as `sendEnvelope`, or of another operation. */
export type OperationName =
  | { [Gateway in keyof Backend]: keyof Backend[Gateway] }[keyof Backend]
  | 'resetConnection'
  | 'putBlob'
  | 'getBlob'
  | 'deleteBlob'
  | 'renewQuota';

export type Fault = { type: 'error'; code: AppErrorCode } | { type: 'lost_reply' };

/** Counts one client's calls and holds the faults that are planned for them. */
export class FaultInjector {
  isOffline = false;
  private readonly plans = new Map<OperationName, { fault: Fault; remainingCount: number }>();
  private readonly callCounts = new Map<OperationName, number>();

  planFault(operationName: OperationName, fault: Fault, callCount: number): void {
    this.plans.set(operationName, { fault, remainingCount: callCount });
  }

  clearFaults(): void {
    this.plans.clear();
  }

  getCallCount(operationName: OperationName): number {
    return this.callCounts.get(operationName) ?? 0;
  }

  /** Returns the fault to apply to this call, if any. */
  recordCall(operationName: OperationName): Fault | null {
    this.callCounts.set(operationName, this.getCallCount(operationName) + 1);
    const plan = this.plans.get(operationName);
    if (!plan || plan.remainingCount === 0) {
      return null;
    }
    plan.remainingCount -= 1;
    return plan.fault;
  }
}
