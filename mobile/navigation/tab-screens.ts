import type { ScreenTable } from './routes';
import type { TabParams, TabStackParams } from './tab-routes';

const Blank = (): null => null;

export const TAB_SCREENS: ScreenTable<TabParams> = {
  Map: Blank,
  Tickets: Blank,
  Receipts: Blank,
  Account: Blank,
};
export const TAB_STACK_SCREENS: ScreenTable<TabStackParams> = {
  Station: Blank,
  Receipt: Blank,
  ResetPassword: Blank,
};
export const TabEffects = Blank;
