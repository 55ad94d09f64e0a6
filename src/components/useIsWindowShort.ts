import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 740;

/** True on a small phone, where a screen needs its compact layout to fit. */
export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
