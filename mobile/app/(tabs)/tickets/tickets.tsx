import type { Ticket } from '@petrol/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/app-text';
import { CardButton, CardList } from '@/components/card-list';
import { IconDisc } from '@/components/icon';
import { layout } from '@/components/layout';
import { EmptyState } from '@/components/states';
import { StoredListScreen, useWhileInView } from '@/components/stored-list-screen';
import { TicketStatusTag } from '@/components/tickets/ticket-status';
import { useNow } from '@/hooks/use-now';
import { formatDate } from '@/rules/german-time';
import { isUsable, sortTickets } from '@/rules/tickets';
import { useListTicketsQuery } from '@/store/api/tickets';
import { useAppSelector } from '@/store/hooks';

function TicketRow({ ticket, nowMs }: { ticket: Ticket; nowMs: number }): ReactElement {
  const navigation = useNavigation();
  const usable = isUsable(ticket, nowMs);
  return (
    <CardButton faded={!usable} onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}>
      <View style={layout.row}>
        <IconDisc name={usable ? 'qr-code' : 'qr-code-outline'} tone={usable ? 'accent' : 'neutral'} />
        <View style={layout.words}>
          <View style={layout.flow}>
            <AppText variant="strong" colour={usable ? 'text' : 'muted'}>
              {ticket.programmeName}
            </AppText>
            <TicketStatusTag ticket={ticket} nowMs={nowMs} />
          </View>
          <AppText variant="small" colour="muted">
            {ticket.stationName}
          </AppText>
          <AppText variant="small" colour="muted">
            {usable ? `Until ${formatDate(ticket.expiresAt)}` : `Bought ${formatDate(ticket.purchasedAt)}`}
          </AppText>
        </View>
      </View>
    </CardButton>
  );
}

export function TicketsScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useListTicketsQuery(undefined, useWhileInView());
  const tickets = useAppSelector((state) => state.tickets.list);
  const nowMs = useNow(10_000);
  return (
    <StoredListScreen
      title="My tickets"
      guestMessage="Sign in to buy car wash tickets and keep them here."
      offlineMessage="Your ticket codes still work."
      stored={tickets !== null}
      query={query}
    >
      <CardList
        items={sortTickets(tickets ?? [], nowMs)}
        keyExtractor={({ id }) => id}
        render={(ticket) => <TicketRow ticket={ticket} nowMs={nowMs} />}
        empty={
          <EmptyState
            icon="ticket-outline"
            title="No wash tickets yet"
            message="Open a station that has a car wash and tap Buy wash."
            action={{
              label: 'Find a station',
              onPress: () => navigation.navigate('Tabs', { screen: 'Map' }),
            }}
          />
        }
      />
    </StoredListScreen>
  );
}
