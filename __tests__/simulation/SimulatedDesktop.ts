import { createDesktopServices } from '../../desktop/services/createDesktopServices';
import { createFakeDesktopAdapters } from '../../dev/fakes/createFakeDesktopAdapters';
import { ACCOUNTS } from '../../functions/src/collections';
import type { AppProcess } from './AppProcess';
import { APP_CONFIG, SimulatedDevice } from './SimulatedDevice';

/** The desktop client. It has a new identity after each unlink. */
export class SimulatedDesktop extends SimulatedDevice {
  get id() {
    return this.account?.identity.fingerprint;
  }

  /** The user to whom the server has linked the running desktop, if any. */
  get owner() {
    const account = this.world.server.documents.get(ACCOUNTS, this.id);
    return this.world.users.find(({ id }) => account?.isActive && id === account.ownerId);
  }

  protected startServices({ adapters, createBackend }: AppProcess) {
    const services = createDesktopServices(
      { ...createFakeDesktopAdapters(adapters.clock), ...adapters },
      APP_CONFIG,
      createBackend,
    );
    void services.startup.loadIdentity();
    return services;
  }
}
