import type {ReactElement} from 'react';
import {Animated, StyleSheet, View, type DimensionValue} from 'react-native';
import {radius, sizes, spacing} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {Card} from './Card';
import {usePulse} from './usePulse';

interface Props {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

/** A pulsing block in the place of content that is loading. */
export function Skeleton({
  width = '100%',
  height,
  borderRadius = radius.sm,
}: Props): ReactElement {
  const colors = useColors();
  const opacity = usePulse(1400).interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.45, 1],
  });
  return (
    <Animated.View
      style={{
        width,
        height,
        borderRadius,
        opacity,
        backgroundColor: colors.divider,
      }}
    />
  );
}

/** A card of `rowCount` list rows that are loading. */
export function ListSkeleton({
  rowCount = 3,
}: {
  rowCount?: number;
}): ReactElement {
  return (
    <Card accessible aria-label="Loading" aria-busy style={styles.card}>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton
            width={sizes.touchTarget}
            height={sizes.touchTarget}
            borderRadius={radius.full}
          />
          <View style={styles.lines}>
            <Skeleton width="50%" height={14} />
            <Skeleton width="80%" height={10} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.screen},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {flex: 1, gap: spacing.sm},
});
