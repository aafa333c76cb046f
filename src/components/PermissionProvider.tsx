import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type CapturePermissionName,
  type EnsurePermissions,
  EnsurePermissionsContext,
} from '@/hooks/useEnsurePermissions';
import { useRunTask } from '@/hooks/useRunTask';
import { useUiHost } from '@/hooks/useUiHost';

import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { Sheet } from './Sheet';

const icons = { camera: Camera, microphone: Mic };

/** Implements `useEnsurePermissions`, and renders its explainer sheet. */
export function PermissionProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useUiHost().adapters;
  const runTask = useRunTask();
  const [deniedName, setDeniedName] = useState<CapturePermissionName | null>(null);

  const ensurePermissions = useCallback<EnsurePermissions>(
    async (...names) => {
      for (const name of names) {
        if ((await permissions.requestPermission(name)) !== 'granted') {
          setDeniedName(name);
          return false;
        }
      }
      return true;
    },
    [permissions],
  );

  function closeSheet(): void {
    setDeniedName(null);
  }

  function openSystemSettings(): void {
    closeSheet();
    if (!permissions.openSystemSettings) return;
    runTask('permissions.openSystemSettings', permissions.openSystemSettings());
  }

  return (
    <EnsurePermissionsContext value={ensurePermissions}>
      {children}
      {deniedName && (
        <Sheet
          title={t(`permissions.${deniedName}.title`)}
          message={t(`permissions.${deniedName}.message`)}
          illustration={<IconBadge icon={icons[deniedName]} size={96} />}
          onClose={closeSheet}
          footer={
            <>
              {permissions.openSystemSettings !== undefined && (
                <Button label={t('permissions.openSettings')} onPress={openSystemSettings} />
              )}
              <Button label={t('permissions.notNow')} variant="secondary" onPress={closeSheet} />
            </>
          }
        />
      )}
    </EnsurePermissionsContext>
  );
}
