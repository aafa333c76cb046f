import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Header } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import type { MainScreenProps } from '@/navigation/routes';

import { NoteEditor } from './notes/NoteEditor';
import { ProtectedScreen } from './ProtectedScreen';
import { UnlockScreen } from './UnlockScreen';

export function VaultNoteScreen({ navigation, route }: MainScreenProps<'VaultNote'>): ReactNode {
  const { t } = useTranslation();
  const { session } = useStore(useAccount().vault.store);
  const header = <Header title={t('vault.title')} onBack={() => navigation.goBack()} />;
  return (
    <ProtectedScreen header={header}>
      {session ? (
        <NoteEditor session={session} initialNoteId={route.params.noteId} />
      ) : (
        <UnlockScreen header={header} />
      )}
    </ProtectedScreen>
  );
}
