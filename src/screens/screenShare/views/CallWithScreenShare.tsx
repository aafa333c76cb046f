import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ScreenShareState } from '@/models/screenShare';
import { CallNotice } from '@/screens/call/views/CallNotice';
import { CallView, type CallViewProps } from '@/screens/call/views/CallView';

import type { ScreenShareActions } from './ScreenShareActions';
import { SharedScreenView } from './SharedScreenView';
import { ShareScreenButton } from './ShareScreenButton';

interface CallWithScreenShareProps extends CallViewProps {
  shareState: ScreenShareState;
  shareActions: ScreenShareActions;
  onSwitchToVoice: () => void;
  /** Rendered over the other side's screen, for example to receive wheel and key events. */
  pictureOverlay?: ReactNode;
  /** Rendered below the other side's screen. */
  pictureHint?: ReactNode;
}

function CaptureDenialNotice({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <CallNotice
      isInline
      message={t('screenShare.needsPermission')}
      action={{ label: t('call.dismissNotice'), onPress: onDismiss }}
    />
  );
}

/** `CallView` with Share screen, or the other side's screen while it shares. It needs no services. */
export function CallWithScreenShare(props: CallWithScreenShareProps): ReactNode {
  const { call, shareState, shareActions, onSwitchToVoice } = props;
  const { t } = useTranslation();
  const { share } = shareState;
  const [hiddenShareId, setHiddenShareId] = useState<string | null>(null);
  useAnnouncement(share?.sharer === 'me' ? t('screenShare.sharing') : undefined);

  if (share?.sharer === 'them' && share.id !== hiddenShareId) {
    return (
      <SharedScreenView {...props} share={share} onShowCall={() => setHiddenShareId(share.id)} />
    );
  }
  return (
    <CallView
      {...props}
      notice={
        shareState.captureRequest === 'denied' ? (
          <CaptureDenialNotice onDismiss={() => shareActions.dismissCaptureDenial()} />
        ) : (
          props.notice
        )
      }
      extraControls={
        <ShareScreenButton
          call={call}
          shareState={shareState}
          actions={shareActions}
          onSwitchToVoice={onSwitchToVoice}
          onViewScreen={() => setHiddenShareId(null)}
        />
      }
    />
  );
}
