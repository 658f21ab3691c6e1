import { zodResolver } from '@hookform/resolvers/zod';
import { NOTE_MAX_LENGTH, type Receipt } from '@petrol/contract';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { changedNotes, notesAsTyped, notesFormSchema } from '@/rules/receipts';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { saveNow } from '@/store/persistence';
import { mergedNotes, notesEdited } from '@/store/slices/unsent-notes';
import { Banner } from '../banner';
import { Button } from '../button';
import { Card } from '../card';
import { CardTitle } from '../card-title';
import { FormField } from '../field';

export function NotesForm({ receipt }: { receipt: Receipt }): ReactElement {
  const dispatch = useAppDispatch();
  const unsent = useAppSelector((state) => state.unsentNotes.queue).filter(
    ({ receiptId }) => receiptId === receipt.id,
  );
  const refusal = unsent.find((edit) => edit.refusal)?.refusal;
  const notes = { ...receipt, ...mergedNotes(unsent) };
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(notesFormSchema),
    values: notesAsTyped(notes),
    // A refetch fills only the fields that are not being edited.
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    mode: 'onTouched',
  });
  const { isDirty, dirtyFields } = formState;
  const [saved, setSaved] = useState(false);
  const edited = isDirty || Object.keys(dirtyFields).length > 0;
  useLeaveGuard(edited);

  const save = handleSubmit(async (entered) => {
    const changes = changedNotes(notes, entered);
    reset(notesAsTyped(entered), { keepDirtyValues: false });
    if (refusal || Object.keys(changes).length > 0) dispatch(notesEdited(receipt.id, changes));
    setSaved(true);
    await dispatch(saveNow());
  });

  function status(): ReactElement | null {
    if (refusal) return <Banner tone="danger" title="Saved on this phone only" message={refusal} />;
    if (edited) return null;
    if (unsent.length > 0) {
      return (
        <Banner
          icon="cloud-upload-outline"
          message="Saved on this phone. It syncs as soon as there is a connection."
        />
      );
    }
    return saved ? <Banner tone="success" message="Saved and synced." /> : null;
  }

  return (
    <Card>
      <CardTitle title="Your notes" />
      <FormField control={control} name="mileageKm" label="Mileage in km" inputMode="numeric" />
      <FormField control={control} name="vehicle" label="Vehicle" autoCorrect={false} />
      <FormField
        control={control}
        name="note"
        label="Note"
        hint={`Up to ${NOTE_MAX_LENGTH} characters`}
        multiline
      />
      {status()}
      <Button label="Save notes" disabled={!edited && !refusal} onPress={save} />
    </Card>
  );
}
