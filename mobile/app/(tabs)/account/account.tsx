import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LeavingCard } from '@/components/account/leaving-card';
import { MethodsCard } from '@/components/account/methods-card';
import { RowButton } from '@/components/account/row-button';
import { SecondCheckToggle } from '@/components/account/second-check-toggle';
import { Card } from '@/components/card';
import { IconRow } from '@/components/rows';
import { Screen } from '@/components/screen';
import { SignInPrompt } from '@/components/states';
import { useDriver } from '@/store/hooks';

export function AccountScreen(): ReactElement {
  const navigation = useNavigation();
  const driver = useDriver();
  if (!driver) {
    return (
      <Screen title="Account">
        <SignInPrompt message="Sign in or create an account to pay at the pump." />
      </Screen>
    );
  }
  return (
    <Screen title="Account">
      <Card>
        <IconRow icon="person" tone="accent" title="Signed in as" detail={driver.email} />
      </Card>
      <MethodsCard />
      <Card>
        <SecondCheckToggle driver={driver} />
        <RowButton
          icon="chatbubble-outline"
          label="Send feedback"
          onPress={() => navigation.navigate('Feedback')}
        />
      </Card>
      <LeavingCard />
    </Screen>
  );
}
