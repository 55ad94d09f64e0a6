import {AppState} from 'react-native';
import type {AppLifecycle} from '../AppLifecycle';

/** iOS is `inactive` under a system prompt or Control Centre, and still visible. */
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const appStateLifecycle: AppLifecycle = {
  isForeground,
  onChange(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() !== wasForeground) {
        wasForeground = isForeground();
        listener(wasForeground);
      }
    });
    return () => subscription.remove();
  },
};
