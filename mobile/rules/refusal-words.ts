import type { News } from '@/components/banner';
import type { Failure } from '@/store/api/failure';

const ADVICE: Partial<Record<Failure['code'], { title: string; next: string }>> = {
  PAYMENT_REFUSED: { title: 'Payment refused', next: 'Nothing was taken.' },
  RELINK_REQUIRED: { title: 'Link PayPal again', next: 'Nothing was taken.' },
  NOT_APPROVED: { title: 'Payment not approved', next: 'Nothing was taken.' },
  PAYMENT_UNAVAILABLE: { title: 'No answer from the payment service', next: '' },
};

/** The server's reason, under a title that says where the money stands. */
export function refusalWords({ code, message }: Failure): News {
  const advice = ADVICE[code];
  return advice
    ? {
        tone: 'danger',
        title: advice.title,
        message: `${message.replace(/\.?$/, '.')} ${advice.next}`.trim(),
      }
    : { tone: 'danger', message };
}
