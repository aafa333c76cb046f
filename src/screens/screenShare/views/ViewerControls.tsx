import Copy from 'lucide-react-native/icons/copy';
import House from 'lucide-react-native/icons/house';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Pointer from 'lucide-react-native/icons/pointer';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components';
import type { RemoteKey } from '@/models/remoteInput';
import type { ScreenShare } from '@/models/screenShare';
import { CallButton } from '@/screens/call/views/CallButton';
import { CallFooter } from '@/screens/call/views/CallFooter';
import { spacing } from '@/theme';

import type { ScreenShareActions } from './ScreenShareActions';

const NAVIGATION_KEYS = [
  { key: 'back', icon: Undo2 },
  { key: 'home', icon: House },
  { key: 'recents', icon: Copy },
] as const;

function ShowCallButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <CallButton
      size="regular"
      icon={Phone}
      label={t('screenShare.controls.call')}
      onPress={onPress}
    />
  );
}

interface PointingControlsProps {
  share: ScreenShare;
  actions: ScreenShareActions;
  onShowCall: () => void;
  onEndCall: () => void;
}

/** The viewer's controls without a grant. */
export function PointingControls({
  share,
  actions,
  onShowCall,
  onEndCall,
}: PointingControlsProps): ReactNode {
  const { t } = useTranslation();
  const isRequested = share.controlState === 'requested';
  return (
    <CallFooter hasBackground>
      <ShowCallButton onPress={onShowCall} />
      {share.isControllable ? (
        <CallButton
          size="regular"
          icon={isRequested ? X : Pointer}
          label={t(`screenShare.controls.${isRequested ? 'cancelRequest' : 'request'}`)}
          onPress={() => (isRequested ? actions.stopControl() : actions.requestControl())}
        />
      ) : (
        <AppText
          variant="caption"
          color="callTextMuted"
          isCentered
          maxFontScale={1}
          style={styles.explanation}
        >
          {t('screenShare.notControllable')}
        </AppText>
      )}
      <CallButton
        size="regular"
        icon={PhoneOff}
        label={t('call.controls.end')}
        color="callEnd"
        onPress={onEndCall}
      />
    </CallFooter>
  );
}

interface RemoteKeyControlsProps {
  onKeyPress: (key: RemoteKey) => void;
  onType: () => void;
  onShowCall: () => void;
}

/** The viewer's controls during a grant. */
export function RemoteKeyControls({
  onKeyPress,
  onType,
  onShowCall,
}: RemoteKeyControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CallFooter hasBackground>
      {NAVIGATION_KEYS.map(({ key, icon }) => (
        <CallButton
          key={key}
          size="regular"
          icon={icon}
          label={t(`screenShare.controls.${key}`)}
          onPress={() => onKeyPress(key)}
        />
      ))}
      <CallButton
        size="regular"
        icon={Keyboard}
        label={t('screenShare.controls.type')}
        onPress={onType}
      />
      <ShowCallButton onPress={onShowCall} />
    </CallFooter>
  );
}

const styles = StyleSheet.create({
  explanation: { alignSelf: 'center', width: '48%', paddingHorizontal: spacing.sm },
});
