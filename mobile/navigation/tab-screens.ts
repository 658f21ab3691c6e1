import { AccountScreen } from '@/app/(tabs)/account/account';
import { FeedbackScreen } from '@/app/(tabs)/account/feedback';
import { MapScreen } from '@/app/(tabs)/map/map';
import { StationScreen } from '@/app/(tabs)/map/station';
import { ReceiptScreen } from '@/app/(tabs)/receipts/receipt';
import { ReceiptsScreen } from '@/app/(tabs)/receipts/receipts';
import { TicketsScreen } from '@/app/(tabs)/tickets/tickets';
import { ResetPasswordScreen } from '@/app/welcome/reset-password';
import { TicketScreen } from '@/app/wash/ticket';
import { WashShopScreen } from '@/app/wash/wash-shop';
import { useNoteSync } from '@/hooks/use-note-sync';
import { useListReceiptsQuery } from '@/store/api/receipts';
import { useListTicketsQuery } from '@/store/api/tickets';
import { useDriver } from '@/store/hooks';
import type { ScreenTable } from './routes';
import type { TabParams, TabStackParams } from './tab-routes';

export const TAB_SCREENS: ScreenTable<TabParams> = {
  Map: MapScreen,
  Tickets: TicketsScreen,
  Receipts: ReceiptsScreen,
  Account: AccountScreen,
};

export const TAB_STACK_SCREENS: ScreenTable<TabStackParams> = {
  Station: StationScreen,
  WashShop: WashShopScreen,
  Ticket: TicketScreen,
  Receipt: ReceiptScreen,
  Feedback: FeedbackScreen,
  ResetPassword: ResetPasswordScreen,
};

/** Keeps receipts, tickets and notes in step with the server, even if their tabs are never opened online. */
export function TabEffects(): null {
  const skip = useDriver() === null;
  useListReceiptsQuery(undefined, { skip, refetchOnFocus: false });
  useListTicketsQuery(undefined, { skip });
  useNoteSync();
  return null;
}
