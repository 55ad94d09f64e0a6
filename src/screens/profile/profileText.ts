import type {Choice} from '../../components/ChoiceList';
import type {MeasureField} from '../../domain/measures';
import type {Units} from '../../domain/profile';

export const UNIT_NAMES: Record<Units, string> = {
  km: 'Kilometres',
  mi: 'Miles',
};

export const UNIT_CHOICES: Array<Choice<Units>> = [
  {
    value: 'km',
    title: UNIT_NAMES.km,
    subtitle: 'With km/h, kilograms and centimetres',
  },
  {value: 'mi', title: UNIT_NAMES.mi, subtitle: 'With mph, pounds and inches'},
];

/** Fields that are edited together. */
export interface MeasureGroup {
  /** The dialog's title. */
  title: string;
  /** The row's title. */
  label: string;
  message: string;
  fields: MeasureField[];
}

export const WEIGHT_GROUP: MeasureGroup = {
  title: 'Your weight',
  label: 'Weight',
  message: 'Treadle uses it to estimate the calories of your next workouts.',
  fields: ['weightKg'],
};

export const STRIDE_GROUP: MeasureGroup = {
  title: 'Your stride',
  label: 'Stride',
  message:
    'The length of one step, for pads that don’t count steps. Measure ten steps and divide by ten.',
  fields: ['strideCm'],
};

export const GOAL_GROUP: MeasureGroup = {
  title: 'Your daily goal',
  label: 'Daily goal',
  message:
    'Reach either one to meet your goal. If you’ve already worked out today, a change applies from tomorrow.',
  fields: ['goalSteps', 'goalMinutes'],
};
