import {BUILT_IN_PROGRAMS, findProgramPosition, programSchema} from './program';

const SLOW = {durationSec: 60, speedKmh: 2};
const FAST = {durationSec: 30, speedKmh: 5};
const PROGRAM = {id: 'test', name: 'Test', segments: [SLOW, FAST]};

test.each([
  [0, {segmentIndex: 0, segment: SLOW, remainingSec: 60, nextSegment: FAST}],
  [60, {segmentIndex: 1, segment: FAST, remainingSec: 30}],
  [90, null],
])('the position at %d s is %j', (elapsedSec, expected) => {
  expect(findProgramPosition(PROGRAM, elapsedSec)).toEqual(expected);
});

test('the four built-in programs are valid', () => {
  const actual = BUILT_IN_PROGRAMS.map(
    program => programSchema.safeParse(program).success,
  );
  expect(actual).toEqual([true, true, true, true]);
});

test('a program longer than 12 hours is refused', () => {
  const segments = Array(7).fill({durationSec: 7200, speedKmh: 2});
  expect(() => programSchema.parse({...PROGRAM, segments})).toThrow('12 hours');
});
