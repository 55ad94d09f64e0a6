import {execFileSync} from 'node:child_process';
import {format} from 'date-fns';
import {listOccurrenceTimes, reminderSchema} from './reminder';

const THURSDAY_09_00_MS = new Date(2027, 5, 17, 9).getTime();
const reminder = {
  id: 'move',
  kind: 'move',
  time: '11:00',
  days: [0, 1, 2, 3, 4, 5, 6],
  enabled: true,
};

function listLocalTimes(changes, count) {
  return listOccurrenceTimes(
    {...reminder, ...changes},
    THURSDAY_09_00_MS,
    count,
  ).map(timeMs => format(timeMs, 'EEE d HH:mm'));
}

/** Uses a child process, because a Jest worker cannot change its time zone. */
function listLondonTimes(time, after) {
  const script = `
    const {listOccurrenceTimes} = require('./src/domain/reminder.ts');
    const timesMs = listOccurrenceTimes(${JSON.stringify({...reminder, time})}, Date.parse('${after}'), 3);
    console.log(JSON.stringify(timesMs.map(timeMs => new Date(timeMs))));`;
  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', script],
    {
      env: {...process.env, TZ: 'Europe/London'},
      encoding: 'utf8',
    },
  );
  return JSON.parse(output).map(timestamp => timestamp.slice(5, 16));
}

test('a time later today occurs today', () => {
  expect(listLocalTimes({}, 2)).toEqual(['Thu 17 11:00', 'Fri 18 11:00']);
});

test('the current minute next occurs tomorrow', () => {
  expect(listLocalTimes({time: '09:00'}, 1)).toEqual(['Fri 18 09:00']);
});

test('day 0 is Sunday', () => {
  expect(listLocalTimes({days: [0]}, 2)).toEqual([
    'Sun 20 11:00',
    'Sun 27 11:00',
  ]);
});

test.each([
  [
    'starts',
    '2027-03-27T00:00Z',
    ['03-27T11:00', '03-28T10:00', '03-29T10:00'],
  ],
  ['ends', '2027-10-30T00:00Z', ['10-30T10:00', '10-31T11:00', '11-01T11:00']],
])(
  'the local time stays the same when daylight saving %s',
  (_change, after, expectedUtc) => {
    expect(listLondonTimes('11:00', after)).toEqual(expectedUtc);
  },
);

test('a time that daylight saving skips still occurs once on that date', () => {
  expect(listLondonTimes('01:30', '2027-03-27T00:00Z')).toEqual([
    '03-27T01:30',
    '03-28T01:30',
    '03-29T00:30',
  ]);
});

test.each([{time: '24:00'}, {time: '9:00'}, {days: []}, {days: [7]}])(
  '%j is invalid',
  changes => {
    expect(reminderSchema.safeParse({...reminder, ...changes}).success).toBe(
      false,
    );
  },
);
