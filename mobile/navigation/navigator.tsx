import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useEffect, useRef, useState } from 'react';
import { PickPumpScreen } from '@/app/refuel/pick-pump';
import { PrepayScreen } from '@/app/refuel/prepay';
import { RefuelScreen } from '@/app/refuel/progress';
import { SignInScreen, SignUpScreen } from '@/app/welcome/credentials';
import { PaymentSetupScreen } from '@/app/welcome/payment-setup';
import { WelcomeScreen } from '@/app/welcome/welcome';
import { PillTabBar } from '@/components/pill-tab-bar';
import { PromptHost } from '@/components/prompts';
import { RefuelWatch } from '@/components/refuel/refuel-watch';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useGetDriverQuery } from '@/store/api/account';
import { useListMethodsQuery } from '@/store/api/methods';
import { useDriver } from '@/store/hooks';
import { usePalette, useScheme } from '@/theme';
import { linking, type RootParams, type ScreenTable } from './routes';
import { TAB_SCREENS, TAB_STACK_SCREENS, TabEffects } from './tab-screens';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const entriesOf = (screens: object): [string, ComponentType][] => Object.entries(screens);

function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={(bar) => <PillTabBar {...bar} />} screenOptions={{ headerShown: false }}>
      {entriesOf(TAB_SCREENS).map(([name, screen]) => (
        <Tab.Screen key={name} name={name} component={screen} />
      ))}
    </Tab.Navigator>
  );
}

const SCREENS: ScreenTable<RootParams> = {
  Tabs,
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  PaymentSetup: PaymentSetupScreen,
  PickPump: PickPumpScreen,
  Prepay: PrepayScreen,
  Refuel: RefuelScreen,
  ...TAB_STACK_SCREENS,
};

export function Navigator({ onReady }: { onReady: () => void }): ReactElement {
  const navigation = useNavigationContainerRef<RootParams>();
  const [links] = useState(linking);
  const [ready, setReady] = useState(false);
  const signedIn = useDriver() !== null;
  const animation = useReducedMotion() ? 'none' : 'default';
  const palette = usePalette();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;

  useGetDriverQuery(undefined, { skip: !signedIn });
  useListMethodsQuery(undefined, { skip: !signedIn });

  const wasSignedIn = useRef(signedIn);
  useEffect(() => {
    if (!ready) return;
    if (wasSignedIn.current && !signedIn) navigation.resetRoot({ index: 0, routes: [{ name: 'Welcome' }] });
    wasSignedIn.current = signedIn;
  }, [navigation, ready, signedIn]);

  return (
    <NavigationContainer
      ref={navigation}
      linking={links}
      theme={{ ...base, colors: { ...base.colors, background: palette.screen } }}
      documentTitle={{ formatter: () => 'Petrol Pay' }}
      onReady={() => {
        setReady(true);
        onReady();
      }}
    >
      <PromptHost>
        <Stack.Navigator
          initialRouteName={signedIn ? 'Tabs' : 'Welcome'}
          screenOptions={{ headerShown: false, animation }}
        >
          {entriesOf(SCREENS).map(([name, screen]) => (
            <Stack.Screen key={name} name={name} component={screen} />
          ))}
        </Stack.Navigator>
        <TabEffects />
        {ready && signedIn && <RefuelWatch navigation={navigation} />}
      </PromptHost>
    </NavigationContainer>
  );
}
