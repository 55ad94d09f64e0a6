import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Skeleton} from '../../components/Skeleton';
import {radius, spacing} from '../../theme/tokens';

/** The outlines of the heading and of the totals card. */
export function SummarySkeleton(): ReactElement {
  return (
    <View accessible aria-label="Loading" aria-busy style={styles.column}>
      <Skeleton width={92} height={92} borderRadius={radius.full} />
      <Skeleton width="40%" height={22} />
      <Skeleton width="55%" height={12} />
      <Card style={styles.column}>
        <Skeleton width="45%" height={56} />
        <Skeleton height={40} />
        <Skeleton height={100} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {alignSelf: 'stretch', alignItems: 'center', gap: spacing.md},
});
