import {
  distanceM,
  type Position,
  type Station,
  STATIONS_DEFAULT_LIMIT,
  type StationSort,
} from '@petrol/contract';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFuel } from '@/hooks/use-fuel';
import { useNow } from '@/hooks/use-now';
import type { StationBrowser } from '@/hooks/use-station-browser';
import {
  brandOf,
  formatAge,
  formatDistance,
  formatPrice,
  priceOf,
  sortMatches,
  sortStations,
} from '@/rules/stations';
import { SPACE } from '@/theme';
import { AppText } from '../app-text';
import { CardButton, CardList } from '../card-list';
import { Chip } from '../chip';
import { layout } from '../layout';
import { FigureRow } from '../rows';
import { EmptyState, LoadingState } from '../states';
import { OpenTag, StaleTag } from './station-tags';

interface RowProps {
  station: Station;
  driver: Position | null;
  offline: boolean;
  nowMs: number;
  onPress: () => void;
}

function StationRow({ station, driver, offline, nowMs, onPress }: RowProps): ReactElement {
  const price = priceOf(station, useFuel());
  return (
    <CardButton onPress={onPress}>
      <FigureRow
        figure={
          <AppText variant={price ? 'title' : 'small'} colour={price ? 'text' : 'muted'}>
            {formatPrice(price)}
          </AppText>
        }
      >
        <AppText variant="label" colour="muted">
          {brandOf(station)}
        </AppText>
        <AppText variant="strong">{station.name}</AppText>
      </FigureRow>
      <View style={layout.flow}>
        <OpenTag station={station} offline={offline} />
        <AppText variant="small" colour="muted" style={styles.spare}>
          {driver ? formatDistance(distanceM(driver, station)) : station.city}
        </AppText>
        {price && <StaleTag price={price} nowMs={nowMs} />}
        {price && (
          <AppText variant="small" colour="muted">
            {formatAge(price.updatedAt, nowMs)}
          </AppText>
        )}
      </View>
    </CardButton>
  );
}

interface Props {
  browser: StationBrowser;
  covered: number;
  onOpen: (station: Station) => void;
}

/** A search's matches, or else the stations nearest to the middle of the map. */
export function StationList({ browser, covered, onOpen }: Props): ReactElement {
  const { stations, searched, fix, area, offline, loading } = browser;
  const fuel = useFuel();
  const nowMs = useNow(30_000);
  const [chosen, setChosen] = useState<StationSort>('distance');
  const sort = fix.position ? chosen : 'price';
  const from = fix.position ?? area.centre;
  const listed = searched
    ? sortMatches(stations, sort, fuel, from)
    : sortStations(stations.slice(0, STATIONS_DEFAULT_LIMIT), sort, fuel, from);
  return (
    <>
      <View role="radiogroup" aria-label="Sort by" style={[layout.flow, styles.sorts]}>
        <AppText aria-hidden variant="small" colour="muted" style={styles.spare}>
          Sort by
        </AppText>
        <Chip
          label="Near me"
          selected={sort === 'distance'}
          disabled={!fix.position}
          onPress={() => setChosen('distance')}
        />
        <Chip label="Price" selected={sort === 'price'} onPress={() => setChosen('price')} />
      </View>
      <CardList
        // A new order starts at its top.
        key={[sort, fuel, searched].join()}
        items={listed}
        keyExtractor={({ id }) => id}
        covered={covered}
        render={(station) => (
          <StationRow
            {...{ station, offline, nowMs }}
            driver={fix.position}
            onPress={() => onOpen(station)}
          />
        )}
        empty={
          loading && !searched ? (
            <LoadingState rows={4} height={96} />
          ) : (
            <EmptyState
              icon="search-outline"
              title="No stations to show"
              message="Search for a town, a postcode, a street or a brand."
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  spare: { flexGrow: 1 },
  sorts: { paddingHorizontal: SPACE.margin, paddingBottom: SPACE.s },
});
