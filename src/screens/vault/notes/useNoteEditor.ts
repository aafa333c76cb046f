import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMainNavigation } from '@/hooks/useMainNavigation';
import { useToast } from '@/hooks/useToast';
import type { NoteContent, NoteDraft } from '@/models/vault';
import type { VaultSession } from '@/services/vault/VaultSession';

/** `restored` is a draft from before a lock or a restart. */
type EditorStatus = 'unchanged' | 'edited' | 'restored' | 'finished';

interface EditorState {
  draft: NoteDraft;
  status: EditorStatus;
}

/** Each asynchronous action closes the editor if it succeeds. */
interface NoteEditorModel extends EditorState {
  changeContent: (changes: Partial<NoteContent>) => void;
  saveNote: () => Promise<void>;
  discardChanges: () => Promise<void>;
  deleteNote: (noteId: string) => Promise<void>;
}

function getInitialState(session: VaultSession, noteId: string | undefined): EditorState {
  const { draft, notes } = session.store.getState();
  if (draft) return { draft, status: 'restored' };
  const { title = '', body = '' } = notes.find(({ id }) => id === noteId) ?? {};
  return { draft: { noteId, title, body }, status: 'unchanged' };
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
  const [{ draft, status }, setState] = useState(() => getInitialState(session, noteId));

  usePreventRemove(status === 'edited' || status === 'restored', onLeaveBlocked);
  // Going back waits for the render in which `usePreventRemove` no longer blocks it.
  useEffect(() => {
    if (status === 'finished') navigation.goBack();
  }, [navigation, status]);

  async function finishAfter(task: Promise<unknown>): Promise<void> {
    await task;
    setState({ draft, status: 'finished' });
  }

  return {
    draft,
    status,
    changeContent(changes) {
      if (status === 'finished') return;
      const changedDraft = { ...draft, ...changes };
      session.updateDraft(changedDraft);
      setState({ draft: changedDraft, status: status === 'unchanged' ? 'edited' : status });
    },
    async saveNote() {
      await finishAfter(session.saveNote(draft));
      showToast(t('vault.note.saved'));
    },
    discardChanges: () => finishAfter(session.discardDraft()),
    deleteNote: (id) => finishAfter(session.deleteNote(id)),
  };
}
