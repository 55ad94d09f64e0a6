import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {useTasks} from '../../contexts/RuntimeContext';
import {hasSetupDefaults, type UserProfile} from '../../domain/profile';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settingsSlice';
import {spacing} from '../../theme/tokens';
import {useFailureToast} from '../forms/useFailureToast';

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
      <View style={styles.text}>
        <AppText variant="bodyStrong">Make it yours</AppText>
        <AppText variant="caption" color="textSecondary">
          Weight, stride and goal
        </AppText>
      </View>
      <Button label="Set up" variant="tonal" size="pill" onPress={openSetup} />
      <IconButton
        icon="close"
        label="No thanks"
        color="textSecondary"
        onPress={dismiss}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
  },
  text: {flex: 1},
});
