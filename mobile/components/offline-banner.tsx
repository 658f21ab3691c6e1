import type { ReactElement } from 'react';
import { Banner } from './banner';

export function OfflineBanner({ message }: { message: string }): ReactElement {
  return <Banner tone="warning" icon="cloud-offline-outline" message={`You are offline. ${message}`} />;
}
