import { createContext } from 'react';

import type { PermissionName } from '@/platform/Permissions';

import { useRequiredContext } from './useRequiredContext';

export type CapturePermissionName = Extract<PermissionName, 'camera' | 'microphone'>;
export type EnsurePermissions = (...names: CapturePermissionName[]) => Promise<boolean>;

export const EnsurePermissionsContext = createContext<EnsurePermissions | null>(null);

/**
 * Returns a function that requests each of `names` and resolves to true if all are granted. At the
 * first refusal it opens the explainer sheet and resolves to false.
 */
export function useEnsurePermissions(): EnsurePermissions {
  return useRequiredContext(EnsurePermissionsContext, 'DesignSystemProvider');
}
