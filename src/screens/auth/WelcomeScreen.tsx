import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {PadIllustration} from '../../components/PadIllustration';
import {Screen} from '../../components/Screen';
import {useTasks} from '../../contexts/RuntimeContext';
import type {RootScreenProps} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';
import {useAction} from '../forms/useAction';

const CONTENT_WIDTH = 296;

export function WelcomeScreen({
  navigation,
}: RootScreenProps<'Welcome'>): ReactElement {
  const {account} = useTasks();
  const guest = useAction(() => account.continueAsGuest());
  return (
    <Screen>
      <View style={styles.brand}>
        <PadIllustration width={CONTENT_WIDTH} />
        <AppText
          role="heading"
          variant="figureLarge"
          color="primary"
          style={styles.name}>
          Treadle
        </AppText>
        <AppText
          isCentered
          variant="lead"
          color="textSecondary"
          style={styles.tagline}>
          Run your walking pad from your phone and keep every step.
        </AppText>
      </View>
      {guest.errorMessage ? (
        <Banner tone="error" message={guest.errorMessage} />
      ) : null}
      <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      <Button
        label="Create account"
        variant="secondary"
        onPress={() => navigation.navigate('CreateAccount')}
      />
      <Button
        label="Continue as guest"
        variant="text"
        isLoading={guest.isRunning}
        onPress={guest.run}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  name: {marginTop: spacing.xl},
  tagline: {maxWidth: CONTENT_WIDTH},
});
