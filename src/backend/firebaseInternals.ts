/**
 * The two uses of Firebase's internal API, which has no public equivalent for either. The SDK's
 * version is pinned, and createFirebaseBackend's tests fail if an upgrade breaks them.
 */
import { Component } from '@firebase/component';
import type { ComponentType } from '@firebase/component';
import { _addOrOverwriteComponent } from 'firebase/app';
import type { FirebaseApp } from 'firebase/app';
import type { Persistence } from 'firebase/auth';

import type { AuthStorage } from './Backend';

declare module 'firebase/app' {
  export function _addOrOverwriteComponent(
    app: FirebaseApp,
    component: Component<'heartbeat'>,
  ): void;
}

declare module '@firebase/component' {
  interface NameServiceMapping {
    heartbeat: { triggerHeartbeat(): Promise<void>; getHeartbeatsHeader(): Promise<string> };
  }
}

/**
 * Removes the `X-Firebase-Client` header, which reports the dates of use even with
 * `automaticDataCollectionEnabled: false`. Call it before `initializeAuth`.
 */
export function disableHeartbeat(app: FirebaseApp): void {
  const heartbeat = {
    triggerHeartbeat: () => Promise.resolve(),
    getHeartbeatsHeader: () => Promise.resolve(''),
  };
  _addOrOverwriteComponent(
    app,
    new Component('heartbeat', () => heartbeat, 'PRIVATE' as ComponentType),
  );
}

/**
 * Keeps the sign-in in `storage` on every platform. The SDK's `getReactNativePersistence` does the
 * same, but only its React Native build has it, and the browser build would store plaintext tokens.
 */
export function createAuthPersistence(app: FirebaseApp, storage: AuthStorage): Persistence {
  // The SDK's keys end with app.name, which can differ between launches.
  const getStorageKey = (key: string): string => key.replace(`:${app.name}`, '');

  return class {
    static readonly type = 'LOCAL';
    readonly type = 'LOCAL';

    _isAvailable(): Promise<boolean> {
      return Promise.resolve(true);
    }

    // The stored sign-in is only a cache: without it, the next launch signs a new challenge.
    // A rejection would leave Auth uninitialised, so a failed read or write is a cache miss.
    async _get(key: string): Promise<unknown> {
      const json = await storage.getItem(getStorageKey(key)).catch(() => null);
      return json === null ? null : JSON.parse(json);
    }

    async _set(key: string, value: unknown): Promise<void> {
      await Promise.allSettled([storage.setItem(getStorageKey(key), JSON.stringify(value))]);
    }

    async _remove(key: string): Promise<void> {
      await Promise.allSettled([storage.removeItem(getStorageKey(key))]);
    }

    // Only this process writes to `storage`, so there are no external changes to report.
    _addListener(): void {}

    _removeListener(): void {}
  };
}
