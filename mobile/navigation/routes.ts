import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { TAB_PATHS, TAB_STACK_PATHS, type TabParams, type TabStackParams } from './tab-routes';

export type RootParams = TabStackParams & {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  PaymentSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  PickPump: { stationId: string };
  Prepay: { stationId: string; pump: number };
  Refuel: { sessionId: string };
};

export interface ScreenProps<Name extends keyof RootParams> {
  route: { params: RootParams[Name] };
}

export type ScreenTable<Params> = {
  [Name in keyof Params]: ComponentType<{ route: { params: Params[Name] } }>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}

export const linking = (): LinkingOptions<RootParams> => ({
  prefixes: [createURL('/')],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    screens: {
      Welcome: 'welcome',
      SignIn: 'sign-in',
      SignUp: 'sign-up',
      PaymentSetup: 'payment-setup',
      Tabs: { screens: TAB_PATHS },
      PickPump: 'stations/:stationId/pumps',
      Prepay: { path: 'stations/:stationId/pumps/:pump', parse: { pump: Number } },
      Refuel: 'refuels/:sessionId',
      ...TAB_STACK_PATHS,
    },
  },
});
