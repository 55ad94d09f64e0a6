import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {formatSpeed} from '../domain/format';
import type {Units} from '../domain/profile';
import {SPEED_UNIT_LABELS} from '../domain/units';
import {spacing} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {AppText} from './AppText';
import {useLayoutWidth} from './useLayoutWidth';

const HEIGHT = 76;
const STROKE_WIDTH = 2.5;

interface Props {
  /** Two or more, evenly spaced in time. At least one is above zero. */
  samplesKmh: number[];
  units: Units;
}

/** Speed over time, from zero to the top speed. */
export function SpeedChart({samplesKmh, units}: Props): ReactElement {
  const colors = useColors();
  const {width, onLayout} = useLayoutWidth();
  const topSpeedKmh = Math.max(...samplesKmh);
  const topSpeed = `${formatSpeed(topSpeedKmh, units)} ${SPEED_UNIT_LABELS[units]}`;
  const points = samplesKmh.map((speedKmh, index) => {
    const x = (index / (samplesKmh.length - 1)) * width;
    const y = HEIGHT - (speedKmh / topSpeedKmh) * (HEIGHT - STROKE_WIDTH);
    return `${x},${y}`;
  });
  const line = `M${points.join('L')}`;
  return (
    <View
      accessible
      role="img"
      aria-label={`Speed over time, top speed ${topSpeed}`}
      onLayout={onLayout}
      style={styles.chart}>
      <Svg width="100%" height={HEIGHT}>
        <Path d={`${line}V${HEIGHT}H0Z`} fill={colors.chartFill} />
        <Path
          d={line}
          fill="none"
          stroke={colors.primary}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
      <AppText isCentered variant="caption" color="textSecondary">
        Speed over time · top {topSpeed}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: spacing.xs, marginTop: spacing.sm},
});
