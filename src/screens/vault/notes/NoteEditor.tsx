import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, useWindowDimensions } from 'react-native';

import { Button, ConfirmSheet, Header, HEADER_MAX_FONT_SCALE, Notice, Screen } from '@/components';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { MAX_NOTE_BODY_LENGTH, MAX_NOTE_TITLE_LENGTH, type NoteContent } from '@/models/vault';
import type { VaultSession } from '@/services/vault/VaultSession';

import { NoteField } from './NoteField';
import { UnsavedChangesSheet } from './UnsavedChangesSheet';
import { useNoteEditor } from './useNoteEditor';

/** The fraction of the window's height that fits between the header and the keyboard. */
const BODY_HEIGHT_RATIO = 0.4;

interface NoteEditorProps {
  session: VaultSession;
  /** Undefined for a new note. */
  initialNoteId: string | undefined;
}

/** Save and its error are in the header, where the keyboard never covers them. */
export function NoteEditor({ session, initialNoteId }: NoteEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const bodyHeight = useWindowDimensions().height * BODY_HEIGHT_RATIO;
  const bodyRef = useRef<TextInput>(null);
  const [openSheet, setOpenSheet] = useState<'unsaved' | 'delete' | null>(null);
  const editor = useNoteEditor(session, initialNoteId, () => setOpenSheet('unsaved'));
  const saving = useAsyncAction('vault.saveNote', editor.saveNote);
  const { draft, isRestored } = editor;
  const { noteId } = draft;

  function changeContent(changes: Partial<NoteContent>): void {
    saving.clearError();
    editor.changeContent(changes);
  }

  const header = (
    <>
      <Header
        title={t(noteId ? 'vault.note.edit' : 'vault.note.new')}
        onBack={() => navigation.goBack()}
        trailing={
          <Button
            label={t('common.save')}
            variant="accent"
            maxFontScale={HEADER_MAX_FONT_SCALE}
            isBusy={saving.isPending}
            onPress={saving.run}
          />
        }
      />
      {saving.errorMessage !== undefined && (
        <Notice isBanner tone="danger" message={saving.errorMessage} />
      )}
    </>
  );
  return (
    <Screen
      header={header}
      actions={
        noteId !== undefined && (
          <Button
            label={t('vault.note.delete')}
            variant="danger"
            icon={Trash}
            onPress={() => setOpenSheet('delete')}
          />
        )
      }
    >
      {isRestored && <Notice tone="info" message={t('vault.note.restored')} />}
      <NoteField
        label={t('vault.note.titleLabel')}
        value={draft.title}
        maxLength={MAX_NOTE_TITLE_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyRef.current?.focus()}
        onChangeText={(title) => changeContent({ title })}
      />
      <NoteField
        ref={bodyRef}
        label={t('vault.note.bodyLabel')}
        value={draft.body}
        maxLength={MAX_NOTE_BODY_LENGTH}
        multiline
        onChangeText={(body) => changeContent({ body })}
        style={[styles.body, { height: bodyHeight }]}
      />
      {openSheet === 'unsaved' && (
        <UnsavedChangesSheet
          onSave={editor.saveNote}
          onDiscard={editor.discardChanges}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'delete' && noteId !== undefined && (
        <ConfirmSheet
          title={t('vault.note.deleteTitle')}
          message={t('vault.note.deleteMessage', {
            title: draft.title || t('vault.note.untitled'),
          })}
          confirmLabel={t('common.delete')}
          onConfirm={() => editor.deleteNote(noteId)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { verticalAlign: 'top' } });
