import { distanceM, REFUEL_RADIUS_M } from '@petrol/contract';
import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePosition } from '@/hooks/use-position';
import { needsDriver, stageOf } from '@/rules/refuel-stage';
import { formatDistance, roughly } from '@/rules/stations';
import { useListStationsQuery } from '@/store/api/stations';
import { useAppSelector } from '@/store/hooks';
import { selectRefuels, selectUnansweredChoice } from '@/store/slices/refuels';
import { SPACE } from '@/theme';
import { ActionBar } from './action-bar';

const MOST_OFFERS = 3;
/** Steps of about 100 m. */
const DEGREE_PLACES = 3;

/** "Refuel here" for the station that the driver stands at, or for each of them, nearest first. */
export function RefuelOffer(): ReactElement | null {
  const navigation = useNavigation();
  const { status, position } = usePosition();
  const here = status === 'PRECISE' ? position : null;
  const { data: nearby = [] } = useListStationsQuery(
    here ? { ...roughly(here, DEGREE_PLACES), limit: 10 } : skipToken,
  );
  const occupied = useAppSelector(
    (state) =>
      selectUnansweredChoice(state) !== null ||
      selectRefuels(state).some(({ session }) => needsDriver(stageOf(session))),
  );
  if (!here || occupied) return null;

  const offers = nearby
    .map((station) => ({ station, metres: distanceM(here, station) }))
    .filter(({ station, metres }) => station.acceptsAppPayment && metres <= REFUEL_RADIUS_M)
    .sort((a, b) => a.metres - b.metres)
    .slice(0, MOST_OFFERS);
  if (offers.length === 0) return null;
  const isChoice = offers.length > 1;
  return (
    <View style={{ gap: SPACE.s }}>
      {offers.map(({ station, metres }) => (
        <ActionBar
          key={station.id}
          tone="accent"
          icon="water"
          title={isChoice ? `Refuel at ${station.name}` : 'Refuel here'}
          detail={isChoice ? `${station.street} · ${formatDistance(metres)}` : station.name}
          onPress={() => navigation.navigate('PickPump', { stationId: station.id })}
        />
      ))}
    </View>
  );
}
