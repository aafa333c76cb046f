import { useFocusEffect } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText, Icon, listWindowProps, screenContentStyle } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import type { Recording } from '@/models/recording';
import { spacing, useTheme } from '@/theme';

import { DeleteRecordingSheet } from './DeleteRecordingSheet';
import { RecordingCard } from './RecordingCard';

function EncryptionNote(): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  return (
    <View style={styles.note}>
      {!hasLargeText && <Icon glyph={LockKeyhole} color="textMuted" size={20} />}
      <AppText variant="caption" color="textMuted" style={styles.noteText}>
        {t('recordings.encryptionNote')}
      </AppText>
    </View>
  );
}

interface RecordingListProps {
  recordings: Recording[];
  footer: ReactElement | null;
  onEndReached: () => void;
}

/** One card at a time is expanded. Collapsing it or leaving the tab stops its playback. */
export function RecordingList({ recordings, footer, onEndReached }: RecordingListProps): ReactNode {
  const { playback } = useAccount();
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const [recordingToDelete, setRecordingToDelete] = useState<Recording | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (expandedId === null) return undefined;
      return () => playback.stopPlayback(expandedId);
    }, [expandedId, playback]),
  );

  return (
    <>
      <FlatList
        {...listWindowProps}
        data={recordings}
        extraData={expandedId}
        renderItem={({ item }) => (
          <RecordingCard
            recording={item}
            isExpanded={item.id === expandedId}
            onExpand={setExpandedId}
            onDelete={setRecordingToDelete}
          />
        )}
        ListHeaderComponent={EncryptionNote}
        ListFooterComponent={footer}
        onEndReached={onEndReached}
        contentContainerStyle={screenContentStyle}
      />
      {recordingToDelete && (
        <DeleteRecordingSheet
          recording={recordingToDelete}
          onClose={() => setRecordingToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  noteText: { flex: 1 },
});
