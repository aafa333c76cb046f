import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components';
import { type Call, isBeingRecorded, isFinalCallState, isAwaitingLocalAnswer } from '@/models/call';
import { createStylesHook, spacing, touchTargets, useTheme } from '@/theme';

import { CallChip } from './CallChip';
import { FIXED_TEXT_MAX_FONT_SCALE } from './callLayout';
import { callModeIcons } from './callModeIcons';
import { describeCallState } from './describeCallState';
import { TopBar } from './TopBar';
import { useCallDuration } from './useCallDuration';

interface CallBarProps {
  call: Call;
  contactName: string;
  onPress: () => void;
}

/** Leads back to a call whose view is hidden. */
export function CallBar({ call, contactName: name, onPress }: CallBarProps): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const duration = useCallDuration(call);

  const description = describeCallState(t, call);
  const isActive = call.state === 'active';
  const isFinished = isFinalCallState(call.state);
  const isRecorded = isBeingRecorded(call);
  const sharingText = call.localTracks.screen && t('screenShare.sharingShort');
  const ongoingTitle = isAwaitingLocalAnswer(call)
    ? t('call.incoming', { name })
    : (sharingText ?? t('call.returnToCall'));
  const spokenParts = [
    t('call.returnToCall'),
    name,
    description,
    isRecorded && t('call.recording'),
    sharingText,
  ];
  const textProps = { color: 'callText', maxFontScale: FIXED_TEXT_MAX_FONT_SCALE } as const;
  const recordingChip = isRecorded && <CallChip hasRecordingDot label={t('call.recording')} />;

  return (
    <TopBar color={isFinished ? 'callBackground' : 'callAccept'}>
      <Touchable
        aria-label={spokenParts.filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.bar}
      >
        {!hasLargeText && <Icon glyph={callModeIcons[call.mode]} color="callText" />}
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2} {...textProps}>
            {isFinished ? name : ongoingTitle}
          </AppText>
          <View style={styles.statusRow}>
            <AppText
              variant="caption"
              numberOfLines={isActive ? 1 : undefined}
              style={styles.text}
              {...textProps}
            >
              {isActive ? t('call.barStatus', { duration, name }) : description}
            </AppText>
            {hasLargeText && recordingChip}
          </View>
        </View>
        {!hasLargeText && recordingChip}
        {!isRecorded && <Icon glyph={ChevronRight} color="callText" />}
      </Touchable>
    </TopBar>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: hasLargeText ? spacing.xs : spacing.md,
    minHeight: touchTargets.regular,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
}));
