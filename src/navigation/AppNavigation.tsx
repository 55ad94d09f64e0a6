import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {Portal, useTheme} from 'react-native-paper';
import {useServices} from '../contexts/RuntimeContext';
import {GuestMergeDialog} from '../screens/auth/GuestMergeDialog';
import {LaunchScreen} from '../screens/launch/LaunchScreen';
import {RenderErrorScreen} from '../screens/session/RenderErrorScreen';
import {SessionLayout} from '../screens/session/SessionLayout';
import {useSummaryNavigation} from '../screens/session/useSummaryNavigation';
import {useAppSelector} from '../store/hooks';
import {selectLaunchStatus} from '../store/launchSlice';
import {RootNavigator} from './RootNavigator';
import type {RootStackParamList} from './routes';
import {ToastHost} from './ToastHost';

export function AppNavigation(): ReactElement {
  const {crashReporter} = useServices();
  const launchStatus = useAppSelector(selectLaunchStatus);
  if (launchStatus !== 'ready') {
    return <LaunchScreen />;
  }
  return (
    <>
      <ErrorBoundary
        FallbackComponent={RenderErrorScreen}
        onError={error => crashReporter.recordError('render', error)}>
        <Navigation />
      </ErrorBoundary>
      <ToastHost />
    </>
  );
}

function Navigation(): ReactElement {
  const theme = useTheme().dark ? DarkTheme : DefaultTheme;
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  useSummaryNavigation(navigationRef);
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <SessionLayout navigationRef={navigationRef}>
        <Portal.Host>
          <RootNavigator />
          <GuestMergeDialog />
        </Portal.Host>
      </SessionLayout>
    </NavigationContainer>
  );
}
