import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import {StopButton} from '../session/StopButton';
import {StartButton} from './StartButton';

interface Props {
  isStartDisabled: boolean;
  onStart: () => void;
}

/** Start and Stop keep their halves, so a double tap on Stop starts nothing. */
export function MotionControls({
  isStartDisabled,
  onStart,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <StartButton
        isDisabled={isStartDisabled}
        onStart={onStart}
        style={styles.button}
      />
      <StopButton style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  button: {flex: 1, paddingHorizontal: spacing.sm},
});
