import { Emitter } from '@/models/Emitter';
import type { Clock } from '@/platform/Clock';
import type { InputInjector } from '@/platform/InputInjector';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { Timer } from '@/services/scheduling/Timer';

/** Remote input never reaches a route that is not listed here. */
const CONTROLLABLE_ROUTE_NAMES = ['Chats', 'Conversation', 'Call'];

/** A protected screen or a sheet stays touchable during its exit transition. */
export const REOPEN_DELAY_MS = 500;

interface RemoteInputGateDependencies {
  clock: Clock;
  inputInjector: InputInjector | null;
}

/** Decides whether remote input may reach this app's own UI, and tells the `InputInjector`. */
export class RemoteInputGate {
  readonly routeChanges = new Emitter();
  private readonly reopenTimer: Timer;
  private routeName = '';
  private readonly blockers = new Set<symbol>();

  constructor(private readonly dependencies: RemoteInputGateDependencies) {
    this.reopenTimer = new Timer(dependencies.clock);
  }

  /** `routeName` is omitted while no navigator is mounted. */
  setRoute(routeName = ''): void {
    this.routeName = routeName;
    this.updateInjector();
    this.routeChanges.emit();
  }

  /** Blocks input on every route until the returned function is called. */
  blockInput(): Unsubscribe {
    const blocker = Symbol('blockInput');
    this.blockers.add(blocker);
    this.updateInjector();
    return () => {
      this.blockers.delete(blocker);
      this.updateInjector();
    };
  }

  private updateInjector(): void {
    const { inputInjector } = this.dependencies;
    if (this.blockers.size === 0 && CONTROLLABLE_ROUTE_NAMES.includes(this.routeName)) {
      this.reopenTimer.start(REOPEN_DELAY_MS, () => inputInjector?.setAppInputAllowed(true));
    } else {
      this.reopenTimer.cancel();
      inputInjector?.setAppInputAllowed(false);
    }
  }
}
