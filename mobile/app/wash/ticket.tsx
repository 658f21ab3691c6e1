import { formatEuros, type Ticket, type TicketStatus, ticketStatusAt } from '@petrol/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { TicketCard } from '@/components/card';
import { DetailRow, FigureRow } from '@/components/rows';
import { Screen } from '@/components/screen';
import { EmptyState, ErrorState, LoadingState, SignInPrompt } from '@/components/states';
import { TicketCodes } from '@/components/tickets/ticket-codes';
import { TicketStatusTag } from '@/components/tickets/ticket-status';
import { useNow } from '@/hooks/use-now';
import type { ScreenProps } from '@/navigation/routes';
import { formatDateTime } from '@/rules/german-time';
import { useListTicketsQuery } from '@/store/api/tickets';
import { useAppSelector, useDriver } from '@/store/hooks';

const REDEMPTION_POLL_MS = 3000;

const ADVICE: Record<TicketStatus, string> = {
  ACTIVE: 'Scan or type the code at this station’s car wash. It works once, also offline.',
  REDEEMED: 'This ticket has been used.',
  EXPIRED: 'This ticket has expired and no longer works.',
  REFUNDED: 'This ticket was refunded and no longer works.',
};

function WashTicket({ ticket }: { ticket: Ticket }): ReactElement {
  const navigation = useNavigation();
  const nowMs = useNow(10_000);
  const status = ticketStatusAt(ticket, nowMs);
  const head = (
    <FigureRow figure={<TicketStatusTag ticket={ticket} nowMs={nowMs} />}>
      <AppText role="heading" aria-level={2} variant="title">
        {ticket.programmeName}
      </AppText>
      <AppText variant="small" colour="muted">
        {ticket.stationName}
      </AppText>
    </FigureRow>
  );
  return (
    <>
      <TicketCard head={head}>
        <TicketCodes ticket={ticket} usable={status === 'ACTIVE'} />
        <AppText aria-live="polite" variant="small" colour="muted" centred>
          {ADVICE[status]}
        </AppText>
        <DetailRow label="Valid until" value={formatDateTime(ticket.expiresAt)} />
        <DetailRow label="Bought" value={formatDateTime(ticket.purchasedAt)} />
        {ticket.redeemedAt && <DetailRow label="Used" value={formatDateTime(ticket.redeemedAt)} />}
        <DetailRow label="Price" value={formatEuros(ticket.priceCents)} />
      </TicketCard>
      <Button
        variant="secondary"
        icon="receipt-outline"
        label="Show receipt"
        onPress={() => navigation.navigate('Receipt', { receiptId: ticket.receiptId })}
      />
    </>
  );
}

export function TicketScreen({ route: { params } }: ScreenProps<'Ticket'>): ReactElement {
  const driver = useDriver();
  const inView = useIsFocused();
  const ticket = useAppSelector((state) => state.tickets.list?.find(({ id }) => id === params.ticketId));
  const { error, isFetching, refetch } = useListTicketsQuery(undefined, {
    skip: !driver,
    pollingInterval: inView && ticket?.status === 'ACTIVE' ? REDEMPTION_POLL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  function content(): ReactElement {
    if (!driver) return <SignInPrompt message="Sign in to see this ticket." />;
    if (ticket) return <WashTicket ticket={ticket} />;
    if (isFetching) return <LoadingState rows={1} height={420} />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <EmptyState
        icon="ticket-outline"
        title="Ticket not found"
        message="Go back to see the tickets of this account."
      />
    );
  }
  return <Screen title="Wash ticket">{content()}</Screen>;
}
