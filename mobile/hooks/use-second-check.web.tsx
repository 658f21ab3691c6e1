import { PasswordCheckSheet } from '@/components/password-check-sheet';
import { useAsk } from '@/components/prompts';

/** A browser has no device lock to ask, so the server checks the account's password. */
export function useSecondCheck(): (reason: string) => Promise<boolean> {
  const ask = useAsk();
  return (reason) => ask<boolean>((answer) => <PasswordCheckSheet reason={reason} answer={answer} />);
}
