import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Skeleton} from '../../components/Skeleton';
import {radius, spacing} from '../../theme/tokens';

/** The outlines of the heading, the totals and the points. */
export function SummarySkeleton(): ReactElement {
  return (
    <View accessible aria-label="Loading" aria-busy style={styles.skeleton}>
      <Skeleton width={92} height={92} borderRadius={radius.full} />
      <Skeleton width="40%" height={22} />
      <Skeleton width="55%" height={12} />
      <Skeleton height={270} borderRadius={radius.card} />
      <Skeleton height={96} borderRadius={radius.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs},
});
