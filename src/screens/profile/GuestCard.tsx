import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useAppSelector} from '../../store/hooks';
import {selectIsSessionActive} from '../../store/sessionSlice';
import {spacing} from '../../theme/tokens';

export function GuestCard(): ReactElement {
  const navigation = useNavigation();
  const isSessionActive = useAppSelector(selectIsSessionActive);
  return (
    <Card style={styles.card}>
      <ListRow
        icon="cloud-upload"
        title="Keep your workouts safe"
        subtitle={
          isSessionActive
            ? 'Finish your workout to sign in or create an account.'
            : 'An account backs them up, earns points and opens the community.'
        }
      />
      <View style={styles.buttons}>
        <Button
          label="Create account"
          size="pill"
          isDisabled={isSessionActive}
          onPress={() => navigation.navigate('CreateAccount')}
          style={styles.button}
        />
        <Button
          label="Sign in"
          variant="tonal"
          size="pill"
          isDisabled={isSessionActive}
          onPress={() => navigation.navigate('SignIn')}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingTop: spacing.sm},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1},
});
