import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {selectActiveDevice} from '../../store/devicesSlice';
import {useAppSelector} from '../../store/hooks';
import {
  selectMotion,
  selectSpeedKmh,
  selectTargetSpeedKmh,
} from '../../store/sessionSlice';
import type {RootState} from '../../store/store';

/** A smaller increase is written at once, also to an unverified device. */
const MIN_DELAYED_INCREASE_KMH = 0.5;

function selectIsCheckingSpeed(state: RootState): boolean {
  const increaseKmh =
    (selectTargetSpeedKmh(state) ?? 0) - selectSpeedKmh(state);
  return (
    selectMotion(state) === 'belt' &&
    !selectActiveDevice(state)?.isTargetUnitVerified &&
    increaseKmh > MIN_DELAYED_INCREASE_KMH
  );
}

/** Explains why a new pad is slow to reach its target, and otherwise shows `defaultText`. */
export function SpeedHint({
  defaultText,
}: {
  defaultText?: string;
}): ReactElement | null {
  const text = useAppSelector(selectIsCheckingSpeed)
    ? 'Speeding up gently while we check your pad'
    : defaultText;
  return text ? (
    <AppText isCentered variant="label" color="textSecondary">
      {text}
    </AppText>
  ) : null;
}
