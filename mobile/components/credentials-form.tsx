import { zodResolver } from '@hookform/resolvers/zod';
import { PASSWORD_MIN_LENGTH, signInSchema, signUpSchema } from '@petrol/contract';
import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTask } from '@/hooks/use-task';
import { leaveEntry } from '@/navigation/moves';
import { enter } from '@/store/account-actions';
import { useAppDispatch } from '@/store/hooks';
import { Button } from './button';
import { FormField } from './field';
import { PasswordField } from './password-field';
import { Screen } from './screen';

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
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { run, busy, failure } = useTask();
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });

  const submit = handleSubmit(async (credentials) => {
    const user = await run(() => dispatch(enter(way, credentials)));
    // A refuel that was left running may have reopened over this screen already.
    if (!user || !navigation.isFocused()) return;
    navigation.dispatch(user.defaultPaymentMethodId ? leaveEntry : CommonActions.navigate('PaymentSetup'));
  });

  return (
    <Screen
      title={title}
      news={failure && { tone: 'danger', message: failure.message }}
      footer={<Button label={title} busy={busy} onPress={submit} />}
    >
      <FormField
        control={control}
        name="email"
        label="E-mail"
        hint={way === 'signUp' ? 'Your receipts go to this address.' : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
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
