import { createContext } from 'react';

import type { Role } from '@/models/account';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import { useRequiredContext } from './useRequiredContext';

/** All that the design system needs from the app that hosts it. The phone's `Services` has it. */
export interface UiHost {
  adapters: Pick<
    PlatformAdapters,
    'clock' | 'haptics' | 'lifecycle' | 'permissions' | 'systemPreferences'
  >;
  crashLog: { recordError(context: string, error: unknown): void };
  /** Replaces `adapters.systemPreferences` in a host that has display settings of its own. */
  displayPreferences?: PlatformAdapters['systemPreferences'];
  /** `phone` by default. A desktop has its own wording, and centres sheets as dialogs. */
  role?: Role;
  /** Keeps a remote helper out of open sheets. A host that cannot be controlled omits it. */
  remoteInputGate?: { blockInput(): Unsubscribe };
}

export const UiHostContext = createContext<UiHost | null>(null);

export function useUiHost(): UiHost {
  return useRequiredContext(UiHostContext, 'DesignSystemProvider');
}
