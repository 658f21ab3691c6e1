import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from './use-confirm';

/** Asks before the screen closes on text that has not been saved. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(unsaved, ({ data: { action } }) => {
    void confirm({
      title: 'Discard what you typed?',
      message: 'It has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    }).then((discard) => discard && navigation.dispatch(action));
  });
}
