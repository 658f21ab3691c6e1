import type { ApiErrorBody, Redemption, StationKey, Ticket } from '@petrol/contract';

export type WashAnswer =
  | { accepted: true; status: number; ticket: Ticket }
  | { accepted: false; status: number; error: ApiErrorBody };

/** A car wash's terminal, at which a driver types a code or shows a QR code. */
export async function redeemAtWash(
  serverUrl: string,
  key: StationKey,
  shown: Redemption,
): Promise<WashAnswer> {
  const response = await fetch(`${serverUrl}/wash/redemptions`, {
    method: 'POST',
    headers: {
      authorization: `Basic ${btoa(`${key.accessKey}:${key.secret}`)}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(shown),
  });
  const { ok, status } = response;
  const body: unknown = await response.json();
  return ok
    ? { accepted: true, status, ticket: body as Ticket }
    : { accepted: false, status, error: body as ApiErrorBody };
}
