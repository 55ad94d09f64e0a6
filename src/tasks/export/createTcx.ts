import XmlBuilder from 'fast-xml-builder';
import {MODE_APPEARANCE} from '../../components/modeAppearance';
import {clamp} from '../../domain/clamp';
import type {Workout} from '../../domain/workout';

const TRACKPOINT_INTERVAL_SEC = 5;
/** `Steps` is an unsigned 16-bit integer. */
const MAX_LAP_STEP_COUNT = 65_535;
const SCHEMAS_URL = 'http://www.garmin.com/xmlschemas';

const builder = new XmlBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  format: true,
});

/** One activity with one lap. The schema fixes the order of the elements. */
export function createTcx(workout: Workout): string {
  const startTime = new Date(workout.startedAt).toISOString();
  return builder.build({
    '?xml': {'@version': '1.0', '@encoding': 'UTF-8'},
    TrainingCenterDatabase: {
      '@xmlns': `${SCHEMAS_URL}/TrainingCenterDatabase/v2`,
      '@xmlns:ns3': `${SCHEMAS_URL}/ActivityExtension/v2`,
      Activities: {
        Activity: {
          // The schema's only other sports are Running and Biking.
          '@Sport': 'Other',
          Id: startTime,
          Lap: {
            '@StartTime': startTime,
            TotalTimeSeconds: workout.durationSec,
            DistanceMeters: workout.distanceM.toFixed(2),
            Calories: Math.round(workout.calories),
            Intensity: 'Active',
            TriggerMethod: 'Manual',
            Track: {Trackpoint: listTrackpoints(workout)},
            Extensions:
              workout.steps <= MAX_LAP_STEP_COUNT
                ? {'ns3:LX': {'ns3:Steps': workout.steps}}
                : undefined,
          },
          Notes: `${MODE_APPEARANCE[workout.mode].label}, recorded with Treadle`,
        },
      },
    },
  });
}

/** The track covers the running time, because a workout does not store its pauses. */
function listTrackpoints(workout: Workout): object[] {
  const {startedAt, durationSec, distanceM, speedSamplesKmh} = workout;
  const weights = speedSamplesKmh.some(speedKmh => speedKmh > 0)
    ? speedSamplesKmh
    : [1];
  const metresPerWeight = distanceM / sumWeights(weights, weights.length);
  const sampleSec = durationSec / weights.length;
  const length = Math.ceil(durationSec / TRACKPOINT_INTERVAL_SEC) + 1;
  return Array.from({length}, (_, index) => {
    const elapsedSec = Math.min(index * TRACKPOINT_INTERVAL_SEC, durationSec);
    const position = elapsedSec / sampleSec;
    const weight = weights[Math.min(Math.floor(position), weights.length - 1)];
    const metresPerSec = ((weight ?? 0) * metresPerWeight) / sampleSec;
    return {
      Time: new Date(Date.parse(startedAt) + elapsedSec * 1000).toISOString(),
      DistanceMeters: (sumWeights(weights, position) * metresPerWeight).toFixed(
        2,
      ),
      Extensions: {'ns3:TPX': {'ns3:Speed': metresPerSec.toFixed(3)}},
    };
  });
}

/** The sum of the weights before `position`, which can be fractional. */
function sumWeights(weights: number[], position: number): number {
  return weights.reduce(
    (sum, weight, index) =>
      sum + weight * clamp(position - index, {min: 0, max: 1}),
    0,
  );
}
