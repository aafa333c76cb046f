import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, TouchableCard } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { useTranslateFunction } from '@/hooks/useTranslateFunction';
import type { VaultNote } from '@/models/vault';
import { createStylesHook, spacing, touchTargets } from '@/theme';

/** Enough to fill a line on any screen, without laying out a whole note. */
const PREVIEW_LENGTH = 200;

/** A screen reader speaks the title and the date, but not the text of a note that is not open. */
export const NoteCard = memo(function NoteCard({ note }: { note: VaultNote }): ReactNode {
  const t = useTranslateFunction();
  const { formatTimeOrDay } = useFormatters();
  const navigation = useMainNavigation();
  const styles = useStyles();
  const title = note.title || t('vault.note.untitled');
  const date = formatTimeOrDay(note.updatedAt);
  const preview = note.body.trim().slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ');

  return (
    <TouchableCard
      aria-label={`${title}, ${date}`}
      onPress={() => navigation.navigate('VaultNote', { noteId: note.id })}
      style={styles.card}
    >
      <View style={styles.heading}>
        <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {date}
        </AppText>
      </View>
      {preview !== '' && (
        <AppText color="textMuted" numberOfLines={1}>
          {preview}
        </AppText>
      )}
    </TouchableCard>
  );
});

const useStyles = createStylesHook(({ hasLargeText }) => ({
  card: {
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: touchTargets.regular,
    paddingHorizontal: spacing.lg,
  },
  heading: hasLargeText ? {} : { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: hasLargeText ? {} : { flex: 1 },
}));
