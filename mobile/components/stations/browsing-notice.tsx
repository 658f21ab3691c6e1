import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StationBrowser } from '@/hooks/use-station-browser';
import { locateAgain } from '@/services/position';
import { failureOf } from '@/store/api/failure';
import { Banner } from '../banner';
import { type Action, Button } from '../button';
import { OfflineBanner } from '../offline-banner';

function Retry({ message, onPress }: { message: string } & Pick<Action, 'onPress'>): ReactElement {
  return (
    <View>
      <Banner tone="warning" message={message} />
      <Button variant="quiet" icon="refresh" label="Try again" onPress={onPress} />
    </View>
  );
}

/** The one thing that most needs saying about the stations shown, if any. */
export function BrowsingNotice({ browser }: { browser: StationBrowser }): ReactElement | null {
  const { searching, searched, stations, offline, error, retry, fix } = browser;
  if (searching.failure)
    return <Banner tone="warning" message={`The search failed. ${searching.failure.message}`} />;
  if (offline) {
    return (
      <OfflineBanner
        message={
          stations.length > 0 ? 'These are the prices last seen.' : 'Stations show once you are back online.'
        }
      />
    );
  }
  if (searched) {
    return stations.length > 0 ? null : (
      <Banner icon="search" message={`No station matches “${searched}”. Try a town or a postcode.`} />
    );
  }
  if (error) return <Retry message={failureOf(error).message} onPress={retry} />;
  if (fix.status === 'DENIED' || fix.status === 'SWITCHED_OFF') {
    return (
      <Banner
        icon="location-outline"
        message="Location is off. Search for a town or postcode to find stations."
      />
    );
  }
  if (fix.status === 'NO_FIX' && !fix.position) {
    return <Retry message="Your position was not found. You can search for a place." onPress={locateAgain} />;
  }
  return null;
}
