import ScreenShareIcon from 'lucide-react-native/icons/screen-share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScreenShareState } from '@/models/screenShare';
import { CallChip } from '@/screens/call/views/CallChip';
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

function SharerNotice({ shareState, shareActions, notice }: CallWithScreenShareProps): ReactNode {
  const { t } = useTranslation();
  if (shareState.captureRequest === 'denied') {
    return (
      <CallNotice
        isInline
        message={t('screenShare.needsPermission')}
        action={{
          label: t('call.dismissNotice'),
          onPress: () => shareActions.dismissCaptureDenial(),
        }}
      />
    );
  }
  return (
    <>
      {shareState.share?.sharer === 'me' && (
        <View aria-live="polite" style={styles.chip}>
          <CallChip icon={ScreenShareIcon} label={t('screenShare.sharing')} />
        </View>
      )}
      {notice}
    </>
  );
}

/** `CallView` with Share screen, or the other side's screen while it shares. It needs no services. */
export function CallWithScreenShare(props: CallWithScreenShareProps): ReactNode {
  const { call, shareState, shareActions, onSwitchToVoice } = props;
  const { share } = shareState;
  const [hiddenShareId, setHiddenShareId] = useState<string | null>(null);

  if (share?.sharer === 'them' && share.id !== hiddenShareId) {
    return (
      <SharedScreenView {...props} share={share} onShowCall={() => setHiddenShareId(share.id)} />
    );
  }
  return (
    <CallView
      {...props}
      notice={<SharerNotice {...props} />}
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

const styles = StyleSheet.create({ chip: { alignItems: 'center' } });
