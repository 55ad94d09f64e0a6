import {createGuestProfile, profileChangesSchema} from './profile';

test('a new guest has 70 kg, 70 cm, kilometres and goals of 6,000 steps and 60 min', () => {
  expect(createGuestProfile('guest', new Date(0))).toMatchObject({
    weightKg: 70,
    strideCm: 70,
    units: 'km',
    goalSteps: 6000,
    goalMinutes: 60,
  });
});

test.each([
  ['weightKg', 20, 300],
  ['strideCm', 30, 150],
  ['goalSteps', 1000, 100_000],
  ['goalMinutes', 10, 720],
])('%s ranges from %d to %d', (field, min, max) => {
  const actual = [min - 1, min, max, max + 1].map(
    value => profileChangesSchema.safeParse({[field]: value}).success,
  );
  expect(actual).toEqual([false, true, true, false]);
});
