import type {Unsubscribe} from '../domain/subscription';
import type {AppStore, RootState} from './store';

/** Calls `listener` with the selected value now, and whenever it changes. */
export function observeStore<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let current = select(store.getState());
  const unsubscribe = store.subscribe(() => {
    const next = select(store.getState());
    if (next !== current) {
      current = next;
      listener(next);
    }
  });
  listener(current);
  return unsubscribe;
}
