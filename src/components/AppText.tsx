import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, type TextProps} from 'react-native';
import {Text} from 'react-native-paper';
import type {ColorName} from '../theme/colors';
import {typography, type TextVariant} from '../theme/tokens';
import {useColors} from '../theme/useColors';

/** Large type is already readable, so the phone's text size enlarges it less. */
const MAX_SCALED_FONT_SIZE = 36;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  'aria-live'?: 'polite';
  children: ReactNode;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  'aria-live': liveRegion,
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useColors();
  const variantStyle = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.max(
        1,
        MAX_SCALED_FONT_SIZE / variantStyle.fontSize,
      )}
      // React Native translates `aria-live` for a View, but not for a Text.
      accessibilityLiveRegion={liveRegion}
      {...textProps}
      style={[
        variantStyle,
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({centered: {textAlign: 'center'}});
