import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from '../../contexts/RuntimeContext';

/** Keeps the phone's screen on while the calling screen is focused. */
export function useKeepAwake(): void {
  const {keepAwake} = useServices();
  useFocusEffect(useCallback(() => keepAwake.acquire(), [keepAwake]));
}
