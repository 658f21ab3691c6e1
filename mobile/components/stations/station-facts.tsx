import { FUEL_NAMES, FUELS, type Station } from '@petrol/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '@/hooks/use-now';
import { summariseHours } from '@/rules/opening-hours';
import { formatAge, formatPrice, priceOf } from '@/rules/stations';
import { AppText } from '../app-text';
import { Card } from '../card';
import { CardTitle } from '../card-title';
import { layout } from '../layout';
import { DetailRow, FigureRow } from '../rows';
import { StaleTag } from './station-tags';

export function PricesCard({ station }: { station: Station }): ReactElement {
  const nowMs = useNow(30_000);
  return (
    <Card>
      <CardTitle title="Prices per litre" />
      {FUELS.map((fuel) => {
        const price = priceOf(station, fuel);
        return (
          <View key={fuel} accessible>
            <FigureRow
              figure={
                <AppText variant={price ? 'headline' : 'small'} colour={price ? 'text' : 'muted'}>
                  {formatPrice(price)}
                </AppText>
              }
            >
              <AppText variant="strong">{FUEL_NAMES[fuel]}</AppText>
              {price && (
                <View style={layout.flow}>
                  <AppText variant="small" colour="muted">
                    {formatAge(price.updatedAt, nowMs)}
                  </AppText>
                  <StaleTag price={price} nowMs={nowMs} />
                </View>
              )}
            </FigureRow>
          </View>
        );
      })}
    </Card>
  );
}

export function ServicesCard({ station }: { station: Station }): ReactElement {
  return (
    <Card>
      <CardTitle title="At this station" />
      <DetailRow label="Pumps" value={station.pumpCount?.toString() ?? 'Not known'} />
      <DetailRow label="Pay in the app" value={station.acceptsAppPayment ? 'Yes' : 'No, pay at the till'} />
      <DetailRow label="Car wash" value={station.hasWash ? 'Yes' : 'No'} />
    </Card>
  );
}

export function HoursCard({ station: { openingHours } }: { station: Station }): ReactElement {
  return (
    <Card>
      <CardTitle title="Opening hours, German time" />
      {openingHours.length === 0 ? (
        <AppText variant="small">The station has not given its hours.</AppText>
      ) : (
        summariseHours(openingHours).map(({ days, hours }) => (
          <DetailRow key={days} label={days} value={hours} />
        ))
      )}
    </Card>
  );
}
