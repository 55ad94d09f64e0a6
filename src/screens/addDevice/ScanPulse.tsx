import type {ReactElement} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {IconBadge} from '../../components/IconBadge';
import {usePulse} from '../../components/usePulse';
import {radius} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';

const PERIOD_MS = 1800;

type Span = [from: number, to: number];

/** Each ring ends a period where the next one begins, so the loop is seamless. */
const RINGS: Array<{scale: Span; opacity: Span}> = [
  {scale: [0.46, 0.64], opacity: [0.2, 0.12]},
  {scale: [0.64, 0.86], opacity: [0.12, 0.07]},
  {scale: [0.86, 1], opacity: [0.07, 0]},
];

interface Props {
  size: number;
  isActive: boolean;
}

/** Rings around the Bluetooth symbol, which spread while `isActive`. */
export function ScanPulse({size, isActive}: Props): ReactElement {
  const colors = useColors();
  const phase = usePulse(PERIOD_MS);
  const interpolatePhase = ([
    from,
    to,
  ]: Span): Animated.AnimatedInterpolation<number> =>
    phase.interpolate({
      inputRange: [0, 1],
      outputRange: [from, isActive ? to : from],
    });
  return (
    <View aria-hidden style={[styles.pulse, {width: size, height: size}]}>
      {RINGS.map(({scale, opacity}, index) => (
        <Animated.View
          key={index}
          style={[
            StyleSheet.absoluteFill,
            styles.ring,
            {
              backgroundColor: colors.primary,
              opacity: interpolatePhase(opacity),
              transform: [{scale: interpolatePhase(scale)}],
            },
          ]}
        />
      ))}
      <IconBadge
        icon="bluetooth"
        size={Math.round(size * 0.46)}
        color="onPrimary"
        backgroundColor="primary"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pulse: {alignItems: 'center', justifyContent: 'center'},
  ring: {borderRadius: radius.full},
});
