import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components';
import { countCodePoints } from '@/models/vault';

/** The fraction of the limit from which the character count is shown. */
const COUNTER_THRESHOLD = 0.8;

interface NoteFieldProps extends TextFieldProps {
  value: string;
  /** Reported, but not passed to the input, which would cut pasted text silently. */
  maxLength: number;
}

/** Autocorrection and autofill are off, because both keep copies of typed text. */
export function NoteField({ maxLength, ...fieldProps }: NoteFieldProps): ReactNode {
  const { t } = useTranslation();
  const length = countCodePoints(fieldProps.value);
  const excessLength = length - maxLength;
  const isNearLimit = length >= maxLength * COUNTER_THRESHOLD;
  return (
    <TextField
      autoComplete="off"
      autoCorrect={false}
      importantForAutofill="no"
      spellCheck={false}
      hint={isNearLimit ? t('vault.note.length', { length, maxLength }) : undefined}
      errorMessage={
        excessLength > 0 ? t('vault.note.tooLong', { count: excessLength, maxLength }) : undefined
      }
      {...fieldProps}
    />
  );
}
