import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {useToday} from '../../components/useLocalTime';
import {selectProfile} from '../../store/accountSlice';
import {useAppSelector} from '../../store/hooks';
import {BeltCareNotice} from '../data/BeltCareNotice';
import {DeviceCard} from './DeviceCard';
import {HomeHeader} from './HomeHeader';
import {MonthGrid} from './MonthGrid';
import {SetupOffer} from './SetupOffer';
import {TodayProgress} from './TodayProgress';

export function HomeScreen(): ReactElement | null {
  const profile = useAppSelector(selectProfile);
  const today = useToday();
  if (!profile) {
    return null;
  }
  return (
    <Screen header={<HomeHeader profile={profile} today={today} />}>
      <TodayProgress profile={profile} today={today} />
      <DeviceCard />
      <BeltCareNotice />
      <SetupOffer profile={profile} />
      <MonthGrid userId={profile.id} today={today} />
    </Screen>
  );
}
