import { Emitter } from '@/models/Emitter';
import type { AppLifecycle } from '@/platform/AppLifecycle';

export class FakeAppLifecycle extends Emitter<boolean> implements AppLifecycle {
  private isInForeground = true;

  isForeground(): boolean {
    return this.isInForeground;
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isInForeground) return;
    this.isInForeground = isForeground;
    this.emit(isForeground);
  }
}
