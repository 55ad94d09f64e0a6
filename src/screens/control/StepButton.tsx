import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {IconButton} from '../../components/IconButton';
import {useServices} from '../../contexts/RuntimeContext';
import type {ColorName} from '../../theme/colors';
import {sizes} from '../../theme/tokens';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 150;

export type StepDirection = 1 | -1;

interface Props {
  direction: StepDirection;
  /** Read by screen readers. */
  label: string;
  onStep: (direction: StepDirection) => void;
  isDisabled?: boolean;
  size?: number;
  backgroundColor?: ColorName;
}

/** A minus or plus button that steps once on a tap and repeats while held. */
export function StepButton({
  direction,
  label,
  onStep,
  isDisabled = false,
  size = sizes.beltControl,
  backgroundColor = 'surface',
}: Props): ReactElement {
  const {haptics, lifecycle} = useServices();
  const isFocused = useIsFocused();
  const [isHeld, setIsHeld] = useState(false);
  // A disabled or hidden button may receive no release event.
  if (isHeld && (isDisabled || !isFocused)) {
    setIsHeld(false);
  }

  function applyStep(): void {
    haptics.tap();
    onStep(direction);
  }

  const repeatStep = useEffectEvent(applyStep);
  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    repeatStep();
    const intervalId = setInterval(repeatStep, REPEAT_INTERVAL_MS);
    const unsubscribe = lifecycle.onChange(() => setIsHeld(false));
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [isHeld, lifecycle]);

  return (
    <IconButton
      icon={direction === 1 ? 'plus' : 'minus'}
      label={label}
      size={size}
      backgroundColor={backgroundColor}
      disabled={isDisabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={applyStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
