import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type {KeepAwake} from '../KeepAwake';

/** The library has one flag, and two screens overlap during a transition. */
export function createKeepAwake(): KeepAwake {
  const locks = new Set<symbol>();
  return {
    acquire() {
      const lock = Symbol();
      locks.add(lock);
      activateKeepAwake();
      return () => {
        locks.delete(lock);
        if (locks.size === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}
