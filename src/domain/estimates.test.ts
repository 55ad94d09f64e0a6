import {estimateCalories, estimateSteps} from './estimates';

test('steps are the distance divided by the stride', () => {
  expect(estimateSteps(800, 80)).toBe(1000);
});

test('the walking MET is 0.6 plus 0.9 for each km/h', () => {
  expect(estimateCalories('manual', 4, 80, 1800)).toBeCloseTo(168);
});

test('the vibration MET is 2.5', () => {
  expect(estimateCalories('burn', 0, 80, 1800)).toBeCloseTo(100);
});
