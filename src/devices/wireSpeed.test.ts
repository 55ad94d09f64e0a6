import fc from 'fast-check';
import {convertToKmh, convertToWireSpeed} from './wireSpeed';

test('3.0 km/h is 1.8 mph, because 1.9 mph is faster', () => {
  expect(convertToWireSpeed(3, 'mph', 10)).toBe(18);
});

test('every multiple of 0.1 mph survives rounding to 0.01 km/h', () => {
  const expected = Array.from({length: 120}, (_, index) => index + 1);
  const actual = expected.map(tenths => {
    const speedKmh = Math.round(convertToKmh(tenths / 10, 'mph') * 100) / 100;
    return convertToWireSpeed(speedKmh, 'mph', 10);
  });
  expect(actual).toEqual(expected);
});

test('every multiple of 0.01 km/h is exact in km/h', () => {
  const expected = Array.from({length: 2500}, (_, index) => index);
  const actual = expected.map(value =>
    convertToWireSpeed(value / 100, 'kmh', 100),
  );
  expect(actual).toEqual(expected);
});

test('a wire speed, rounded to 0.01 km/h, never exceeds the request', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 10, max: 2500}),
      fc.constantFrom('kmh', 'mph'),
      fc.constantFrom(10, 100),
      (request, unit, scale) => {
        const wireSpeed = convertToWireSpeed(request / 100, unit, scale);
        const actual = Math.round(convertToKmh(wireSpeed / scale, unit) * 100);
        expect(actual).toBeLessThanOrEqual(request);
      },
    ),
    {seed: 1, numRuns: 1000},
  );
});
