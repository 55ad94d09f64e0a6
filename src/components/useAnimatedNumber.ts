import {useEffect, useState} from 'react';
import {Animated} from 'react-native';
import {useReducedMotion} from './useReducedMotion';

const DURATION_MS = 400;

/** Eases from zero to `target`, and then to each new target. */
export function useAnimatedNumber(target: number): number {
  const [animated] = useState(() => new Animated.Value(0));
  const [current, setCurrent] = useState(0);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const listenerId = animated.addListener(({value}) => setCurrent(value));
    Animated.timing(animated, {
      toValue: target,
      duration: DURATION_MS,
      useNativeDriver: false,
    }).start();
    return () => {
      animated.stopAnimation();
      animated.removeListener(listenerId);
    };
  }, [animated, isMotionReduced, target]);
  return isMotionReduced ? target : current;
}
