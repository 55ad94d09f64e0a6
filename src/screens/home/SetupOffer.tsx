import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useTasks} from '../../contexts/RuntimeContext';
import {hasSetupDefaults, type UserProfile} from '../../domain/profile';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settingsSlice';
import {spacing} from '../../theme/tokens';
import {useFailureToast} from '../profile/useFailureToast';

/** Shows until it is answered, and only for a profile that still has its defaults. */
export function SetupOffer({
  profile,
}: {
  profile: UserProfile;
}): ReactElement | null {
  const navigation = useNavigation();
  const {settings} = useTasks();
  const showFailure = useFailureToast();
  const {hasSeenSetupOffer} = useAppSelector(selectSettings);
  if (hasSeenSetupOffer || !hasSetupDefaults(profile)) {
    return null;
  }

  function dismiss(): void {
    settings.update({hasSeenSetupOffer: true}).catch(showFailure);
  }

  function openSetup(): void {
    navigation.navigate('Setup', {pageIndex: 0});
    dismiss();
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon="tune-variant"
        title="Make the numbers yours"
        subtitle="Four quick questions for truer steps and calories, and a goal that suits you."
      />
      <View style={styles.buttons}>
        <Button
          label="No thanks"
          variant="text"
          size="pill"
          onPress={dismiss}
        />
        <Button
          label="Set up"
          variant="tonal"
          size="pill"
          onPress={openSetup}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.sm, paddingBottom: spacing.md},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
