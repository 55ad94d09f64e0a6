import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {PadIllustration} from '../../components/PadIllustration';
import {Screen} from '../../components/Screen';
import {useTasks} from '../../contexts/RuntimeContext';
import {useAppSelector} from '../../store/hooks';
import {selectLaunchStatus} from '../../store/launchSlice';

/** Shown while stored data loads, and when it cannot be loaded. */
export function LaunchScreen(): ReactElement {
  const {launch} = useTasks();
  const status = useAppSelector(selectLaunchStatus);
  return (
    <Screen>
      <View style={styles.content}>
        {status === 'loading' && (
          <View accessible aria-label="Loading" style={styles.illustration}>
            <PadIllustration width={180} />
          </View>
        )}
        {status === 'failed' && (
          <ErrorState
            title="Couldn’t open your data"
            message="Nothing has been changed. Check that your phone has some free space, then try again."
            onRetry={() => launch.run()}
          />
        )}
        {status === 'outdated' && (
          <EmptyState
            icon="update"
            title="Update Treadle"
            message="Your workouts were saved by a newer version of the app. They are safe, and will be here once you update."
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, justifyContent: 'center'},
  illustration: {alignItems: 'center'},
});
