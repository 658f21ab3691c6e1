import { formatEuros, METHOD_NAMES, type Station } from '@petrol/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/app-text';
import type { News } from '@/components/banner';
import { Button } from '@/components/button';
import { MethodPicker } from '@/components/method-picker';
import { AmountPicker } from '@/components/refuel/amount-picker';
import { PumpDisplay } from '@/components/refuel/pump-display';
import { RefuelSteps } from '@/components/refuel/refuel-steps';
import { WaysOut } from '@/components/refuel/ways-out';
import { WithStation } from '@/components/refuel/with-station';
import { Screen } from '@/components/screen';
import { useFuel } from '@/hooks/use-fuel';
import { useHold } from '@/hooks/use-hold';
import { useMethodChoice } from '@/hooks/use-method-choice';
import { useRefuelGate } from '@/hooks/use-refuel-gate';
import type { ScreenProps } from '@/navigation/routes';
import { estimateWords, formatWholeEuros, parsePrepay } from '@/rules/prepay-amount';
import { refusalWords } from '@/rules/refusal-words';
import { priceOf } from '@/rules/stations';
import { useAppSelector } from '@/store/hooks';

const TITLE = 'Set your limit';
const FIRST_PREPAY_CENTS = 6000;
const CHECKING: News = {
  tone: 'warning',
  icon: 'sync-outline',
  title: 'Checking your hold',
  message: 'The reply did not arrive. We are reconnecting to find out, and nothing will be held twice.',
};

function Prepay({ station, pump }: { station: Station; pump: number }): ReactElement {
  const navigation = useNavigation();
  const gate = useRefuelGate(station);
  const { place, busy, checking, refusal } = useHold();
  const methodChoice = useMethodChoice();
  const fuel = useFuel();
  const lastCents = useAppSelector(({ refuels }) => refuels.lastChoice?.prepayCents ?? FIRST_PREPAY_CENTS);
  const [amountText, setAmountText] = useState(String(lastCents / 100));

  const { method } = methodChoice;
  const { cents } = parsePrepay(amountText);
  const price = priceOf(station, fuel) ?? station.prices[0];
  // While a hold is being placed, the pump and the driver look taken because of that very hold.
  const waiting = busy || checking;
  const obstacle = waiting ? null : gate.obstacle;
  const pumpTaken =
    !waiting && gate.pumps?.some(({ number, status }) => number === pump && status === 'FREE') === false;

  function confirm(): void {
    if (cents && method && gate.position)
      void place({ stationId: station.id, pump, prepayCents: cents }, method, gate.position);
  }

  function news(): News | null {
    if (checking) return CHECKING;
    if (obstacle) return obstacle;
    if (refusal) return refusalWords(refusal);
    if (!pumpTaken) return null;
    return {
      tone: 'warning',
      title: `Pump ${pump} is not free`,
      message: 'Wait here until it is, or choose another pump.',
    };
  }

  function footer(): ReactElement {
    if (obstacle && gate.waysOut.length > 0) return <WaysOut actions={gate.waysOut} />;
    if (pumpTaken) {
      return (
        <Button
          label="Choose another pump"
          onPress={() => navigation.dispatch(StackActions.popTo('PickPump', { stationId: station.id }))}
        />
      );
    }
    return (
      <>
        {cents && method ? (
          <AppText variant="smallStrong" centred maxFontSizeMultiplier={1.3}>
            Hold {formatEuros(cents)} on {METHOD_NAMES[method.type]}
          </AppText>
        ) : null}
        <Button
          label={waiting ? 'Confirming…' : `Confirm pump ${pump}`}
          busy={waiting}
          disabled={!waiting && (!cents || obstacle !== null)}
          onPress={confirm}
        />
      </>
    );
  }

  return (
    <Screen title={TITLE} pinned={<RefuelSteps current="Amount" />} news={news()} footer={footer()}>
      <PumpDisplay
        pump={pump}
        stationName={station.name}
        label="Fuel up to"
        figure={cents ? formatWholeEuros(cents) : '€ –'}
        note={cents && price ? estimateWords(cents, price) : undefined}
      />
      <AppText variant="small" colour="muted" centred>
        This is a hold: only what you fuel is charged.
      </AppText>
      <AmountPicker text={amountText} onChange={setAmountText} disabled={waiting} />
      <MethodPicker {...methodChoice} disabled={waiting} />
    </Screen>
  );
}

export function PrepayScreen({ route }: ScreenProps<'Prepay'>): ReactElement {
  return (
    <WithStation stationId={route.params.stationId} title={TITLE}>
      {(station) => <Prepay station={station} pump={route.params.pump} />}
    </WithStation>
  );
}
