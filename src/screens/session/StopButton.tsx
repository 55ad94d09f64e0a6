import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useIsWindowShort} from '../../components/useIsWindowShort';
import {useServices, useTasks} from '../../contexts/RuntimeContext';
import {radius, shadows, spacing} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';

const LARGE_STOP_HEIGHT = {short: 96, regular: 168};

function useStop(): () => void {
  const {workout} = useTasks();
  const {haptics} = useServices();
  return () => {
    workout.stop();
    haptics.tap();
  };
}

/** Always enabled, and never asks for confirmation. */
export function StopButton({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  return (
    <Button
      label="Stop"
      icon="stop"
      variant="danger"
      size="belt"
      onPress={useStop()}
      style={style}
    />
  );
}

/** A Stop that the user can press without looking at the phone. */
export function LargeStopButton(): ReactElement {
  const colors = useColors();
  const minHeight = LARGE_STOP_HEIGHT[useIsWindowShort() ? 'short' : 'regular'];
  return (
    <Touchable
      aria-label="Stop"
      onPress={useStop()}
      style={[styles.large, {minHeight, backgroundColor: colors.stop}]}>
      <Icon name="stop" size={52} color="onStop" />
      <AppText variant="figureLarge" color="onStop">
        Stop
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  large: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.lg,
    boxShadow: shadows.floating,
  },
});
