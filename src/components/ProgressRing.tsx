import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle} from 'react-native-progress';
import type {ColorName} from '../theme/colors';
import {useColors} from '../theme/useColors';
import {useReducedMotion} from './useReducedMotion';

/** Smaller changes are invisible, and would animate on every device status. */
const STEP_COUNT = 200;

interface Props {
  /** From 0 to 1. Larger values fill the ring. */
  progress: number;
  size: number;
  thickness?: number;
  color?: ColorName;
  trackColor?: ColorName;
  /** Centred in the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  thickness = 14,
  color = 'primary',
  trackColor = 'ringTrack',
  children,
}: Props): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const fill = Math.ceil(Math.min(1, progress) * STEP_COUNT) / STEP_COUNT;
  return (
    <View style={[styles.center, {width: size, height: size}]}>
      <View
        aria-hidden
        style={[
          StyleSheet.absoluteFill,
          {
            borderRadius: size / 2,
            borderWidth: thickness,
            borderColor: colors[trackColor],
          },
        ]}
      />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Circle
          animated={!isMotionReduced}
          progress={fill}
          size={size}
          thickness={thickness}
          borderWidth={0}
          // A round cap would draw a dot at zero.
          strokeCap={fill > 0 ? 'round' : 'butt'}
          color={colors[color]}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  center: {alignItems: 'center', justifyContent: 'center'},
});
