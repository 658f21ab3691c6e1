/* global google, paypal */
// Runs in the approval page, after PayPal's and Google's scripts. The server checks the order itself afterwards.
const CARD_NETWORKS = ['VISA', 'MASTERCARD'];

const [approval, problem, progress, wallet, leave] = [
  'approval',
  'problem',
  'progress',
  'wallet',
  'leave',
].map((id) => document.getElementById(id));
const { orderId } = approval.dataset;
const { returnUrl, environment, merchantInfo, transactionInfo } = JSON.parse(approval.dataset.setup);

const show = ({ doing = '', trouble = '' }) => {
  progress.textContent = doing;
  problem.textContent = trouble;
  wallet.inert = doing !== '';
};

const finish = () => {
  show({ doing: 'Approved.' });
  wallet.replaceChildren();
  if (returnUrl === null) return;
  // A phone may refuse to open the app without a tap.
  Object.assign(leave.firstElementChild, { className: 'main', textContent: 'Continue in the app' });
  location.replace(returnUrl);
};

const approve = async (processor, paymentData) => {
  show({ doing: 'Checking with your bank…' });
  const { status } = await processor.confirmOrder({
    orderId,
    paymentMethodData: paymentData.paymentMethodData,
  });
  if (status === 'APPROVED') return finish();
  if (status !== 'PAYER_ACTION_REQUIRED') throw new Error(`The order is ${status}`);

  const { liabilityShift } = (await processor.initiatePayerAction({ orderId })) ?? {};
  if (liabilityShift !== 'NO' && liabilityShift !== 'UNKNOWN') return finish();
  show({
    trouble:
      'Your bank could not confirm that it is you. Nothing was charged. Try again, or pick another card.',
  });
};

const offerGooglePay = async () => {
  const processor = paypal.Googlepay();
  const config = await processor.config();
  const offer = {
    apiVersion: 2,
    apiVersionMinor: 0,
    allowedPaymentMethods: config.allowedPaymentMethods.map((method) => ({
      ...method,
      parameters: {
        ...method.parameters,
        allowedCardNetworks: method.parameters.allowedCardNetworks.filter((name) =>
          CARD_NETWORKS.includes(name),
        ),
      },
    })),
  };
  const client = new google.payments.api.PaymentsClient({ environment });
  if (!(await client.isReadyToPay(offer)).result) {
    return show({ trouble: 'Google Pay is not available on this device. Go back and pay with PayPal.' });
  }

  const request = {
    ...offer,
    merchantInfo: { ...config.merchantInfo, ...merchantInfo },
    transactionInfo: { ...transactionInfo, countryCode: config.countryCode ?? 'DE' },
  };
  const onClick = async () => {
    show({});
    try {
      await approve(processor, await client.loadPaymentData(request));
    } catch (error) {
      const trouble = 'That card could not be used. Nothing was charged. Try again, or pick another card.';
      show(error?.statusCode === 'CANCELED' ? {} : { trouble });
    }
  };
  const look = { buttonType: 'pay', buttonSizeMode: 'fill', buttonRadius: 26 };
  wallet.append(
    client.createButton({ ...look, onClick, allowedPaymentMethods: offer.allowedPaymentMethods }),
  );
  show({});
};

offerGooglePay().catch(() =>
  show({ trouble: 'Google Pay could not be loaded. Check your connection, then go back and try again.' }),
);
