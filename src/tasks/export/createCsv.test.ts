import Papa from 'papaparse';
import {createSampleWorkout} from '../../../dev/sampleWorkouts';
import {createCsv} from './createCsv';

function exportRow(overrides, units = 'km') {
  const text = createCsv([createSampleWorkout(overrides)], units);
  return Papa.parse(text, {header: true, delimiter: ','}).data[0];
}

test('starts with a byte order mark and has the units in its header', () => {
  expect(createCsv([createSampleWorkout()], 'km')).toBe(
    '\uFEFFDate,Start,End,Workout,Device,Duration (s),Steps,Distance (km),Calories (kcal),Average speed (km/h),Intensity (1-10),In daily totals\r\n' +
      '2027-06-17,9:02,9:47,Walk,Office pad,2700,4500,3.15,230,4.2,,Yes',
  );
});

test('converts distance and speed for a user of miles', () => {
  expect(exportRow({distanceM: 1609.344}, 'mi')).toMatchObject({
    'Distance (mi)': '1',
    'Average speed (mph)': '2.61',
  });
});

test('marks a pet walk as outside the daily totals', () => {
  expect(exportRow({mode: 'pet'})['In daily totals']).toBe('No');
});

test('marks an overlapping workout as outside the daily totals', () => {
  const syncNotice = {kind: 'overlap', message: 'No points.'};
  expect(exportRow({syncNotice})['In daily totals']).toBe('No');
});

test('keeps quotes, commas and non-ASCII text in one cell', () => {
  const deviceName = 'Zoë’s "desk", A-1 🚶';
  expect(exportRow({deviceName}).Device).toBe(deviceName);
});

test.each([
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['＝1+1', "'＝1+1"],
  [' =1+1', "' =1+1"],
  ['=1+1\nx', "'=1+1\nx"],
  ['pad;=1+1', "pad;'=1+1"],
])('exports the device name %j as text', (deviceName, expected) => {
  expect(exportRow({deviceName}).Device).toBe(expected);
});
