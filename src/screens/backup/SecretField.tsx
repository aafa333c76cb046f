import type { ReactNode } from 'react';
import { Controller, type FieldValues, type UseControllerProps } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components';

type SecretFieldProps<Values extends FieldValues> = TextFieldProps &
  Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'>;

/** A form field whose text the keyboard must neither correct nor learn. */
export function SecretField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...fieldProps
}: SecretFieldProps<Values>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          errorMessage={fieldState.error?.message}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          {...fieldProps}
        />
      )}
    />
  );
}
