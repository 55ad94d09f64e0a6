import {test} from '../browser/fixtures';
import {createSampleWorkout} from '../sampleWorkouts';
import {
  addWorkouts,
  disableReads,
  overrideProfile,
  SCENE_TIME,
  SCENE_WORKOUTS,
} from './historyData';

test.beforeEach(async ({phone}) => {
  await phone.launchAsGuest({now: SCENE_TIME});
  await phone.tap('History');
});

test('History without workouts', async ({phone}) => {
  await phone.capture('history-empty');
  await phone.tap('Records');
  await phone.capture('records-empty');
  await phone.tap('Back');
  await disableReads(phone, 'fail');
  await phone.capture('history-error');
  await disableReads(phone, 'stall');
  await phone.capture('history-loading');
});

test('History by week, month and day', async ({phone}) => {
  await addWorkouts(phone, SCENE_WORKOUTS);
  await phone.tap('Previous week');
  await phone.capture('history-week');
  await phone.tap('Month');
  await phone.capture('history-month');
  await phone.tap('Day');
  await phone.capture('history-day');
  await phone.tap('Week');
  await phone.tap('Previous week');
  await phone.tap(/^Saturday, 5 June/);
  await phone.capture('history-rest-day');
  await phone.tap('Records');
  await phone.capture('records');
});

test('workout detail', async ({phone}) => {
  await addWorkouts(phone, [
    createSampleWorkout(),
    createSampleWorkout({mode: 'burn', durationSec: 600}),
    createSampleWorkout({mode: 'pet', durationSec: 750, isPartial: true}),
  ]);
  for (const [name, row] of [
    ['vibration', /^Burn/],
    ['pet', /^Pet walk/],
  ] as const) {
    await phone.tap(row);
    await phone.capture(`workout-${name}`);
    await phone.tap('Back');
  }
  await phone.tap(/^Walk/);
  await phone.capture('workout');
  await phone.tap('Delete');
  await phone.capture('workout-delete');
});

test('sync states, with large figures in miles', async ({phone}) => {
  const workouts = [
    createSampleWorkout({
      durationSec: 43_200,
      avgSpeedKmh: 6,
      deviceName: 'The pad under the upstairs study desk',
    }),
    createSampleWorkout({mode: 'flow', durationSec: 600}),
    createSampleWorkout({mode: 'pet', durationSec: 750}),
  ];
  await addWorkouts(phone, workouts);
  await overrideProfile(phone, {isGuest: false, units: 'mi'});
  await phone.page.evaluate(
    async ([rejectedId = '', syncedId = '']) => {
      const {store, workouts: repository} = window.preview.runtime;
      const syncNotice = {
        kind: 'rejected',
        message: "This workout ends in the future. Check your phone's date.",
      } as const;
      await repository.applyUploadResults(
        String(store.getState().account.profile?.id),
        [
          {id: rejectedId, syncState: 'local', pointsAwarded: 0, syncNotice},
          {id: syncedId, syncState: 'synced', pointsAwarded: 10},
        ],
      );
      store.dispatch({
        type: 'sync/updateSyncStatus',
        payload: {isOnline: false, pendingCount: 1},
      });
    },
    workouts.map(({id}) => id),
  );
  await phone.capture('history-offline');
  await phone.tap(/^Walk/);
  await phone.capture('workout-rejected');
});

for (const [name, control] of [
  ['workout', /^Walk/],
  ['records', 'Records'],
] as const) {
  test(`${name} while it fails and loads`, async ({phone}) => {
    await addWorkouts(phone, [createSampleWorkout()]);
    await phone.tap(control);
    await disableReads(phone, 'fail');
    await phone.capture(`${name}-error`);
    await disableReads(phone, 'stall');
    await phone.capture(`${name}-loading`);
  });
}
