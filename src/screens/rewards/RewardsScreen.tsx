import {useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {TabScreenProps} from '../../navigation/routes';
import {selectProfile} from '../../store/accountSlice';
import {useAppSelector} from '../../store/hooks';
import {SignInPrompt} from '../serverData/SignInPrompt';
import {BadgeList} from './BadgeList';
import {BalanceCard} from './BalanceCard';
import {Catalogue} from './Catalogue';
import {PointsHistory} from './PointsHistory';

const SECTION_OPTIONS = [
  {value: 'catalogue', label: 'Catalogue'},
  {value: 'badges', label: 'Badges'},
  {value: 'points', label: 'Points'},
] as const;

type Section = (typeof SECTION_OPTIONS)[number]['value'];

const GUEST_PROMPTS = {
  catalogue: {
    icon: 'gift',
    title: 'Turn your steps into rewards',
    message:
      'Sign in to collect points for every minute you move, and spend them here. Your badges work without an account.',
  },
  points: {
    icon: 'star',
    title: 'Start collecting points',
    message:
      'Sign in to earn points for your workouts, daily goals and streaks. The workouts on this phone can count too.',
  },
} as const;

export function RewardsScreen({
  navigation,
}: TabScreenProps<'Rewards'>): ReactElement | null {
  const profile = useAppSelector(selectProfile);
  const [section, setSection] = useState<Section>('catalogue');
  if (!profile) {
    return null;
  }

  const segments = (
    <SegmentedControl
      options={SECTION_OPTIONS}
      value={section}
      onChange={setSection}
    />
  );
  if (profile.isGuest) {
    return (
      <Screen header={<TabHeader title="Rewards" />}>
        {segments}
        {section === 'badges' ? (
          <BadgeList profile={profile} />
        ) : (
          <SignInPrompt {...GUEST_PROMPTS[section]} />
        )}
      </Screen>
    );
  }

  const header = (
    <>
      <BalanceCard userId={profile.id} />
      {segments}
    </>
  );
  const redemptionsButton = (
    <Button
      label="My rewards"
      icon="gift"
      variant="secondary"
      size="pill"
      onPress={() => navigation.navigate('Redemptions')}
    />
  );
  return (
    <Screen
      isScrollable={section === 'badges'}
      header={<TabHeader title="Rewards" action={redemptionsButton} />}>
      {section === 'catalogue' && (
        <Catalogue userId={profile.id} header={header} />
      )}
      {section === 'points' && <PointsHistory header={header} />}
      {section === 'badges' && (
        <>
          {header}
          <BadgeList profile={profile} />
        </>
      )}
    </Screen>
  );
}
