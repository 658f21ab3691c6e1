import { useEffect, useRef } from 'react';
import { useAppDispatch, useAppSelector, useDriver } from '@/store/hooks';
import { nextEdit, sendNextEdit } from '@/store/note-sync';
import { useOnline } from './use-online';

const RETRY_MS = 10_000;

/** Sends unsent notes one at a time and in order, whenever a driver is signed in and online. */
export function useNoteSync(): void {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const signedIn = useDriver() !== null;
  const editId = useAppSelector((state) => nextEdit(state)?.id);
  const sending = useRef(Promise.resolve());

  useEffect(() => {
    if (!online || !signedIn || !editId) return;
    let wanted = true;
    let retry: ReturnType<typeof setTimeout> | undefined;
    const send = (): void => {
      sending.current = sending.current.then(async () => {
        if (wanted) await dispatch(sendNextEdit());
        if (wanted) retry = setTimeout(send, RETRY_MS);
      });
    };
    send();
    return () => {
      wanted = false;
      clearTimeout(retry);
    };
  }, [dispatch, online, signedIn, editId]);
}
