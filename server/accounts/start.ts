import type { Context } from '../context';
import type { Api } from '../http/api';
import type { Mailer } from '../mail/mailer';
import { authRoutes } from './auth-routes';
import { AccountDeletion } from './deletion';
import { PasswordReset } from './password-reset';
import { profileRoutes } from './profile-routes';
import { startPurge } from './purge';
import { SignIn } from './sign-in';
import type { SignInTokens } from './sign-in-tokens';

interface AccountNeeds {
  tokens: SignInTokens;
  mailer: Mailer;
  /** A deleted account's payment methods have become due for erasure. */
  onMethodsRemoved: () => void;
}

export function startAccounts(
  api: Api,
  context: Context,
  { tokens, mailer, onMethodsRemoved }: AccountNeeds,
): { stop(): Promise<void> } {
  const reset = new PasswordReset(context, tokens, mailer);
  const deletion = new AccountDeletion(context, tokens, onMethodsRemoved);
  const purge = startPurge(context);
  authRoutes(api, { tokens, signIn: new SignIn(context, tokens), reset });
  profileRoutes(api, context, deletion);
  return {
    async stop() {
      await Promise.all([reset.stop(), deletion.stop(), purge.stop()]);
    },
  };
}
