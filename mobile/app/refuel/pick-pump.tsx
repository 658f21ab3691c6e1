import type { Station } from '@petrol/contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { PumpGrid } from '@/components/refuel/pump-grid';
import { RefuelSteps } from '@/components/refuel/refuel-steps';
import { WaysOut } from '@/components/refuel/ways-out';
import { WithStation } from '@/components/refuel/with-station';
import { IconRow } from '@/components/rows';
import { Screen } from '@/components/screen';
import { LoadingState } from '@/components/states';
import { useRefuelGate } from '@/hooks/use-refuel-gate';
import type { ScreenProps } from '@/navigation/routes';
import { addressOf } from '@/rules/stations';

const TITLE = 'Choose your pump';

function PickPump({ station }: { station: Station }): ReactElement {
  const navigation = useNavigation();
  const { pumps, obstacle, waysOut } = useRefuelGate(station);
  const [chosen, setChosen] = useState<number | null>(null);

  function choose(pump: number): void {
    setChosen(pump);
    navigation.navigate('Prepay', { stationId: station.id, pump });
  }

  const hint = pumps?.every(({ status }) => status !== 'FREE')
    ? 'No pump is free for the app just now. This list keeps itself up to date.'
    : 'Tap the number that is on your pump.';
  return (
    <Screen
      title={TITLE}
      pinned={<RefuelSteps current="Pump" />}
      footer={waysOut.length > 0 && <WaysOut actions={waysOut} />}
    >
      <Card>
        <IconRow icon="location" tone="accent" title={station.name} detail={addressOf(station)} />
      </Card>
      {obstacle ? <Banner {...obstacle} /> : <AppText colour="muted">{hint}</AppText>}
      {pumps || obstacle ? (
        <PumpGrid
          pumps={pumps}
          pumpCount={station.pumpCount ?? 0}
          enabled={!obstacle}
          chosen={chosen}
          onChoose={choose}
        />
      ) : (
        <LoadingState rows={2} height={112} />
      )}
    </Screen>
  );
}

export function PickPumpScreen({ route }: ScreenProps<'PickPump'>): ReactElement {
  return (
    <WithStation stationId={route.params.stationId} title={TITLE}>
      {(station) => <PickPump station={station} />}
    </WithStation>
  );
}
