import type { User } from '@petrol/contract';
import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
import { useSecondCheck } from '@/hooks/use-second-check';
import { useTask } from '@/hooks/use-task';
import { useUpdateDriverMutation } from '@/store/api/account';
import { usePalette } from '@/theme';
import { Banner } from '../banner';
import { IconRow } from '../rows';

const TITLE = 'Confirm payments';
const MEANS = Platform.OS === 'web' ? 'With your password' : 'By face, fingerprint or device code';

export function SecondCheckToggle({ driver }: { driver: User }): ReactElement {
  const palette = usePalette();
  const secondCheck = useSecondCheck();
  const [updateDriver] = useUpdateDriverMutation();
  const { run, failure } = useTask();

  const change = (biometricRequired: boolean): void =>
    void run(async () => {
      if (!biometricRequired && !(await secondCheck('Turn off the check before payments'))) return;
      await updateDriver({ biometricRequired }).unwrap();
    });

  return (
    <>
      <IconRow icon="finger-print" title={TITLE} detail={MEANS}>
        <Switch
          aria-label={TITLE}
          value={driver.biometricRequired}
          onValueChange={change}
          hitSlop={12}
          trackColor={{ false: palette.outline, true: palette.accent }}
          thumbColor={driver.biometricRequired ? palette.onAccent : palette.onBar}
          {...(Platform.OS === 'web' && { activeThumbColor: palette.onAccent })}
        />
      </IconRow>
      {failure && <Banner tone="danger" message={failure.message} />}
    </>
  );
}
