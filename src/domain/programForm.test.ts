import {BUILT_IN_PROGRAMS} from './program';
import {createProgramFormSchema, toProgramValues} from './programForm';

const SEGMENT = {minutes: '5', seconds: '0', speed: '3.0', initialSpeedKmh: 3};

function parseForm(changes: object, units: 'km' | 'mi' = 'km', count = 1) {
  const segments = Array(count).fill({...SEGMENT, ...changes});
  return createProgramFormSchema(units).safeParse({
    id: 'test',
    name: 'Test',
    segments,
  });
}

test.each([
  [{speed: ' 4,5 '}, {durationSec: 300, speedKmh: 4.5}],
  [{minutes: '1,5'}, {durationSec: 90, speedKmh: 3}],
  [
    {minutes: '', seconds: '90'},
    {durationSec: 90, speedKmh: 3},
  ],
])('%j is parsed as %j', (changes, expected) => {
  expect(parseForm(changes).data?.segments).toEqual([expected]);
});

test.each([
  ['2.5', 4.02],
  ['0.3', 0.5],
  ['7.5', 12],
])('%s mph is stored as %d km/h', (speed, expected) => {
  expect(parseForm({speed}, 'mi').data?.segments[0]?.speedKmh).toBe(expected);
});

test('saving in miles keeps every speed that was not edited', () => {
  const actual = BUILT_IN_PROGRAMS.map(program =>
    createProgramFormSchema('mi').parse(toProgramValues(program, 'mi')),
  );

  expect(actual).toEqual(BUILT_IN_PROGRAMS);
});

test.each([
  [{speed: '12.1'}, 'speed', 'Use 0.5 to 12.0.'],
  [{speed: ''}, 'speed', 'Use 0.5 to 12.0.'],
  [{minutes: '-1'}, 'minutes', 'Enter a number.'],
  [{minutes: '121'}, 'minutes', 'At most 120 minutes.'],
  [{minutes: '0', seconds: '9'}, 'seconds', 'At least 10 seconds.'],
])('%j has one error, on %s', (changes, field, message) => {
  expect(parseForm(changes).error?.issues).toMatchObject([
    {path: ['segments', 0, field], message},
  ]);
});

test('a program longer than 12 hours is refused', () => {
  expect(parseForm({minutes: '120'}, 'km', 7).error?.issues).toMatchObject([
    {message: 'A program can last up to 12 hours.'},
  ]);
});
