import type { EmailStatus, Receipt } from '@petrol/contract';
import type { ReactElement } from 'react';
import { useResendReceiptMutation } from '@/store/api/receipts';
import { failureOf } from '@/store/api/failure';
import type { Tone } from '@/theme';
import { Banner } from '../banner';
import { Button } from '../button';
import { Card } from '../card';
import { IconRow } from '../rows';

const STATUSES: Record<EmailStatus, { title: string; tone: Tone }> = {
  PENDING: { title: 'E-mail on its way', tone: 'neutral' },
  SENT: { title: 'E-mail sent', tone: 'success' },
  FAILED: { title: 'The e-mail could not be sent', tone: 'danger' },
};

export function ReceiptMail({ receipt, address }: { receipt: Receipt; address: string }): ReactElement {
  const [resend, { isLoading, isSuccess, error }] = useResendReceiptMutation();
  const status = STATUSES[receipt.emailStatus];
  const title = isSuccess && receipt.emailStatus === 'SENT' ? 'E-mail sent again' : status.title;
  return (
    <Card>
      <IconRow icon="mail-outline" tone={status.tone} title={title} detail={address} />
      {error && <Banner tone="danger" message={failureOf(error).message} />}
      <Button
        variant="secondary"
        label="Resend e-mail"
        busy={isLoading}
        onPress={() => void resend(receipt.id)}
      />
    </Card>
  );
}
