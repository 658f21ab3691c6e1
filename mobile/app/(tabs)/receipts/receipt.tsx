import type { ReactElement } from 'react';
import { Banner } from '@/components/banner';
import { NotesForm } from '@/components/receipts/notes-form';
import { ReceiptBill } from '@/components/receipts/receipt-bill';
import { ReceiptMail } from '@/components/receipts/receipt-mail';
import { Screen } from '@/components/screen';
import { ErrorState, LoadingState, SignInPrompt } from '@/components/states';
import type { ScreenProps } from '@/navigation/routes';
import { formatDate } from '@/rules/german-time';
import { useGetReceiptQuery } from '@/store/api/receipts';
import { useAppSelector, useDriver } from '@/store/hooks';

const MAIL_POLL_MS = 2000;

export function ReceiptScreen({ route: { params } }: ScreenProps<'Receipt'>): ReactElement {
  const driver = useDriver();
  const receipt = useAppSelector((state) => state.receipts.list.find(({ id }) => id === params.receiptId));
  const { error, refetch } = useGetReceiptQuery(params.receiptId, {
    skip: !driver,
    refetchOnMountOrArgChange: true,
    pollingInterval: receipt?.emailStatus === 'PENDING' ? MAIL_POLL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  function content(): ReactElement {
    if (!driver) return <SignInPrompt message="Sign in to see this receipt." />;
    if (!receipt)
      return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState rows={2} height={240} />;
    return (
      <>
        {receipt.refundedAt && (
          <Banner
            tone="success"
            message={`This payment was refunded in full on ${formatDate(receipt.refundedAt)}.`}
          />
        )}
        <ReceiptBill receipt={receipt} />
        <ReceiptMail receipt={receipt} address={driver.email} />
        <NotesForm key={receipt.id} receipt={receipt} />
      </>
    );
  }
  return <Screen title="Receipt">{content()}</Screen>;
}
