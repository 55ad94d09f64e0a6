import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {LocalDate} from '../domain/localDate';
import type {PeriodKind} from '../domain/periods';
import type {AuthParamList} from './authRoutes';
import type {CommunityParamList} from './communityRoutes';
import type {DeviceParamList} from './deviceRoutes';
import type {HistoryParamList} from './historyRoutes';
import type {ProfileParamList} from './profileRoutes';
import type {ProgramParamList} from './programRoutes';

export type TabParamList = {
  Home: undefined;
  /** Opens on the `period` that contains `date`. The default period is the day. */
  History: {date: LocalDate; period?: PeriodKind} | undefined;
  Community: undefined;
  Rewards: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  CommunityParamList &
  DeviceParamList &
  HistoryParamList &
  ProfileParamList &
  ProgramParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<RootStackParamList>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
