import { zodResolver } from '@hookform/resolvers/zod';
import { PASSWORD_MIN_LENGTH, resetConfirmSchema, resetRequestSchema } from '@petrol/contract';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { EmailField } from '@/components/email-field';
import { FormField } from '@/components/field';
import { PasswordField } from '@/components/password-field';
import { Screen } from '@/components/screen';
import { useEnter } from '@/hooks/use-enter';
import { useTask } from '@/hooks/use-task';
import type { ScreenProps } from '@/navigation/routes';
import { useConfirmResetMutation, useRequestResetMutation } from '@/store/api/account';

const TITLE = 'Reset password';

function AskForCode({ email, onSent }: { email: string; onSent: (email: string) => void }): ReactElement {
  const [requestReset] = useRequestResetMutation();
  const { run, busy, failure } = useTask();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email },
  });
  const submit = handleSubmit((request) =>
    run(async () => {
      await requestReset(request).unwrap();
      onSent(request.email);
    }),
  );
  return (
    <Screen
      title={TITLE}
      news={failure && { tone: 'danger', message: failure.message }}
      footer={<Button label="Send code" busy={busy} onPress={submit} />}
    >
      <AppText colour="muted">We e-mail you a code with which you can set a new password.</AppText>
      <EmailField control={control} name="email" returnKeyType="send" onSubmitEditing={() => void submit()} />
    </Screen>
  );
}

function SetNewPassword({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const [confirmReset, { isSuccess }] = useConfirmResetMutation();
  const enterAs = useEnter();
  const { run, busy, failure } = useTask();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(resetConfirmSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const submit = handleSubmit((reset) =>
    run(async () => {
      // The code works once, so a sign-in that failed after it is tried again alone.
      if (!isSuccess) await confirmReset(reset).unwrap();
      await enterAs('signIn', { email, password: reset.password });
    }),
  );
  const codeError = failure?.fields?.code;
  return (
    <Screen
      title={TITLE}
      onBack={onBack}
      news={failure && !codeError ? { tone: 'danger', message: failure.message } : null}
      footer={<Button label="Set new password" busy={busy} onPress={submit} />}
    >
      <AppText colour="muted">
        If {email} has an account, a code is on its way. A new password signs out every other device.
      </AppText>
      <FormField
        control={control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
        {...(codeError && { error: codeError })}
      />
      <PasswordField
        control={control}
        name="password"
        label="New password"
        hint={`At least ${PASSWORD_MIN_LENGTH} characters.`}
        autoComplete="new-password"
        onSubmitEditing={() => void submit()}
      />
      <Button variant="quiet" label="Ask for a new code" onPress={onBack} />
    </Screen>
  );
}

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const [{ email, sent }, setStep] = useState({ email: route.params?.email ?? '', sent: false });
  return sent ? (
    <SetNewPassword email={email} onBack={() => setStep({ email, sent: false })} />
  ) : (
    <AskForCode email={email} onSent={(to) => setStep({ email: to, sent: true })} />
  );
}
