import type {Workout} from '../../src/domain/workout';
import {test} from '../browser/fixtures';
import type {Phone} from '../browser/Phone';
import {createSampleWorkout} from '../sampleWorkouts';
import {SCENE_TIME} from './historyData';

type ReadResult = 'found' | 'pending' | 'failed' | 'deleted';

/** Opens the Summary as the end of a session does. */
function openSummary(
  phone: Phone,
  readResult: ReadResult,
  workout: Workout = createSampleWorkout(),
): Promise<void> {
  return phone.page.evaluate(
    ([result, saved]) => {
      const {store, workouts} = window.preview.runtime;
      const {id, localDate, mode} = saved;
      workouts.get = {
        found: async () => saved,
        pending: () => new Promise<never>(() => {}),
        failed: () => Promise.reject(new Error('read failed')),
        deleted: async () => undefined,
      }[result];
      store.dispatch({
        type: 'session/setLastEnded',
        payload: {
          key: {id, localDate},
          mode,
          reason: 'stopped',
          outcome: 'saved',
        },
      });
    },
    [readResult, workout] as const,
  );
}

test.beforeEach(({phone}) => phone.launchAsGuest({now: SCENE_TIME}));

test('the Summary of a workout that earns no points', async ({phone}) => {
  const workout = createSampleWorkout({
    syncNotice: {
      kind: 'overlap',
      message: 'It overlaps a workout that already earned points.',
    },
  });
  await openSummary(phone, 'found', workout);
  await phone.capture('summary-overlap');
});

for (const readResult of ['pending', 'failed', 'deleted'] as const) {
  test(`the Summary without its workout: ${readResult}`, async ({phone}) => {
    await openSummary(phone, readResult);
    await phone.capture(`summary-${readResult}`);
  });
}
