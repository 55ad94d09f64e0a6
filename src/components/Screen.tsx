import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../contexts/RuntimeContext';
import {spacing} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {FormScrollView} from './FormScrollView';

/** The viewport ends this far behind the floating tab bar, so nothing shows below the bar. */
const TAB_BAR_OVERLAP = 32;

interface BottomInsets {
  /** From the viewport to the bottom of the screen. */
  viewport: number;
  /** Keeps the end of the content clear of the tab bar or the home bar. */
  content: number;
}

function useBottomInsets(): BottomInsets {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const {bottom} = useSafeAreaInsets();
  return tabBarHeight
    ? {
        viewport: tabBarHeight - TAB_BAR_OVERLAP,
        content: TAB_BAR_OVERLAP + spacing.md,
      }
    : {viewport: 0, content: bottom + spacing.md};
}

/** The `contentContainerStyle` of a list that fills a `Screen`. */
export function useScreenContentStyle(): ViewStyle {
  return {...styles.content, paddingBottom: useBottomInsets().content};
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
  const bottom = useBottomInsets();
  return (
    <View
      style={[styles.fill, {paddingTop: top, paddingBottom: bottom.viewport}]}>
      <Gradient
        colors={[colors.gradientStart, colors.gradientEnd]}
        style={StyleSheet.absoluteFill}
      />
      {header}
      {isScrollable ? (
        <FormScrollView
          contentContainerStyle={[
            styles.content,
            {paddingBottom: footer ? spacing.md : bottom.content},
          ]}>
          {children}
        </FormScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, {paddingBottom: bottom.content}]}>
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
