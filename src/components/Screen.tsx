import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../contexts/RuntimeContext';
import {spacing} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {FormScrollView} from './FormScrollView';

/** The distance that keeps content clear of the tab bar or the home bar. */
function useBottomClearance(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const {bottom} = useSafeAreaInsets();
  return (tabBarHeight ?? bottom) + spacing.md;
}

/** The `contentContainerStyle` of a list that fills a `Screen`. */
export function useScreenContentStyle(): ViewStyle {
  return {...styles.content, paddingBottom: useBottomClearance()};
}

interface Props {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children?: ReactNode;
}

/** The background, safe areas and scrolling of every screen. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: Props): ReactElement {
  const {Gradient} = useServices();
  const colors = useColors();
  const {top} = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  return (
    <View style={[styles.fill, {paddingTop: top}]}>
      <Gradient
        colors={[colors.gradientStart, colors.gradientEnd]}
        style={StyleSheet.absoluteFill}
      />
      {header}
      {isScrollable ? (
        <FormScrollView
          contentContainerStyle={[
            styles.content,
            {paddingBottom: footer ? spacing.md : bottomClearance},
          ]}>
          {children}
        </FormScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, {paddingBottom: bottomClearance}]}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  footer: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
});
