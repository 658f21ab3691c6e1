import { CommonActions, useNavigation } from '@react-navigation/native';
import { leaveEntry } from '@/navigation/moves';
import { enter } from '@/store/account-actions';
import { useAppDispatch } from '@/store/hooks';

/** Signs in or up and leads on, to Payment setup if there is no method yet. Rejects with the server's refusal. */
export function useEnter(): (...how: Parameters<typeof enter>) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return async (...how) => {
    const user = await dispatch(enter(...how));
    // A refuel that was left running may have reopened over this screen already.
    if (!navigation.isFocused()) return;
    navigation.dispatch(user.defaultPaymentMethodId ? leaveEntry : CommonActions.navigate('PaymentSetup'));
  };
}
