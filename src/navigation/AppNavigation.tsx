import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useTheme} from 'react-native-paper';
import {useServices} from '../contexts/RuntimeContext';
import {LaunchScreen} from '../screens/launch/LaunchScreen';
import {RenderErrorScreen} from '../screens/session/RenderErrorScreen';
import {SessionLayout} from '../screens/session/SessionLayout';
import {useSummaryNavigation} from '../screens/session/useSummaryNavigation';
import {useAppSelector} from '../store/hooks';
import {selectLaunchStatus} from '../store/launchSlice';
import {RootNavigator} from './RootNavigator';
import type {RootStackParamList} from './routes';

export function AppNavigation(): ReactElement {
  const {crashReporter} = useServices();
  const launchStatus = useAppSelector(selectLaunchStatus);
  if (launchStatus !== 'ready') {
    return <LaunchScreen />;
  }
  return (
    <ErrorBoundary
      FallbackComponent={RenderErrorScreen}
      onError={error => crashReporter.recordError('render', error)}>
      <Navigation />
    </ErrorBoundary>
  );
}

function Navigation(): ReactElement {
  const theme = useTheme().dark ? DarkTheme : DefaultTheme;
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  useSummaryNavigation(navigationRef);
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <SessionLayout navigationRef={navigationRef}>
        <RootNavigator />
      </SessionLayout>
    </NavigationContainer>
  );
}
