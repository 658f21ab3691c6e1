import type { Station } from '@petrol/contract';
import type { ReactElement } from 'react';
import { useStation } from '@/hooks/use-stations';
import { Screen } from '../screen';
import { ErrorState, LoadingState } from '../states';

interface Props {
  stationId: string;
  title: string;
  children: (station: Station) => ReactElement;
}

export function WithStation({ stationId, title, children }: Props): ReactElement {
  const { station, error, retry } = useStation(stationId);
  if (station) return children(station);
  return (
    <Screen title={title}>{error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />}</Screen>
  );
}
