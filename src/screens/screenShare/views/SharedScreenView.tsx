import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { isBeingRecorded } from '@/models/call';
import type { RemoteGesture } from '@/models/remoteInput';
import type { ScreenShare, ScreenShareState } from '@/models/screenShare';
import { CallChip } from '@/screens/call/views/CallChip';
import { CallFrame } from '@/screens/call/views/CallFrame';
import { FIXED_TEXT_MAX_FONT_SCALE, TallPictureContext } from '@/screens/call/views/callLayout';
import { CallNotice } from '@/screens/call/views/CallNotice';
import type { CallViewProps } from '@/screens/call/views/CallView';
import { LinkNotice } from '@/screens/call/views/LinkNotice';
import { MuteChips } from '@/screens/call/views/StatusChips';
import { createStylesHook, spacing, useTheme } from '@/theme';

import { HelperSetupNotice } from './HelperSetupNotice';
import type { ScreenShareActions } from './ScreenShareActions';
import { SharedScreenSurface } from './SharedScreenSurface';
import { TypingBar } from './TypingBar';
import { useTypedText } from './useTypedText';
import { PointingControls, RemoteKeyControls } from './ViewerControls';

interface SharedScreenViewProps extends CallViewProps {
  share: ScreenShare;
  shareState: ScreenShareState;
  shareActions: ScreenShareActions;
  pictureOverlay?: ReactNode;
  pictureHint?: ReactNode;
  onShowCall: () => void;
}

function ViewerStatus({ call, contactName: name, share }: SharedScreenViewProps): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const { controlState, isAwaitingPermission } = share;
  const statusText =
    controlState === 'granted' || isAwaitingPermission
      ? undefined
      : t(`screenShare.status.${controlState}`, { name });
  useAnnouncement(statusText);
  return (
    <View aria-live="polite" style={styles.status}>
      {statusText && (
        <AppText
          variant="captionStrong"
          color="callText"
          isCentered={hasLargeText || !isBeingRecorded(call)}
          maxFontScale={FIXED_TEXT_MAX_FONT_SCALE}
          style={styles.statusText}
        >
          {statusText}
        </AppText>
      )}
      {isBeingRecorded(call) && <CallChip hasRecordingDot label={t('call.recording')} />}
      <MuteChips call={call} name={name} />
    </View>
  );
}

/** The helper's view of the other side's screen, for pointing and for control. */
export function SharedScreenView(props: SharedScreenViewProps): ReactNode {
  const { call, contactName: name, actions, share, shareState, shareActions, onShowCall } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const typedText = useTypedText((input) => shareActions.sendInput(input));
  const [typingGrantId, setTypingGrantId] = useState<string | null>(null);
  const isGranted = share.controlState === 'granted';

  function handleGesture(gesture: RemoteGesture): void {
    if (isGranted) typedText.sendInput(gesture);
    else shareActions.sendPointer(gesture.point);
  }

  function renderControls(): ReactNode {
    if (!isGranted) {
      return (
        <PointingControls
          // Remounting restarts the tap guard, so a double tap does not cancel its own request.
          key={share.requestNumber}
          share={share}
          actions={shareActions}
          onShowCall={onShowCall}
          onEndCall={actions.endCall}
        />
      );
    }
    if (typingGrantId === share.grantId) {
      return <TypingBar name={name} typedText={typedText} onClose={() => setTypingGrantId(null)} />;
    }
    return (
      <RemoteKeyControls
        onKeyPress={(key) => typedText.sendInput({ type: 'key', key })}
        onType={() => setTypingGrantId(share.grantId)}
        onShowCall={onShowCall}
      />
    );
  }

  return (
    <TallPictureContext value={share.screenSize.height > share.screenSize.width}>
      <CallFrame controls={renderControls()}>
        <ViewerStatus {...props} />
        <View style={styles.picture}>
          <SharedScreenSurface
            share={share}
            track={call.remoteTracks.screen}
            pointer={shareState.pointer}
            label={t('screenShare.picture', { name })}
            VideoView={props.VideoView}
            onGesture={handleGesture}
          >
            {props.pictureOverlay}
          </SharedScreenSurface>
          {isGranted && shareState.inputRefusal && (
            <View style={styles.refusal}>
              <CallNotice
                message={t(`screenShare.refusals.${shareState.inputRefusal}`, { name })}
              />
            </View>
          )}
        </View>
        {props.pictureHint}
        <LinkNotice
          call={call}
          actions={actions}
          fallback={share.isAwaitingPermission ? <HelperSetupNotice name={name} /> : props.notice}
        />
      </CallFrame>
    </TallPictureContext>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  statusText: { flexGrow: 1, flexShrink: 1, flexBasis: hasLargeText ? 240 : 150 },
  picture: { flex: 1, marginVertical: spacing.xs },
  // It overlays the sharer's banner, because a picture that moved would misdirect the next tap.
  refusal: { position: 'absolute', top: -spacing.xs, left: 0, right: 0, pointerEvents: 'none' },
}));
