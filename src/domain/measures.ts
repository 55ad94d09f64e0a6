import {z} from 'zod';
import {clamp} from './clamp';
import {parseDecimal} from './parseDecimal';
import {
  PROFILE_LIMITS,
  type ProfileChanges,
  type Units,
  type UserProfile,
} from './profile';
import {CM_PER_INCH, KG_PER_POUND} from './units';

export type MeasureField =
  'weightKg' | 'strideCm' | 'goalSteps' | 'goalMinutes';
export type MeasureUnit = 'kg' | 'lb' | 'cm' | 'in' | 'steps' | 'min';

/** A numeric profile field in the user's units. The stored value is always metric. */
export interface Measure {
  field: MeasureField;
  label: string;
  unit: MeasureUnit;
  /** The stored value of one `unit`. */
  scale: number;
  isInteger: boolean;
}

const METRIC_MEASURES: Record<
  MeasureField,
  Omit<Measure, 'field' | 'scale'>
> = {
  weightKg: {label: 'Weight', unit: 'kg', isInteger: false},
  strideCm: {label: 'Stride', unit: 'cm', isInteger: false},
  goalSteps: {label: 'Steps', unit: 'steps', isInteger: true},
  goalMinutes: {label: 'Active minutes', unit: 'min', isInteger: true},
};

const IMPERIAL_UNITS: Partial<
  Record<MeasureField, Pick<Measure, 'unit' | 'scale'>>
> = {
  weightKg: {unit: 'lb', scale: KG_PER_POUND},
  strideCm: {unit: 'in', scale: CM_PER_INCH},
};

/** "8000", or digits in groups of three: "8,000", "8.000" and "8 000". */
const INTEGER_PATTERN = /^(\d+|\d{1,3}([.,\s]\d{3})+)$/;

const numberFormat = new Intl.NumberFormat('en-GB', {maximumFractionDigits: 1});

export function getMeasure(field: MeasureField, units: Units): Measure {
  const imperialUnit = units === 'mi' ? IMPERIAL_UNITS[field] : undefined;
  return {field, scale: 1, ...METRIC_MEASURES[field], ...imperialUnit};
}

/** Converts to the measure's unit, rounded to one decimal place. */
export function toDisplayValue(storedValue: number, {scale}: Measure): number {
  return Math.round((storedValue / scale) * 10) / 10;
}

/** Clamps, because a rounded limit such as 661.4 lb is slightly above 300 kg. */
export function toStoredValue(
  displayValue: number,
  {field, scale}: Measure,
): number {
  return clamp(displayValue * scale, PROFILE_LIMITS[field]);
}

/** The number alone: "154.3" or "8,000". */
export function formatMeasureNumber(
  storedValue: number,
  measure: Measure,
): string {
  return numberFormat.format(toDisplayValue(storedValue, measure));
}

/** "154.3 lb" or "8,000 steps". */
export function formatMeasure(storedValue: number, measure: Measure): string {
  return `${formatMeasureNumber(storedValue, measure)} ${measure.unit}`;
}

function parseNumber(text: string, {isInteger}: Measure): number {
  if (isInteger) {
    return INTEGER_PATTERN.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
  }
  return parseDecimal(text);
}

/** Parses typed text to a number in the measure's unit. */
function createMeasureSchema(measure: Measure): z.ZodType<number, string> {
  const {min, max} = PROFILE_LIMITS[measure.field];
  const kind = measure.isInteger ? 'a whole number' : 'a number';
  const error = `Enter ${kind} from ${formatMeasureNumber(min, measure)} to ${formatMeasure(max, measure)}.`;
  return z
    .string()
    .trim()
    .transform(text => parseNumber(text, measure))
    .pipe(
      z
        .number(error)
        .min(toDisplayValue(min, measure), error)
        .max(toDisplayValue(max, measure), error),
    );
}

/**
 * Parses the typed text of each measure, by field, to the changes to store. A
 * field that still shows its value in `profile` is omitted, so that rounding
 * never alters a stored value.
 */
export function createMeasuresSchema(
  measures: Measure[],
  profile: UserProfile,
): z.ZodType<ProfileChanges, Record<string, string>> {
  const shape = Object.fromEntries(
    measures.map(measure => [measure.field, createMeasureSchema(measure)]),
  );
  return z.object(shape).transform(values => {
    const changes: ProfileChanges = {};
    for (const measure of measures) {
      const value = Number(values[measure.field]);
      if (value !== toDisplayValue(profile[measure.field], measure)) {
        changes[measure.field] = toStoredValue(value, measure);
      }
    }
    return changes;
  });
}
