import { useGetDriverQuery } from '@/store/api/account';
import { useListMethodsQuery } from '@/store/api/methods';
import { useListReceiptsQuery } from '@/store/api/receipts';
import { useListTicketsQuery } from '@/store/api/tickets';
import { useDriver } from '@/store/hooks';
import { useNoteSync } from './use-note-sync';

/** Keeps what the phone stores of a driver in step with the server, even if its screens are never opened online. */
export function useDriverSync(): void {
  const skip = useDriver() === null;
  useGetDriverQuery(undefined, { skip });
  useListMethodsQuery(undefined, { skip });
  useListReceiptsQuery(undefined, { skip, refetchOnFocus: false });
  useListTicketsQuery(undefined, { skip });
  useNoteSync();
}
