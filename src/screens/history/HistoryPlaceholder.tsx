import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {PadIllustration} from '../../components/PadIllustration';
import {ListSkeleton, Skeleton} from '../../components/Skeleton';
import type {PeriodHistory} from '../../store/historyApi';
import {spacing} from '../../theme/tokens';

interface Props {
  /** Undefined while it loads. */
  history: PeriodHistory | undefined;
  isError: boolean;
  onRetry: () => void;
}

/** What History shows when it has no workouts to list. */
export function HistoryPlaceholder({
  history,
  isError,
  onRetry,
}: Props): ReactElement {
  const navigation = useNavigation();
  if (isError) {
    return (
      <ErrorState
        title="Couldn’t load your history"
        message="Your workouts are still saved on this phone."
        onRetry={onRetry}
      />
    );
  }
  if (!history) {
    return (
      <View style={styles.stack}>
        <Card style={styles.stack}>
          <Skeleton width="45%" height={32} />
          <Skeleton height={180} />
        </Card>
        <ListSkeleton />
      </View>
    );
  }
  if (history.hasAnyWorkout) {
    const {kind} = history.period;
    return (
      <EmptyState
        title={
          kind === 'day'
            ? 'No workouts on this day'
            : `No workouts in this ${kind}`
        }
        message={`Use the arrows to see another ${kind}.`}
      />
    );
  }
  return (
    <EmptyState
      illustration={<PadIllustration width={200} />}
      title="No workouts yet"
      message="Workouts of a minute or more appear here.">
      <Button
        label="Start your first workout"
        onPress={() => navigation.navigate('Tabs', {screen: 'Home'})}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({stack: {gap: spacing.md}});
