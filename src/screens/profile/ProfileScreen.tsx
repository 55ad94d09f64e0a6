import type {ReactElement} from 'react';
import {version} from '../../../package.json';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {selectProfile} from '../../store/accountSlice';
import {useAppSelector} from '../../store/hooks';
import {DataSection} from '../data/DataSection';
import {AccountSection} from './AccountSection';
import {BodySection} from './BodySection';
import {DeviceSection} from './DeviceSection';
import {GuestCard} from './GuestCard';
import {NotificationSection} from './NotificationSection';
import {PrivacySection} from './PrivacySection';
import {ProfileHeader} from './ProfileHeader';
import {ReminderSection} from './ReminderSection';

export function ProfileScreen(): ReactElement | null {
  const profile = useAppSelector(selectProfile);
  if (!profile) {
    return null;
  }
  return (
    <Screen header={<ScreenHeader title="Profile" />}>
      <ProfileHeader profile={profile} />
      {profile.isGuest && <GuestCard />}
      <BodySection profile={profile} />
      <DeviceSection />
      <ReminderSection />
      <NotificationSection />
      <DataSection />
      <PrivacySection profile={profile} />
      <AccountSection profile={profile} />
      <AppText isCentered variant="caption" color="textSecondary">
        Treadle {version}
      </AppText>
    </Screen>
  );
}
