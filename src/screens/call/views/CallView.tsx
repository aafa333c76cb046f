import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { type Call, isFinalCallState, isAwaitingLocalAnswer } from '@/models/call';
import type { VideoView as VideoViewComponent } from '@/platform/VideoView';

import type { CallActions } from './CallActions';
import { CallFrame } from './CallFrame';
import { CallHeader } from './CallHeader';
import { CallSummary } from './CallSummary';
import { describeCallState } from './describeCallState';
import { FinishedCallControls } from './FinishedCallControls';
import { IncomingCallControls } from './IncomingCallControls';
import { LinkNotice } from './LinkNotice';
import { MainVideo } from './MainVideo';
import { OngoingCallControls } from './OngoingCallControls';
import { VideoOverlay } from './VideoOverlay';

export interface CallViewProps {
  call: Call;
  contactName: string;
  actions: CallActions;
  VideoView: VideoViewComponent;
  isOnline: boolean;
  /** Whether this device records voice and economy calls. */
  recordsCalls: boolean;
  /** A `CallNotice` of the host. A notice about the link takes precedence. */
  notice?: ReactNode;
  /** `CallButton`s of the host, placed before End. */
  extraControls?: ReactNode;
}

function CallControls({ call, actions, isOnline, extraControls }: CallViewProps): ReactNode {
  if (isAwaitingLocalAnswer(call)) return <IncomingCallControls call={call} actions={actions} />;
  if (isFinalCallState(call.state)) {
    return <FinishedCallControls call={call} actions={actions} isOnline={isOnline} />;
  }
  return (
    <OngoingCallControls call={call} actions={actions}>
      {extraControls}
    </OngoingCallControls>
  );
}

/** A call in any state. It needs `DesignSystemProvider`, but no services and no navigation. */
export function CallView(props: CallViewProps): ReactNode {
  const { call, contactName: name, actions, VideoView, recordsCalls, notice } = props;
  const { t } = useTranslation();
  useAnnouncement(
    isAwaitingLocalAnswer(call) ? t('call.incoming', { name }) : describeCallState(t, call),
  );

  const isFinished = isFinalCallState(call.state);
  const remoteCamera = call.remote.isCameraOn ? call.remoteTracks.camera : null;
  const localCamera = call.localTracks.camera;
  // Until the contact answers, the caller's own picture fills the view.
  const isCameraPreview =
    localCamera !== null && (call.state === 'calling' || call.state === 'ringing');
  const hasRecorder = call.mode !== 'video' && (recordsCalls || call.remote.isRecording);
  const willBeRecorded = hasRecorder && !isFinished && call.connectedAt === null;

  return (
    <CallFrame controls={<CallControls {...props} />}>
      {remoteCamera && (
        <MainVideo
          track={remoteCamera}
          label={t('call.remoteView', { name })}
          VideoView={VideoView}
        />
      )}
      {isCameraPreview && (
        <MainVideo
          track={localCamera}
          label={t('call.selfView')}
          isMirrored={call.cameraFacing === 'front'}
          VideoView={VideoView}
        />
      )}
      {!isFinished && !isAwaitingLocalAnswer(call) && (
        <CallHeader call={call} onBack={actions.leaveScreen} />
      )}
      {remoteCamera || call.isCameraRequested ? (
        <VideoOverlay
          call={call}
          name={name}
          VideoView={VideoView}
          hasMainVideo={isCameraPreview || (remoteCamera !== null && call.hasRemoteVideo)}
          selfViewTrack={isCameraPreview ? null : localCamera}
        />
      ) : (
        <CallSummary call={call} name={name} willBeRecorded={willBeRecorded} />
      )}
      <LinkNotice call={call} actions={actions} fallback={notice} />
    </CallFrame>
  );
}
