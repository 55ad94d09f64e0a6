import {useWindowDimensions} from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 740;

/** True when Home must shrink to keep its main button above the tab bar. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
}
