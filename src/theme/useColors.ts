import {useTheme} from 'react-native-paper';
import {darkColors, lightColors, type Colors} from './colors';

export function useColors(): Colors {
  return useTheme().dark ? darkColors : lightColors;
}
