import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { type Call, isBeingRecorded } from '@/models/call';
import { createStylesHook, spacing, touchTargets, useTheme } from '@/theme';

import { CallChip } from './CallChip';
import { useCallLayout } from './callLayout';

const pathIcons = { direct: ArrowLeftRight, relayed: Waypoints };

interface CallHeaderProps {
  call: Call;
  onBack?: () => void;
}

/** The way out of the call screen, the recording indicator and the path label. */
export function CallHeader({ call, onBack }: CallHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const isPortrait = useCallLayout() === 'portrait';
  const styles = useStyles();
  const recordingLabel = isBeingRecorded(call) ? t('call.recording') : undefined;
  useAnnouncement(recordingLabel);

  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          accessibilityHint={t('call.leaveHint')}
          variant="header"
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      <View
        aria-live="polite"
        style={[styles.chips, isPortrait && !onBack && styles.centeredChips]}
      >
        {recordingLabel && <CallChip hasRecordingDot label={recordingLabel} />}
        {call.state === 'active' && call.path && (
          <CallChip
            icon={hasLargeText ? undefined : pathIcons[call.path]}
            label={t(`call.path.${call.path}`)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: touchTargets.regular },
  backButton: { backgroundColor: colors.callControl },
  chips: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: hasLargeText ? spacing.xs : spacing.sm,
  },
  centeredChips: { justifyContent: 'center' },
}));
