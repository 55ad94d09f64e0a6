import {createSampleWorkout} from '../../../dev/sampleWorkouts';
import {getSyncAppearance} from './syncAppearance';

test.each([
  ['overlap', 'Waiting to back up'],
  ['rejected', 'Not backed up'],
] as const)(
  'a local workout with a notice of kind %s shows "%s"',
  (kind, expected) => {
    const workout = createSampleWorkout({
      syncState: 'local',
      syncNotice: {kind, message: 'The cause.'},
    });

    expect(getSyncAppearance(workout).label).toBe(expected);
  },
);
