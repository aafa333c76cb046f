import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Sheet } from '@/components';
import { useAsyncAction } from '@/hooks/useAsyncAction';

interface UnsavedChangesSheetProps {
  onSave: () => Promise<void>;
  onDiscard: () => Promise<void>;
  onClose: () => void;
}

export function UnsavedChangesSheet({
  onSave,
  onDiscard,
  onClose,
}: UnsavedChangesSheetProps): ReactNode {
  const { t } = useTranslation();
  const choice = useAsyncAction('vault.closeEditor', (action: () => Promise<void>) => action());
  return (
    <Sheet
      title={t('vault.note.unsavedTitle')}
      message={t('vault.note.unsavedMessage')}
      onClose={onClose}
    >
      <ErrorNotice message={choice.errorMessage} />
      <Button label={t('common.save')} onPress={() => choice.run(onSave)} />
      <Button
        label={t('vault.note.discard')}
        variant="danger"
        onPress={() => choice.run(onDiscard)}
      />
      <Button label={t('vault.note.keepEditing')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
