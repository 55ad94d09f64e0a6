import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import {StopButton} from '../session/StopButton';
import {StartButton} from './StartButton';

/** Start and Stop keep their halves, so a double tap on Stop starts nothing. */
export function MotionControls({onStart}: {onStart: () => void}): ReactElement {
  return (
    <View style={styles.row}>
      <StartButton onStart={onStart} style={styles.button} />
      <StopButton style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  button: {flex: 1, paddingHorizontal: spacing.sm},
});
