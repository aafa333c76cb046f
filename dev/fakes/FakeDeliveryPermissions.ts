import { createStore } from 'zustand/vanilla';

import type { DeliveryPermissionName, DeliveryPermissions } from '@/platform/DeliveryPermissions';

export type DeliveryGrants = Record<DeliveryPermissionName, boolean>;

interface GrantStore {
  getState(): DeliveryGrants;
  setState(changes: Partial<DeliveryGrants>): void;
}

export const ALL_DELIVERY_GRANTS: DeliveryGrants = {
  notifications: true,
  fullScreenCalls: true,
  batteryExemption: true,
};

/** The simulated user accepts every request. */
export class FakeDeliveryPermissions implements DeliveryPermissions {
  readonly openedPages: DeliveryPermissionName[] = [];

  constructor(readonly grants: GrantStore = createStore(() => ALL_DELIVERY_GRANTS)) {}

  isGranted(name: DeliveryPermissionName): Promise<boolean> {
    return Promise.resolve(this.grants.getState()[name]);
  }

  requestPermission(name: DeliveryPermissionName): Promise<void> {
    this.grants.setState({ [name]: true });
    return Promise.resolve();
  }

  openSettings(name: DeliveryPermissionName): Promise<void> {
    this.openedPages.push(name);
    return Promise.resolve();
  }
}
