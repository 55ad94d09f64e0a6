import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SectionTitle} from '../../components/SectionTitle';
import {useTasks} from '../../contexts/RuntimeContext';
import type {UserProfile} from '../../domain/profile';
import {SettingToggleRow, ToggleRow} from './ToggleRow';

export function PrivacySection({
  profile,
}: {
  profile: UserProfile;
}): ReactElement {
  const navigation = useNavigation();
  const {account} = useTasks();
  return (
    <>
      <SectionTitle>Privacy</SectionTitle>
      {profile.isGuest ? (
        <ListGroup>
          <ToggleRow
            title="Crash reports"
            subtitle="Always off for guests."
            isOn={false}
          />
        </ListGroup>
      ) : (
        <ListGroup>
          <ToggleRow
            title="Appear on the leaderboard"
            subtitle="Shows your name, photo and weekly steps to other walkers."
            isOn={profile.leaderboardOptIn}
            onChange={leaderboardOptIn =>
              account.updateProfile({leaderboardOptIn})
            }
          />
          <SettingToggleRow
            name="isCrashReportingEnabled"
            title="Crash reports"
            subtitle="Help us fix faults. They never include your health data."
          />
          <ListRow
            title="Blocked people"
            onPress={() => navigation.navigate('BlockedUsers')}
          />
        </ListGroup>
      )}
    </>
  );
}
