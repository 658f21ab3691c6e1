import { distanceM, type Station } from '@petrol/contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { layout } from '@/components/layout';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen } from '@/components/screen';
import { ErrorState, LoadingState } from '@/components/states';
import { HoursCard, PricesCard, ServicesCard } from '@/components/stations/station-facts';
import { OpenTag } from '@/components/stations/station-tags';
import { usePosition } from '@/hooks/use-position';
import { useStation } from '@/hooks/use-stations';
import type { ScreenProps } from '@/navigation/routes';
import { addressOf, brandOf, formatDistance } from '@/rules/stations';
import { startGuidance } from '@/services/guidance';
import { SPACE } from '@/theme';

function Actions({ station, offline }: { station: Station; offline: boolean }): ReactElement {
  const navigation = useNavigation();
  const [noMapsApp, setNoMapsApp] = useState(false);
  const params = { stationId: station.id };
  const cannotPay = offline || !station.acceptsAppPayment;
  return (
    <>
      {noMapsApp && (
        <Banner tone="warning" message="No maps app could be opened. Install one and try again." />
      )}
      <View style={layout.flow}>
        <View style={styles.half}>
          <Button
            variant="secondary"
            label="Navigate"
            onPress={() => void startGuidance(station).catch(() => setNoMapsApp(true))}
          />
        </View>
        <View style={styles.half}>
          <Button
            variant="secondary"
            label="Buy wash"
            disabled={cannotPay || !station.hasWash}
            onPress={() => navigation.navigate('WashShop', params)}
          />
        </View>
      </View>
      <Button label="Refuel" disabled={cannotPay} onPress={() => navigation.navigate('PickPump', params)} />
    </>
  );
}

export function StationScreen({ route }: ScreenProps<'Station'>): ReactElement {
  const { station, offline, error, retry } = useStation(route.params.stationId);
  const { position } = usePosition();
  if (!station) {
    return (
      <Screen title="Station">
        {error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState height={140} />}
      </Screen>
    );
  }
  return (
    <Screen title="Station" footer={<Actions station={station} offline={offline} />}>
      {offline && <OfflineBanner message="Refuelling and buying a wash need a connection." />}
      {!station.acceptsAppPayment && (
        <Banner message="This station does not take payment in the app. Pay at the till." />
      )}
      <Card style={styles.head}>
        <AppText variant="label" colour="muted">
          {brandOf(station)}
        </AppText>
        <AppText role="heading" aria-level={2} variant="headline">
          {station.name}
        </AppText>
        <AppText variant="small" colour="muted">
          {addressOf(station)}
        </AppText>
        <View style={[layout.flow, styles.status]}>
          <OpenTag station={station} offline={offline} />
          {position && <AppText variant="small">{formatDistance(distanceM(position, station))} away</AppText>}
        </View>
      </Card>
      <PricesCard station={station} />
      <ServicesCard station={station} />
      <HoursCard station={station} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1 },
  head: { gap: SPACE.xs },
  status: { marginTop: SPACE.xs },
});
