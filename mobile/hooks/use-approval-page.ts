import { openAuthSessionAsync } from 'expo-web-browser';
import { approvalReturnUrl } from '@/services/approval-return';
import { useConfirm } from './use-confirm';

const isBlockedPopup = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && error.code === 'ERR_WEB_BROWSER_BLOCKED';

/** Opens a provider's page and resolves once it has closed, in whatever way: only the server knows the result. */
export function useApprovalPage(): (provider: string, url: string) => Promise<void> {
  const confirm = useConfirm();
  return (provider, url) => {
    const open = (): Promise<unknown> =>
      openAuthSessionAsync(url, approvalReturnUrl()).catch(async (error: unknown) => {
        if (!isBlockedPopup(error)) throw error;
        // A browser lets a window open only right after a tap.
        const tapped = await confirm({
          title: `Continue with ${provider}`,
          message: `${provider} opens in a new window. If nothing opens, allow pop-ups for this page.`,
          confirmLabel: `Open ${provider}`,
        });
        return tapped && open();
      });
    return open().then(() => undefined);
  };
}
