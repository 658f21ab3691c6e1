import type { Dispatch, Reducer } from '@reduxjs/toolkit';
import { createMigrate, FLUSH, persistReducer } from 'redux-persist';
import { disk } from '@/services/disk';
import { signedOut, tokenRefused } from './slices/sign-in';

/** Raise it, and add a migration, when a stored shape changes. */
const VERSION = 1;

interface Options {
  /** Keep it when the server ends the sign-in. It is still erased if another driver signs in next. */
  outlastsExpiry?: boolean;
}

/** The allow-list: only a slice that is wrapped in this reaches the disk. Signing out empties it. */
export function persisted<State extends object>(
  { name, reducer }: { name: string; reducer: Reducer<State> },
  { outlastsExpiry = false }: Options = {},
): Reducer<State> {
  const forgetful: Reducer<State> = (state, action) => {
    const forget = signedOut.match(action) || (tokenRefused.match(action) && !outlastsExpiry);
    return reducer(forget ? undefined : state, action);
  };
  // A slice has a key of its own, so a poll never rewrites years of receipts. With no timeout, a slow disk
  // is never taken for an empty one.
  const config = {
    key: name,
    storage: disk,
    version: VERSION,
    migrate: createMigrate({}),
    timeout: 0,
  };
  return persistReducer(config, forgetful) as unknown as Reducer<State>;
}

/** Resolves once all that is persisted is on the disk. */
export const saveNow =
  () =>
  async (dispatch: Dispatch): Promise<void> => {
    const writes: unknown[] = [];
    dispatch({ type: FLUSH, result: (write: unknown) => writes.push(write) });
    await Promise.all(writes);
  };
