import { Button } from '@/components/button';
import { useAsk } from '@/components/prompts';
import { Sheet } from '@/components/sheet';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export function useConfirm(): (question: Question) => Promise<boolean> {
  const ask = useAsk();
  return ({ title, message, confirmLabel, cancelLabel = 'Cancel', destructive }) =>
    ask<boolean>((answer) => (
      <Sheet title={title} message={message} onClose={() => answer(false)}>
        <Button
          variant={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => answer(true)}
        />
        <Button variant="quiet" label={cancelLabel} onPress={() => answer(false)} />
      </Sheet>
    ));
}
