import { zodResolver } from '@hookform/resolvers/zod';
import { feedbackRequestSchema } from '@petrol/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { FormField } from '@/components/field';
import { Screen } from '@/components/screen';
import { EmptyState, SignInPrompt } from '@/components/states';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useTask } from '@/hooks/use-task';
import { useGoBack } from '@/navigation/moves';
import { useSendFeedbackMutation } from '@/store/api/feedback';
import { useDriver } from '@/store/hooks';

export function FeedbackScreen(): ReactElement {
  const goBack = useGoBack();
  const signedIn = useDriver() !== null;
  const [sendFeedback, { isSuccess }] = useSendFeedbackMutation();
  const { run, busy, failure } = useTask();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(feedbackRequestSchema),
    defaultValues: { text: '' },
  });
  useLeaveGuard(formState.isDirty && signedIn && !isSuccess);
  const send = handleSubmit((feedback) => run(() => sendFeedback(feedback).unwrap()));

  if (!signedIn || isSuccess) {
    return (
      <Screen title="Feedback">
        {signedIn ? (
          <EmptyState
            icon="checkmark"
            tone="success"
            title="Thank you"
            message="Your feedback has been sent."
            action={{ label: 'Done', onPress: goBack }}
          />
        ) : (
          <SignInPrompt message="Sign in to send feedback." />
        )}
      </Screen>
    );
  }
  return (
    <Screen title="Feedback" footer={<Button label="Send" busy={busy} onPress={send} />}>
      <FormField
        control={control}
        name="text"
        label="Your feedback"
        hint="What went wrong, or what could be better?"
        multiline
      />
      {failure && <Banner tone="danger" message={failure.message} />}
    </Screen>
  );
}
