import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import type {ColorName} from '../theme/colors';
import {radius, shadows, sizes, spacing} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Palette {
  fill?: ColorName;
  content: ColorName;
}

const PALETTES = {
  primary: {fill: 'primary', content: 'onPrimary'},
  /** On the background gradient. */
  secondary: {fill: 'surface', content: 'primary'},
  /** Inside a card. */
  tonal: {fill: 'surfaceVariant', content: 'primary'},
  danger: {fill: 'stop', content: 'onStop'},
  text: {content: 'primary'},
  dangerText: {content: 'error'},
} satisfies Record<string, Palette>;

/** A belt control keeps its height and position at any text size. */
const SINGLE_LINE = {numberOfLines: 1, adjustsFontSizeToFit: true};

function getPalette(
  variant: keyof typeof PALETTES,
  isDisabled: boolean,
): Palette {
  const palette: Palette = PALETTES[variant];
  return isDisabled
    ? {fill: palette.fill && 'divider', content: 'textSecondary'}
    : palette;
}

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof PALETTES;
  /** `belt` is for controls that the user presses while walking. */
  size?: 'pill' | 'regular' | 'belt';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const colors = useColors();
  const {fill, content} = getPalette(variant, isDisabled);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        fill && {backgroundColor: colors[fill]},
        fill === 'surface' && styles.raised,
        style,
      ]}>
      {isLoading && <ActivityIndicator size={18} color={colors[content]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={size === 'belt' ? 26 : 20} color={content} />
      )}
      <AppText
        isCentered
        variant={size === 'belt' ? 'heading' : 'bodyStrong'}
        color={content}
        {...(size === 'belt' && SINGLE_LINE)}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  pill: {minHeight: sizes.touchTarget, borderRadius: radius.full},
  regular: {minHeight: sizes.button, borderRadius: radius.button},
  belt: {minHeight: sizes.beltControl, borderRadius: radius.card},
  raised: {boxShadow: shadows.card},
  label: {flexShrink: 1},
});
