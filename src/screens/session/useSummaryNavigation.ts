import {StackActions} from '@react-navigation/native';
import {useEffect} from 'react';
import {useRuntime} from '../../contexts/RuntimeContext';
import type {EndedSession, EndReason} from '../../domain/session';
import {observeStore} from '../../store/observeStore';
import {selectLastEnded} from '../../store/sessionSlice';
import type {NavigationRef} from './SessionLayout';

/** The user expects these endings, so the Summary opens over any screen. */
const EXPECTED_REASONS: EndReason[] = ['stopped', 'completed'];
/** These open the Summary only from Control, and never interrupt other work. */
const AUTOMATIC_REASONS: EndReason[] = [
  'deviceStopped',
  'pauseTimeout',
  'linkLost',
  'linkLostWhilePaused',
];

/** Opens the Summary when a session's workout is saved. */
export function useSummaryNavigation(navigationRef: NavigationRef): void {
  const {store} = useRuntime();
  useEffect(() => {
    const endedBeforeMount = selectLastEnded(store.getState());
    return observeStore(store, selectLastEnded, ended => {
      if (ended !== endedBeforeMount && ended?.outcome === 'saved') {
        openSummary(navigationRef, ended);
      }
    });
  }, [navigationRef, store]);
}

function openSummary(
  navigationRef: NavigationRef,
  {key, reason}: EndedSession,
): void {
  const isExpected = EXPECTED_REASONS.includes(reason);
  if (navigationRef.getCurrentRoute()?.name !== 'Control') {
    if (isExpected) {
      navigationRef.navigate('Summary', key);
    }
  } else if (isExpected || AUTOMATIC_REASONS.includes(reason)) {
    navigationRef.dispatch(StackActions.replace('Summary', key));
  }
}
