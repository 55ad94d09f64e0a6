import {
  createMeasuresSchema,
  formatMeasure,
  getMeasure,
  type MeasureField,
} from './measures';
import {createGuestProfile, type Units} from './profile';

const PROFILE = createGuestProfile('guest', new Date(0));

function parse(field: MeasureField, text: string, units: Units = 'km') {
  return createMeasuresSchema([getMeasure(field, units)], PROFILE).safeParse({
    [field]: text,
  });
}

test.each([
  ['weightKg', '72.5', 72.5],
  ['weightKg', ' 72,5 ', 72.5],
  ['weightKg', '72,', 72],
  ['weightKg', '20', 20],
  ['strideCm', '150', 150],
  ['goalSteps', '8000', 8000],
  ['goalSteps', '8,000', 8000],
  ['goalSteps', '8.000', 8000],
  ['goalSteps', ' 12 500 ', 12500],
] as const)('%s accepts "%s" as %d', (field, text, expected) => {
  expect(parse(field, text).data).toEqual({[field]: expected});
});

test.each([
  '',
  ' ',
  'abc',
  '7 0',
  '70,5,1',
  '1e2',
  '0x46',
  '-70',
  '19.9',
  '300.1',
])('the weight "%s" is refused with the allowed range', text => {
  expect(parse('weightKg', text).error?.issues).toMatchObject([
    {message: 'Enter a number from 20 to 300 kg.'},
  ]);
});

test.each(['80,00', '8000.5', '999', '100001'])(
  'the step goal "%s" is refused with the allowed range',
  text => {
    expect(parse('goalSteps', text).error?.issues).toMatchObject([
      {message: 'Enter a whole number from 1,000 to 100,000 steps.'},
    ]);
  },
);

test('in miles the range is stated in pounds', () => {
  expect(parse('weightKg', '30', 'mi').error?.issues).toMatchObject([
    {message: 'Enter a number from 44.1 to 661.4 lb.'},
  ]);
});

test('a stated imperial limit is stored within the metric limit', () => {
  expect(parse('weightKg', '661.4', 'mi').data).toEqual({weightKg: 300});
  expect(parse('strideCm', '11.8', 'mi').data).toEqual({strideCm: 30});
});

test('an unedited rounded value changes nothing', () => {
  expect(parse('weightKg', '154.3', 'mi').data).toEqual({});
});

test('every whole number of pounds is displayed as it was typed', () => {
  const typed = Array.from({length: 617}, (_, index) => String(45 + index));
  const actual = typed.map(text =>
    formatMeasure(
      parse('weightKg', text, 'mi').data!.weightKg!,
      getMeasure('weightKg', 'mi'),
    ),
  );
  expect(actual).toEqual(typed.map(text => `${text} lb`));
});

test('in miles the stride is in inches', () => {
  expect(formatMeasure(76.2, getMeasure('strideCm', 'mi'))).toBe('30 in');
});
