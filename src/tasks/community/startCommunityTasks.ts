import {setupListeners} from '@reduxjs/toolkit/query';
import type {AccessToken} from '../../api/AccessToken';
import {selectIsSignedIn, selectProfile} from '../../store/accountSlice';
import {observeStore} from '../../store/observeStore';
import type {RootState} from '../../store/store';
import {selectIsOnline} from '../../store/syncSlice';
import type {TaskContext} from '../TaskContext';
import {CACHED_QUERIES} from './cachedQueries';
import {createEventHandler} from './createEventHandler';
import {EventStream} from './EventStream';
import {persistQuery} from './persistQuery';

/** Keeps the cache of `serverApi` stored and current, without a mounted screen. */
export function startCommunityTasks(
  context: TaskContext,
  accessToken: AccessToken,
): void {
  startRefetching(context);
  startPersistence(context);
  startLiveUpdates(context, accessToken);
}

function selectSignedInUserId(state: RootState): string | undefined {
  return selectIsSignedIn(state) ? selectProfile(state)?.id : undefined;
}

function startRefetching({store, services}: TaskContext): void {
  setupListeners(store.dispatch, (dispatch, actions) => {
    const unsubscribeLifecycle = services.lifecycle.onChange(isForeground =>
      dispatch(isForeground ? actions.onFocus() : actions.onFocusLost()),
    );
    const unsubscribeNetwork = observeStore(store, selectIsOnline, isOnline =>
      dispatch(isOnline ? actions.onOnline() : actions.onOffline()),
    );
    return () => {
      unsubscribeLifecycle();
      unsubscribeNetwork();
    };
  });
}

function startPersistence(context: TaskContext): void {
  let stopFunctions: Array<() => void> = [];
  observeStore(context.store, selectSignedInUserId, userId => {
    stopFunctions.forEach(stop => stop());
    stopFunctions = userId
      ? CACHED_QUERIES.map(query => persistQuery(context, userId, query))
      : [];
  });
}

/** The socket is open only while the user is signed in, online and in the foreground. */
function startLiveUpdates(
  context: TaskContext,
  accessToken: AccessToken,
): void {
  const {store, services} = context;
  const handleEvent = createEventHandler(context);
  let stream: EventStream | undefined;

  function restartStream(): void {
    const state = store.getState();
    stream?.close();
    stream =
      selectIsSignedIn(state) &&
      selectIsOnline(state) &&
      services.lifecycle.isForeground()
        ? new EventStream(context, accessToken, handleEvent)
        : undefined;
  }

  observeStore(
    store,
    state => selectIsOnline(state) && selectSignedInUserId(state),
    restartStream,
  );
  services.lifecycle.onChange(restartStream);
}
