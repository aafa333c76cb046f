import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components';
import type { Call } from '@/models/call';
import { createStylesHook, MAX_CONTENT_WIDTH, spacing } from '@/theme';

import type { CallActions } from './CallActions';
import { CallButton } from './CallButton';
import { CallFooter } from './CallFooter';
import { FIXED_TEXT_MAX_FONT_SCALE } from './callLayout';

interface IncomingCallControlsProps {
  call: Call;
  actions: CallActions;
}

export function IncomingCallControls({ call, actions }: IncomingCallControlsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isVideoCall = call.mode === 'video';
  return (
    <CallFooter>
      <View style={styles.column}>
        {isVideoCall && (
          <Button
            label={t('call.controls.answerWithoutCamera')}
            variant="header"
            icon={VideoOff}
            maxFontScale={FIXED_TEXT_MAX_FONT_SCALE}
            onPress={() => actions.answerCall({ isCameraOn: false })}
            style={styles.secondaryButton}
          />
        )}
        <View style={styles.row}>
          <CallButton
            icon={PhoneOff}
            label={t('call.controls.decline')}
            color="callEnd"
            size="large"
            onPress={actions.endCall}
          />
          <CallButton
            icon={isVideoCall ? Video : Phone}
            label={t('call.controls.answer')}
            color="callAccept"
            size="large"
            onPress={() => actions.answerCall({ isCameraOn: isVideoCall })}
          />
        </View>
      </View>
    </CallFooter>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  column: {
    flex: 1,
    gap: spacing.xl,
    maxWidth: MAX_CONTENT_WIDTH,
    paddingBottom: hasLargeText ? 0 : spacing.xxl,
  },
  secondaryButton: { marginHorizontal: spacing.sm },
  row: { flexDirection: 'row', justifyContent: 'space-around' },
}));
