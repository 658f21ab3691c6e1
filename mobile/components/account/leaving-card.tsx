import type { ReactElement } from 'react';
import { useConfirm } from '@/hooks/use-confirm';
import { useTask } from '@/hooks/use-task';
import { deletionWarning, signOutWarning } from '@/rules/leaving';
import { forgetDriver, signOut } from '@/store/account-actions';
import { useDeleteDriverMutation } from '@/store/api/account';
import { ticketsApi } from '@/store/api/tickets';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Banner } from '../banner';
import { Card } from '../card';
import { RowButton } from './row-button';

export function LeavingCard(): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const unsent = useAppSelector(
    (state) => new Set(state.unsentNotes.queue.map(({ receiptId }) => receiptId)).size,
  );
  const [deleteDriver] = useDeleteDriverMutation();
  const signingOut = useTask();
  const deleting = useTask();

  async function askToSignOut(): Promise<void> {
    const agreed = await confirm({
      title: unsent > 0 ? 'Sign out and lose notes?' : 'Sign out?',
      message: signOutWarning(unsent),
      confirmLabel: 'Sign out',
      destructive: unsent > 0,
    });
    if (agreed) await signingOut.run(() => dispatch(signOut()));
  }

  async function askToDelete(): Promise<void> {
    // Asked afresh, since a ticket may have been bought on another phone.
    const request = ticketsApi.endpoints.listTickets.initiate(undefined, {
      subscribe: false,
      forceRefetch: true,
    });
    const tickets = await deleting.run(() => dispatch(request).unwrap());
    if (!tickets) return;
    const agreed = await confirm({
      title: 'Delete your data?',
      message: deletionWarning(tickets, Date.now()),
      confirmLabel: 'Delete my data',
      destructive: true,
    });
    if (!agreed) return;
    await deleting.run(async () => {
      await deleteDriver().unwrap();
      await dispatch(forgetDriver());
    });
  }

  return (
    <Card>
      <RowButton icon="log-out-outline" label="Sign out" busy={signingOut.busy} onPress={askToSignOut} />
      <RowButton
        icon="trash-outline"
        tone="danger"
        label="Delete my data"
        busy={deleting.busy}
        onPress={askToDelete}
      />
      {deleting.failure && <Banner tone="danger" message={deleting.failure.message} />}
    </Card>
  );
}
