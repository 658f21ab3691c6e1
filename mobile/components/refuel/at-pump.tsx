import { formatEuros, NOZZLE_DEADLINE_MS } from '@petrol/contract';
import type { ReactElement } from 'react';
import { useNow } from '@/hooks/use-now';
import { stageOf } from '@/rules/refuel-stage';
import { litresWords } from '@/rules/refuel-words';
import type { Followed } from '@/store/slices/refuels';
import { Card } from '../card';
import { IconRow } from '../rows';
import { Gauge, PumpDisplay } from './pump-display';

const formatClock = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

function Display({ session, receivedAtMs }: Followed): ReactElement {
  const { status, prepayCents, amountCents, litres } = session;
  const sinceReplyS = Math.max(0, Math.floor((useNow(500) - receivedAtMs) / 1000));
  const place = { pump: session.pumpNumber, stationName: session.stationName };
  const limit = `Limit ${formatEuros(prepayCents)}`;

  if (stageOf(session) === 'READY' && session.secondsLeft !== null) {
    const seconds = Math.max(0, session.secondsLeft - sinceReplyS);
    return (
      <PumpDisplay {...place} label="Start within" figure={formatClock(seconds)} note={limit}>
        <Gauge label="Time left" share={(seconds * 1000) / NOZZLE_DEADLINE_MS} />
      </PumpDisplay>
    );
  }
  if (amountCents === null || litres === null) {
    return (
      <PumpDisplay
        {...place}
        label={stageOf(session) === 'CANCELLING' ? 'Held' : 'Fuel up to'}
        figure={formatEuros(prepayCents)}
        locked={status !== 'FUELLING'}
      />
    );
  }
  return (
    <PumpDisplay
      {...place}
      label={status === 'FINISHED' ? 'Total' : 'So far'}
      figure={formatEuros(amountCents)}
      detail={litresWords(litres)}
      note={limit}
    >
      <Gauge label="Share of your limit" share={amountCents / prepayCents} />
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
