import { expect, test } from 'vitest';
import { PayPal } from './paypal';

const euros = (value) => ({ currency_code: 'EUR', value });
const issueOf = (reply) => reply.body.details[0].issue;

function merchant(state) {
  const clock = { time: 0, now: () => clock.time };
  const paypal = new PayPal({ clock, clientId: 'id', clientSecret: 'secret', state });
  const signIn = {
    method: 'POST',
    path: '/v1/oauth2/token',
    headers: { authorization: `Basic ${btoa('id:secret')}` },
  };
  const authorization = `Bearer ${paypal.handle(signIn).body.access_token}`;
  const post = (path, body, requestId, prefer = 'return=representation') =>
    paypal.handle({
      method: 'POST',
      path,
      body,
      headers: { authorization, prefer, 'paypal-request-id': requestId },
    });

  const experience_context = {
    return_url: 'https://shop.example/yes',
    cancel_url: 'https://shop.example/no',
  };
  const setup = post('/v3/vault/setup-tokens', {
    payment_source: { paypal: { usage_type: 'MERCHANT', experience_context } },
  });
  paypal.approveSetupToken(setup.body.id, 'anna@example.org');
  const vault = post('/v3/vault/payment-tokens', {
    payment_source: { token: { id: setup.body.id, type: 'SETUP_TOKEN' } },
  });

  const payment_source = { paypal: { vault_id: vault.body.id } };
  const order = (requestId, unit = {}, prefer) =>
    post(
      '/v2/checkout/orders',
      { intent: 'AUTHORIZE', purchase_units: [{ amount: euros('40.00'), ...unit }], payment_source },
      requestId,
      prefer,
    );
  const holdPath = (reply) =>
    `/v2/payments/authorizations/${reply.body.purchase_units[0].payments.authorizations[0].id}`;
  return { clock, paypal, post, order, holdPath, kinds: () => paypal.ledger.map(({ kind }) => kind) };
}

test('an order remembers its request id for 6 hours, and its invoice id for good', () => {
  const { clock, order, kinds } = merchant();
  const first = order('a');
  order('b', { invoice_id: 'i' });
  clock.time = 6 * 3_600_000 - 1;
  expect(order('a')).toEqual({ status: 200, body: first.body });
  clock.time++;
  expect(order('a').body.id).not.toBe(first.body.id);
  expect(issueOf(order('b', { invoice_id: 'i' }))).toBe('DUPLICATE_INVOICE_ID');
  expect(issueOf(order(undefined))).toBe('PAYPAL_REQUEST_ID_REQUIRED');
  expect(kinds()).toEqual(['hold', 'hold', 'hold']);
});

test('a capture may be 115% of its hold but not zero, and a final one ends the hold', () => {
  const { post, order, holdPath } = merchant();
  const path = holdPath(order('a'));
  const capture = (value) => post(`${path}/capture`, { amount: euros(value), final_capture: true });
  expect(issueOf(capture('0.00'))).toBe('CANNOT_BE_ZERO_OR_NEGATIVE');
  expect(issueOf(capture('32,50'))).toBe('INVALID_PARAMETER_SYNTAX');
  expect(issueOf(capture('46.01'))).toBe('MAX_CAPTURE_AMOUNT_EXCEEDED');
  expect(capture('46.00')).toMatchObject({ status: 201, body: { status: 'COMPLETED' } });
  expect(issueOf(capture('1.00'))).toBe('AUTHORIZATION_ALREADY_CAPTURED');
  expect(issueOf(post(`${path}/void`))).toBe('PREVIOUSLY_CAPTURED');
});

test('without Prefer, a reply holds no nested status', () => {
  expect(Object.keys(merchant().order('a', {}, 'return=minimal').body)).toEqual(['id', 'status', 'links']);
});

test('a fault strikes its own amount only, as often as it is told to', () => {
  const { paypal, order, kinds } = merchant();
  paypal.faults.add({ cents: 1300, effect: 'refuse' });
  paypal.faults.add({ cents: 4000, effect: 'reset', applied: true, times: 1 });
  expect(issueOf(order('a', { amount: euros('13.00') }))).toBe('INSTRUMENT_DECLINED');
  expect(order('b').lost).toBe('reset');
  expect(order('b').status).toBe(200);
  expect(kinds()).toEqual(['hold-declined', 'hold']);
});

test('holds outlive a save and restore', () => {
  const before = merchant();
  const path = before.holdPath(before.order('a'));
  const after = merchant(JSON.parse(JSON.stringify(before.paypal.save())));
  expect(after.post(`${path}/void`).body.status).toBe('VOIDED');
  expect(issueOf(after.post(`${path}/void`))).toBe('PREVIOUSLY_VOIDED');
  expect(after.kinds()).toEqual(['hold', 'void']);
});
