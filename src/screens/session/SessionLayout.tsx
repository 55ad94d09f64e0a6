import type {NavigationContainerRefWithCurrent} from '@react-navigation/native';
import {
  useCallback,
  useMemo,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import type {RootStackParamList} from '../../navigation/routes';
import {ToastHost} from '../../navigation/ToastHost';
import {useAppSelector} from '../../store/hooks';
import {shadows, spacing} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';
import {selectHasSessionAlert, SessionAlerts} from './SessionAlerts';
import {SessionBar} from './SessionBar';
import {selectIsDeviceInUse} from './statusSelectors';

export type NavigationRef =
  NavigationContainerRefWithCurrent<RootStackParamList>;

interface Props {
  navigationRef: NavigationRef;
  /** The navigator and its dialogs. */
  children: ReactNode;
}

/**
 * Places the session bar and alerts above `children`. They are its siblings, so
 * that no dialog, toast or keyboard covers Stop.
 */
export function SessionLayout({navigationRef, children}: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isDeviceInUse = useAppSelector(selectIsDeviceInUse);
  const hasAlert = useAppSelector(selectHasSessionAlert);
  const isControlOpen = useSyncExternalStore(
    useCallback(
      listener => navigationRef.addListener('state', listener),
      [navigationRef],
    ),
    () => navigationRef.current?.getCurrentRoute()?.name === 'Control',
  );
  const hasBar = isDeviceInUse && !isControlOpen;
  const hasHeader = hasBar || hasAlert;
  const contentInsets = useMemo(
    () => (hasHeader ? {...insets, top: 0} : insets),
    [hasHeader, insets],
  );
  return (
    <View style={styles.fill}>
      {hasHeader && (
        <View
          style={[
            styles.header,
            {
              paddingTop: insets.top + spacing.xs,
              backgroundColor: colors.surface,
            },
          ]}>
          {hasBar && (
            <SessionBar
              onOpen={() =>
                navigationRef.navigate('Control', undefined, {pop: true})
              }
            />
          )}
          <SessionAlerts />
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>
        <View style={styles.fill}>
          {children}
          <ToastHost position={isControlOpen ? 'top' : 'bottom'} />
        </View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {
    zIndex: 1,
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    boxShadow: shadows.floating,
  },
});
