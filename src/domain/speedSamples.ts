import {z} from 'zod';
import {MAX_SPEED_SAMPLE_COUNT} from './workout';

/** Speed over running time, in buckets that double in length as time grows. */
export const speedSamplesSchema = z.object({
  bucketSec: z.number(),
  durationSec: z.number(),
  /** For each bucket, the sum of speed in km/h times duration in seconds. */
  sums: z.array(z.number()),
});

export type SpeedSamples = z.infer<typeof speedSamplesSchema>;

export const EMPTY_SPEED_SAMPLES: SpeedSamples = {
  bucketSec: 1,
  durationSec: 0,
  sums: [],
};

/** Appends `durationSec` at `speedKmh`. The cost is bounded by the sample count. */
export function addSpeedSample(
  samples: SpeedSamples,
  speedKmh: number,
  durationSec: number,
): SpeedSamples {
  const startSec = samples.durationSec;
  const endSec = startSec + durationSec;
  let {bucketSec} = samples;
  let sums = [...samples.sums];
  while (endSec > bucketSec * MAX_SPEED_SAMPLE_COUNT) {
    sums = mergePairs(sums);
    bucketSec *= 2;
  }
  const firstIndex = Math.floor(startSec / bucketSec);
  for (let index = firstIndex; index * bucketSec < endSec; index++) {
    const overlapSec =
      Math.min(endSec, (index + 1) * bucketSec) -
      Math.max(startSec, index * bucketSec);
    sums[index] = (sums[index] ?? 0) + speedKmh * overlapSec;
  }
  return {bucketSec, durationSec: endSec, sums};
}

/** The mean speed of each bucket, to 0.01 km/h. */
export function calculateSampleSpeedsKmh({
  bucketSec,
  durationSec,
  sums,
}: SpeedSamples): number[] {
  return sums.map((sum, index) => {
    const filledSec = Math.min(bucketSec, durationSec - index * bucketSec);
    return Math.round((sum / filledSec) * 100) / 100;
  });
}

function mergePairs(sums: number[]): number[] {
  return sums.flatMap((sum, index) =>
    index % 2 === 0 ? [sum + (sums[index + 1] ?? 0)] : [],
  );
}
