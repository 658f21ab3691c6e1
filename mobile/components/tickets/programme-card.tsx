import { counted, formatEuros, type PaymentMethod, type Ticket, type WashProgramme } from '@petrol/contract';
import type { ReactElement } from 'react';
import { usePayment } from '@/hooks/use-payment';
import { useBuyTicketMutation } from '@/store/api/tickets';
import { AppText } from '../app-text';
import { Banner } from '../banner';
import { Button } from '../button';
import { Card } from '../card';
import { FigureRow } from '../rows';

interface Props {
  programme: WashProgramme;
  /** Without one, the programme cannot be bought. */
  method: PaymentMethod | undefined;
  onBought: (ticket: Ticket) => void;
}

export function ProgrammeCard({ programme, method, onBought }: Props): ReactElement {
  const { id, name, priceCents, validityDays } = programme;
  const [buyTicket] = useBuyTicketMutation();
  const { pay, busy, failure, unanswered } = usePayment(`wash:${id}`);

  async function buy(): Promise<void> {
    if (!method) return;
    const ticket = await pay({
      kind: 'WASH',
      amountCents: priceCents,
      method,
      reason: `Pay ${formatEuros(priceCents)} for ${name}`,
      send: ({ key, funding }) => buyTicket({ programmeId: id, ...funding, key }).unwrap(),
    });
    if (ticket) onBought(ticket);
  }

  return (
    <Card>
      <FigureRow figure={<AppText variant="headline">{formatEuros(priceCents)}</AppText>}>
        <AppText role="heading" aria-level={2} variant="title">
          {name}
        </AppText>
        <AppText variant="small" colour="muted">
          Valid for {counted(validityDays, 'day')}
        </AppText>
      </FigureRow>
      {unanswered ? (
        <Banner
          tone="warning"
          title="Your payment has no answer yet"
          message="Do not pay again. If it went through, the ticket appears under Tickets. Checking never charges twice."
        />
      ) : (
        failure && <Banner tone="danger" title="No ticket was bought" message={failure.message} />
      )}
      <Button
        label={unanswered ? 'Check the payment' : `Buy ${name}`}
        disabled={!method}
        busy={busy}
        onPress={buy}
      />
    </Card>
  );
}
