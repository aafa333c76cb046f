import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useMainNavigation } from '@/hooks/useMainNavigation';
import { useToast } from '@/hooks/useToast';
import type { NoteContent, NoteDraft } from '@/models/vault';
import type { VaultSession } from '@/services/vault/VaultSession';

/** Each asynchronous action closes the editor if it succeeds. */
interface NoteEditorModel {
  draft: NoteDraft;
  /** True if `draft` was typed before a lock or a restart. */
  isRestored: boolean;
  changeContent: (changes: Partial<NoteContent>) => void;
  saveNote: () => Promise<void>;
  discardChanges: () => Promise<void>;
  deleteNote: (noteId: string) => Promise<void>;
}

function getInitialDraft(session: VaultSession, noteId: string | undefined): NoteDraft {
  const { draft, notes } = session.store.getState();
  const note = notes.find(({ id }) => id === noteId);
  return draft ?? { noteId: note?.id, title: note?.title ?? '', body: note?.body ?? '' };
}

/** `onLeaveBlocked` is called in place of a navigation that would lose unsaved text. */
export function useNoteEditor(
  session: VaultSession,
  noteId: string | undefined,
  onLeaveBlocked: () => void,
): NoteEditorModel {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const showToast = useToast();
  const hasUnsavedText = useStore(session.store, (state) => state.draft !== null);
  const [isRestored] = useState(hasUnsavedText);
  const [draft, setDraft] = useState(() => getInitialDraft(session, noteId));

  usePreventRemove(hasUnsavedText, ({ data }) => {
    // `closeEditor` can run before the render that updates `hasUnsavedText`.
    if (session.store.getState().draft) onLeaveBlocked();
    else navigation.dispatch(data.action);
  });

  function closeEditor(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    draft,
    isRestored,
    changeContent(changes) {
      const changedDraft = { ...draft, ...changes };
      session.updateDraft(changedDraft);
      setDraft(changedDraft);
    },
    async saveNote() {
      const { id } = await session.saveNote(draft);
      setDraft({ ...draft, noteId: id });
      showToast(t('vault.note.saved'));
      closeEditor();
    },
    discardChanges: () => session.discardDraft().then(closeEditor),
    deleteNote: (id) => session.deleteNote(id).then(closeEditor),
  };
}
