import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useContext, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {Icon, type IconName} from '../components/Icon';
import {Touchable} from '../components/Touchable';
import {radius, shadows, spacing} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import type {TabParamList} from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home',
  History: 'poll',
  Community: 'account-group',
  Rewards: 'trophy',
};

/** A bar that floats over the content, with the active icon on a disc. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(route: (typeof state.routes)[number]): void {
    // Lists listen to this event and scroll to their top.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        {paddingBottom: Math.max(insets.bottom, spacing.md)},
      ]}>
      <View
        role="tablist"
        style={[styles.bar, {backgroundColor: colors.tabBar}]}>
        {state.routes.map((route, index) => {
          const isActive = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isActive}
              onPress={() => selectTab(route)}
              style={styles.tab}>
              <View
                style={[
                  styles.disc,
                  {backgroundColor: isActive ? colors.surface : colors.tabBar},
                ]}>
                <Icon
                  name={TAB_ICONS[route.name as keyof TabParamList]}
                  color={isActive ? 'primary' : 'text'}
                />
              </View>
              <AppText
                variant="label"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={isActive && styles.activeLabel}>
                {route.name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingHorizontal: spacing.md,
  },
  bar: {flexDirection: 'row', borderRadius: 20, boxShadow: shadows.floating},
  tab: {flex: 1, alignItems: 'center', paddingVertical: spacing.sm - 1},
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 38,
    height: 38,
    borderRadius: radius.full,
  },
  activeLabel: {fontWeight: '700'},
});
