import { Emitter } from '@/models/Emitter';
import type { ConnectionTexts, PushGateway } from '@/platform/PushGateway';
import type { Unsubscribe } from '@/platform/Unsubscribe';

export class FakePushGateway implements PushGateway {
  /** Null while unregistered. */
  registration: ConnectionTexts | null = null;
  /** While set, `register` rejects with it. */
  registerError?: Error;
  private readonly wakes = new Emitter();

  /** Acts as the system after a reboot. Does nothing while unregistered. */
  wakeApp(): void {
    if (this.registration) this.wakes.emit();
  }

  register(texts: ConnectionTexts): Promise<void> {
    if (this.registerError) return Promise.reject(this.registerError);
    this.registration = texts;
    return Promise.resolve();
  }

  unregister(): void {
    this.registration = null;
  }

  onWake(handler: () => void): Unsubscribe {
    return this.wakes.subscribe(handler);
  }
}
