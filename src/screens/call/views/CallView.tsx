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
import { OngoingCallControls } from './OngoingCallControls';
import { RemoteVideo } from './RemoteVideo';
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
  const hasRecorder = call.mode !== 'video' && (recordsCalls || call.remote.isRecording);
  const willBeRecorded = hasRecorder && !isFinished && call.connectedAt === null;

  return (
    <CallFrame controls={<CallControls {...props} />}>
      {remoteCamera && <RemoteVideo track={remoteCamera} VideoView={VideoView} name={name} />}
      {!isFinished && !isAwaitingLocalAnswer(call) && (
        <CallHeader call={call} onBack={actions.leaveScreen} />
      )}
      {remoteCamera || call.localTracks.camera ? (
        <VideoOverlay
          call={call}
          name={name}
          VideoView={VideoView}
          hasRemoteVideo={remoteCamera !== null && call.hasRemoteVideo}
        />
      ) : (
        <CallSummary call={call} name={name} willBeRecorded={willBeRecorded} />
      )}
      <LinkNotice call={call} actions={actions} fallback={notice} />
    </CallFrame>
  );
}
