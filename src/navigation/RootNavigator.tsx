import type {ReactElement} from 'react';
import {Portal} from 'react-native-paper';
import {WelcomeScreen} from '../screens/auth/WelcomeScreen';
import {selectProfile} from '../store/accountSlice';
import {useAppSelector} from '../store/hooks';
import {authRoutes} from './authRoutes';
import {communityRoutes} from './communityRoutes';
import {deviceRoutes} from './deviceRoutes';
import {historyRoutes} from './historyRoutes';
import {profileRoutes} from './profileRoutes';
import {programRoutes} from './programRoutes';
import {Stack} from './Stack';
import {TabNavigator} from './TabNavigator';

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26, a drag that starts anywhere closes the screen, also on Stop.
  fullScreenGestureEnabled: false,
};

/** A dialog stays inside its own screen, so it can never cover Stop on Control. */
function renderScreenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <Portal.Host>{children}</Portal.Host>;
}

/** A change of user changes `navigationKey`, which closes every open screen. */
export function RootNavigator(): ReactElement {
  const userId = useAppSelector(state => selectProfile(state)?.id);
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={SCREEN_OPTIONS}>
      <Stack.Group navigationKey={userId ?? 'signedOut'}>
        {userId ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {communityRoutes}
            {deviceRoutes}
            {historyRoutes}
            {profileRoutes}
            {programRoutes}
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
        {authRoutes}
      </Stack.Group>
    </Stack.Navigator>
  );
}
