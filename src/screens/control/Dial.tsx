import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ProgressRing} from '../../components/ProgressRing';
import {radius, sizes, spacing, typography} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';

const MAX_DIAMETER = 216;
const MAX_WINDOW_HEIGHT_FRACTION = 0.27;
/** The width that a step button and its margins take on each side. */
const SIDE_WIDTH = sizes.beltControl + spacing.md + spacing.sm;
/** Each character beyond the three of "4.2" shrinks the figure by this factor. */
const SCALE_PER_EXTRA_CHARACTER = 0.85;
/** The ring has a fixed size, so its text follows the phone's text size less. */
const MAX_FONT_SCALE = 1.2;

interface Props {
  /** From 0 to 1. */
  progress: number;
  status: string;
  value: string;
  caption: string;
}

/** The large ring of a control screen, with one figure in its centre. */
export function Dial({progress, status, value, caption}: Props): ReactElement {
  const colors = useColors();
  const {width, height} = useWindowDimensions();
  const diameter = Math.min(
    MAX_DIAMETER,
    width - 2 * SIDE_WIDTH,
    Math.round(height * MAX_WINDOW_HEIGHT_FRACTION),
  );
  const scale =
    (diameter / MAX_DIAMETER) *
    SCALE_PER_EXTRA_CHARACTER ** Math.max(0, value.length - 3);
  const {fontSize, lineHeight} = typography.figureHuge;
  return (
    <ProgressRing progress={progress} size={diameter}>
      <View style={[styles.status, {backgroundColor: colors.surfaceVariant}]}>
        <AppText
          aria-live="polite"
          variant="captionStrong"
          color="primary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {status}
        </AppText>
      </View>
      <View accessible aria-label={`${value} ${caption}`} style={styles.figure}>
        <AppText
          variant="figureHuge"
          style={{fontSize: fontSize * scale, lineHeight: lineHeight * scale}}>
          {value}
        </AppText>
        <AppText color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {caption}
        </AppText>
      </View>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  status: {
    paddingVertical: spacing.xs - 1,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
  },
  figure: {alignItems: 'center'},
});
