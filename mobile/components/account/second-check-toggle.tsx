import type { User } from '@petrol/contract';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useSecondCheck } from '@/hooks/use-second-check';
import { useTask } from '@/hooks/use-task';
import { useUpdateDriverMutation } from '@/store/api/account';
import { RADIUS, themedStyles } from '@/theme';
import { Banner } from '../banner';
import { IconRow } from '../rows';
import { Touchable } from '../touchable';

const MEANS = Platform.OS === 'web' ? 'With your password' : 'By face, fingerprint or device code';

export function SecondCheckToggle({ driver }: { driver: User }): ReactElement {
  const styles = useStyles();
  const on = driver.biometricRequired;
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
      {/* The whole row is the switch, since a switch alone is too small for a thumb. */}
      <Touchable role="switch" aria-checked={on} onPress={() => change(!on)}>
        <IconRow icon="finger-print" title="Confirm payments" detail={MEANS}>
          <View style={[styles.track, on && styles.trackOn]}>
            <View style={[styles.thumb, on && styles.thumbOn]} />
          </View>
        </IconRow>
      </Touchable>
      {failure && <Banner tone="danger" message={failure.message} />}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: palette.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: palette.onBar },
  thumbOn: { backgroundColor: palette.onAccent },
}));
