import {
  ExperienceContextShippingPreference,
  PaypalPaymentTokenCustomerType,
  PaypalPaymentTokenUsageType,
  VaultTokenRequestType,
} from '@paypal/paypal-server-sdk';
import { BRAND } from '../../brand';
import type { PayPalApi } from './client';
import { readFailure, rejectionIn, required } from './failure';

export type Vaulting =
  | { outcome: 'VAULTED'; vaultToken: string; email: string | undefined }
  | { outcome: 'NOT_APPROVED' | 'REFUSED' };

export async function createSetupToken(
  { vault }: PayPalApi,
  requestId: string,
  back: { returnUrl: string; cancelUrl: string },
): Promise<{ setupToken: string; approveUrl: string }> {
  const paypal = {
    usageType: PaypalPaymentTokenUsageType.Merchant,
    customerType: PaypalPaymentTokenCustomerType.Consumer,
    // Otherwise two drivers with one PayPal account would share a token, and either could delete it.
    permitMultiplePaymentTokens: true,
    experienceContext: {
      ...back,
      brandName: BRAND.name,
      shippingPreference: ExperienceContextShippingPreference.NoShipping,
    },
  };
  const { result } = await vault.createSetupToken({
    body: { paymentSource: { paypal } },
    paypalRequestId: requestId,
  });
  const approve = result.links?.find(({ rel }) => rel === 'approve' || rel === 'payer-action');
  return {
    setupToken: required(result.id, 'id of the setup token'),
    approveUrl: required(approve?.href, 'link to approve'),
  };
}

/** Safe to repeat with the same `requestId`. */
export async function vaultSetupToken(
  { vault }: PayPalApi,
  requestId: string,
  setupToken: string,
): Promise<Vaulting> {
  // Looking first keeps the request id unspent until the payer has approved.
  const status = await vault.getSetupToken(setupToken).then(
    ({ result }) => result.status,
    () => undefined,
  );
  if (status === 'CREATED' || status === 'PAYER_ACTION_REQUIRED') return { outcome: 'NOT_APPROVED' };
  try {
    const { result } = await vault.createPaymentToken({
      body: { paymentSource: { token: { id: setupToken, type: VaultTokenRequestType.SetupToken } } },
      paypalRequestId: requestId,
    });
    const vaultToken = required(result.id, 'id of the payment token');
    return { outcome: 'VAULTED', vaultToken, email: result.paymentSource?.paypal?.emailAddress };
  } catch (error) {
    rejectionIn(error);
    return { outcome: status === 'APPROVED' ? 'REFUSED' : 'NOT_APPROVED' };
  }
}

/** A token that PayPal does not know counts as deleted. */
export async function deleteVaultToken({ vault }: PayPalApi, vaultToken: string): Promise<void> {
  try {
    await vault.deletePaymentToken(vaultToken);
  } catch (error) {
    const { verdict, status, issue } = readFailure(error);
    const isGone = verdict === 'REJECTED' && (status === 404 || issue.endsWith('NOT_FOUND'));
    if (!isGone) throw error;
  }
}
