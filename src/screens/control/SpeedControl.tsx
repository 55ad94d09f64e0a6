import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTasks} from '../../contexts/RuntimeContext';
import type {Device} from '../../domain/device';
import {formatSpeed} from '../../domain/format';
import {getSpeedRange, toCentiKmh} from '../../domain/speed';
import {SPEED_UNIT_LABELS} from '../../domain/units';
import type {PadMode} from '../../domain/workout';
import {selectUnits} from '../../store/accountSlice';
import {selectConnectionState} from '../../store/devicesSlice';
import {useAppSelector} from '../../store/hooks';
import {selectSpeedKmh, selectTargetSpeedKmh} from '../../store/sessionSlice';
import {spacing} from '../../theme/tokens';
import {selectStatusLabel, UNKNOWN_SPEED} from '../session/statusSelectors';
import {Dial} from './Dial';
import {StepButton, type StepDirection} from './StepButton';

interface Props {
  device: Device;
  mode: PadMode;
}

/** The speed ring between its minus and plus buttons. */
export function SpeedControl({device, mode}: Props): ReactElement {
  const {workout} = useTasks();
  const isDisabled = useAppSelector(
    state => selectTargetSpeedKmh(state) === null,
  );
  const hasButtons = device.capabilities.includes('speed');
  const buttonProps = {
    isDisabled,
    onStep: (direction: StepDirection) => workout.stepSpeed(direction),
  };
  return (
    <View style={styles.row}>
      {hasButtons && (
        <StepButton {...buttonProps} direction={-1} label="Slower" />
      )}
      <SpeedDial device={device} mode={mode} />
      {hasButtons && (
        <StepButton {...buttonProps} direction={1} label="Faster" />
      )}
    </View>
  );
}

/** The figure is the target, so that a tap shows at once. The arc follows the belt. */
function SpeedDial({device, mode}: Props): ReactElement {
  const units = useAppSelector(selectUnits);
  const status = useAppSelector(selectStatusLabel);
  const speedKmh = useAppSelector(selectSpeedKmh);
  const targetKmh = useAppSelector(selectTargetSpeedKmh);
  const isConnected = useAppSelector(selectConnectionState) === 'connected';
  const {max} = getSpeedRange(device, mode);
  const speed = formatSpeed(speedKmh, units);
  const target = formatSpeed(targetKmh ?? speedKmh, units);
  const unit = SPEED_UNIT_LABELS[units];
  return (
    <Dial
      progress={max > 0 ? toCentiKmh(speedKmh) / max : 0}
      status={status}
      value={isConnected ? target : UNKNOWN_SPEED}
      caption={speed === target ? unit : `${unit} · now ${speed}`}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
    marginHorizontal: -spacing.sm,
  },
});
