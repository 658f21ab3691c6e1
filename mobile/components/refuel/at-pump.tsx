import { formatEuros, formatLitres, NOZZLE_DEADLINE_MS } from '@petrol/contract';
import type { ReactElement } from 'react';
import { useNow } from '@/hooks/use-now';
import { stageOf } from '@/rules/refuel-stage';
import type { Followed } from '@/store/slices/refuels';
import { Card } from '../card';
import { IconRow } from '../rows';
import { Gauge, PumpDisplay } from './pump-display';

const formatClock = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

function Display({ session, receivedAtMs }: Followed): ReactElement {
  const { prepayCents, amountCents, litres } = session;
  const sinceReplyS = Math.max(0, Math.floor((useNow(500) - receivedAtMs) / 1000));
  const place = { pump: session.pumpNumber, stationName: session.stationName };
  const limit = `Limit ${formatEuros(prepayCents)}`;

  if (stageOf(session) === 'READY' && session.secondsLeft !== null) {
    const seconds = Math.max(0, session.secondsLeft - sinceReplyS);
    return (
      <PumpDisplay {...place} label="Time left" figure={formatClock(seconds)}>
        <Gauge
          label="Time left"
          value={seconds * 1000}
          max={NOZZLE_DEADLINE_MS}
          from="to lift the nozzle"
          to={limit}
        />
      </PumpDisplay>
    );
  }
  if (amountCents === null || litres === null) {
    return <PumpDisplay {...place} label="Fuel up to" figure={formatEuros(prepayCents)} />;
  }
  return (
    <PumpDisplay
      {...place}
      label={session.status === 'FINISHED' ? 'Total' : 'So far'}
      figure={formatEuros(amountCents)}
    >
      <Gauge
        label="Share of your limit"
        value={amountCents}
        max={prepayCents}
        from={formatLitres(litres)}
        to={limit}
      />
    </PumpDisplay>
  );
}

/** A refuel from the hold until the sale is paid. */
export function AtPump({ refuel }: { refuel: Followed }): ReactElement {
  const { status, cancelRequested, amountCents } = refuel.session;
  const figuresMissing = status === 'FUELLING' && amountCents === null;
  return (
    <>
      <Display {...refuel} />
      {status !== 'FINISHED' && (status === 'FUELLING' || !cancelRequested) && (
        <Card>
          <IconRow
            icon="car-outline"
            title="Your phone can stay in the car"
            detail={`${figuresMissing ? 'Litres and euros are on the pump’s display. It' : 'The pump'} stops at your limit, and payment finishes by itself.`}
          />
        </Card>
      )}
    </>
  );
}
