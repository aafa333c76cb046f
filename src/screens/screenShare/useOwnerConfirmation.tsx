import Mic from 'lucide-react-native/icons/mic';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconBadge, Sheet } from '@/components';
import type { ScreenShare } from '@/models/screenShare';
import type { CallActions } from '@/screens/call/views/CallActions';

const ACTION_ICONS = { turnCameraOn: Video, switchCamera: SwitchCamera, unmute: Mic };

interface PendingAction {
  actionName: keyof typeof ACTION_ICONS;
  grantId: string;
  runAction: () => void;
}

interface OwnerConfirmation {
  guardedActions: CallActions;
  confirmationSheet: ReactNode;
}

/**
 * A helper's tap cannot be distinguished from the owner's. While this phone is controlled, actions
 * that expose its camera or microphone therefore open a sheet, which remote input cannot reach.
 */
export function useOwnerConfirmation(
  actions: CallActions,
  share: ScreenShare | null,
  helperName: string,
): OwnerConfirmation {
  const { t } = useTranslation();
  const [pendingAction, setPendingAction] = useState<PendingAction | null>(null);
  const grantId = share?.sharer === 'me' ? share.grantId : null;
  const { setCameraOn, setMuted, switchCamera } = actions;
  const closeSheet = (): void => setPendingAction(null);

  function guardAction(actionName: PendingAction['actionName'], runAction: () => void): void {
    if (grantId === null) runAction();
    else setPendingAction({ actionName, grantId, runAction });
  }

  const guardedActions: CallActions = {
    ...actions,
    setCameraOn: (isCameraOn) =>
      isCameraOn ? guardAction('turnCameraOn', () => setCameraOn(true)) : setCameraOn(false),
    setMuted: (isMuted) =>
      isMuted ? setMuted(true) : guardAction('unmute', () => setMuted(false)),
    switchCamera: switchCamera && (() => guardAction('switchCamera', switchCamera)),
  };
  const confirmationSheet = pendingAction && pendingAction.grantId === grantId && (
    <Sheet
      title={t(`screenShare.confirm.${pendingAction.actionName}.title`, { name: helperName })}
      message={t('screenShare.confirm.message')}
      illustration={<IconBadge icon={ACTION_ICONS[pendingAction.actionName]} size={96} />}
      onClose={closeSheet}
    >
      <Button
        label={t(`screenShare.confirm.${pendingAction.actionName}.action`)}
        onPress={() => {
          closeSheet();
          pendingAction.runAction();
        }}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={closeSheet} />
    </Sheet>
  );
  return { guardedActions, confirmationSheet };
}
