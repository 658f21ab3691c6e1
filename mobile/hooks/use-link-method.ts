import { METHOD_NAMES, type MethodType, type NewMethod, type PaymentMethod } from '@petrol/contract';
import { useState } from 'react';
import { approvalReturnUrl } from '@/services/approval-return';
import type { Failure } from '@/store/api/failure';
import { useAddMethodMutation, useBeginPayPalLinkMutation } from '@/store/api/methods';
import { useApprovalPage } from './use-approval-page';
import { useTask } from './use-task';

interface Linking {
  /** Resolves to undefined if linking failed. */
  link: (type: MethodType) => Promise<PaymentMethod | undefined>;
  linking: MethodType | null;
  failure: Failure | null;
}

export function useLinkMethod(): Linking {
  const [beginPayPalLink] = useBeginPayPalLinkMutation();
  const [addMethod] = useAddMethodMutation();
  const openApprovalPage = useApprovalPage();
  const { run, busy, failure } = useTask();
  const [latest, setLatest] = useState<MethodType | null>(null);

  async function approve(type: MethodType): Promise<NewMethod> {
    if (type === 'GOOGLE_PAY') return { type };
    const { token, approveUrl } = await beginPayPalLink(approvalReturnUrl()).unwrap();
    await openApprovalPage(METHOD_NAMES[type], approveUrl);
    return { type, token };
  }

  const link: Linking['link'] = (type) =>
    run(async () => {
      setLatest(type);
      return addMethod(await approve(type)).unwrap();
    });

  return { link, linking: busy ? latest : null, failure };
}
