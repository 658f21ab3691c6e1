import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { WelcomePicture } from '@/components/welcome/welcome-picture';
import { fromMapTo } from '@/navigation/moves';
import { useAppSelector } from '@/store/hooks';
import { RADIUS, SPACE, themedStyles } from '@/theme';

export function WelcomeScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const expired = useAppSelector(({ signIn }) => signIn.expired);
  return (
    <Screen
      news={
        expired
          ? {
              title: 'You were signed out',
              message: 'Sign in to carry on. A running refuel is not affected.',
            }
          : null
      }
      footer={
        <>
          <Button
            variant={expired ? 'secondary' : 'primary'}
            label="Create account"
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            variant={expired ? 'primary' : 'secondary'}
            label="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button variant="quiet" label="Browse the map" onPress={() => navigation.dispatch(fromMapTo())} />
        </>
      }
    >
      <View style={styles.poster}>
        <AppText variant="title" colour="onAccent">
          Petrol Pay
        </AppText>
        <View style={styles.frame}>
          <View style={styles.picture}>
            <WelcomePicture />
          </View>
        </View>
      </View>
      <View style={styles.words}>
        <AppText role="heading" variant="amount">
          Fill up. Drive off.
        </AppText>
        <AppText colour="muted">Pay from your car, exactly what the pump shows. No queue and no fee.</AppText>
      </View>
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  poster: {
    flexGrow: 1,
    marginTop: SPACE.m,
    padding: SPACE.margin,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.accent,
  },
  frame: { flexGrow: 1, minHeight: 100 },
  picture: { position: 'absolute', inset: 0 },
  words: { gap: SPACE.s },
}));
