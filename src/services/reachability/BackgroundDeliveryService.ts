import { createStore } from 'zustand/vanilla';

import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import type { ConnectionTexts } from '@/platform/PushGateway';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { ContactService } from '@/services/contacts/ContactService';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { AuthService } from '@/services/identity/AuthService';
import type { Database } from '@/storage/Database';
import { defineRecord } from '@/storage/recordKeys';

export const backgroundDeliveryEnabledRecord = defineRecord<boolean>('isBackgroundDeliveryEnabled');

interface BackgroundDeliveryDependencies extends Pick<
  PlatformAdapters,
  'lifecycle' | 'pushGateway' | 'systemPreferences'
> {
  auth: AuthService;
  contacts: ContactService;
  crashLog: CrashLog;
  database: Database;
  getConnectionTexts: () => ConnectionTexts;
}

/** The "Stay connected" setting. Registers with `PushGateway` while anyone can reach this phone. */
export class BackgroundDeliveryService {
  readonly store = createStore(() => ({ isEnabled: false }));
  private subscriptions: Unsubscribe[] = [];
  private isRegistrationRequested = false;

  constructor(private readonly dependencies: BackgroundDeliveryDependencies) {}

  async start(): Promise<void> {
    const { auth, contacts, database, lifecycle, pushGateway, systemPreferences } =
      this.dependencies;
    if (!pushGateway) return;
    const [isEnabled = true] = await database.getReadable([backgroundDeliveryEnabledRecord]);
    this.store.setState({ isEnabled });

    const applyIfChanged = (): void => {
      if (this.shouldRegister() !== this.isRegistrationRequested) this.applyRegistration();
    };
    this.subscriptions = [
      this.store.subscribe(applyIfChanged),
      auth.store.subscribe(applyIfChanged),
      contacts.store.subscribe(applyIfChanged),
      // Repeats a request that Android refused in the background.
      lifecycle.subscribe(() => this.applyRegistration()),
      // Applies a new language to the notification.
      systemPreferences.subscribe(() => this.applyRegistration()),
    ];
    this.applyRegistration();
  }

  /** The registration stays, so that the system starts the app again. */
  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  setEnabled(isEnabled: boolean): Promise<void> {
    return this.dependencies.database.runTransaction((transaction) => {
      transaction.set(backgroundDeliveryEnabledRecord, isEnabled);
      transaction.afterCommit(() => this.store.setState({ isEnabled }));
    });
  }

  private shouldRegister(): boolean {
    const { auth, contacts } = this.dependencies;
    return (
      this.store.getState().isEnabled &&
      contacts.store.getState().contacts.length > 0 &&
      auth.store.getState().status !== 'replaced'
    );
  }

  private applyRegistration(): void {
    const { crashLog, getConnectionTexts, pushGateway } = this.dependencies;
    if (!pushGateway) return;
    this.isRegistrationRequested = this.shouldRegister();
    if (this.isRegistrationRequested) {
      crashLog.runInBackground('push.register', pushGateway.register(getConnectionTexts()));
    } else {
      pushGateway.unregister();
    }
  }
}
