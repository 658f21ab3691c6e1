import type { Ticket } from '@petrol/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { CardTitle } from '@/components/card-title';
import { MethodPicker } from '@/components/method-picker';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen } from '@/components/screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/states';
import { ProgrammeCard } from '@/components/tickets/programme-card';
import { useMethodChoice } from '@/hooks/use-method-choice';
import { useOnline } from '@/hooks/use-online';
import { useStation } from '@/hooks/use-stations';
import type { ScreenProps } from '@/navigation/routes';
import { useListWashProgrammesQuery } from '@/store/api/stations';
import { useDriver } from '@/store/hooks';

export function WashShopScreen({ route: { params } }: ScreenProps<'WashShop'>): ReactElement {
  const navigation = useNavigation();
  const driver = useDriver();
  const online = useOnline();
  const choice = useMethodChoice();
  const { station } = useStation(params.stationId);
  const {
    data: programmes,
    error,
    refetch,
  } = useListWashProgrammesQuery(params.stationId, { refetchOnMountOrArgChange: true });
  const showTicket = ({ id }: Ticket): void =>
    navigation.dispatch(StackActions.replace('Ticket', { ticketId: id }));

  function content(): ReactElement {
    if (!programmes)
      return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState height={140} />;
    if (programmes.length === 0) {
      return (
        <EmptyState
          icon="water-outline"
          title="No washes here"
          message="This station sells no wash tickets. Try another one."
        />
      );
    }
    return (
      <>
        {station && (
          <AppText colour="muted" centred>
            Tickets work only at {station.name}.
          </AppText>
        )}
        {programmes.map((programme) => (
          <ProgrammeCard
            key={programme.id}
            programme={programme}
            method={online ? choice.method : undefined}
            onBought={showTicket}
          />
        ))}
        {choice.method && (
          <>
            <CardTitle title="Pay with" />
            <MethodPicker {...choice} />
          </>
        )}
      </>
    );
  }

  const missing = driver ? (
    !choice.method && (
      <Button label="Add a payment method" onPress={() => navigation.navigate('PaymentSetup')} />
    )
  ) : (
    <Button label="Sign in to buy" onPress={() => navigation.navigate('SignIn')} />
  );
  return (
    <Screen
      title="Wash shop"
      pinned={!online && <OfflineBanner message="Buying a wash needs a connection." />}
      footer={missing}
    >
      {content()}
    </Screen>
  );
}
