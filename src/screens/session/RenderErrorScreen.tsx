import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {StyleSheet, View} from 'react-native';
import {ErrorState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ToastHost} from '../../navigation/ToastHost';
import {selectConnectionState} from '../../store/devicesSlice';
import {useAppSelector} from '../../store/hooks';
import {selectSession} from '../../store/sessionSlice';
import {spacing} from '../../theme/tokens';
import {SessionAlerts} from './SessionAlerts';
import {LargeStopButton} from './StopButton';

/** Replaces the app's screens after a render error. The tasks keep running. */
export function RenderErrorScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const hasDevice = useAppSelector(
    state =>
      selectSession(state) !== null ||
      selectConnectionState(state) === 'connected',
  );
  return (
    <>
      <Screen footer={hasDevice && <LargeStopButton />}>
        <View style={styles.content}>
          <SessionAlerts />
          <ErrorState
            title="Something went wrong"
            message="This screen couldn’t be shown. Your workouts are safe, and one in progress is still being recorded."
            onRetry={resetErrorBoundary}
          />
        </View>
      </Screen>
      <ToastHost position="top" />
    </>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, justifyContent: 'center', gap: spacing.md},
});
