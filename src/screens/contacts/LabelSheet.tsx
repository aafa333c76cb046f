import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { LabelField } from './LabelField';

interface LabelSheetProps {
  title: string;
  fieldLabel: string;
  hint: string;
  initialValue: string;
  onSave: (label: string) => Promise<unknown>;
  onClose: () => void;
}

/** Edits the label of a contact or of this identity. */
export function LabelSheet({
  title,
  fieldLabel,
  hint,
  initialValue,
  onSave,
  onClose,
}: LabelSheetProps): ReactNode {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  const saving = useAsyncAction('label.save', async () => {
    await onSave(value);
    onClose();
  });

  return (
    <Sheet title={title} hasUnsavedInput={value !== initialValue} onClose={onClose}>
      <LabelField
        autoFocus
        selectTextOnFocus
        label={fieldLabel}
        hint={hint}
        errorMessage={saving.errorMessage}
        value={value}
        onChangeText={setValue}
        onSubmitEditing={() => saving.run()}
      />
      <Button label={t('common.save')} isBusy={saving.isPending} onPress={saving.run} />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
