import { type Funding, METHOD_NAMES, type PaymentMethod, type PurchaseKind } from '@petrol/contract';
import { randomUUID } from 'expo-crypto';
import { approvalReturnUrl } from '@/services/approval-return';
import { failureOf, leavesOutcomeOpen } from '@/store/api/failure';
import { useRequestApprovalMutation } from '@/store/api/methods';
import { useAppDispatch, useAppSelector, useDriver } from '@/store/hooks';
import { saveNow } from '@/store/persistence';
import { type Attempt, attemptAnswered, attemptMade } from '@/store/slices/attempts';
import { useApprovalPage } from './use-approval-page';
import { useSecondCheck } from './use-second-check';
import { type Task, useTask } from './use-task';

interface Purchase<Result> {
  kind: PurchaseKind;
  amountCents: number;
  method: PaymentMethod;
  /** Shown in the second check, such as "Pay €9.00 for Basic wash". */
  reason: string;
  /** Runs once the driver has agreed. What it stores is on disk before the request leaves. */
  onAgreed?: () => void;
  send: (attempt: Attempt) => Promise<Result>;
}

export interface Payment extends Omit<Task, 'run'> {
  /** Resolves to undefined if the driver backed out or it failed. */
  pay: <Result>(purchase: Purchase<Result>) => Promise<Result | undefined>;
  /** An earlier try whose outcome is not known. Paying again repeats it, so it cannot charge twice. */
  unanswered: Attempt | undefined;
}

/** Every payment: the second check, Google Pay's approval, and an Idempotency-Key that outlives the app. */
export function usePayment(subject: string): Payment {
  const dispatch = useAppDispatch();
  const driver = useDriver();
  const attempt = useAppSelector((state) => state.attempts[subject]);
  const secondCheck = useSecondCheck();
  const openApprovalPage = useApprovalPage();
  const [requestApproval] = useRequestApprovalMutation();
  const { run, ...task } = useTask();

  async function fund({ method, kind, amountCents }: Purchase<unknown>): Promise<Funding> {
    if (method.type === 'PAYPAL') return { paymentMethodId: method.id };
    const request = { methodId: method.id, kind, amountCents, returnUrl: approvalReturnUrl() };
    const { approvalId, approveUrl } = await requestApproval(request).unwrap();
    await openApprovalPage(METHOD_NAMES[method.type], approveUrl);
    return { paymentMethodId: method.id, approvalId };
  }

  const pay: Payment['pay'] = (purchase) =>
    run(async () => {
      if (!driver) return undefined;
      if (driver.biometricRequired && !(await secondCheck(purchase.reason))) return undefined;
      const made = attempt ?? { key: randomUUID(), funding: await fund(purchase) };
      purchase.onAgreed?.();
      dispatch(attemptMade({ subject, attempt: made }));
      await dispatch(saveNow());
      const result = await purchase.send(made).catch((error: unknown) => {
        if (!leavesOutcomeOpen(failureOf(error))) dispatch(attemptAnswered(subject));
        throw error;
      });
      dispatch(attemptAnswered(subject));
      return result;
    });

  return { ...task, pay, unanswered: task.busy ? undefined : attempt };
}
