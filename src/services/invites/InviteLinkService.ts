import { createStore } from 'zustand/vanilla';

import type { DeepLinkSource } from '@/platform/DeepLinkSource';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { CrashLog } from '@/services/diagnostics/CrashLog';

import { containsInviteLink } from './inviteLink';

interface InviteLinkServiceDependencies {
  crashLog: CrashLog;
  deepLinks: DeepLinkSource;
}

/** Holds the latest invite deep link until the UI can show it, which needs an identity. */
export class InviteLinkService {
  readonly store = createStore<{ pendingLink: string | null }>(() => ({ pendingLink: null }));
  private unsubscribe?: Unsubscribe;

  constructor(private readonly dependencies: InviteLinkServiceDependencies) {}

  start(): void {
    this.unsubscribe = this.dependencies.deepLinks.subscribe((url) => this.handleUrl(url));
  }

  stop(): void {
    this.unsubscribe?.();
  }

  /** The UI calls it on every mount: on Android a new activity can start in a running process. */
  loadInitialLink(): void {
    const { crashLog, deepLinks } = this.dependencies;
    crashLog.runInBackground(
      'inviteLinks.loadInitialLink',
      deepLinks.getInitialUrl().then((url) => this.handleUrl(url)),
    );
  }

  clearPendingLink(): void {
    this.store.setState({ pendingLink: null });
  }

  private handleUrl(url: string | null): void {
    if (url && containsInviteLink(url)) this.store.setState({ pendingLink: url });
  }
}
