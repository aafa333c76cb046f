import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Call } from '@/models/call';

import type { CallActions } from './CallActions';
import { CallButton } from './CallButton';
import { CallFooter } from './CallFooter';

interface OngoingCallControlsProps {
  call: Call;
  actions: CallActions;
  /** Further `CallButton`s, placed before End. */
  children?: ReactNode;
}

export function OngoingCallControls({
  call: { local, isCameraRequested, isSpeakerOn },
  actions: { endCall, setCameraOn, setMuted, setSpeakerOn, switchCamera },
  children,
}: OngoingCallControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CallFooter hasBackground>
      <CallButton
        icon={MicOff}
        label={t('call.controls.mute')}
        isOn={local.isMuted}
        onPress={() => setMuted(!local.isMuted)}
      />
      {setSpeakerOn && (
        <CallButton
          icon={Volume2}
          label={t('call.controls.speaker')}
          isOn={isSpeakerOn}
          onPress={() => setSpeakerOn(!isSpeakerOn)}
        />
      )}
      <CallButton
        icon={Video}
        label={t('call.controls.camera')}
        isOn={isCameraRequested}
        onPress={() => setCameraOn(!isCameraRequested)}
      />
      {switchCamera && (
        <CallButton
          icon={SwitchCamera}
          label={t('call.controls.switch')}
          aria-label={t('call.controls.switchCamera')}
          isDisabled={!local.isCameraOn}
          onPress={switchCamera}
        />
      )}
      {children}
      <CallButton
        icon={PhoneOff}
        label={t('call.controls.end')}
        color="callEnd"
        onPress={endCall}
      />
    </CallFooter>
  );
}
