import { randomUUID } from 'node:crypto';
import type { Approval, NewSession, PaymentLink, PaymentMethod, PurchaseKind } from '@petrol/contract';
import type { Session, SignedIn, User } from '@petrol/contract';
import type { Card, PayPal } from '@petrol/stand-ins';
import type { Api, CallOptions, Reply } from './api';
import type { Site } from './site';

export const PASSWORD = 'a long test password';

let addressCount = 0;

/** The same caller from an address of its own, so that no test uses up another's rate limit. */
export function fromNewAddress(api: Api): Api {
  addressCount++;
  return api.with({ 'x-forwarded-for': `198.18.${addressCount >> 8}.${addressCount & 255}` });
}

/** A signed-in driver, who acts through the API as the app does. Their PayPal account is their e-mail address. */
export class Driver {
  readonly password = PASSWORD;
  readonly email: string;

  constructor(
    readonly api: Api,
    readonly token: string,
    readonly user: User,
    private readonly paypal: PayPal,
  ) {
    this.email = user.email;
  }

  static async signUp(server: Api, paypal: PayPal, email = `${randomUUID()}@example.org`): Promise<Driver> {
    const guest = fromNewAddress(server);
    const { token, user } = await guest.ok<SignedIn>('POST', '/auth/signup', { email, password: PASSWORD });
    return new Driver(guest.with({ authorization: `Bearer ${token}` }), token, user, paypal);
  }

  /** The same driver at another server. */
  at(url: string): Driver {
    return new Driver(this.api.at(url), this.token, this.user, this.paypal);
  }

  async linkPayPal(payer = this.email): Promise<PaymentMethod> {
    const link = await this.api.ok<PaymentLink>('POST', '/payment-methods/links', { type: 'PAYPAL' });
    this.paypal.approveSetupToken(
      new URL(link.approveUrl).searchParams.get('approval_session_id') ?? '',
      payer,
    );
    return this.api.ok('POST', '/payment-methods', { type: 'PAYPAL', token: link.token });
  }

  linkGooglePay(): Promise<PaymentMethod> {
    return this.api.ok('POST', '/payment-methods', { type: 'GOOGLE_PAY' });
  }

  /** Asks for a Google Pay approval and opens its page, without paying. */
  async openApproval(
    method: PaymentMethod,
    kind: PurchaseKind,
    amountCents: number,
  ): Promise<Approval & { orderId: string }> {
    const path = `/payment-methods/${method.id}/approvals`;
    const approval = await this.api.ok<Approval>('POST', path, { kind, amountCents });
    const page = await this.api.ok<string>('GET', new URL(approval.approveUrl).pathname);
    return { ...approval, orderId: /data-order-id="(\w+)"/.exec(page)?.[1] ?? '' };
  }

  /** Approves a purchase in Google Pay, and returns the fields that pay with it. */
  async approveGooglePay(
    method: PaymentMethod,
    kind: PurchaseKind,
    amountCents: number,
    card?: Card,
  ): Promise<{ paymentMethodId: string; approvalId: string }> {
    const { approvalId, orderId } = await this.openApproval(method, kind, amountCents);
    this.paypal.confirmOrder(orderId, card);
    return { paymentMethodId: method.id, approvalId };
  }

  /** Confirms €40 at pump 1, standing at the station, unless told otherwise. */
  tryRefuel(site: Site, changes: Partial<NewSession> = {}, options?: CallOptions): Promise<Reply<Session>> {
    const body = { stationId: site.id, pump: 1, prepayCents: 4000, lat: site.lat, lng: site.lng, ...changes };
    return this.api.call('POST', '/sessions', body, { key: randomUUID(), ...options });
  }

  async refuel(site: Site, changes?: Partial<NewSession>): Promise<Session> {
    const { status, body } = await this.tryRefuel(site, changes);
    if (status !== 201) throw new Error(`POST /sessions: ${status} ${JSON.stringify(body)}`);
    return body;
  }

  session(id: string): Promise<Session> {
    return this.api.ok('GET', `/sessions/${id}`);
  }
}
