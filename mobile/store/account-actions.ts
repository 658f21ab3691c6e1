import type { Credentials, User } from '@petrol/contract';
import { eraseToken, writeToken } from '@/services/token-storage';
import type { AppThunk } from '.';
import { accountApi } from './api/account';
import { saveNow } from './persistence';
import { driverIdentified } from './slices/driver';
import { signedOut, tokenObtained } from './slices/sign-in';

/** Erases the token and all that is stored, without telling the server. */
export const forgetDriver = (): AppThunk<Promise<void>> => async (dispatch) => {
  dispatch(signedOut());
  await Promise.all([eraseToken(), dispatch(saveNow())]);
};

/** Works offline too: the token then just expires on the server. */
export const signOut = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(accountApi.endpoints.revokeToken.initiate());
  await dispatch(forgetDriver());
};

/** Signs in or up, and rejects with the server's refusal. */
export const enter =
  (way: 'signIn' | 'signUp', credentials: Credentials): AppThunk<Promise<User>> =>
  async (dispatch, getState) => {
    const { token, user } = await dispatch(
      accountApi.endpoints[way].initiate(credentials, { track: false }),
    ).unwrap();
    const { ownerId } = getState().driver;
    if (ownerId !== null && ownerId !== user.id) await dispatch(forgetDriver());
    dispatch(driverIdentified(user));
    await dispatch(saveNow());
    await writeToken(token);
    dispatch(tokenObtained(token));
    return user;
  };
