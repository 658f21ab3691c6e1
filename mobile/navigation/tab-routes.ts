import type { PathConfigMap } from '@react-navigation/native';

export type TabParams = { Map: undefined; Tickets: undefined; Receipts: undefined; Account: undefined };

/** The screens that open over the tabs. */
export type TabStackParams = {
  Station: { stationId: string };
  WashShop: { stationId: string };
  Ticket: { ticketId: string };
  Receipt: { receiptId: string };
  Feedback: undefined;
  ResetPassword: { email?: string } | undefined;
};

export const TAB_PATHS: PathConfigMap<TabParams> = {
  Map: 'map',
  Tickets: 'tickets',
  Receipts: 'receipts',
  Account: 'account',
};

export const TAB_STACK_PATHS: PathConfigMap<TabStackParams> = {
  Station: 'stations/:stationId',
  WashShop: 'stations/:stationId/wash',
  Ticket: 'tickets/:ticketId',
  Receipt: 'receipts/:receiptId',
  Feedback: 'feedback',
  ResetPassword: 'reset-password',
};
