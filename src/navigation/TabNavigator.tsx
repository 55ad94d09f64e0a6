import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {GuestMergeDialog} from '../screens/auth/GuestMergeDialog';
import {CommunityScreen} from '../screens/community/CommunityScreen';
import {HistoryScreen} from '../screens/history/HistoryScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {RewardsScreen} from '../screens/rewards/RewardsScreen';
import type {TabParamList} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="History" component={HistoryScreen} />
        <Tab.Screen name="Community" component={CommunityScreen} />
        <Tab.Screen name="Rewards" component={RewardsScreen} />
      </Tab.Navigator>
      <GuestMergeDialog />
    </>
  );
}
