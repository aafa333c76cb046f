import { type ReactNode, useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunTask } from '@/hooks/useRunTask';
import { useServices } from '@/hooks/useServices';
import { CallNotice } from '@/screens/call/views/CallNotice';

/** Offers an Android sharer the permission that shows the marker above other apps. */
export function PointerPermissionNotice({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const { lifecycle, pointerOverlay } = useServices().adapters;
  const runTask = useRunTask();
  // The permission changes in the system settings, so it is read again on every return.
  const hasPermission = useSyncExternalStore(
    useCallback((listener) => lifecycle.subscribe(listener), [lifecycle]),
    () => pointerOverlay?.hasPermission(),
  );

  if (!pointerOverlay || hasPermission) return null;
  return (
    <CallNotice
      isInline
      message={t('screenShare.overlay.message', { name })}
      action={{
        label: t('screenShare.overlay.action'),
        onPress: () => runTask('screenShare.openSettings', pointerOverlay.openPermissionSettings()),
      }}
    />
  );
}
