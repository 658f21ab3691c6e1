import { maybeCompleteAuthSession } from 'expo-web-browser';

export const approvalReturnUrl = (): string => `${window.location.origin}/app/approval-return`;

/** An approval popup ends by loading the app, which then only tells its opener and closes. */
export function closeIfApprovalWindow(): boolean {
  if (!window.location.href.startsWith(approvalReturnUrl())) return false;
  maybeCompleteAuthSession();
  window.close();
  return true;
}
