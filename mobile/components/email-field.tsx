import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from './field';

export function EmailField<Values extends FieldValues, Output>(
  field: Omit<FormFieldProps<Values, Output>, 'label'>,
): ReactElement {
  return (
    <FormField
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
}
