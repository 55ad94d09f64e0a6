import {createSampleWorkout} from '../../dev/sampleWorkouts';
import {parseBackup, serializeBackup} from './backup';
import {createGuestProfile} from './profile';

const NOW_MS = new Date(2027, 5, 17, 12).getTime();
const walk = createSampleWorkout();
const profile = createGuestProfile('guest', new Date(NOW_MS));
const text = serializeBackup({profile, programs: [], workouts: [walk]}, NOW_MS);
const backup = JSON.parse(text);

const parseWith = changes =>
  parseBackup(JSON.stringify({...backup, ...changes}));
const parseWithWorkout = changes =>
  parseWith({workouts: [{...backup.workouts[0], ...changes}]});

test('accepts a file that an editor saved with a BOM, CRLF and indentation', () => {
  const edited = `\uFEFF${JSON.stringify(backup, null, 2)}\n`;
  expect(parseBackup(edited.replace(/\n/g, '\r\n'))).toEqual({
    profile: backup.profile,
    programs: [],
    workouts: backup.workouts,
  });
});

test.each([
  ['an empty file', ''],
  ['a CSV file', 'Date,Steps\r\n2027-06-17,4500'],
  ['a truncated backup', text.slice(0, -20)],
  ["another app's JSON", '{"version":1,"workouts":[]}'],
  ['JSON null', 'null'],
])('refuses %s as not a backup', (_title, content) => {
  expect(parseBackup(content)).toEqual({reason: 'notBackup'});
});

test('refuses a newer version whatever its content', () => {
  expect(parseWith({version: 2, workouts: 'changed'})).toEqual({
    reason: 'newerVersion',
  });
});

test('refuses a profile outside the limits', () => {
  expect(parseWith({profile: {...backup.profile, weightKg: 5}})).toEqual({
    reason: 'invalidSection',
    section: 'profile',
  });
});

test.each([
  ['id', 'not-a-uuid'],
  ['mode', 'burn'],
  ['durationSec', 59],
  ['durationSec', 43_201],
  ['steps', 13_501],
  ['distanceM', 18_751],
  ['calories', 50_001],
  ['avgSpeedKmh', 25.1],
  ['speedSamplesKmh', [-1]],
  ['goalSteps', 0],
  ['startedAt', 'yesterday'],
  ['endedAt', '2027-06-01T00:00:00Z'],
  ['localDate', '2027-02-30'],
])('refuses a workout whose %s is %j', (field, value) => {
  expect(parseWithWorkout({[field]: value})).toEqual({
    reason: 'invalidWorkout',
    workoutNumber: 1,
    field,
  });
});

test('accepts a workout at the step and speed limits', () => {
  const limits = {steps: 13_500, distanceM: 18_750};
  expect(parseWithWorkout(limits).workouts).toMatchObject([limits]);
});

test("leaves out the server's rejection of a workout", () => {
  const syncNotice = {kind: 'rejected', message: 'Its date looks wrong.'};
  const workouts = [{...walk, syncNotice}];
  expect(serializeBackup({profile, programs: [], workouts}, NOW_MS)).toBe(text);
});

test('lowercases an id, as the server does', () => {
  const {workouts} = parseWithWorkout({id: walk.id.toUpperCase()});
  expect(workouts[0].id).toBe(walk.id);
});
