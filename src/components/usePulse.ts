import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {useReducedMotion} from './useReducedMotion';

/** A value that runs from 0 to 1 every `periodMs`. Under reduced motion it stays 0. */
export function usePulse(periodMs: number): Animated.Value {
  const [phase] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (isMotionReduced) {
      phase.setValue(0);
      return undefined;
    }
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: periodMs,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, periodMs, phase]);
  return phase;
}
