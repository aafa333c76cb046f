import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from '@/components';

/** The input for a person's label. It has no `maxLength`, which would cut pasted text silently. */
export function LabelField(fieldProps: TextFieldProps): ReactNode {
  return (
    <TextField
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
