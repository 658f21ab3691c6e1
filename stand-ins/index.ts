export * from './auditor';
export * from './clock';
export * from './dice';
export * from './front';
export * from './listen';
export * from './mail/inbox';
export type { PayPalState } from './paypal/books';
export type { Call, Effect, Fault, Operation } from './paypal/faults';
export {
  WALLET_CARDS,
  type Card,
  type PayPalEvent,
  type PayPalReply,
  type PayPalRequest,
} from './paypal/model';
export { PayPal, type PayPalOptions } from './paypal/paypal';
export * from './paypal/serve';
export * from './station/behaviour';
export * from './station/dial';
export { Forecourt } from './station/forecourt';
export * from './station/model';
export * from './station/till';
export * from './station/wash';
