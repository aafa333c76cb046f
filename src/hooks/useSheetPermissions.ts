import { type EnsurePermissions, useEnsurePermissions } from './useEnsurePermissions';
import { useServices } from './useServices';

/**
 * `useEnsurePermissions` for a button in a sheet. It calls `closeSheet` before it asks, because the
 * permission explainer is a sheet too, and iOS presents only one at a time.
 */
export function useSheetPermissions(closeSheet: () => void): EnsurePermissions {
  const { permissions } = useServices().adapters;
  const ensurePermissions = useEnsurePermissions();
  return async (...names) => {
    const statuses = await Promise.all(names.map((name) => permissions.getStatus(name)));
    if (statuses.every((status) => status === 'granted')) return true;
    closeSheet();
    return ensurePermissions(...names);
  };
}
