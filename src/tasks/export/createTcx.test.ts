import {XMLParser} from 'fast-xml-parser';
import {createSampleWorkout} from '../../../dev/sampleWorkouts';
import {createTcx} from './createTcx';

function exportActivity(overrides = {}) {
  const text = createTcx(createSampleWorkout(overrides));
  return new XMLParser({ignoreAttributes: false}).parse(text)
    .TrainingCenterDatabase.Activities.Activity;
}

const listDistances = overrides =>
  exportActivity(overrides).Lap.Track.Trackpoint.map(
    point => point.DistanceMeters,
  );

test('starts with the XML declaration and the TCX namespace', () => {
  expect(createTcx(createSampleWorkout())).toMatch(
    /^<\?xml version="1.0" encoding="UTF-8"\?>\n<TrainingCenterDatabase xmlns="http:\/\/www.garmin.com\/xmlschemas\/TrainingCenterDatabase\/v2"/,
  );
});

test("has the lap's totals in the order of the schema", () => {
  const {Lap} = exportActivity({calories: 229.6});
  expect(Object.entries(Lap).slice(0, 7)).toEqual([
    ['TotalTimeSeconds', 2700],
    ['DistanceMeters', 3150],
    ['Calories', 230],
    ['Intensity', 'Active'],
    ['TriggerMethod', 'Manual'],
    ['Track', expect.anything()],
    ['Extensions', {'ns3:LX': {'ns3:Steps': 4500}}],
  ]);
});

test('has UTC trackpoints from the start to the last second', () => {
  const {Trackpoint} = exportActivity({
    startedAt: '2027-06-17T09:00:00+02:00',
    durationSec: 62,
    distanceM: 70.25,
  }).Lap.Track;
  expect([Trackpoint[0], Trackpoint.at(-1)]).toMatchObject([
    {Time: '2027-06-17T07:00:00.000Z', DistanceMeters: 0},
    {Time: '2027-06-17T07:01:02.000Z', DistanceMeters: 70.25},
  ]);
});

test('distributes the distance by the speed samples', () => {
  expect(
    listDistances({
      durationSec: 60,
      distanceM: 90,
      speedSamplesKmh: [3.6, 7.2],
    }),
  ).toEqual([0, 5, 10, 15, 20, 25, 30, 40, 50, 60, 70, 80, 90]);
});

test('gives a vibration workout trackpoints without distance', () => {
  expect(listDistances({mode: 'burn', durationSec: 60})).toEqual(
    Array(13).fill(0),
  );
});

test('omits a step count that exceeds the range of the schema', () => {
  expect(exportActivity({steps: 65_536}).Lap).not.toHaveProperty('Extensions');
});
