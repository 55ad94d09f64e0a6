import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconChoices} from '../../components/IconChoices';
import {MODE_APPEARANCE} from '../../components/modeAppearance';
import {useTasks} from '../../contexts/RuntimeContext';
import {clamp} from '../../domain/clamp';
import {formatDuration} from '../../domain/format';
import {INTENSITY_RANGE, VIBRATION_MINUTES_RANGE} from '../../domain/session';
import {
  isVibrationMode,
  VIBRATION_MODES,
  type VibrationMode,
} from '../../domain/workout';
import {useAppSelector} from '../../store/hooks';
import {selectSession, selectTotals} from '../../store/sessionSlice';
import {spacing} from '../../theme/tokens';
import {selectStatusLabel} from '../session/statusSelectors';
import {ControlLayout} from './ControlLayout';
import {Dial} from './Dial';
import {IntensityCard} from './IntensityCard';
import {MotionControls} from './MotionControls';
import type {PanelProps} from './panels';
import type {StepDirection} from './StepButton';
import {StepperCard} from './StepperCard';

const DEFAULT_MINUTES = 10;

export function VibrationPanel({
  device,
  modeChips,
  isStartDisabled,
}: PanelProps): ReactElement {
  const {workout} = useTasks();
  const session = useAppSelector(selectSession);
  const modes = VIBRATION_MODES.filter(mode =>
    device.capabilities.includes(mode),
  );
  const [chosenMode, setChosenMode] = useState<VibrationMode>(
    modes[0] ?? 'flow',
  );
  const [chosenIntensity, setChosenIntensity] = useState<number>(
    INTENSITY_RANGE.min,
  );
  const [chosenMinutes, setChosenMinutes] = useState(DEFAULT_MINUTES);
  const mode =
    session && isVibrationMode(session.mode) ? session.mode : chosenMode;
  const intensity = session?.intensity ?? chosenIntensity;
  const minutes = session?.timeLimitSec
    ? session.timeLimitSec / 60
    : chosenMinutes;

  function stepIntensity(direction: StepDirection): void {
    const nextIntensity = clamp(intensity + direction, INTENSITY_RANGE);
    setChosenIntensity(nextIntensity);
    workout.setIntensity(nextIntensity);
  }

  return (
    <ControlLayout
      device={device}
      footer={
        <MotionControls
          isStartDisabled={isStartDisabled}
          onStart={() => workout.startVibration({mode, intensity, minutes})}
        />
      }>
      {!session && modeChips}
      <TimerDial minutes={minutes} />
      <IconChoices
        label="Mode"
        choices={modes.map(value => ({value, ...MODE_APPEARANCE[value]}))}
        value={mode}
        onChange={setChosenMode}
        isDisabled={session !== null}
      />
      {device.capabilities.includes('intensity') && (
        <IntensityCard
          intensity={intensity}
          maxIntensity={INTENSITY_RANGE.max}
          onStep={stepIntensity}
        />
      )}
      <StepperCard
        title="Timer"
        value={`${minutes} min`}
        isDisabled={session !== null}
        onStep={direction =>
          setChosenMinutes(clamp(minutes + direction, VIBRATION_MINUTES_RANGE))
        }
      />
    </ControlLayout>
  );
}

function TimerDial({minutes}: {minutes: number}): ReactElement {
  const status = useAppSelector(selectStatusLabel);
  const isIdle = useAppSelector(state => selectSession(state) === null);
  const elapsedSec = useAppSelector(state => selectTotals(state).durationSec);
  const remainingSec = Math.max(0, Math.ceil(minutes * 60 - elapsedSec));
  return (
    <View style={styles.dial}>
      <Dial
        progress={remainingSec / (minutes * 60)}
        status={status}
        value={formatDuration(remainingSec)}
        caption={isIdle ? 'on the timer' : `left of ${minutes} min`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {alignItems: 'center', marginBottom: spacing.xs},
});
