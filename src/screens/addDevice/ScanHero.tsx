import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {spacing} from '../../theme/tokens';
import {ScanPulse} from './ScanPulse';

const MAX_PULSE_SIZE = 210;
const MAX_WINDOW_HEIGHT_FRACTION = 0.24;
const HEIGHT_BELOW_PULSE = 108;

interface Props {
  isPulsing: boolean;
  title: string;
  caption: string;
  children?: ReactNode;
}

/** Keeps one height in every phase, so that the list below it does not move. */
export function ScanHero({
  isPulsing,
  title,
  caption,
  children,
}: Props): ReactElement {
  const {height} = useWindowDimensions();
  const size = Math.min(MAX_PULSE_SIZE, height * MAX_WINDOW_HEIGHT_FRACTION);
  return (
    <View style={[styles.hero, {minHeight: size + HEIGHT_BELOW_PULSE}]}>
      <ScanPulse size={size} isActive={isPulsing} />
      <AppText
        isCentered
        aria-live="polite"
        variant="section"
        numberOfLines={2}>
        {title}
      </AppText>
      <AppText isCentered variant="caption" color="textSecondary">
        {caption}
      </AppText>
      <View style={styles.accessory}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {alignItems: 'center', gap: spacing.xs},
  accessory: {minWidth: 210, marginTop: spacing.xs},
});
