import { formatEuros, type Session } from '@petrol/contract';

export interface MoneyLine {
  label: string;
  cents: number;
}

/** What became of the hold, in the order that it happened. */
export function moneyLines({ payment, status, dueCents }: Session): MoneyLine[] {
  const line = (label: string, cents: number): MoneyLine => ({ label, cents });
  const held = line('Held', payment.heldCents);
  const released = line('Released', payment.releasedCents);
  switch (payment.state) {
    case 'HELD':
      if (status === 'FINISHED') {
        return [held, line('To be charged', dueCents), line('To be released', payment.heldCents - dueCents)];
      }
      return status === 'CANCELLED' || status === 'FAILED'
        ? [held, line('Charged', 0), line('Being released', payment.heldCents)]
        : [held, line('Charged so far', 0)];
    case 'REFUNDED':
      return [
        held,
        released,
        line('Charged', payment.capturedCents),
        line('Refunded', payment.capturedCents),
      ];
    case 'UNPAID':
      return [
        held,
        payment.releasedCents > 0 ? released : line('Being released', payment.heldCents),
        line('Still to pay', dueCents),
      ];
    case 'CAPTURED':
    case 'VOIDED':
      return [held, line('Charged', payment.capturedCents), released];
  }
}

/** Why a bank statement or the pump's display may show another figure. */
export function moneyNotes({ payment, status, amountCents, prepayCents }: Session): string[] {
  const notes = [];
  if (status === 'FINISHED' && amountCents !== null && amountCents > prepayCents) {
    notes.push(
      `The pump ran to ${formatEuros(amountCents)}. You never pay more than the ${formatEuros(prepayCents)} that you allowed.`,
    );
  }
  if (payment.state === 'REFUNDED') notes.push('Your bank may take some days to show the refund.');
  else if (payment.releasedCents > 0 || payment.state === 'HELD') {
    notes.push('A hold is not a charge. Your bank may take some days to show its release.');
  }
  return notes;
}
