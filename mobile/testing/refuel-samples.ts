import type { Session, Station, User } from '@petrol/contract';

export const ANNA: User = {
  id: 'anna',
  email: 'anna@example.org',
  displayName: null,
  createdAt: '2026-01-05T08:00:00.000Z',
  biometricRequired: true,
  defaultPaymentMethodId: 'paypal',
  preferredFuel: 'E10',
  deletionRequestedAt: null,
};

export const STATION: Station = {
  id: 'harbour',
  brand: 'Nordlicht',
  name: 'Nordlicht Hafen',
  street: 'Hafenweg 1',
  postcode: '10115',
  city: 'Berlin',
  lat: 52.52,
  lng: 13.405,
  openingHours: [],
  isOpen: true,
  hasWash: false,
  acceptsAppPayment: true,
  pumpCount: 1,
  prices: [],
};

export const RELEASING: Session = {
  id: 'refuel-1',
  userId: ANNA.id,
  stationId: STATION.id,
  stationName: STATION.name,
  pumpNumber: 1,
  prepayCents: 4000,
  authId: 'hold-1',
  status: 'AUTHORISED',
  litres: null,
  amountCents: null,
  productName: null,
  unitPrice: null,
  startedAt: '2026-01-05T08:00:00.000Z',
  endedAt: null,
  endReason: null,
  failureReason: null,
  payment: { state: 'HELD', heldCents: 4000, capturedCents: 0, releasedCents: 0 },
  paymentMethodType: 'PAYPAL',
  dueCents: 0,
  paymentPending: false,
  cancelRequested: false,
  cancelTooLate: false,
  stationOnline: true,
  stationConfirmed: false,
  stationSilent: false,
  till: null,
  secondsLeft: 60,
  secondsSinceSale: null,
  settled: false,
  receiptId: null,
};
export const READY: Session = { ...RELEASING, status: 'RELEASED', secondsLeft: 180 };
export const FUELLING: Session = {
  ...READY,
  status: 'FUELLING',
  secondsLeft: null,
  litres: 9.2,
  amountCents: 1646,
};
export const SOLD: Session = {
  ...FUELLING,
  status: 'FINISHED',
  litres: 18.17,
  amountCents: 3250,
  dueCents: 3250,
  till: 'OPEN',
  secondsSinceSale: 0,
};
export const PAID: Session = {
  ...SOLD,
  payment: { state: 'CAPTURED', heldCents: 4000, capturedCents: 3250, releasedCents: 750 },
  dueCents: 0,
  till: 'CLEARED',
  stationConfirmed: true,
  settled: true,
  receiptId: 'receipt-1',
};
