import { type EndReason, formatEuros, formatLitres, METHOD_NAMES, type Session } from '@petrol/contract';
import type { IconName } from '@/components/icon';
import type { Tone } from '@/theme';
import { stageOf } from './refuel-stage';

export interface Words {
  tone: Tone;
  icon: IconName;
  title: string;
  /** What happened, and what to do next. */
  message: string;
}

/** Spelt out, since a lone "l" reads like a 1. */
export const litresWords = (litres: number): string => formatLitres(litres).replace(/l$/, 'litres');

const say = (tone: Tone, icon: IconName, title: string, message: string): Words => ({
  tone,
  icon,
  title,
  message,
});

function noSaleWords({ endReason, failureReason, pumpNumber }: Session): Words {
  const next = 'Choose another pump, or pay at the till.';
  const byReason: Record<EndReason, Words> = {
    DRIVER_CANCELLED: say(
      'neutral',
      'close',
      'Cancelled. Nothing was charged',
      'You cancelled before any fuel was taken.',
    ),
    NOZZLE_TIMEOUT: say(
      'neutral',
      'time-outline',
      'Time ran out. Nothing was charged',
      `No fuel was taken within 3 minutes, so pump ${pumpNumber} was locked. Start again when you are ready.`,
    ),
    NO_FUEL_TAKEN: say(
      'neutral',
      'water-outline',
      'No fuel taken. Nothing was charged',
      `Pump ${pumpNumber} locked before any fuel flowed. Start again to refuel.`,
    ),
    RELEASE_REFUSED: say(
      'warning',
      'lock-closed-outline',
      'The pump was not released',
      `${(failureReason ?? 'The station refused').replace(/\.?$/, '.')} Nothing was charged. ${next}`,
    ),
    RELEASE_TIMEOUT: say(
      'warning',
      'time-outline',
      'The pump did not answer',
      `Pump ${pumpNumber} was not released within 60 seconds. Nothing was charged. ${next}`,
    ),
    STATION_SILENT: say(
      'warning',
      'cloud-offline-outline',
      'The station never reported back',
      'Nothing was charged. If it reports a sale later, the app will ask you before you pay.',
    ),
  };
  return byReason[endReason ?? 'NO_FUEL_TAKEN'];
}

function paidAtTillWords({ payment }: Session): Words {
  const money = {
    REFUNDED: 'The app’s charge has been refunded in full.',
    CAPTURED: 'The app’s charge is being refunded in full.',
    HELD: 'The app will take nothing for it.',
    UNPAID: 'The app will take nothing for it.',
    VOIDED: 'The app charged nothing.',
  }[payment.state];
  return say(
    'success',
    'storefront-outline',
    'Paid at the till',
    `This sale was paid in the shop. ${money} You can drive off.`,
  );
}

export function wordsFor(session: Session): Words {
  const pump = `pump ${session.pumpNumber}`;
  const due = formatEuros(session.dueCents);
  const method = METHOD_NAMES[session.paymentMethodType];
  switch (stageOf(session)) {
    case 'RELEASING':
      return say(
        'neutral',
        'lock-closed-outline',
        `Releasing ${pump}`,
        'Leave the nozzle in place for a moment.',
      );
    case 'READY':
      return say('accent', 'lock-open-outline', 'Ready to fuel', `Lift the nozzle at ${pump}.`);
    case 'CANCELLING':
      return say(
        'neutral',
        'lock-closed-outline',
        'Cancelling',
        `Locking ${pump}. Then your hold is released.`,
      );
    case 'CANCEL_WAITS_FOR_STATION':
      return say(
        'warning',
        'cloud-offline-outline',
        'Cancelling waits for the station',
        'The station cannot be reached. Your hold stays until it confirms that no fuel was taken, for 48 hours at most. If you took none, you need not wait here.',
      );
    case 'FUELLING':
      return say('accent', 'water', 'Fuelling', 'Hang up the nozzle when you are done.');
    case 'CHARGING':
      return say(
        'neutral',
        'card-outline',
        'Finished. Taking payment',
        'Stay a few seconds while the station confirms.',
      );
    case 'STATION_SILENT':
      return say(
        'warning',
        'cloud-offline-outline',
        'No word from the station',
        'If you took fuel, show this screen at the till. We charge only what the pump reports, and otherwise release the hold within 48 hours. You can refuel elsewhere meanwhile.',
      );
    case 'PAID':
      return say(
        'success',
        'checkmark',
        'Paid. You can drive off',
        'The station has confirmed your payment.',
      );
    case 'CHARGE_FOLLOWS':
      return say(
        'success',
        'checkmark',
        `You can drive off. We will charge ${due}`,
        `${method} is slow to answer, and your hold covers the sale. The receipt follows by e-mail.`,
      );
    case 'TILL_SILENT':
      return say(
        'warning',
        'storefront-outline',
        'Show this at the till',
        'The station has not confirmed your payment. Show the proof below before you drive off, and do not pay again.',
      );
    case 'TILL_REJECTED':
      return say(
        'warning',
        'storefront-outline',
        'Show your receipt at the till',
        'The till could not book your app payment. Show the proof below before you drive off, and do not pay again.',
      );
    case 'UNPAID':
      return say(
        'danger',
        'alert',
        `${due} is still to pay`,
        'Your hold could not be used for this fuel, so nothing was charged. Pay here, or at the till, before you refuel again.',
      );
    case 'PAYING':
      return say(
        'warning',
        'hourglass-outline',
        'Your payment is on its way',
        `Do not pay again. This screen changes once the ${due} is confirmed.`,
      );
    case 'PAID_AT_TILL':
      return paidAtTillWords(session);
    case 'WRITTEN_OFF':
      return say(
        'success',
        'checkmark',
        'Nothing left to pay',
        'This sale has been settled without a charge. You can refuel again.',
      );
    case 'REFUNDED':
      return say(
        'success',
        'arrow-undo-outline',
        'Refunded',
        `The full amount has gone back to your ${method}. You need do nothing.`,
      );
    case 'NO_SALE':
      return noSaleWords(session);
  }
}
