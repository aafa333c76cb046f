import { useFocusEffect } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';

import { Button, EmptyState, listWindowProps, screenContentStyle, ScreenFrame } from '@/components';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import type { VaultSession } from '@/services/vault/VaultSession';

import { NoteCard } from './NoteCard';

interface NoteListProps {
  header: ReactNode;
  session: VaultSession;
}

export function NoteList({ header, session }: NoteListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const notes = useStore(session.store, (state) => state.notes);

  // There is one draft, so its editor reopens before another note can replace it.
  useFocusEffect(
    useCallback(() => {
      const { draft } = session.store.getState();
      if (draft) navigation.navigate('VaultNote', { noteId: draft.noteId });
    }, [navigation, session]),
  );

  const newNoteButton = (
    <Button
      label={t('vault.note.new')}
      icon={Plus}
      onPress={() => navigation.navigate('VaultNote', {})}
    />
  );
  return (
    <ScreenFrame>
      {header}
      <FlatList
        {...listWindowProps}
        data={notes}
        renderItem={({ item }) => <NoteCard note={item} />}
        ListHeaderComponent={notes.length > 0 ? newNoteButton : null}
        ListEmptyComponent={
          <EmptyState
            icon={NotebookPen}
            title={t('vault.list.emptyTitle')}
            message={t('vault.list.emptyMessage')}
          >
            {newNoteButton}
          </EmptyState>
        }
        contentContainerStyle={screenContentStyle}
      />
    </ScreenFrame>
  );
}
