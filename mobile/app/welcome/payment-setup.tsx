import { METHOD_NAMES, type MethodType } from '@petrol/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { METHOD_ICONS } from '@/components/method-picker';
import { IconRow } from '@/components/rows';
import { Screen } from '@/components/screen';
import { SignInPrompt } from '@/components/states';
import { Touchable } from '@/components/touchable';
import { useLinkMethod } from '@/hooks/use-link-method';
import { leaveEntry } from '@/navigation/moves';
import { useDriver } from '@/store/hooks';
import { usePalette } from '@/theme';

const TITLE = 'Payment setup';
const OFFERS: { type: MethodType; detail: string }[] = [
  { type: 'PAYPAL', detail: 'Link once, then refuel in three taps' },
  { type: 'GOOGLE_PAY', detail: 'Visa or Mastercard, approved at each purchase' },
];

export function PaymentSetupScreen(): ReactElement {
  const navigation = useNavigation();
  const palette = usePalette();
  const driver = useDriver();
  const { link, linking, failure } = useLinkMethod();
  const leave = (): void => navigation.dispatch(leaveEntry);

  async function choose(type: MethodType): Promise<void> {
    if ((await link(type)) && navigation.isFocused()) leave();
  }

  if (!driver) {
    return (
      <Screen title={TITLE}>
        <SignInPrompt message="A payment method belongs to an account." />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      onBack={leave}
      news={failure && { tone: 'danger', title: 'That was not linked', message: failure.message }}
      footer={<Button variant="quiet" label="Not now" onPress={leave} />}
    >
      <AppText role="heading" aria-level={2} variant="headline">
        How would you like to pay?
      </AppText>
      <AppText colour="muted">Nothing is charged now, and paying in the app never costs extra.</AppText>
      {OFFERS.map(({ type, detail }) => (
        <Touchable
          key={type}
          disabled={linking !== null}
          aria-busy={linking === type}
          onPress={() => void choose(type)}
        >
          <Card>
            <IconRow icon={METHOD_ICONS[type]} tone="accent" title={METHOD_NAMES[type]} detail={detail}>
              {linking === type ? (
                <ActivityIndicator aria-hidden color={palette.text} />
              ) : (
                <Icon name="chevron-forward" />
              )}
            </IconRow>
          </Card>
        </Touchable>
      ))}
    </Screen>
  );
}
