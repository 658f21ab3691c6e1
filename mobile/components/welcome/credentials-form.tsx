import { zodResolver } from '@hookform/resolvers/zod';
import { PASSWORD_MIN_LENGTH, signInSchema, signUpSchema } from '@petrol/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useEnter } from '@/hooks/use-enter';
import { useTask } from '@/hooks/use-task';
import { Button } from '../button';
import { EmailField } from '../email-field';
import { PasswordField } from '../password-field';
import { Screen } from '../screen';

const WAYS = {
  signIn: {
    title: 'Sign in',
    schema: signInSchema,
    other: 'SignUp',
    otherLabel: 'New here? Create an account',
  },
  signUp: { title: 'Create account', schema: signUpSchema, other: 'SignIn', otherLabel: 'I have an account' },
} as const;

export function CredentialsForm({ way }: { way: keyof typeof WAYS }): ReactElement {
  const { title, schema, other, otherLabel } = WAYS[way];
  const enter = useEnter();
  const navigation = useNavigation();
  const { run, busy, failure } = useTask();
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });

  const submit = handleSubmit((credentials) => run(() => enter(way, credentials)));

  return (
    <Screen
      title={title}
      news={failure && { tone: 'danger', message: failure.message }}
      footer={<Button label={title} busy={busy} onPress={submit} />}
    >
      <EmailField
        control={control}
        name="email"
        hint={way === 'signUp' ? 'Your receipts go to this address.' : undefined}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        hint={way === 'signUp' ? `At least ${PASSWORD_MIN_LENGTH} characters.` : undefined}
        autoComplete={way === 'signUp' ? 'new-password' : 'current-password'}
        onSubmitEditing={() => void submit()}
      />
      {way === 'signIn' && (
        <Button
          variant="quiet"
          label="Forgot your password?"
          onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
        />
      )}
      <Button
        variant="quiet"
        label={otherLabel}
        onPress={() => navigation.dispatch(StackActions.replace(other))}
      />
    </Screen>
  );
}
