import { METHOD_NAMES, type PaymentMethod } from '@petrol/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '@/hooks/use-confirm';
import { useTask } from '@/hooks/use-task';
import { useMakeDefaultMethodMutation, useRemoveMethodMutation } from '@/store/api/methods';
import { useAppSelector } from '@/store/hooks';
import { SPACE } from '@/theme';
import { AppText } from '../app-text';
import { Banner } from '../banner';
import { IconButton } from '../button';
import { Card } from '../card';
import { CardTitle } from '../card-title';
import { layout } from '../layout';
import { METHOD_ICONS } from '../method-picker';
import { IconRow } from '../rows';
import { Touchable } from '../touchable';
import { RowButton } from './row-button';

export function MethodsCard(): ReactElement {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const methods = useAppSelector((state) => state.driver.methods);
  const [makeDefault] = useMakeDefaultMethodMutation();
  const [removeMethod] = useRemoveMethodMutation();
  const { run, failure } = useTask();

  async function remove({ id, type }: PaymentMethod): Promise<void> {
    const agreed = await confirm({
      title: `Remove ${METHOD_NAMES[type]}?`,
      message: 'A refuel that is running is still paid with it. You can link it again at any time.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (agreed) await run(() => removeMethod(id).unwrap());
  }

  return (
    <Card>
      <CardTitle title="Payment methods" />
      <AppText variant="small" colour="muted">
        {methods.length === 0 && 'None yet. Add one to pay at the pump.'}
        {methods.length === 1 && 'Paying in the app costs nothing extra.'}
        {methods.length > 1 && 'Tap one to make it your default.'}
      </AppText>
      {methods.map((method) => {
        const { id, type, label, isDefault } = method;
        const name = METHOD_NAMES[type];
        const detail = [isDefault && 'Default', label !== name && label].filter(Boolean).join(' · ');
        return (
          <View key={id} style={styles.method}>
            <Touchable
              role="radio"
              aria-checked={isDefault}
              accessibilityHint="Makes it your default"
              onPress={() => isDefault || void run(() => makeDefault(id).unwrap())}
              style={layout.fill}
            >
              <IconRow
                icon={METHOD_ICONS[type]}
                tone={isDefault ? 'accent' : 'neutral'}
                title={name}
                detail={detail}
              />
            </Touchable>
            <IconButton icon="trash-outline" label={`Remove ${label}`} onPress={() => void remove(method)} />
          </View>
        );
      })}
      {failure && <Banner tone="danger" message={failure.message} />}
      <RowButton
        icon="add"
        label="Add a payment method"
        onPress={() => navigation.navigate('PaymentSetup')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  method: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.m },
});
