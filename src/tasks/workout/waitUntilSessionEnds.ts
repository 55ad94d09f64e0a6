import {selectIsSessionActive, selectStopState} from '../../store/sessionSlice';
import {selectConnectionState} from '../../store/devicesSlice';
import type {AppStore, RootState} from '../../store/store';

/** Resolves once no session is active and no workout is being saved. */
export function waitUntilSessionEnds(store: AppStore): Promise<void> {
  return waitWhile(store, selectIsSessionActive);
}

/** True in a session and until its Stop is confirmed: closing the link would abandon it. */
export function selectIsLinkBusy(state: RootState): boolean {
  return (
    selectIsSessionActive(state) ||
    (selectStopState(state) !== 'none' &&
      selectConnectionState(state) === 'connected')
  );
}

export function waitUntilLinkIsFree(store: AppStore): Promise<void> {
  return waitWhile(store, selectIsLinkBusy);
}

async function waitWhile(
  store: AppStore,
  isBusy: (state: RootState) => boolean,
): Promise<void> {
  while (isBusy(store.getState())) {
    await new Promise<void>(resolve => {
      const unsubscribe = store.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }
}
