import { formatEuros, type Session } from '@petrol/contract';
import type { ReactElement } from 'react';
import { useMethodChoice } from '@/hooks/use-method-choice';
import { usePayment } from '@/hooks/use-payment';
import { stageOf } from '@/rules/refuel-stage';
import { refusalWords } from '@/rules/refusal-words';
import { usePaySaleMutation } from '@/store/api/sessions';
import { Button } from '../button';
import { MethodPicker } from '../method-picker';
import { MoneyCard } from './money-card';
import { RefuelFrame } from './refuel-frame';

export function UnpaidSale({
  session,
  reconnecting,
}: {
  session: Session;
  reconnecting: boolean;
}): ReactElement {
  const [paySale] = usePaySaleMutation();
  const { pay, busy, failure, unanswered } = usePayment(`sale:${session.id}`);
  const methodChoice = useMethodChoice();
  const { method } = methodChoice;
  const pending = stageOf(session) === 'PAYING';
  const due = formatEuros(session.dueCents);

  function payNow(): void {
    if (!method) return;
    void pay({
      kind: 'FUEL',
      amountCents: session.dueCents,
      method,
      reason: `Pay ${due} for pump ${session.pumpNumber}`,
      send: ({ key, funding }) => paySale({ id: session.id, key, ...funding }).unwrap(),
    });
  }

  return (
    <RefuelFrame
      session={session}
      reconnecting={reconnecting}
      news={failure && !pending ? refusalWords(failure) : null}
      footer={
        !pending && (
          <Button
            label={unanswered ? 'Try that payment again' : `Pay ${due}`}
            busy={busy}
            disabled={!method || reconnecting}
            onPress={payNow}
          />
        )
      }
    >
      {!pending && <MethodPicker {...methodChoice} disabled={busy || unanswered !== undefined} />}
      <MoneyCard session={session} />
    </RefuelFrame>
  );
}
