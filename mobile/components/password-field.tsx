import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from './button';
import { FormField, type FormFieldProps } from './field';

export function PasswordField<Values extends FieldValues, Output>(
  field: FormFieldProps<Values, Output>,
): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      returnKeyType="go"
      accessory={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide what you typed' : 'Show what you typed'}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
