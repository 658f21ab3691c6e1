import { CommonActions, type NavigationState, useNavigation } from '@react-navigation/native';
import type { RootParams } from './routes';

type Reset = ReturnType<typeof CommonActions.reset>;
type Destination = {
  [Name in keyof RootParams]: { name: Name; params?: RootParams[Name] };
}[keyof RootParams];

const ENTRY_SCREENS = ['Welcome', 'SignIn', 'SignUp', 'ResetPassword', 'PaymentSetup'];

/** Makes the map the only screen, with the given ones over it. */
export const fromMapTo = (...screens: Destination[]): Reset =>
  CommonActions.reset({ index: screens.length, routes: [{ name: 'Tabs' }, ...screens] });

/** Closes the screens of signing in and linking, which shows what the driver was doing before, or the map. */
export function leaveEntry(state: NavigationState): Reset {
  const routes = state.routes.filter(({ name }) => !ENTRY_SCREENS.includes(name));
  return routes.length > 0
    ? CommonActions.reset({ ...state, routes, index: routes.length - 1 })
    : fromMapTo();
}

/** Back, or to the map from a screen that a link opened. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(navigation.canGoBack() ? CommonActions.goBack() : fromMapTo());
}
