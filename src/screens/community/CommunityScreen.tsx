import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {TabScreenProps} from '../../navigation/routes';
import {selectProfile} from '../../store/accountSlice';
import {useAppSelector} from '../../store/hooks';
import {selectIsOnline} from '../../store/syncSlice';
import {spacing} from '../../theme/tokens';
import {SignInPrompt} from '../serverData/SignInPrompt';
import {Feed} from './Feed';
import {Leaderboard} from './Leaderboard';

const SECTION_OPTIONS = [
  {value: 'feed', label: 'Feed'},
  {value: 'leaderboard', label: 'Leaderboard'},
] as const;

export function CommunityScreen({
  navigation,
}: TabScreenProps<'Community'>): ReactElement {
  const profile = useAppSelector(selectProfile);
  const isOnline = useAppSelector(selectIsOnline);
  const [section, setSection] = useState<'feed' | 'leaderboard'>('feed');
  if (!profile || profile.isGuest) {
    return (
      <Screen header={<TabHeader title="Community" />}>
        <SignInPrompt
          icon="account-group"
          title="Walk with others"
          message="Sign in to share your progress, cheer on other walkers and join the weekly leaderboard."
        />
      </Screen>
    );
  }

  function openNewPost(): void {
    setSection('feed');
    navigation.navigate('NewPost');
  }

  const newPostButton = (
    <Button
      label="New post"
      icon="pencil"
      size="pill"
      isDisabled={!isOnline}
      onPress={openNewPost}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={<TabHeader title="Community" action={newPostButton} />}>
      <View style={styles.segments}>
        <SegmentedControl
          options={SECTION_OPTIONS}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'feed' ? (
        <Feed userId={profile.id} />
      ) : (
        <Leaderboard profile={profile} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: {paddingBottom: spacing.sm, paddingHorizontal: spacing.screen},
});
