import {
  type ApiResponse,
  Client,
  ClientCredentialsAuthManager,
  OrdersController,
  PaymentsController,
  VaultController,
} from '@paypal/paypal-server-sdk';
import type { Clock } from '../../clock';
import { cacheAccessTokens } from './access-token';
import type { PayPalRequest, PayPalTransport } from './transport';

export interface PayPalApi {
  orders: OrdersController;
  payments: PaymentsController;
  vault: VaultController;
}

export interface PayPalAccess {
  clientId: string;
  clientSecret: string;
  clock: Clock;
  transport: PayPalTransport;
}

type SdkClient = Pick<Client, 'getRequestBuilderFactory'>;

/** The SDK builds each request and checks each reply. Sending and signing in are done here. */
export function createPayPalApi({ clientId, clientSecret, clock, transport }: PayPalAccess): PayPalApi {
  const credentials = { oAuthClientId: clientId, oAuthClientSecret: clientSecret };
  // A token that never expires keeps the SDK from fetching its own. It is replaced before sending.
  const oAuthToken = { accessToken: 'replaced', tokenType: 'Bearer' };
  const sdk = new Client({ clientCredentialsAuthCredentials: { ...credentials, oAuthToken } });

  const signIn = new ClientCredentialsAuthManager(credentials, sendingThrough(sdk, transport));
  const tokens = cacheAccessTokens(clock, () =>
    signIn.fetchToken().catch((cause: unknown) => {
      throw new Error(`No access token: ${cause instanceof Error ? cause.message : 'no reply'}`);
    }),
  );

  const sendSignedIn: PayPalTransport = async (request) => {
    const send = (token: string): ReturnType<PayPalTransport> =>
      transport({ ...request, headers: { ...request.headers, authorization: `Bearer ${token}` } });
    const token = await tokens.current();
    const reply = await send(token);
    if (reply.status !== 401) return reply;
    tokens.discard(token);
    return send(await tokens.current());
  };

  const client = sendingThrough(sdk, sendSignedIn);
  return {
    orders: new OrdersController(client),
    payments: new PaymentsController(client),
    vault: new VaultController(client),
  };
}

/** The SDK has no setting for its address, so a last interceptor sends in place of its HTTP client. */
function sendingThrough(sdk: SdkClient, transport: PayPalTransport): SdkClient {
  const newRequest = sdk.getRequestBuilderFactory();
  return {
    getRequestBuilderFactory: () => (method, path) => {
      const builder = newRequest(method, path);
      builder.intercept(async (request) => {
        const { status, body } = await transport(toPayPalRequest(request));
        return { request, response: { statusCode: status, headers: {}, body } };
      });
      return builder;
    },
  };
}

function toPayPalRequest({
  method,
  url,
  headers: given = {},
  body,
}: ApiResponse<void>['request']): PayPalRequest {
  const { pathname, search } = new URL(url);
  const headers = Object.fromEntries(
    Object.entries(given).map(([name, value]) => [name.toLowerCase(), value]),
  );
  const request = { method, path: pathname + search, headers };
  if (body?.type === 'text') return { ...request, body: body.content };
  if (body?.type !== 'form') return request;
  headers['content-type'] = 'application/x-www-form-urlencoded';
  return {
    ...request,
    body: new URLSearchParams(body.content.map(({ key, value }) => [key, value])).toString(),
  };
}
