import type { UncaughtErrorSource } from '@/platform/UncaughtErrorSource';
import type { Unsubscribe } from '@/platform/Unsubscribe';

export class FakeUncaughtErrorSource implements UncaughtErrorSource {
  private listener?: (error: unknown) => Promise<void>;

  subscribe(listener: (error: unknown) => Promise<void>): Unsubscribe {
    this.listener = listener;
    return () => {
      this.listener = undefined;
    };
  }

  async reportError(error: unknown): Promise<void> {
    await this.listener?.(error);
  }
}
