import {selectIsSessionActive} from '../../store/sessionSlice';
import type {AppStore} from '../../store/store';

/** Resolves once no session is active and no workout is being saved. */
export async function waitUntilSessionEnds(store: AppStore): Promise<void> {
  while (selectIsSessionActive(store.getState())) {
    await new Promise<void>(resolve => {
      const unsubscribe = store.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }
}
