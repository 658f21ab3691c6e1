import type { Station } from '@petrol/contract';
import type { ReactElement } from 'react';
import { useGetStationQuery } from '@/store/api/stations';
import { Screen } from '../screen';
import { ErrorState, LoadingState } from '../states';

interface Props {
  stationId: string;
  title: string;
  children: (station: Station) => ReactElement;
}

export function WithStation({ stationId, title, children }: Props): ReactElement {
  const { currentData: station, error, refetch } = useGetStationQuery(stationId);
  if (station) return children(station);
  return (
    <Screen title={title}>{error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}</Screen>
  );
}
