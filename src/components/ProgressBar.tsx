import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/colors';
import {radius} from '../theme/tokens';
import {useColors} from '../theme/useColors';

interface Props {
  /** From 0 to 1. Larger values fill the bar. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  progress,
  label,
  color = 'primary',
  trackColor = 'divider',
}: Props): ReactElement {
  const colors = useColors();
  const percent = Math.min(1, progress) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, {backgroundColor: colors[trackColor]}]}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {alignSelf: 'stretch', height: 8, borderRadius: radius.full},
});
