import Play from 'lucide-react-native/icons/play';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Avatar, Card, IconButton, Touchable } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useContact } from '@/hooks/useContact';
import { useFormatters } from '@/hooks/useFormatters';
import { useRunTask } from '@/hooks/useRunTask';
import { useTranslateFunction } from '@/hooks/useTranslateFunction';
import { getContactName } from '@/locales/getContactName';
import type { Recording } from '@/models/recording';
import { createStylesHook, spacing, touchTargets, useTheme } from '@/theme';

import { RecordingControls } from './RecordingControls';

interface RecordingCardProps {
  recording: Recording;
  /** An expanded card shows the seek bar, Play and Delete. */
  isExpanded: boolean;
  /** Null collapses the card. */
  onExpand: (recordingId: string | null) => void;
  onDelete: (recording: Recording) => void;
}

export const RecordingCard = memo(function RecordingCard({
  recording,
  isExpanded,
  onExpand,
  onDelete,
}: RecordingCardProps): ReactNode {
  const t = useTranslateFunction();
  const { recordings } = useAccount();
  const { formatDay, formatDayAndTime, formatDurationInWords, formatTime } = useFormatters();
  const { hasLargeText } = useTheme();
  const runTask = useRunTask();
  const styles = useStyles();
  const contact = useContact(recording.contactId);
  const name = getContactName(t, contact);
  const date = t('formats.dayAndTime', {
    day: formatDay(recording.createdAt),
    time: formatTime(recording.createdAt),
  });
  const summary = t(`recordings.summary.${recording.mode}`, {
    duration: formatDurationInWords(recording.durationMs),
  });

  function expandAndPlay(): void {
    onExpand(recording.id);
    runTask('playback.play', recordings.playRecording(recording));
  }

  return (
    <Card style={isExpanded && styles.expandedCard}>
      <View style={styles.header}>
        <Touchable
          aria-label={t('recordings.rowLabel', { name, date, summary })}
          aria-expanded={isExpanded}
          onPress={() => onExpand(isExpanded ? null : recording.id)}
          style={styles.summary}
        >
          {!hasLargeText && (
            <Avatar fingerprint={recording.contactId} label={contact?.label ?? ''} />
          )}
          <View style={styles.titles}>
            <AppText variant="rowTitle">{name}</AppText>
            <AppText variant="caption" color="textMuted">
              {date}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {summary}
            </AppText>
          </View>
        </Touchable>
        {!isExpanded && (
          <IconButton
            icon={Play}
            label={t('recordings.playLabel', {
              name,
              dayAndTime: formatDayAndTime(recording.createdAt),
            })}
            variant="tinted"
            onPress={expandAndPlay}
          />
        )}
      </View>
      {isExpanded && (
        <RecordingControls recording={recording} onDelete={() => onDelete(recording)} />
      )}
    </Card>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  // The padding compensates for the wider border, so that the content does not move.
  expandedCard: { borderWidth: 2, borderColor: colors.primary, padding: spacing.md - 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTargets.regular,
  },
  titles: { flex: 1 },
}));
