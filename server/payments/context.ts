import type { Context } from '../context';
import type { PayPalApi } from './paypal/client';
import type { VaultCipher } from './vault-cipher';

/** What the parts that deal with PayPal are built from. */
export interface PaymentsContext extends Context {
  paypal: PayPalApi;
  cipher: VaultCipher;
}
