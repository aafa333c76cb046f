import Radio from 'lucide-react-native/icons/radio';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components';
import type { Call } from '@/models/call';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme';

import type { CallActions } from './CallActions';
import { CallChip } from './CallChip';
import { CallFooter } from './CallFooter';
import { FIXED_TEXT_MAX_FONT_SCALE } from './callLayout';
import { callModeIcons } from './callModeIcons';
import { shouldOfferRedial } from './callOutcome';

interface FinishedCallControlsProps {
  call: Call;
  actions: CallActions;
  isOnline: boolean;
}

export function FinishedCallControls({
  call,
  actions: { dismissCall, redialCall, switchToPushToTalk },
  isOnline,
}: FinishedCallControlsProps): ReactNode {
  const { t } = useTranslation();
  const hasLinkFailed =
    call.endReason === 'connection_failed' || call.endReason === 'connection_lost';
  return (
    <CallFooter>
      <View style={styles.column}>
        {!isOnline && (
          <View style={styles.offlineLabel}>
            <CallChip icon={WifiOff} label={t('chats.banners.offline.title')} />
          </View>
        )}
        {shouldOfferRedial(call) && (
          <Button
            label={t(`call.callAgain.${call.direction}`)}
            variant={isOnline ? 'accent' : 'header'}
            icon={callModeIcons[call.mode]}
            isDisabled={!isOnline}
            maxFontScale={FIXED_TEXT_MAX_FONT_SCALE}
            onPress={redialCall}
          />
        )}
        {hasLinkFailed && isOnline && switchToPushToTalk && (
          <Button
            label={t('call.usePushToTalk')}
            variant="header"
            icon={Radio}
            maxFontScale={FIXED_TEXT_MAX_FONT_SCALE}
            onPress={switchToPushToTalk}
          />
        )}
        <Button
          label={t('common.close')}
          variant="header"
          maxFontScale={FIXED_TEXT_MAX_FONT_SCALE}
          onPress={dismissCall}
        />
      </View>
    </CallFooter>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.md, maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: spacing.sm },
  offlineLabel: { alignItems: 'center' },
});
