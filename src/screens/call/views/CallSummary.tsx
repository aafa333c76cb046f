import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { type Call, isAwaitingLocalAnswer } from '@/models/call';
import { spacing, useTheme } from '@/theme';

import { CallAvatar } from './CallAvatar';
import { CallChip } from './CallChip';
import { FIXED_TEXT_MAX_FONT_SCALE } from './callLayout';
import { callModeIcons } from './callModeIcons';
import { MIN_SHOWN_DURATION_MS } from './callOutcome';
import { countStatusChips, MuteChips, RemoteMuteIcon, SharingChip } from './StatusChips';
import { useCallStatusText } from './useCallStatusText';
import { useDetailsLayout } from './useDetailsLayout';

const MAX_FONT_SCALE = 1.5;
/** The longest name that fits one line at the largest size. */
const MAX_SHORT_NAME_LENGTH = 12;

interface CallTitleProps {
  call: Call;
  name: string;
  isCompact: boolean;
}

function CallTitle({ call, name, isCompact }: CallTitleProps): ReactNode {
  const { hasLargeText } = useTheme();
  const statusText = useCallStatusText(call, isCompact);
  const maxFontScale = isCompact ? FIXED_TEXT_MAX_FONT_SCALE : MAX_FONT_SCALE;
  const regularNameVariant = name.length > MAX_SHORT_NAME_LENGTH ? 'heading' : 'display';
  const isActive = call.state === 'active';

  return (
    <View style={[styles.column, isCompact && styles.compactColumn]}>
      <View style={styles.row}>
        <AppText
          role="heading"
          variant={isCompact ? 'rowTitle' : regularNameVariant}
          color="callText"
          isCentered
          maxFontScale={maxFontScale}
          numberOfLines={isCompact ? 1 : 2}
          style={styles.name}
        >
          {name}
        </AppText>
        {isCompact && <RemoteMuteIcon call={call} name={name} />}
      </View>
      <View style={styles.row}>
        {isAwaitingLocalAnswer(call) && !hasLargeText && (
          <Icon glyph={callModeIcons[call.mode]} color="callText" size={26} />
        )}
        <AppText
          // The running duration must not be announced every second.
          aria-live={isActive ? 'off' : 'polite'}
          variant={isCompact ? 'body' : 'input'}
          color={isActive ? 'callTextMuted' : 'callText'}
          isCentered
          maxFontScale={maxFontScale}
          style={styles.statusText}
        >
          {statusText}
        </AppText>
      </View>
    </View>
  );
}

interface CallSummaryProps {
  call: Call;
  name: string;
  willBeRecorded: boolean;
}

/** The contact and the call's state, while both cameras are off. */
export function CallSummary({ call, name, willBeRecorded }: CallSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatDurationInWords } = useFormatters();
  const { isCompact, isHidden, onLayout } = useDetailsLayout(
    countStatusChips(call) + (willBeRecorded ? 1 : 0),
  );

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
      onLayout={onLayout}
    >
      <CallAvatar fingerprint={call.contactId} label={name} isRinging={call.state === 'ringing'} />
      {!isHidden && (
        <View style={styles.column}>
          <CallTitle call={call} name={name} isCompact={isCompact} />
          {call.durationMs >= MIN_SHOWN_DURATION_MS && (
            <CallChip
              icon={callModeIcons[call.mode]}
              label={formatDurationInWords(call.durationMs)}
            />
          )}
          {willBeRecorded && <CallChip hasRecordingDot label={t('call.willBeRecorded')} />}
          {!isCompact && <SharingChip call={call} />}
          {!isCompact && <MuteChips call={call} name={name} />}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  column: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.sm },
  compactColumn: { gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  name: { flexShrink: 1 },
  statusText: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
